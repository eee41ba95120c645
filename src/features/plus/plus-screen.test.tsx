import { screen } from 'expo-router/testing-library';

import { QUERY_TIMEOUT_MS } from '@/entitlement/purchase-manager';
import { getLiveStamp } from '@test/capture-actions';
import { launchApp, type LaunchOptions } from '@test/launch-app';
import { buyPlus, pressBuy } from '@test/purchase-actions';
import { advanceTime, pressButton } from '@test/user-actions';

const PLUS_PATHNAMES = ['/retro-stamp', '/report', '/custom-line'];
const STORE_ERROR_TITLE = 'Can’t reach the store';

const PLUS_CHOICES: LaunchOptions = {
  sites: [{ name: 'Site A' }, { name: 'Site B' }],
  settings: { activePresetId: 'site-2', format: 'dateAddressGps', customLine: 'Before pour' },
};
const PLUS_STAMP_PATTERN = /^Site B, .*, 45.53012, -122.68145, Before pour$/;

describe('Plus screen', () => {
  it('confirms a purchase', async () => {
    await launchApp({ url: '/plus' });

    await pressBuy();

    expect(screen.getByRole('heading', { name: 'Plus unlocked' })).toBeVisible();
  });

  it('opens one payment sheet for a double tap', async () => {
    const app = await launchApp({ url: '/plus' });
    const purchase = jest.spyOn(app.services.purchases, 'purchase');

    await pressButton(/Buy Plus/);
    await pressButton('Waiting for the store…');

    expect(purchase).toHaveBeenCalledTimes(1);
  });

  it('offers Buy again after a cancelled purchase', async () => {
    await launchApp({ url: '/plus', phone: { store: 'cancelled' } });

    await pressBuy();

    expect(screen.getByRole('button', { name: /Buy Plus/ })).toBeEnabled();
  });

  it('reports a declined payment', async () => {
    await launchApp({ url: '/plus', phone: { store: 'declined' } });

    await pressBuy();

    expect(screen.getByText('The purchase didn’t go through')).toBeVisible();
  });

  it('shows a payment as pending until it is approved', async () => {
    const app = await launchApp({ url: '/plus', phone: { store: 'pending' } });
    await pressBuy();
    expect(screen.getByText('Payment pending')).toBeVisible();

    await app.updatePhone({ store: 'owned' });

    expect(screen.getByRole('heading', { name: 'Plus unlocked' })).toBeVisible();
  });

  it('loads the price until the timeout, then reports it', async () => {
    await launchApp({ url: '/plus', phone: { store: 'timeout' } });
    expect(screen.getByRole('button', { name: 'Loading the price…' })).toBeDisabled();

    await advanceTime(QUERY_TIMEOUT_MS);

    expect(screen.getByText(STORE_ERROR_TITLE)).toBeVisible();
  });

  it('replaces the store error with the price after Retry', async () => {
    const app = await launchApp({ url: '/plus', phone: { store: 'unreachable' } });
    await app.updatePhone({ store: 'notOwned' });

    await pressButton('Retry');

    expect(screen.getByRole('button', { name: 'Buy Plus · $4.99' })).toBeEnabled();
    expect(screen.queryByText(STORE_ERROR_TITLE)).toBeNull();
  });

  it('loads the price when the user returns to the app with a connection', async () => {
    const app = await launchApp({ url: '/plus', phone: { store: 'unreachable' } });

    await app.updatePhoneInBackground({ store: 'notOwned' });

    expect(screen.getByRole('button', { name: 'Buy Plus · $4.99' })).toBeEnabled();
  });

  it('reports that there is nothing to restore', async () => {
    await launchApp({ url: '/plus' });

    await pressButton('Restore purchase');

    expect(screen.getByText('No purchase found')).toBeVisible();
  });

  it('offers no purchase to an owner', async () => {
    await launchApp({ url: '/plus', isPlus: true });

    expect(screen.getByRole('heading', { name: 'You have Plus' })).toBeVisible();
    expect(screen.queryByRole('button', { name: /Buy Plus/ })).toBeNull();
  });
});

describe.each(PLUS_PATHNAMES)('deep link to %s on the free tier', (pathname) => {
  it('shows the Plus screen on top of Capture', async () => {
    await launchApp({ url: pathname });
    expect(screen.getByRole('heading', { name: 'Get Plus' })).toBeVisible();
    expect(screen.getByLabelText('Shutter', { includeHiddenElements: true })).toBeOnTheScreen();

    await pressButton('Close');

    expect(screen).toHavePathname('/');
  });

  it('opens the route after a purchase', async () => {
    await launchApp({ url: pathname });

    await buyPlus();

    expect(screen).toHavePathname(pathname);
  });
});

describe('after a purchase', () => {
  it('ignores a next parameter that is not a Plus route', async () => {
    await launchApp({ url: '/plus?next=licenses' });

    await buyPlus();

    expect(screen).toHavePathname('/');
  });

  it('returns to Settings with the pressed row unlocked', async () => {
    await launchApp({ url: '/settings' });
    await pressButton(/Keep shooting/);

    await buyPlus();

    expect(screen.getByRole('switch', { name: /Keep shooting/ })).toBeVisible();
  });

  it('keeps Plus on a relaunch with an unreachable store', async () => {
    const app = await launchApp({ ...PLUS_CHOICES, url: '/plus' });
    await buyPlus();
    await app.updatePhone({ store: 'unreachable' });

    await app.relaunch();

    expect(getLiveStamp()).toHaveAccessibleName(PLUS_STAMP_PATTERN);
  });
});

describe('launch query', () => {
  it('does not delay a photo', async () => {
    const app = await launchApp({ phone: { store: 'timeout' } });

    await pressButton('Shutter');

    expect(app.getLibraryPhotos()).toHaveLength(1);
  });

  it('shows no error on Capture', async () => {
    await launchApp({ isPlus: true, phone: { store: 'unreachable' } });

    expect(screen).toHavePathname('/');
    expect(screen.queryByText(STORE_ERROR_TITLE)).toBeNull();
  });
});

describe('refund', () => {
  async function launchAndRefund() {
    const app = await launchApp({ ...PLUS_CHOICES, isPlus: true });
    await app.updatePhoneInBackground({ store: 'notOwned' });
    return app;
  }

  it('reverts the stamp to date and address', async () => {
    await launchAndRefund();

    expect(getLiveStamp()).toHaveAccessibleName('2027/01/08 16:42:07, Portland, Oregon');
  });

  it('deletes nothing, so the sites and choices return with Plus', async () => {
    const app = await launchAndRefund();
    await app.relaunch('/plus');

    await buyPlus();

    expect(getLiveStamp()).toHaveAccessibleName(PLUS_STAMP_PATTERN);
  });
});
