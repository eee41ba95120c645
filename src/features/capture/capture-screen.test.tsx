import { screen } from 'expo-router/testing-library';

import {
  delayExposures,
  EXPOSURE_DURATION_MS,
  getLiveStamp,
  readSavedStamps,
} from '@test/capture-actions';
import { getCoordinatesAt } from '@test/create-fix';
import { launchApp, type LaunchOptions } from '@test/launch-app';
import { readPhotoMetadata } from '@test/photo-assertions';
import { advanceTime, pressButton, pressControl } from '@test/user-actions';

const FULL_STAMP_OPTIONS: LaunchOptions = {
  isPlus: true,
  sites: [{ name: 'Depot' }],
  settings: { format: 'dateAddressGps', customLine: 'Bay 4' },
};
const FULL_STAMP_TEXT = {
  siteName: 'Depot',
  dateTime: '2027/01/08 16:42:07',
  address: 'Portland, Oregon',
  coordinates: '45.53012, -122.68145',
  customLine: 'Bay 4',
};

describe('shutter', () => {
  it('stamps the text of the live overlay', async () => {
    const app = await launchApp(FULL_STAMP_OPTIONS);
    expect(getLiveStamp()).toHaveAccessibleName(Object.values(FULL_STAMP_TEXT).join(', '));

    await pressButton('Shutter');

    expect(await readSavedStamps(app)).toMatchObject([FULL_STAMP_TEXT]);
  });

  it('follows a change of the time zone without a restart', async () => {
    const app = await launchApp({ phone: { timeZone: 'Asia/Tokyo' } });
    expect(getLiveStamp()).toHaveAccessibleName(/^2027\/01\/09 09:42:07/);

    await app.updatePhoneInBackground({ timeZone: 'Asia/Shanghai' });
    expect(getLiveStamp()).toHaveAccessibleName(/^2027\/01\/09 08:42:07/);
    await pressButton('Shutter');

    expect(await readPhotoMetadata(app.getLastPhotoBytes())).toMatchObject({
      stampRecord: { dateTime: '2027/01/09 08:42:07' },
      takenAt: { utcOffsetMinutes: 480 },
    });
  });
});

describe('slow exposure', () => {
  async function startExposure() {
    const app = await launchApp(FULL_STAMP_OPTIONS);
    delayExposures(app);
    await pressButton('Shutter');
    return app;
  }

  it('is stamped with the time, site and position of the press', async () => {
    const app = await startExposure();

    await app.updatePhone({ position: getCoordinatesAt(200) });
    await pressButton('Site: Depot');
    await pressControl('radio', /^None/);
    await advanceTime(EXPOSURE_DURATION_MS);

    expect(await readSavedStamps(app)).toMatchObject([FULL_STAMP_TEXT]);
  });

  it('ignores a second press', async () => {
    const app = await startExposure();

    await pressButton('Shutter');
    expect(app.services.haptics.playedEffects).toEqual(['shutter']);
    await advanceTime(2 * EXPOSURE_DURATION_MS);

    expect(app.getLibraryPhotos()).toHaveLength(1);
  });

  it('keeps the camera active in the background until the photo is delivered', async () => {
    const app = await startExposure();

    await app.updatePhone({ appState: 'background' });
    expect(app.services.camera.getActiveSettings()).not.toBeNull();

    await advanceTime(EXPOSURE_DURATION_MS);
    expect(app.services.camera.getActiveSettings()).toBeNull();
  });

  it('is saved without interrupting a screen that the user opened meanwhile', async () => {
    const app = await startExposure();

    await pressButton('Settings');
    await advanceTime(EXPOSURE_DURATION_MS);

    expect(app.getLibraryPhotos()).toHaveLength(1);
    expect(screen).toHavePathname('/settings');
  });

  it('is confirmed by a toast when Preview does not open', async () => {
    await startExposure();
    await pressButton('Site: Depot');
    await advanceTime(EXPOSURE_DURATION_MS);

    await pressButton('Close');

    expect(screen.getByText('Photo saved')).toBeOnTheScreen();
  });
});

describe('failed exposure', () => {
  it.each([
    [{ camera: 'captureFails' }, /The camera isn’t responding/],
    [{ storage: 'full' }, /Your phone is out of space/],
  ] as const)('with %j is reported with its cause and a haptic', async (phoneState, cause) => {
    const app = await launchApp();
    await app.updatePhone(phoneState);

    await pressButton('Shutter');

    expect(screen.getByText(cause)).toBeOnTheScreen();
    expect(app.services.haptics.playedEffects).toEqual(['shutter', 'error']);
  });

  it('is reported until the next press', async () => {
    const app = await launchApp({ phone: { camera: 'captureFails' } });
    await pressButton('Shutter');
    await advanceTime(10_000);
    expect(screen.getByText('No photo was taken')).toBeOnTheScreen();

    await app.updatePhone({ camera: 'working' });
    await pressButton('Shutter');
    await pressButton('Back to camera');

    expect(screen.queryByText('No photo was taken')).toBeNull();
  });
});

it('keeps unsaved photos reachable when camera access is revoked', async () => {
  const app = await launchApp({ phone: { libraryAccess: 'denied' } });
  await pressButton('Shutter');
  await app.updatePhone({ cameraPermission: 'denied' });
  await app.relaunch();

  await pressButton('1 photo not saved');

  expect(screen).toHavePathname('/unsaved');
});

describe.each([
  ['Custom line', 'custom-line'],
  ['Stamp photos', 'retro-stamp'],
  ['Photo report', 'report'],
])('%s button', (label, routeName) => {
  it('opens the Plus screen on the free tier', async () => {
    await launchApp();

    await pressButton(label);

    expect(screen).toHavePathnameWithParams(`/plus?next=${routeName}`);
  });

  it('opens its screen with Plus', async () => {
    await launchApp({ isPlus: true });

    await pressButton(label);

    expect(screen).toHavePathname(`/${routeName}`);
  });
});
