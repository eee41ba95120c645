import { act, fireEvent, screen } from 'expo-router/testing-library';
import { StyleSheet, type ViewStyle } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { StampOverlay } from '@/stamp/stamp-overlay';
import { getLiveStamp } from '@test/capture-actions';
import { launchApp, type TestApp } from '@test/launch-app';
import { decodePhoto, getStampRect } from '@test/photo-assertions';
import { advanceTime, pressButton } from '@test/user-actions';

function getHardwareState({ services }: TestApp) {
  return {
    isCameraActive: services.camera.getActiveSettings() !== null,
    watchCount: services.position.getActiveWatchCount(),
  };
}

describe('wake lock', () => {
  it('is held while the camera is live', async () => {
    const app = await launchApp();

    expect(app.services.wakeLock.isHeld()).toBe(true);
  });

  it('is released when another screen covers the camera', async () => {
    const app = await launchApp();

    await pressButton('Settings');

    expect(app.services.wakeLock.isHeld()).toBe(false);
  });

  it('is released when the camera fails to start', async () => {
    const app = await launchApp({ phone: { camera: 'startFails' } });

    expect(app.services.wakeLock.isHeld()).toBe(false);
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

describe('camera and position watch', () => {
  const RUNNING = { isCameraActive: true, watchCount: 1 };
  const STOPPED = { isCameraActive: false, watchCount: 0 };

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
