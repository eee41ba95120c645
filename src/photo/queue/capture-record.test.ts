import { FIX } from '@test/reliability/captures';
import { createQueueFixture } from '@test/reliability/queue-fixture';

import { getCaptureRecord } from './capture-record';
import type { SavedJob } from './save-job';

it('describes a saved photo', async () => {
  const app = await createQueueFixture();

  const id = await app.processPhoto({ location: FIX, deviceOrientation: 90 });

  expect(getCaptureRecord(app.getJob(id) as SavedJob)).toEqual({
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

it('has no position or address if location access is denied', async () => {
  const app = await createQueueFixture();

  const id = await app.processPhoto({ location: { status: 'denied' } });

  expect(getCaptureRecord(app.getJob(id) as SavedJob)).toMatchObject({
    lat: null,
    lon: null,
    accuracyM: null,
    address: null,
    locationState: 'denied',
  });
});

it('is null for a photo that was saved without its stamp', async () => {
  const app = await createQueueFixture();
  app.failEffect('render', 'renderFailed');

  const job = await app.queue.saveWithoutStamp(await app.processPhoto());

  expect(getCaptureRecord(job as SavedJob)).toBeNull();
});
