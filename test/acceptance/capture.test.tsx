import { screen } from 'expo-router/testing-library';

import { readSavedStamps } from '../capture-actions';
import { ORIGIN } from '../create-fix';
import { GAZETTEER_ADDRESS, launchApp, type LaunchOptions } from '../launch-app';
import {
  countColorPixels,
  decodePhoto,
  getCornerColors,
  getStampCorner,
  getStampRect,
  hasWatermark,
  readPhotoMetadata,
  type DecodedPhoto,
} from '../photo-assertions';
import { CORNER_COLORS, createJpegFixture } from '../photo-fixtures';
import { advanceTime, pressButton, pressControl } from '../user-actions';

/** Large enough for glyphs to keep their color through JPEG compression. */
const SENSOR_SIZE = { width: 1200, height: 900 };
const LAUNCH_DATE_TIME = '2027/01/08 16:42:07';
const TEXT_HEIGHT_RATIOS = { m: 0.03, l: 0.04 };

/** A stamp is 1.32 text heights for each line, plus 1.1 of padding. */
function countStampLines(photo: DecodedPhoto, size: 'm' | 'l' = 'm') {
  const { top, bottom } = getStampRect(photo);
  const textHeightPx = Math.min(photo.size.width, photo.size.height) * TEXT_HEIGHT_RATIOS[size];
  return ((bottom - top) / textHeightPx - 1.1) / 1.32;
}

async function launchAndTakePhoto(options: LaunchOptions = {}) {
  const app = await launchApp(options);
  await pressButton('Shutter');
  return app;
}

describe('acceptance check 1: stamp on a new photo', () => {
  async function takeFirstPhoto(options: LaunchOptions = {}) {
    const app = await launchApp({
      phone: { cameraPermission: 'undetermined', locationAccess: 'undetermined' },
      settings: { hasCompletedLocationStep: false },
      ...options,
    });
    await pressButton('Continue');
    await pressButton('Continue');
    await pressButton('Shutter');
    return app;
  }

  it('draws the date, time and address', async () => {
    const app = await takeFirstPhoto({ sensorSize: SENSOR_SIZE });

    const photo = await decodePhoto(app.getLastPhotoBytes());
    expect(countStampLines(photo)).toBeCloseTo(2, 0);
    expect(countColorPixels(photo, getStampRect(photo), '#FFFFFF')).toBeGreaterThan(1000);
    expect(await readSavedStamps(app)).toMatchObject([
      { dateTime: LAUNCH_DATE_TIME, address: GAZETTEER_ADDRESS },
    ]);
  });

  it('writes DateTimeOriginal and GPS to EXIF', async () => {
    const app = await takeFirstPhoto();

    const { exif, position } = await readPhotoMetadata(app.getLastPhotoBytes());
    expect(exif).toMatchObject({
      DateTimeOriginal: { description: '2027:01:08 16:42:07' },
      OffsetTimeOriginal: { description: '-08:00' },
    });
    expect(position?.lat).toBeCloseTo(ORIGIN.lat, 5);
    expect(position?.lon).toBeCloseTo(ORIGIN.lon, 5);
  });

  it('leaves the existing library photos unchanged', async () => {
    const bytes = await createJpegFixture();

    const app = await takeFirstPhoto({
      prepare: ({ photoLibrary }) =>
        photoLibrary.photos.setState([{ fileName: 'old.jpg', bytes: bytes.slice() }], true),
    });

    expect(app.getLibraryPhotos()).toEqual([{ fileName: 'old.jpg', bytes }, expect.anything()]);
  });
});

describe('acceptance check 2: location denied', () => {
  const options: LaunchOptions = { phone: { locationAccess: 'denied' } };

  it('saves a photo with a date-only stamp and no GPS', async () => {
    const app = await launchAndTakePhoto(options);

    expect(countStampLines(await decodePhoto(app.getLastPhotoBytes()))).toBeCloseTo(1, 0);
    expect(await readPhotoMetadata(app.getLastPhotoBytes())).toMatchObject({
      stampRecord: { dateTime: LAUNCH_DATE_TIME, address: null },
      position: null,
    });
  });

  it('shows a notice before and after the photo', async () => {
    await launchApp(options);
    expect(screen.getByText('Stamping the date only')).toBeOnTheScreen();

    await pressButton('Shutter');

    expect(screen.getByText('Location is off. Stamped without it.')).toBeOnTheScreen();
  });
});

