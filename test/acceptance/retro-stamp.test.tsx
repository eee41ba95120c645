import { screen } from 'expo-router/testing-library';

import { GPS_TAGS } from '@/photo/metadata/exif-tag-ids';
import { encodeRationals, type TiffField } from '@/photo/metadata/tiff-encoder';
import { GAZETTEER_ADDRESS, type TestApp } from '@test/launch-app';
import {
  decodePhoto,
  getCornerColors,
  getStampCorner,
  hasWatermark,
  readPhotoMetadata,
} from '@test/photo-assertions';
import { CORNER_COLORS, createJpegClaimingSize } from '@test/photo-fixtures';
import { createPickerFile, createTruncatedFile } from '@test/picker-files';
import { getPreviewedStamp, openRetroStamp } from '@test/retro-stamp-actions';
import { enterText, pressButton } from '@test/user-actions';

const SANTIAGO = { lat: -33.4489, lon: -70.6693 };
const UNDEFINED_GPS_FIELDS: TiffField[] = [
  [GPS_TAGS.latitude, encodeRationals([0, 0], [0, 0], [0, 0])],
  [GPS_TAGS.longitude, encodeRationals([0, 0], [0, 0], [0, 0])],
];

async function saveAndReadPhoto(app: TestApp) {
  await pressButton('Save 1 new photo');
  return readPhotoMetadata(app.getLastPhotoBytes());
}

it('acceptance check 9: retro-stamping adds a stamped photo and leaves the original unchanged', async () => {
  const original = await createPickerFile({
    size: { width: 640, height: 480 },
    exifOrientation: 6,
    utcOffset: '-03:00',
    position: SANTIAGO,
  });
  const originalBytes = original.bytes.slice();
  const app = await openRetroStamp([original], {
    settings: { format: 'dateAddressGps' },
    prepare: ({ photoLibrary }) => photoLibrary.photos.setState([original], true),
  });
  expect(getPreviewedStamp()).toBe(
    `2026/09/14 18:05:31, ${GAZETTEER_ADDRESS}, -33.44890, -70.66930`,
  );

  const metadata = await saveAndReadPhoto(app);

  expect(app.getLibraryPhotos()).toHaveLength(2);
  expect(app.getLibraryPhotos()[0]?.bytes).toEqual(originalBytes);
  const photo = await decodePhoto(app.getLastPhotoBytes());
  expect(photo.size).toEqual({ width: 480, height: 640 });
  expect(getCornerColors(photo)).toEqual(CORNER_COLORS);
  expect(getStampCorner(photo)).toBe('br');
  expect(hasWatermark(photo, 'tl')).toBe(false);
  expect(metadata.takenAt).toMatchObject({ local: '2026-09-14T18:05:31', utcOffsetMinutes: -180 });
  expect(metadata.position?.lat).toBeCloseTo(SANTIAGO.lat, 5);
  expect(metadata.position?.lon).toBeCloseTo(SANTIAGO.lon, 5);
  expect(metadata.stampRecord).toEqual({
    siteName: null,
    dateTime: '2026/09/14 18:05:31',
    address: GAZETTEER_ADDRESS,
    coordinates: '-33.44890, -70.66930',
    customLine: null,
    origin: 'import',
    isDateEdited: false,
  });
});

it.each([
  ['hour 24 as hour 00 of the same date', '2026:09:14 24:04:20', '2026/09/14 00:04:20'],
  ["a time that the phone's zone skips unchanged", '2026:03:08 02:30:00', '2026/03/08 02:30:00'],
])('prints %s', async (_description, dateTimeOriginal, expectedDateTime) => {
  const app = await openRetroStamp([await createPickerFile({ dateTimeOriginal })]);

  expect((await saveAndReadPhoto(app)).stampRecord?.dateTime).toBe(expectedDateTime);
});

it.each([
  ['absent', {}],
  ['zeroed', { position: { lat: 0, lon: 0 } }],
  ['0/0', { fields: { gps: UNDEFINED_GPS_FIELDS } }],
])('prints a typed address and makes no lookup if the GPS is %s', async (_description, options) => {
  const app = await openRetroStamp([await createPickerFile(options)], {
    settings: { format: 'dateAddressGps' },
  });

  await pressButton(/Type an address/);
  await enterText('Address to print', '1420 SW Alder St');
  await pressButton('Done');

  expect(await saveAndReadPhoto(app)).toMatchObject({
    position: null,
    stampRecord: { address: '1420 SW Alder St', coordinates: null },
  });
  expect(app.services.gazetteer.requests).toEqual([]);
});

it('keeps markup in a custom line as text', async () => {
  const app = await openRetroStamp([await createPickerFile()]);

  await pressButton(/Custom line/);
  await enterText('Text to print', '<b>A&B</b> "1"');
  await pressButton('Done');

  expect((await saveAndReadPhoto(app)).stampRecord?.customLine).toBe('<b>A&B</b> "1"');
});

it('refuses a JPEG that is cut in half', async () => {
  await openRetroStamp([await createTruncatedFile()]);

  expect(screen.getByText('This photo is damaged or incomplete')).toBeOnTheScreen();
});

it('refuses 200 megapixels by the header alone', async () => {
  const bytes = await createJpegClaimingSize({ width: 16320, height: 12240 });

  await openRetroStamp([{ fileName: 'large.jpg', bytes }]);

  expect(screen.getByText('This photo has too many pixels')).toBeOnTheScreen();
});
