import type { PhotoDetails } from '@/photo/photo-details';
import { createDetails, FIX, SOURCE_SIZE } from '@test/reliability/captures';

import { getCaptureRecord } from './capture-record';
import type { SavedJob } from './save-job';

const OUTPUT_FILE = { uri: 'file:///1.jpg', byteCount: 1 };

function createSavedJob(details: Partial<PhotoDetails> = {}): SavedJob {
  return {
    status: 'saved',
    id: 'job-1',
    sequenceNumber: 1,
    assetId: 'asset-1',
    details: { ...createDetails(0), ...details },
    output: { ...OUTPUT_FILE, isStamped: true, size: SOURCE_SIZE },
  };
}

it('describes a saved photo', () => {
  const job = createSavedJob({ location: FIX, deviceOrientation: 90 });

  expect(getCaptureRecord(job)).toEqual({
    takenAt: { local: '2026-03-14T09:26:53', millisecond: 589, utcOffsetMinutes: 0 },
    lat: 45.53012,
    lon: -122.68145,
    accuracyM: 5,
    address: 'Portland, Oregon',
    locationState: 'fix',
    orientation: 90,
    stampText: ['Site 0', '2026/03/14 09:26:53', 'Portland, Oregon'],
    outputAssetId: 'asset-1',
    widthPx: 64,
    heightPx: 48,
  });
});

it('has no position or address if location access is denied', () => {
  const job = createSavedJob({ location: { status: 'denied' } });

  expect(getCaptureRecord(job)).toMatchObject({
    lat: null,
    lon: null,
    accuracyM: null,
    address: null,
    locationState: 'denied',
  });
});

it('is null for a photo that was saved without its stamp', () => {
  const job: SavedJob = { ...createSavedJob(), output: { ...OUTPUT_FILE, isStamped: false } };

  expect(getCaptureRecord(job)).toBeNull();
});
