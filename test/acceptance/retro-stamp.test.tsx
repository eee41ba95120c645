import { GAZETTEER_ADDRESS } from '@test/launch-app';
import {
  decodePhoto,
  getCornerColors,
  getStampCorner,
  hasWatermark,
  readPhotoMetadata,
} from '@test/photo-assertions';
import { CORNER_COLORS } from '@test/photo-fixtures';
import { createPickerFile } from '@test/picker-files';
import { getPreviewedStamp, openRetroStamp } from '@test/retro-stamp-actions';
import { pressButton } from '@test/user-actions';

const SANTIAGO = { lat: -33.4489, lon: -70.6693 };

function createOriginal() {
  return createPickerFile({
    size: { width: 640, height: 480 },
    exifOrientation: 6,
    utcOffset: '-03:00',
    position: SANTIAGO,
  });
}

async function pickLibraryPhoto() {
  const original = await createOriginal();
  return openRetroStamp([original], {
    settings: { format: 'dateAddressGps' },
    prepare: ({ photoLibrary }) => photoLibrary.photos.setState([original], true),
  });
}

async function stampLibraryPhoto() {
  const app = await pickLibraryPhoto();
  await pressButton('Save 1 new photo');
  return app;
}

describe('acceptance check 9: retro-stamp', () => {
  it("previews the photo's own date, address and coordinates", async () => {
    await pickLibraryPhoto();

    expect(getPreviewedStamp()).toBe(
      `2026/09/14 18:05:31, ${GAZETTEER_ADDRESS}, -33.44890, -70.66930`,
    );
  });

  it('adds a photo beside the unchanged original', async () => {
    const app = await stampLibraryPhoto();

    expect(app.getLibraryPhotos()).toEqual([await createOriginal(), expect.anything()]);
  });

  it('draws only the stamp on the upright photo', async () => {
    const photo = await decodePhoto((await stampLibraryPhoto()).getLastPhotoBytes());

    expect(photo.size).toEqual({ width: 480, height: 640 });
    expect(getCornerColors(photo)).toEqual(CORNER_COLORS);
    expect(getStampCorner(photo)).toBe('br');
    expect(hasWatermark(photo, 'tl')).toBe(false);
  });

  it('records the stamped values in the metadata', async () => {
    const metadata = await readPhotoMetadata((await stampLibraryPhoto()).getLastPhotoBytes());

    expect(metadata.takenAt).toMatchObject({
      local: '2026-09-14T18:05:31',
      utcOffsetMinutes: -180,
    });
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
});
