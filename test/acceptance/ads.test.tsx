import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { createHouseAdService } from '@/ads/house-ad-service';
import type { AdService } from '@/services/ad-service';
import {
  createFailingAdFake,
  PLACEHOLDER_BANNER_TEXT,
  PLACEHOLDER_INTERSTITIAL_TEXT,
} from '@dev/ad-fake';
import { installAndroidBack } from '@test/android-back';
import { launchApp } from '@test/launch-app';
import { buyPlus } from '@test/purchase-actions';
import { delayRenders, RENDER_DELAY_MS } from '@test/save-faults';
import { advanceTime, pressButton } from '@test/user-actions';

/** Also searches the screens beneath the visible one. */
function queryInterstitial() {
  return screen.queryByText(PLACEHOLDER_INTERSTITIAL_TEXT, { includeHiddenElements: true });
}

function launchBeforeFifthPhoto(ads: AdService) {
  return launchApp({ savedCount: 4, prepare: (services) => Object.assign(services, { ads }) });
}

async function takePhotoAndLeavePreview() {
  await pressButton('Shutter');
  await pressButton('Back to camera');
}

async function runNavigation(navigate: () => void) {
  act(navigate);
  await advanceTime(0);
}

afterEach(() => jest.restoreAllMocks());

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

describe('full-screen ad', () => {
  it('follows the fifth and the tenth photo and none between them', async () => {
    await launchApp({ savedCount: 4 });
    const savedCountsWithAd = [];

    for (let savedCount = 5; savedCount <= 10; savedCount++) {
      await takePhotoAndLeavePreview();
      if (queryInterstitial() === null) continue;
      savedCountsWithAd.push(savedCount);
      await pressButton('Close');
    }

    expect(savedCountsWithAd).toEqual([5, 10]);
  });

  it('appears after a swipe', async () => {
    await launchApp({ savedCount: 4 });
    await pressButton('Shutter');

    // The native stack reports a prevented swipe with this POP action.
    await runNavigation(() => router.dismiss());

    expect(queryInterstitial()).toBeOnTheScreen();
  });

  it('appears after Android Back', async () => {
    const pressAndroidBack = installAndroidBack();
    await launchApp({ savedCount: 4 });
    await pressButton('Shutter');

    await pressAndroidBack();

    expect(queryInterstitial()).toBeOnTheScreen();
  });

  it('closes on Android Back', async () => {
    const pressAndroidBack = installAndroidBack();
    await launchApp({ savedCount: 4 });
    await takePhotoAndLeavePreview();

    await pressAndroidBack();

    expect(screen).toHavePathname('/');
  });

  it('appears once if the fifth photo is previewed twice', async () => {
    const app = await launchApp({ savedCount: 4 });
    await takePhotoAndLeavePreview();
    await pressButton('Close');
    const jobId = app.getLibraryPhotos()[0]?.fileName.replace('.jpg', '');
    await runNavigation(() => router.navigate({ pathname: '/preview', params: { jobId } }));
    expect(screen.getByRole('heading', { name: 'Saved to Photos' })).toBeOnTheScreen();

    await pressButton('Back to camera');

    expect(screen).toHavePathname('/');
  });

  it('is skipped if Preview is left while the fifth photo is saving', async () => {
    const app = await launchApp({ savedCount: 4 });
    delayRenders(app);

    await takePhotoAndLeavePreview();
    await advanceTime(RENDER_DELAY_MS);

    expect(app.getLibraryPhotos()).toHaveLength(1);
    expect(screen).toHavePathname('/');
    expect(queryInterstitial()).toBeNull();
  });

  it('does not follow a photo that failed to save', async () => {
    await launchApp({ savedCount: 5, phone: { storage: 'libraryFull' } });
    await pressButton('Shutter');

    await pressButton('Back');

    expect(screen).toHavePathname('/');
  });

  it('is skipped if it fails to load', async () => {
    await launchBeforeFifthPhoto(createFailingAdFake());

    await takePhotoAndLeavePreview();

    expect(screen).toHavePathname('/');
  });

  it('never appears with Plus', async () => {
    await launchApp({ savedCount: 4, isPlus: true });

    await takePhotoAndLeavePreview();

    expect(screen).toHavePathname('/');
  });

  it('does not appear after Plus is bought from the banner on Preview', async () => {
    await launchBeforeFifthPhoto(createHouseAdService());
    await pressButton('Shutter');
    await pressButton(/Ad · Get Plus/);
    await buyPlus();

    await pressButton('Back to camera');

    expect(screen).toHavePathname('/');
  });

  it('leads through Plus to Capture after "See Plus"', async () => {
    await launchBeforeFifthPhoto(createHouseAdService());
    await takePhotoAndLeavePreview();

    await pressButton('See Plus');
    expect(screen).toHavePathname('/plus');
    await pressButton('Close');

    expect(screen).toHavePathname('/');
  });
});

describe('banner on Preview', () => {
  it('appears on the free tier', async () => {
    await launchApp();

    await pressButton('Shutter');

    expect(screen.getByText(PLACEHOLDER_BANNER_TEXT)).toBeOnTheScreen();
  });

  it('does not appear with Plus', async () => {
    await launchApp({ isPlus: true });

    await pressButton('Shutter');

    expect(screen).toHavePathname('/preview');
    expect(screen.queryByText(PLACEHOLDER_BANNER_TEXT)).toBeNull();
  });
});
