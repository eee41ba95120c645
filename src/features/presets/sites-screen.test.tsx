import { fireEvent, screen } from 'expo-router/testing-library';

import { getPresets } from '@/store/presets';
import { TRANSITION_DURATION_MS } from '@/ui/theme';
import { createSampleSites } from '@dev/sample-sites';
import { installAndroidBack } from '@test/android-back';
import { getLiveStamp } from '@test/capture-actions';
import { launchApp, type LaunchOptions, type TestApp } from '@test/launch-app';
import { buyPlus } from '@test/purchase-actions';
import { advanceTime, enterText, pressButton, pressControl } from '@test/user-actions';

const SITE_A = { name: 'Site A' };
const SITE_B = { name: 'Site B', addressOverride: '12 Elm St', note: 'Gate 2' };

function launchSites(options: LaunchOptions = {}) {
  return launchApp({ url: '/sites', ...options });
}

async function readPresets(app: TestApp) {
  return getPresets(await app.readStore());
}

async function chooseMenuAction(siteName: string, action: 'Edit' | 'Delete') {
  await pressButton(`Edit or delete ${siteName}`);
  await pressButton(action);
}

afterEach(() => jest.restoreAllMocks());

describe('on the free tier', () => {
  it('opens the form after a purchase that Add started', async () => {
    await launchSites({ sites: [SITE_A] });
    await pressButton('Add site');

    await buyPlus();

    expect(screen.getByRole('heading', { name: 'New site' })).toBeVisible();
  });

  it('returns to the list when Plus is closed without a purchase', async () => {
    await launchSites({ sites: [SITE_A] });
    await pressButton('Add site');

    await pressButton('Close');

    expect(screen.getByRole('heading', { name: 'Sites' })).toBeVisible();
  });

  it('opens an empty form once the only site is deleted', async () => {
    await launchSites({ sites: [SITE_A] });
    await chooseMenuAction('Site A', 'Delete');
    await pressButton('Delete');

    await pressButton('Add site');

    expect(screen.getByLabelText('Site name')).toHaveDisplayValue('');
  });
});

describe('after a refund', () => {
  async function launchAfterRefund() {
    const settings = { activePresetId: 'site-2' };
    const app = await launchSites({ isPlus: true, sites: [SITE_A, SITE_B], settings });
    await app.updatePhoneInBackground({ store: 'notOwned' });
    return app;
  }

  it('keeps every site, and only the first is selectable', async () => {
    await launchAfterRefund();

    expect(screen.getByRole('radio', { name: /^Site / })).toHaveTextContent(/Site A/);
    expect(screen.getByRole('button', { name: /^Site B/ })).toHaveTextContent(/PLUS/);
  });

  it('shows None as selected in place of a locked active site', async () => {
    await launchAfterRefund();

    expect(screen.getByRole('radio', { name: /^None/ })).toBeChecked();
  });

  it('selects a locked site after a purchase', async () => {
    await launchAfterRefund();
    await pressButton(/^Site B/);

    await buyPlus();

    expect(getLiveStamp()).toHaveAccessibleName(/^Site B/);
  });

  it('lets a locked site be edited', async () => {
    const app = await launchAfterRefund();
    await chooseMenuAction('Site B', 'Edit');

    await enterText('Site name', 'Site C');
    await pressButton('Save site');

    expect(await readPresets(app)).toMatchObject([SITE_A, { ...SITE_B, name: 'Site C' }]);
  });

  it('unlocks the next site when the first is deleted', async () => {
    await launchAfterRefund();
    await chooseMenuAction('Site A', 'Delete');

    await pressButton('Delete');

    expect(screen.getByRole('radio', { name: /^Site B/ })).toBeVisible();
  });

  it('keeps None on the stamp when a deletion unlocks the formerly active site', async () => {
    await launchAfterRefund();
    await chooseMenuAction('Site A', 'Delete');

    await pressButton('Delete');
    await pressButton('Close');

    expect(getLiveStamp()).toHaveAccessibleName(/^2027/);
  });
});

