import { screen } from 'expo-router/testing-library';

import { PLACEHOLDER_BANNER_TEXT, PLACEHOLDER_INTERSTITIAL_TEXT } from '@dev/ad-fake';
import { queryInterstitial, takePhotoAndLeavePreview } from '@test/ad-actions';
import { launchApp } from '@test/launch-app';
import { decodePhoto, getStampCorner, hasWatermark } from '@test/photo-assertions';
import { pressButton, pressControl } from '@test/user-actions';

describe('acceptance check 7: full-screen ad cadence', () => {
  it('shows the fifth photo on Preview first', async () => {
    await launchApp({ savedCount: 4 });

    await pressButton('Shutter');

    expect(screen.getByRole('heading', { name: 'Saved to Photos' })).toBeOnTheScreen();
    expect(queryInterstitial()).toBeNull();
  });

  it('shows the ad after Preview, with Capture hidden and the camera stopped', async () => {
    const app = await launchApp({ savedCount: 4 });

    await takePhotoAndLeavePreview();

    expect(screen.getByText(PLACEHOLDER_INTERSTITIAL_TEXT)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Shutter' })).toBeNull();
    expect(app.services.camera.getActiveSettings()).toBeNull();
  });

  it('shows no ad on Capture after the ad is closed', async () => {
    await launchApp({ savedCount: 4 });
    await takePhotoAndLeavePreview();

    await pressButton('Close');

    expect(screen).toHavePathname('/');
    expect(queryInterstitial()).toBeNull();
    expect(screen.queryByText(PLACEHOLDER_BANNER_TEXT)).toBeNull();
  });
});

describe('acceptance check 10: Restore purchase after a reinstall', () => {
  async function reinstallAndRestore() {
    // With a reachable store, the launch query would unlock Plus before Restore is pressed.
    const app = await launchApp({ savedCount: 4, phone: { store: 'unreachable' } });
    await app.updatePhone({ store: 'owned' });
    await pressButton('Settings');
    expect(screen.getByText('Upgrade to Plus')).toBeVisible();
    await pressButton(/Restore purchase/);
    expect(screen.getByText('Purchase restored')).toBeVisible();
    return app;
  }

  it('unlocks the stamp style and removes the watermark', async () => {
    const app = await reinstallAndRestore();

    await pressControl('radio', 'Top left');
    await pressButton('Back');
    await pressButton('Shutter');

    const photo = await decodePhoto(app.getLastPhotoBytes());
    expect(getStampCorner(photo)).toBe('tl');
    expect(hasWatermark(photo, 'br')).toBe(false);
  });

  it('shows no ad in Settings, on Preview or after the fifth photo', async () => {
    await reinstallAndRestore();
    expect(screen.queryByText(PLACEHOLDER_BANNER_TEXT)).toBeNull();

    await pressButton('Back');
    await pressButton('Shutter');
    expect(screen.queryByText(PLACEHOLDER_BANNER_TEXT)).toBeNull();

    await pressButton('Back to camera');
    expect(screen).toHavePathname('/');
  });
});
