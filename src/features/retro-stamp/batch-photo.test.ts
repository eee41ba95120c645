import type { StampFormat } from '@/stamp/stamp-options';
import type { SitePreset } from '@/store/presets';
import { createBatchFixture, GPS_ADDRESS, PHOTO_POSITION } from '@test/create-batch-fixture';
import { createPickerFile } from '@test/picker-files';

import type { PhotoEdits } from './batch-photo';

const SITE: SitePreset = {
  id: 'site-1',
  name: 'Site B',
  addressOverride: '88 N Columbia Blvd',
  note: null,
  createdAt: '2026-01-01T00:00:00.000Z',
  sortOrder: 0,
  coordinates: null,
};

async function saveEditedPhoto(edits: Partial<PhotoEdits>, format?: StampFormat) {
  const app = await createBatchFixture(format);
  await app.pickFiles([await createPickerFile({ position: PHOTO_POSITION, utcOffset: '-03:00' })]);
  app.batch.editPhotos(1, edits);
  await app.batch.savePhotos();
  const [photo] = await app.readSavedPhotos();
  return { photo, geocoderRequests: app.gazetteer.requests };
}

describe('the printed address', () => {
  it.each([
    ['the GPS', {}, GPS_ADDRESS],
    ['the GPS if the site has none', { site: { ...SITE, addressOverride: null } }, GPS_ADDRESS],
    ['the site before the GPS', { site: SITE }, '88 N Columbia Blvd'],
    ['the user before the site', { site: SITE, address: 'Gate 2' }, 'Gate 2'],
  ])('comes from %s', async (_description, edits, expectedAddress) => {
    const { photo } = await saveEditedPhoto(edits);

    expect(photo?.stampRecord?.address).toBe(expectedAddress);
  });
});

describe('a date-only format', () => {
  it.each([
    ['a typed address', { address: 'Gate 2' }, 'Gate 2'],
    ["a site's address", { site: SITE }, '88 N Columbia Blvd'],
    ['no GPS address', {}, null],
  ])('prints %s', async (_description, edits, expectedAddress) => {
    const { photo } = await saveEditedPhoto(edits, 'date');

    expect(photo?.stampRecord?.address).toBe(expectedAddress);
  });

  it('keeps the GPS tags without a lookup', async () => {
    const { photo, geocoderRequests } = await saveEditedPhoto({}, 'date');

    expect(photo?.position?.lat).toBeCloseTo(PHOTO_POSITION.lat, 5);
    expect(geocoderRequests).toEqual([]);
  });
});

describe('an entered date', () => {
  it('is recorded as edited, without an offset', async () => {
    const { photo } = await saveEditedPhoto({ localDateTime: '2026-01-02T03:04:05' });

    expect(photo).toMatchObject({
      takenAt: { local: '2026-01-02T03:04:05', utcOffsetMinutes: null },
      stampRecord: { isDateEdited: true },
    });
  });

  it("is not an edit if it equals the photo's own date", async () => {
    const { photo } = await saveEditedPhoto({ localDateTime: '2026-09-14T18:05:31' });

    expect(photo).toMatchObject({
      takenAt: { utcOffsetMinutes: -180 },
      stampRecord: { isDateEdited: false },
    });
  });
});
