import { screen } from 'expo-router/testing-library';

import { RESTORE_TIMEOUT_MS } from '@/entitlement/purchase-manager';
import { getSettings, type Settings } from '@/store/settings';
import { PLACEHOLDER_BANNER_TEXT } from '@dev/ad-fake';
import { launchApp, type LaunchOptions } from '@test/launch-app';
import { advanceTime, pressButton, pressControl } from '@test/user-actions';

function openSettings(options: LaunchOptions = {}) {
  return launchApp({ url: '/settings', ...options });
}

describe('choices', () => {
  it.each<['radio' | 'switch', RegExp, Partial<Settings>]>([
    ['radio', /Date, address and GPS/, { format: 'dateAddressGps' }],
    ['radio', /Top left/, { position: 'tl' }],
    ['radio', /Large/, { size: 'l' }],
    ['radio', /Yellow/, { color: 'yellow' }],
    ['radio', /Jan 8, 2027 4:42:07 PM/, { use24h: false }],
    ['radio', /2048 px/, { quality: 'light' }],
    ['switch', /Keep shooting/, { isContinuousCaptureEnabled: true }],
    ['switch', /Street address/, { isStreetAddressEnabled: true }],
  ])('stores the %s %s', async (role, name, expectedSettings) => {
    const app = await openSettings({ isPlus: true });

    await pressControl(role, name);

    expect(screen.getByRole(role, { name })).toBeChecked();
    expect(getSettings(await app.readStore())).toMatchObject(expectedSettings);
  });

  it('shows a choice again after a relaunch', async () => {
    const app = await openSettings();
    await pressControl('radio', /Standard/);

    await app.relaunch('/settings');

    expect(screen.getByRole('radio', { name: /Standard/ })).toBeChecked();
  });

  it('names the company that receives the position for a street address', async () => {
    await openSettings({ phone: { vendor: 'google' } });

    expect(screen.getByText(/Sends your position to Google/)).toBeVisible();
  });
});

describe('sample', () => {
  const storedData: LaunchOptions = {
    sites: [{ name: 'Site B', addressOverride: '88 Dock Rd' }],
    settings: { format: 'dateAddressGps', customLine: 'Before pour' },
  };

  it('shows all five lines with Plus', async () => {
    await openSettings({ ...storedData, isPlus: true });

    expect(screen.getByTestId('stamp-overlay')).toHaveAccessibleName(
      'Site B, 2027/01/08 16:42:07, 88 Dock Rd, 45.53012, -122.68145, Before pour',
    );
  });

  it('omits the Plus lines on the free tier', async () => {
    await openSettings(storedData);

    expect(screen.getByTestId('stamp-overlay')).toHaveAccessibleName(
      'Site B, 2027/01/08 16:42:07, 88 Dock Rd',
    );
  });

  it('changes from the city to a street with the street address switch', async () => {
    await openSettings();
    expect(screen.getByTestId('stamp-overlay')).toHaveAccessibleName(/07, Portland, Oregon$/);

    await pressControl('switch', /Street address/);

    expect(screen.getByTestId('stamp-overlay')).toHaveAccessibleName(/1100 NW 10th Ave/);
  });
});

describe('links', () => {
  it.each([
    /Date, address and GPS/,
    /Custom line/,
    /Position/,
    /Size/,
    /Color/,
    /Keep shooting/,
    /Upgrade to Plus/,
  ])('opens the Plus screen from %s on the free tier', async (name) => {
    await openSettings();

    await pressButton(name);

    expect(screen).toHavePathname('/plus');
  });

  it.each([
    [/Custom line/, '/custom-line'],
    [/Help/, '/help'],
    [/Privacy/, '/privacy'],
    [/Licenses/, '/licenses'],
  ])('opens %s with Plus', async (name, expectedPathname) => {
    await openSettings({ isPlus: true });

    await pressButton(name);

    expect(screen).toHavePathname(expectedPathname);
  });

  it('opens the language setting of the system', async () => {
    const app = await openSettings();

    await pressButton(/Language/);

    expect(app.services.system.openedSettingsPages).toEqual(['language']);
  });
});

describe('Restore purchase', () => {
  it('reports that the store account has no purchase', async () => {
    await openSettings();

    await pressButton(/Restore purchase/);

    expect(screen.getByText('No purchase found')).toBeVisible();
  });

  it('is busy until the timeout, then reports it', async () => {
    await openSettings({ isPlus: true, phone: { store: 'timeout' } });
    await pressButton(/Restore purchase/);
    expect(screen.getByRole('button', { name: /Restore purchase/ })).toBeBusy();

    await advanceTime(RESTORE_TIMEOUT_MS);

    expect(screen.getByText('Can’t reach the store')).toBeVisible();
  });

  it('reports a failed launch query', async () => {
    await openSettings({ isPlus: true, phone: { store: 'unreachable' } });

    expect(screen.getByText('Can’t reach the store')).toBeVisible();
  });
});

it('shows a banner ad on the free tier', async () => {
  await openSettings();

  expect(screen.getByText(PLACEHOLDER_BANNER_TEXT)).toBeVisible();
});
