import { screen } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';

import { getPresets } from '@/store/presets';

import { readSavedStamps } from '../capture-actions';
import { getCoordinatesAt, ORIGIN } from '../create-fix';
import { launchApp, type LaunchOptions, type TestApp } from '../launch-app';
import { decodePhoto, getCornerColors, getStampCorner } from '../photo-assertions';
import { CORNER_COLORS } from '../photo-fixtures';
import { delayRenders, RENDER_DELAY_MS } from '../save-faults';
import { advanceTime, enterText, pressButton } from '../user-actions';

const DISTANT_SITE = { name: 'Depot', coordinates: getCoordinatesAt(2000) };
const NEARBY_SITE = { name: 'Clinic', coordinates: getCoordinatesAt(100) };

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

function launchAtWrongSite(options: LaunchOptions = {}) {
  return launchApp({ isPlus: true, sites: [DISTANT_SITE, NEARBY_SITE], ...options });
}

function queryPrompt() {
  return screen.queryByText(/^Still at/);
}

async function movePhone(app: TestApp, distanceM: number) {
  await app.updatePhone({ position: getCoordinatesAt(distanceM) });
  await advanceTime(1000);
}

async function readFirstSiteCoordinates(app: TestApp) {
  return getPresets(await app.readStore())[0]?.coordinates;
}

describe('continuous capture', () => {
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

  it('announces a saved photo without a toast', async () => {
    await launchInContinuousMode();
    const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();

    await pressButton('Shutter');

    expect(announce).toHaveBeenCalledWith('Photo saved');
    expect(screen.queryByText('Photo saved')).toBeNull();
  });
});

describe('phone pointed at the floor', () => {
  it.each([
    { facing: 'back', orientation: 0, size: { width: 480, height: 640 } },
    { facing: 'back', orientation: 90, size: { width: 640, height: 480 } },
    { facing: 'back', orientation: 270, size: { width: 640, height: 480 } },
    { facing: 'front', orientation: 90, size: { width: 640, height: 480 } },
    { facing: 'front', orientation: 270, size: { width: 640, height: 480 } },
  ] as const)(
    'saves an upright photo from the $facing camera after orientation $orientation',
    async ({ facing, orientation, size }) => {
      const app = await launchApp({ phone: { orientation, tilt: 'flat' } });
      if (facing === 'front') await pressButton('Switch to front camera');

      await pressButton('Shutter');

      const photo = await decodePhoto(app.getLastPhotoBytes());
      expect(photo.size).toEqual(size);
      expect(getCornerColors(photo)).toEqual(CORNER_COLORS);
      expect(getStampCorner(photo)).toBe('br');
    },
  );

  it('keeps the rotation of a photo that is stamped after a restart', async () => {
    const app = await launchApp({ phone: { orientation: 90, tilt: 'flat' } });
    const { photoRenderer } = app.services;
    jest.spyOn(photoRenderer, 'executeRender').mockReturnValueOnce(new Promise(jest.fn()));
    await pressButton('Shutter');

    await app.relaunch();

    expect(getCornerColors(await decodePhoto(app.getLastPhotoBytes()))).toEqual(CORNER_COLORS);
  });
});

it("keeps the camera's rotation when an upright phone turns at the shutter press", async () => {
  const app = await launchApp({ phone: { orientation: 90 } });
  // The haptic plays after the shutter reads the orientation, and before the camera does.
  jest.spyOn(app.services.haptics, 'playEffect').mockImplementationOnce(() => {
    app.phone.setState({ orientation: 0 });
    return 0;
  });

  await pressButton('Shutter');

  expect((await decodePhoto(app.getLastPhotoBytes())).size).toEqual({ width: 480, height: 640 });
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

  it('is still noted after the next photo is saved with a complete stamp', async () => {
    const app = await launchInContinuousMode({ phone: { position: null } });
    delayRenders(app);
    await pressButton('Shutter');
    await advanceTime(1500);
    await movePhone(app, 0);

    await pressButton('Shutter');
    await advanceTime(2 * RENDER_DELAY_MS);

    expect(app.getLibraryPhotos()).toHaveLength(2);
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

describe('site position', () => {
  const options: LaunchOptions = { sites: [{ name: 'Depot' }] };

  it('is that of the first photo with a fix', async () => {
    const app = await launchApp(options);
    await pressButton('Shutter');
    await pressButton('Back to camera');
    await movePhone(app, 300);

    await pressButton('Shutter');

    expect(await readFirstSiteCoordinates(app)).toEqual(ORIGIN);
  });

  it('can come from a fix that arrives just after the shutter press', async () => {
    const app = await launchApp({ ...options, phone: { position: null } });
    await pressButton('Shutter');

    await movePhone(app, 300);

    expect(await readFirstSiteCoordinates(app)).toEqual(getCoordinatesAt(300));
  });
});

describe('wrong-site prompt', () => {
  it('neither blocks the shutter nor switches by itself', async () => {
    const app = await launchAtWrongSite();
    expect(queryPrompt()).toHaveTextContent('Still at Depot?');

    await pressButton('Shutter');

    expect(await readSavedStamps(app)).toMatchObject([{ siteName: 'Depot' }]);
  });

  it.each([
    { answer: 'Switch to Clinic', siteName: 'Clinic', coordinates: DISTANT_SITE.coordinates },
    { answer: 'Use no site', siteName: null, coordinates: DISTANT_SITE.coordinates },
    { answer: 'Move site here', siteName: 'Depot', coordinates: ORIGIN },
    { answer: 'Not now', siteName: 'Depot', coordinates: DISTANT_SITE.coordinates },
  ])('applies the answer "$answer"', async ({ answer, siteName, coordinates }) => {
    const app = await launchAtWrongSite();

    await pressButton(answer);
    expect(queryPrompt()).toBeNull();
    await pressButton('Shutter');

    expect(await readSavedStamps(app)).toMatchObject([{ siteName }]);
    expect(await readFirstSiteCoordinates(app)).toEqual(coordinates);
  });

  it('appears while the location notice is open', async () => {
    const app = await launchAtWrongSite({ phone: { position: null } });
    await pressButton('Locating…');

    await movePhone(app, 0);

    expect(queryPrompt()).toBeOnTheScreen();
  });

  it('does not offer a locked site', async () => {
    await launchAtWrongSite({ isPlus: false });

    expect(queryPrompt()).toBeOnTheScreen();
    expect(screen.queryByText('Switch to Clinic')).toBeNull();
  });

  it('does not ask again during the visit, even after a restart', async () => {
    const app = await launchAtWrongSite();
    await pressButton('Not now');

    await movePhone(app, 400);
    await app.relaunch();

    expect(screen.getByLabelText('GPS ±5 m')).toBeOnTheScreen();
    expect(queryPrompt()).toBeNull();
  });

  it('asks again on the next visit', async () => {
    const app = await launchAtWrongSite();
    await pressButton('Not now');

    await movePhone(app, 2000);
    await movePhone(app, 0);

    expect(queryPrompt()).toBeOnTheScreen();
  });
});