describe('the list', () => {
  const options = { isPlus: true, sites: [SITE_A, SITE_B] };

  it('puts a site’s name and address, but not its note, on the stamp with one tap', async () => {
    await launchSites(options);

    await pressControl('radio', /^Site B/);

    expect(getLiveStamp()).toHaveAccessibleName('Site B, 2027/01/08 16:42:07, 12 Elm St');
  });

  it('removes the site from the stamp with None', async () => {
    await launchSites(options);

    await pressControl('radio', /^None/);

    expect(getLiveStamp()).toHaveAccessibleName(/^2027/);
  });

  it('keeps a site whose deletion is cancelled', async () => {
    const app = await launchSites(options);
    await chooseMenuAction('Site B', 'Delete');

    await pressButton('Cancel');

    expect(await readPresets(app)).toMatchObject([SITE_A, SITE_B]);
  });

  it('mounts only the first rows of a long list', async () => {
    await launchSites({ isPlus: true, sites: createSampleSites(100, null) });

    expect(screen.getAllByRole('radio').length).toBeLessThan(20);
  });

  it('finds a site by words of its name, address and note', async () => {
    await launchSites({ isPlus: true, sites: [...createSampleSites(20, null), SITE_B] });

    await enterText('Search sites', 'site ELM gate');

    expect(screen.getByRole('radio')).toHaveTextContent(/Site B/);
  });
});

describe('the form', () => {
  async function enterNewSiteName(name: string) {
    const app = await launchSites();
    await pressButton('Add site');
    await enterText('Site name', name);
    return app;
  }

  it('adds a site that is still active after a relaunch', async () => {
    const app = await enterNewSiteName(' North\u3000Depot ');
    await pressButton('Save site');

    await app.relaunch();

    expect(getLiveStamp()).toHaveAccessibleName(/^North Depot, /);
  });

  it('adds one site for a double tap on Save', async () => {
    const app = await enterNewSiteName('North Depot');

    fireEvent.press(screen.getByRole('button', { name: 'Save site' }));
    await pressButton('Save site');

    expect(await readPresets(app)).toHaveLength(1);
  });

  it.each([
    ['Enter a site name.', 'Site name', ' '],
    ['Use 40 characters or fewer.', 'Site name', '現'.repeat(41)],
    ['Use 120 characters or fewer.', 'Address (optional)', '現'.repeat(121)],
  ])('refuses to save and shows “%s”', async (errorText, label, text) => {
    const app = await enterNewSiteName('North Depot');
    await enterText(label, text);

    await pressButton('Save site');

    expect(screen.getByText(errorText)).toBeVisible();
    expect(await readPresets(app)).toEqual([]);
  });

  it('keeps typed text when Android Back is answered with Keep editing', async () => {
    const pressAndroidBack = installAndroidBack();
    await enterNewSiteName('North Depot');

    await pressAndroidBack();
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Site name')).toHaveDisplayValue('North Depot');
  });

  it('starts empty after typed text is discarded', async () => {
    await enterNewSiteName('North Depot');
    await pressButton('Close');
    await pressButton('Discard');

    await pressButton('Add site');

    expect(screen.getByLabelText('Site name')).toHaveDisplayValue('');
  });
});

describe('the sheet closes', () => {
  it('by its button', async () => {
    await launchSites();

    await pressButton('Close');

    expect(screen).toHavePathname('/');
  });

  it('by the scrim', async () => {
    await launchSites();

    fireEvent.press(screen.getByTestId('scrim'));
    await advanceTime(TRANSITION_DURATION_MS);

    expect(screen).toHavePathname('/');
  });

  it('by Android Back', async () => {
    const pressAndroidBack = installAndroidBack();
    await launchSites();

    await pressAndroidBack();

    expect(screen).toHavePathname('/');
  });
});
