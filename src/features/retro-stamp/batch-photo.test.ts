import { GPS_TAGS } from '@/photo/metadata/exif-tag-ids';
import { encodeRationals, type TiffField } from '@/photo/metadata/tiff-encoder';
import type { StampFormat } from '@/stamp/stamp-options';
import type { SitePreset } from '@/store/presets';
import { createBatchFixture, GPS_ADDRESS, PHOTO_POSITION } from '@test/create-batch-fixture';
import type { JpegFixtureOptions } from '@test/photo-fixtures';
import { createPickerFile } from '@test/picker-files';
import { stampFixture } from '@test/stamp-fixtures';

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

const UNDEFINED_GPS_FIELDS: TiffField[] = [
  [GPS_TAGS.latitude, encodeRationals([0, 0], [0, 0], [0, 0])],
  [GPS_TAGS.longitude, encodeRationals([0, 0], [0, 0], [0, 0])],
];

async function saveEditedPhoto(
  edits: Partial<PhotoEdits>,
  format?: StampFormat,
  fileOptions: JpegFixtureOptions = { position: PHOTO_POSITION, utcOffset: '-03:00' },
) {
  const app = await createBatchFixture(format);
  await app.pickFiles([await createPickerFile(fileOptions)]);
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

describe.each([
  ['absent', {}],
  ['zeroed', { position: { lat: 0, lon: 0 } }],
  ['0/0', { fields: { gps: UNDEFINED_GPS_FIELDS } }],
])('a photo whose GPS is %s', (_description, fileOptions) => {
  it('gets a typed address but no position', async () => {
    const { photo } = await saveEditedPhoto({ address: 'Gate 2' }, 'dateAddressGps', fileOptions);

    expect(photo).toMatchObject({
      position: null,
      stampRecord: { address: 'Gate 2', coordinates: null },
    });
  });

  it('causes no lookup', async () => {
    const { geocoderRequests } = await saveEditedPhoto({}, 'dateAddressGps', fileOptions);

    expect(geocoderRequests).toEqual([]);
  });
});

it.each([
  ['hour 24 as hour 00 of the same date', '2026:09:14 24:04:20', '2026/09/14 00:04:20'],
  ['a time that daylight saving skips unchanged', '2026:03:08 02:30:00', '2026/03/08 02:30:00'],
])('prints %s', async (_description, dateTimeOriginal, expectedDateTime) => {
  const { photo } = await saveEditedPhoto({}, 'date', { dateTimeOriginal });

  expect(photo?.stampRecord?.dateTime).toBe(expectedDateTime);
});

describe('a date-only format', () => {
  it.each([
    ['a typed address', { address: 'Gate 2' }, 'Gate 2'],
    ['no site address, as on the camera', { site: SITE }, null],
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

  it('is still recorded as edited when the saved photo is stamped again', async () => {
    const app = await createBatchFixture();
    const bytes = await stampFixture((await createPickerFile()).bytes, { isDateEdited: true });
    await app.pickFiles([{ fileName: 'stamped.jpg', bytes: new Uint8Array(bytes) }]);

    await app.batch.savePhotos();

    expect(await app.readSavedPhotos()).toMatchObject([{ stampRecord: { isDateEdited: true } }]);
  });

  it("is not an edit if it equals the photo's own date", async () => {
    const { photo } = await saveEditedPhoto({ localDateTime: '2026-09-14T18:05:31' });

    expect(photo).toMatchObject({
      takenAt: { utcOffsetMinutes: -180 },
      stampRecord: { isDateEdited: false },
    });
  });
});