describe('acceptance check 3: no fix', () => {
  it('saves a date stamp within 2 s as noFix when no position arrives', async () => {
    const app = await launchAndTakePhoto({ phone: { position: null, network: 'offline' } });

    await advanceTime(1500);

    expect(countStampLines(await decodePhoto(app.getLastPhotoBytes()))).toBeCloseTo(1, 0);
    expect(await readSavedStamps(app)).toMatchObject([{ dateTime: LAUNCH_DATE_TIME }]);
    expect(screen.getByText(/^No GPS fix/)).toBeOnTheScreen();
  });

  it('saves a date stamp within 2 s as geocodeFailed when no geocoder answers', async () => {
    const app = await launchAndTakePhoto({
      phone: { network: 'offline' },
      settings: { isStreetAddressEnabled: true },
      prepare: ({ gazetteer }) => Object.assign(gazetteer, { failure: 'timeout' }),
    });

    await advanceTime(1500);

    expect(countStampLines(await decodePhoto(app.getLastPhotoBytes()))).toBeCloseTo(1, 0);
    expect((await readPhotoMetadata(app.getLastPhotoBytes())).position).not.toBeNull();
    expect(screen.getByText(/^No address found/)).toBeOnTheScreen();
  });
});

describe('acceptance check 5: orientation', () => {
  it.each([
    { name: 'landscape-left', orientation: 90, size: { width: 640, height: 480 } },
    { name: 'landscape-right', orientation: 270, size: { width: 640, height: 480 } },
    { name: 'upside down', orientation: 180, size: { width: 480, height: 640 } },
  ] as const)('stamps an upright photo at bottom right when held $name', async (testCase) => {
    const app = await launchAndTakePhoto({ phone: { orientation: testCase.orientation } });

    const photo = await decodePhoto(app.getLastPhotoBytes());
    expect(photo.size).toEqual(testCase.size);
    expect(getCornerColors(photo)).toEqual(CORNER_COLORS);
    expect(getStampCorner(photo)).toBe('br');
    expect(countStampLines(photo)).toBeCloseTo(2, 0);
  });
});

describe('acceptance check 6: Light quality', () => {
  it('saves a photo whose long edge is 2048 px', async () => {
    const app = await launchApp({ sensorSize: { width: 2400, height: 1800 } });
    await pressButton('Settings');
    await pressControl('radio', /^Light/);
    await pressButton('Back');

    await pressButton('Shutter');

    const photo = await decodePhoto(app.getLastPhotoBytes());
    expect(photo.size).toEqual({ width: 1536, height: 2048 });
  });
});

describe('acceptance check 8: Plus styling', () => {
  it('draws a large yellow stamp with coordinates at top left, and no watermark', async () => {
    const app = await launchApp({ isPlus: true, sensorSize: SENSOR_SIZE });
    await pressButton('Settings');
    await pressControl('radio', /^Date, address and GPS/);
    await pressControl('radio', 'Top left');
    await pressControl('radio', 'Large');
    await pressControl('radio', 'Yellow');
    await pressButton('Back');

    await pressButton('Shutter');

    const photo = await decodePhoto(app.getLastPhotoBytes());
    expect(getStampCorner(photo)).toBe('tl');
    expect(countStampLines(photo, 'l')).toBeCloseTo(3, 0);
    expect(countColorPixels(photo, getStampRect(photo), '#FFD60A')).toBeGreaterThan(3000);
    expect(hasWatermark(photo, 'br')).toBe(false);
    expect(await readSavedStamps(app)).toMatchObject([{ coordinates: '45.53012, -122.68145' }]);
  });

  it('keeps the default style and the watermark on the free tier', async () => {
    const app = await launchAndTakePhoto({
      settings: { format: 'dateAddressGps', position: 'tl', size: 'l', color: 'yellow' },
    });

    const photo = await decodePhoto(app.getLastPhotoBytes());
    expect(getStampCorner(photo)).toBe('br');
    expect(countStampLines(photo)).toBeCloseTo(2, 0);
    expect(hasWatermark(photo, 'tl')).toBe(true);
  });
});

describe('acceptance check 11: preset address', () => {
  it('stamps the name and the address override of the selected site', async () => {
    const app = await launchApp({
      sites: [{ name: 'Site B', addressOverride: '88 Harbor Road' }],
      settings: { activePresetId: null },
    });
    await pressButton('Site: No site');
    await pressControl('radio', /^Site B/);

    await pressButton('Shutter');

    expect(countStampLines(await decodePhoto(app.getLastPhotoBytes()))).toBeCloseTo(3, 0);
    expect(await readSavedStamps(app)).toMatchObject([
      { siteName: 'Site B', address: '88 Harbor Road' },
    ]);
  });
});
