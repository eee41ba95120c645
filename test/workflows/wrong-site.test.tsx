import { screen } from 'expo-router/testing-library';

import { getPresets } from '@/store/presets';

import { readSavedStamps } from '../capture-actions';
import { getCoordinatesAt, ORIGIN } from '../create-fix';
import { launchApp, type LaunchOptions, type TestApp } from '../launch-app';
import { advanceTime, pressButton } from '../user-actions';

const DISTANT_SITE = { name: 'Depot', coordinates: getCoordinatesAt(2000) };
const NEARBY_SITE = { name: 'Clinic', coordinates: getCoordinatesAt(100) };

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
