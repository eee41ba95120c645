import { screen } from 'expo-router/testing-library';

import { SAMPLE_LOCATIONS } from '@dev/sample-locations';
import { getLiveStamp } from '@test/capture-actions';
import { GAZETTEER_ADDRESS, launchApp, type LaunchOptions } from '@test/launch-app';
import { advanceTime, pressButton, pressControl } from '@test/user-actions';

describe('camera step', () => {
  it('requests nothing before Continue', async () => {
    const app = await launchApp({ phone: { cameraPermission: 'undetermined' } });

    await app.updatePhoneInBackground({});

    expect(screen.getByRole('heading', { name: /^Every photo shows/ })).toBeOnTheScreen();
    expect(app.phone.getState().cameraPermission).toBe('undetermined');
  });

  it('offers system Settings after a refusal', async () => {
    const app = await launchApp({
      phone: { cameraPermission: 'undetermined', promptAnswer: 'denied' },
    });
    await pressButton('Continue');

    await pressButton('Open Settings');

    expect(app.services.system.openedSettingsPages).toEqual(['app']);
  });

  it('can ask again after a first refusal on Android', async () => {
    const app = await launchApp({ phone: { cameraPermission: 'undetermined' } });
    jest
      .spyOn(app.services.permissions, 'requestCameraPermission')
      .mockResolvedValueOnce('undetermined');
    await pressButton('Continue');

    await pressButton('Ask me again');

    expect(screen.getByLabelText('Shutter')).toBeEnabled();
  });

  it('starts the camera on return from system Settings', async () => {
    const app = await launchApp({ phone: { cameraPermission: 'denied' } });
    expect(app.services.camera.getActiveSettings()).toBeNull();

    await app.updatePhoneInBackground({ cameraPermission: 'granted' });

    expect(screen.getByLabelText('Shutter')).toBeEnabled();
  });
});

describe('location step', () => {
  function launchLocationStep(phone: LaunchOptions['phone'] = {}) {
    return launchApp({
      phone: { locationAccess: 'undetermined', ...phone },
      settings: { hasCompletedLocationStep: false },
    });
  }

  it('stamps the city by default', async () => {
    await launchLocationStep();

    await pressButton('Continue');

    expect(getLiveStamp()).toHaveAccessibleName(new RegExp(GAZETTEER_ADDRESS));
  });

  it('stamps the street address when the option that names the vendor is chosen', async () => {
    await launchLocationStep({ vendor: 'google' });

    await pressControl('radio', /Sends your position to Google/);
    await pressButton('Continue');

    expect(getLiveStamp()).toHaveAccessibleName(new RegExp(SAMPLE_LOCATIONS.portland.address));
  });

  it('is not repeated after a refusal', async () => {
    const app = await launchLocationStep({ promptAnswer: 'denied' });
    await pressButton('Continue');

    await app.relaunch();

    expect(screen.getByLabelText('Shutter')).toBeEnabled();
  });
});

describe('location notice', () => {
  it.each([
    ['denied', 'Stamping the date only', 'app'],
    ['approximate', 'Precise location is off', 'app'],
    ['servicesOff', 'Your phone’s location is off', 'location'],
  ] as const)('for %s access leads to system Settings', async (locationAccess, title, page) => {
    const app = await launchApp({ phone: { locationAccess } });
    expect(screen.getByText(title)).toBeOnTheScreen();

    await pressButton('Open Settings');

    expect(app.services.system.openedSettingsPages).toEqual([page]);
  });

  it('requests access after a one-time permission has expired', async () => {
    await launchApp({ phone: { locationAccess: 'undetermined' } });

    await pressButton('Allow location');

    expect(screen.getByLabelText('GPS ±5 m')).toBeOnTheScreen();
    expect(screen.queryByText('Dismiss')).toBeNull();
  });

  it('stays dismissed after a restart, until the status pill is pressed', async () => {
    const app = await launchApp({ phone: { locationAccess: 'denied' } });
    await pressButton('Dismiss');
    await app.relaunch();
    expect(screen.queryByText('Stamping the date only')).toBeNull();

    await pressButton('Location off');

    expect(screen.getByText('Stamping the date only')).toBeOnTheScreen();
  });

  it('returns when access is lost a second time', async () => {
    const app = await launchApp({ phone: { locationAccess: 'servicesOff' } });
    await pressButton('Dismiss');

    await app.updatePhoneInBackground({ locationAccess: 'granted' });
    await app.updatePhoneInBackground({ locationAccess: 'servicesOff' });

    expect(screen.getByText('Your phone’s location is off')).toBeOnTheScreen();
  });

  it('stays dismissed when access returns, even if it was opened by a press', async () => {
    const app = await launchApp();
    await pressButton('GPS ±5 m');
    await app.updatePhoneInBackground({ locationAccess: 'servicesOff' });
    await pressButton('Dismiss');

    await app.updatePhoneInBackground({ locationAccess: 'granted' });

    expect(screen.queryByText('Location found')).toBeNull();
  });

  it('explains the status pill as the search proceeds', async () => {
    await launchApp({ phone: { position: null } });

    await pressButton('Locating…');
    expect(screen.getByText('Finding your location')).toBeOnTheScreen();

    await advanceTime(15_000);
    expect(screen.getByText('No location signal')).toBeOnTheScreen();
  });
});
