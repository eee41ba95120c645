import type { LocationResult } from '@/core/location';
import { createI18n } from '@/i18n/create-i18n';
import type { SavedJob } from '@/photo/queue/save-job';
import { createDetailsFixture, createLocationResult } from '@test/stamp-fixtures';

import { formatPhotoCaption } from './photo-caption';

const { t } = createI18n('en');
const FIX = createLocationResult();

function createSavedJob(byteCount: number, location: LocationResult = FIX): SavedJob {
  return {
    status: 'saved',
    id: 'job-1',
    sequenceNumber: 1,
    assetId: 'asset-1',
    details: createDetailsFixture({ location }),
    output: {
      isStamped: true,
      uri: 'file:///1.jpg',
      byteCount,
      size: { width: 3024, height: 4032 },
    },
  };
}

describe('formatPhotoCaption', () => {
  it('lists the pixel size, the file size and the GPS accuracy', () => {
    expect(formatPhotoCaption(createSavedJob(3_812_000), t)).toBe(
      '3024 × 4032 · 3.8 MB · GPS ±5 m',
    );
  });

  it.each([
    [640_100, '641 KB'],
    [999_999, '1.0 MB'],
  ])('formats %d bytes as %s', (byteCount, expectedText) => {
    expect(formatPhotoCaption(createSavedJob(byteCount), t)).toContain(` ${expectedText} `);
  });

  it('never states a better accuracy than the measured one', () => {
    const location = { ...FIX, position: { ...FIX.position, accuracyM: 12.1 } };

    expect(formatPhotoCaption(createSavedJob(1, location), t)).toContain('GPS ±13 m');
  });

  it('states that a photo has no position', () => {
    expect(formatPhotoCaption(createSavedJob(1, { status: 'noFix' }), t)).toContain('No GPS');
  });
});
