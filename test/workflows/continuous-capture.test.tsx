import { screen } from 'expo-router/testing-library';

import { readSavedStamps } from '../capture-actions';
import { launchApp, type LaunchOptions } from '../launch-app';
import { delayRenders, RENDER_DELAY_MS } from '../save-faults';
import { advanceTime, enterText, pressButton } from '../user-actions';

function launchInContinuousMode(options: LaunchOptions = {}) {
  return launchApp({
    isPlus: true,
    settings: { isContinuousCaptureEnabled: true },
    sensorSize: { width: 160, height: 120 },
    ...options,
  });
}

function formatCurrentTime() {
  const time = new Date().toLocaleTimeString('en-GB', { timeZone: 'America/Los_Angeles' });
  return `2027/01/08 ${time}`;
}

it('saves 20 consecutive presses in order, each with its own time and line', async () => {
  const app = await launchInContinuousMode();
  delayRenders(app);
  const expectedStamps = [];

  for (let photoNumber = 1; photoNumber <= 20; photoNumber++) {
    const customLine = `Column ${photoNumber}`;
    await pressButton('Custom line');
    await enterText('Text on the stamp', customLine);
    await pressButton('Done');
    expectedStamps.push({ customLine, dateTime: formatCurrentTime() });
    await pressButton('Shutter');
    await advanceTime(600);
  }
  expect(app.getLibraryPhotos().length).toBeLessThan(20);
  await advanceTime(20 * RENDER_DELAY_MS);

  expect(await readSavedStamps(app)).toMatchObject(expectedStamps);
});

it('opens Preview after each photo on the free tier, whatever the stored setting', async () => {
  await launchInContinuousMode({ isPlus: false });

  await pressButton('Shutter');

  expect(screen).toHavePathname('/preview');
});

describe('last photo button', () => {
  it('counts the photos that are still saving', async () => {
    delayRenders(await launchInContinuousMode());

    await pressButton('Shutter');
    await pressButton('Shutter');
    expect(screen.getByLabelText('Last photo, 2 still saving')).toBeOnTheScreen();

    await advanceTime(2 * RENDER_DELAY_MS);
    expect(screen.getByLabelText('Last photo')).toBeOnTheScreen();
  });

  it('opens the last photo on Preview', async () => {
    await launchInContinuousMode();
    await pressButton('Shutter');
    await advanceTime(1000);
    await pressButton('Shutter');

    await pressButton('Last photo');

    expect(screen.getByLabelText(/^Photo stamped with 2027\/01\/08 16:42:08/)).toBeOnTheScreen();
  });
});

describe('degraded stamp', () => {
  it('is noted by a toast for each photo', async () => {
    await launchInContinuousMode({ phone: { locationAccess: 'denied' } });
    await pressButton('Shutter');
    await advanceTime(10_000);
    expect(screen.queryByText(/Stamped without/)).toBeNull();

    await pressButton('Shutter');

    expect(screen.getByText(/Stamped without/)).toBeOnTheScreen();
  });

  it('is not reported when a late fix completes the stamp', async () => {
    const app = await launchInContinuousMode({ phone: { accuracyM: 150 } });
    await pressButton('Shutter');

    await app.updatePhone({ accuracyM: 5 });
    await advanceTime(1500);

    expect(app.getLibraryPhotos()).toHaveLength(1);
    expect(screen.queryByText(/Stamped without/)).toBeNull();
  });
});

describe('failed save', () => {
  it('is reported with its cause and a haptic', async () => {
    const app = await launchInContinuousMode({ phone: { storage: 'libraryFull' } });

    await pressButton('Shutter');

    expect(screen.getByText('Your phone is out of space')).toBeOnTheScreen();
    expect(app.services.haptics.playedEffects).toEqual(['shutter', 'error']);
  });

  it('stays reachable after a later photo is saved', async () => {
    const app = await launchInContinuousMode({ phone: { storage: 'libraryFull' } });
    await pressButton('Shutter');
    await app.updatePhone({ storage: 'available' });
    await pressButton('Shutter');

    await pressButton('1 photo not saved');

    expect(screen).toHavePathname('/unsaved');
  });
});
