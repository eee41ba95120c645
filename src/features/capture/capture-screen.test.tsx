import { act, fireEvent, screen } from 'expo-router/testing-library';
import { StyleSheet, type ViewStyle } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { StampOverlay } from '@/stamp/stamp-overlay';
import {
  delayExposures,
  EXPOSURE_DURATION_MS,
  getLiveStamp,
  readSavedStamps,
} from '@test/capture-actions';
import { getCoordinatesAt } from '@test/create-fix';
import { launchApp, type LaunchOptions, type TestApp } from '@test/launch-app';
import { decodePhoto, getStampRect, readPhotoMetadata } from '@test/photo-assertions';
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

describe('live stamp', () => {
  it('ticks each second', async () => {
    await launchApp();

    await advanceTime(1000);

    expect(getLiveStamp()).toHaveAccessibleName('2027/01/08 16:42:08, Portland, Oregon');
  });

  it('is the only part of the screen that a tick re-renders', async () => {
    await launchApp({ sites: [{ name: 'Depot' }] });
    const elements = screen.root.findAll(() => true);
    const previousProps = elements.map(({ props }) => props);

    await advanceTime(1000);

    const renderedElements = elements.filter(({ props }, index) => props !== previousProps[index]);
    const overlayElements = screen.root.findByType(StampOverlay).findAll(() => true);
    expect(renderedElements.map(({ type }) => type)).toEqual(
      overlayElements.map(({ type }) => type),
    );
  });

  it('is not covered by notices when the longest text is held sideways', async () => {
    const app = await launchApp({
      isPlus: true,
      sites: [{ name: '現'.repeat(40), addressOverride: '場'.repeat(120) }],
      settings: { size: 'l', customLine: '写'.repeat(40) },
      phone: { orientation: 270, locationAccess: 'denied' },
      sensorSize: { width: 520, height: 390 },
    });
    const layout = { width: 390, height: 707 };
    fireEvent(screen.getByTestId('viewfinder'), 'layout', { nativeEvent: { layout } });
    const notices = StyleSheet.flatten(screen.getByTestId('notices').props.style as ViewStyle);

    await pressButton('Shutter');

    // At 270 degrees, the photo's left edge is the viewfinder's bottom edge.
    const stampRect = getStampRect(await decodePhoto(app.getLastPhotoBytes()));
    expect(notices.maxHeight).toBeGreaterThan(100);
    expect(Number(notices.bottom) + Number(notices.maxHeight)).toBeLessThan(stampRect.left);
  });
});

describe('camera, wake lock and position watch', () => {
  const RUNNING = { isCameraActive: true, isWakeLockHeld: true, watchCount: 1 };
  const STOPPED = { isCameraActive: false, isWakeLockHeld: false, watchCount: 0 };

  function getHardwareState({ services }: TestApp) {
    return {
      isCameraActive: services.camera.getActiveSettings() !== null,
      isWakeLockHeld: services.wakeLock.isHeld(),
      watchCount: services.position.getActiveWatchCount(),
    };
  }

  it('stop in the background and resume in the foreground', async () => {
    const app = await launchApp();

    await app.updatePhone({ appState: 'background' });
    expect(getHardwareState(app)).toEqual(STOPPED);

    await app.updatePhone({ appState: 'foreground' });
    expect(getHardwareState(app)).toEqual(RUNNING);
  });

  it('keep running beneath a sheet', async () => {
    const app = await launchApp();

    await pressButton('Site: No site');

    expect(getHardwareState(app)).toEqual(RUNNING);
  });

  it('stop beneath Settings, also while it shows a sheet', async () => {
    const app = await launchApp({ isPlus: true });

    await pressButton('Settings');
    expect(getHardwareState(app)).toEqual(STOPPED);

    await pressButton(/^Custom line/);
    expect(getHardwareState(app)).toEqual(STOPPED);
  });
});

describe('camera start', () => {
  it('disables the shutter while it is pending', async () => {
    await launchApp({ phone: { camera: 'starting' } });

    await advanceTime(1000);

    expect(screen.getByText('Starting the camera…')).toBeOnTheScreen();
    expect(screen.getByLabelText('Shutter')).toBeDisabled();
  });

  it('releases the wake lock after a failure', async () => {
    const app = await launchApp({ phone: { camera: 'startFails' } });

    expect(app.services.wakeLock.isHeld()).toBe(false);
  });

  it('can be retried after a failure', async () => {
    const app = await launchApp({ phone: { camera: 'startFails' } });
    await app.updatePhone({ camera: 'working' });
    expect(screen.getByLabelText('Shutter')).toBeDisabled();

    await pressButton('Retry');

    expect(screen.getByLabelText('Shutter')).toBeEnabled();
  });

  it('is retried on return from another app', async () => {
    const app = await launchApp({ phone: { camera: 'startFails' } });

    await app.updatePhoneInBackground({ camera: 'working' });

    expect(screen.getByLabelText('Shutter')).toBeEnabled();
  });
});

describe('camera controls', () => {
  it('turn the torch off when Capture is left', async () => {
    const app = await launchApp();
    await pressButton('Flash: off');
    await pressButton('Flash: auto');
    await pressButton('Flash: on');
    expect(app.services.camera.getActiveSettings()?.flashMode).toBe('torch');

    await app.updatePhoneInBackground({});

    expect(app.services.camera.getActiveSettings()?.flashMode).toBe('off');
  });

  it('switch to the front camera', async () => {
    const app = await launchApp();

    await pressButton('Switch to front camera');

    expect(app.services.camera.getActiveSettings()?.facing).toBe('front');
  });

  it('zoom in by one step at a press', async () => {
    const app = await launchApp();

    await pressButton('Zoom in');

    expect(app.services.camera.getActiveSettings()?.zoom).toBe(0.2);
  });

  it('zoom by pinch', async () => {
    const app = await launchApp();
    const events = [{ scale: 1 }, { scale: 1 }, { scale: 8 }];

    act(() => fireGestureHandler(getByGestureTestId('zoom-pinch'), events));

    expect(app.services.camera.getActiveSettings()?.zoom).toBeGreaterThan(0.5);
    expect(screen.getByLabelText('Reset zoom')).toBeOnTheScreen();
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
