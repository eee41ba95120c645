import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';

import { createHouseAdService } from '@/ads/house-ad-service';
import { AppError } from '@/core/app-error';
import type { AdService } from '@/services/ad-service';
import { createFailingAdFake, PLACEHOLDER_BANNER_TEXT } from '@dev/ad-fake';
import { queryInterstitial, takePhotoAndLeavePreview } from '@test/ad-actions';
import { installAndroidBack } from '@test/android-back';
import { launchApp } from '@test/launch-app';
import { buyPlus } from '@test/purchase-actions';
import { delayRenders, RENDER_DELAY_MS } from '@test/save-faults';
import { advanceTime, pressButton } from '@test/user-actions';

const FIX_TIMEOUT_MS = 1500;
const NO_FIX_MESSAGE = 'No GPS fix. Stamped without your location.';

function launchBeforeFifthPhoto(ads: AdService) {
  return launchApp({ savedCount: 4, prepare: (services) => Object.assign(services, { ads }) });
}

async function runNavigation(navigate: () => void) {
  act(navigate);
  await advanceTime(0);
}

afterEach(() => jest.restoreAllMocks());

describe('Preview', () => {
  it('shows the camera file, with Share disabled, during the render', async () => {
    delayRenders(await launchApp());

    await pressButton('Shutter');

    expect(screen.getByRole('heading', { name: 'Saving…' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Photo without a stamp')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled();
    await advanceTime(RENDER_DELAY_MS);
  });

  it('describes the saved photo', async () => {
    await launchApp();

    await pressButton('Shutter');

    expect(
      screen.getByLabelText('Photo stamped with 2027/01/08 16:42:07, Portland, Oregon'),
    ).toBeOnTheScreen();
    expect(screen.getByText(/^480 × 640 · \d+ KB · GPS ±5 m$/)).toBeOnTheScreen();
  });

  it('shares the same file that the library received', async () => {
    const app = await launchApp();
    await pressButton('Shutter');

    await pressButton('Share');

    const [sharedFile] = app.services.sharing.sharedFiles.getState();
    expect(sharedFile?.bytes).toEqual(app.getLastPhotoBytes());
  });

  it('reports a share sheet that fails to open', async () => {
    const app = await launchApp();
    app.services.sharing.shareFile = (uri) =>
      Promise.reject(new AppError('shareFailed', `shareFile failed: uri=${uri}`));
    await pressButton('Shutter');

    await pressButton('Share');

    expect(screen.getByText('Couldn’t open sharing')).toBeOnTheScreen();
  });

  it('reports a stamp without a location', async () => {
    await launchApp({ phone: { position: null } });

    await pressButton('Shutter');
    await advanceTime(FIX_TIMEOUT_MS);

    expect(screen.getByText(NO_FIX_MESSAGE)).toBeOnTheScreen();
  });

  it('does not interrupt VoiceOver’s report of a degraded stamp', async () => {
    await launchApp({ phone: { position: null } });
    const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibilityWithOptions');
    announce.mockClear();

    await pressButton('Shutter');
    await advanceTime(FIX_TIMEOUT_MS);

    expect(announce.mock.calls).toEqual(
      expect.arrayContaining([
        [NO_FIX_MESSAGE, { queue: true }],
        ['Saved to Photos', { queue: true }],
      ]),
    );
  });

  it('reports no degraded stamp while a fix can still arrive', async () => {
    await launchApp({ phone: { position: null } });

    await pressButton('Shutter');

    expect(screen).toHavePathname('/preview');
    expect(screen.queryByText(/No GPS/)).toBeNull();
    await advanceTime(FIX_TIMEOUT_MS);
  });

  it('reports a degraded stamp on Capture if it closes before the photo is saved', async () => {
    await launchApp({ phone: { position: null } });

    await takePhotoAndLeavePreview();
    await advanceTime(FIX_TIMEOUT_MS);

    expect(screen.getByText(NO_FIX_MESSAGE)).toBeOnTheScreen();
  });

  it('is the only screen that reports a photo that was saved while it was open', async () => {
    await launchApp();

    await takePhotoAndLeavePreview();

    expect(screen.queryByText(/saved/i)).toBeNull();
  });

  it('leads from an unknown jobId to the camera', async () => {
    await launchApp({ url: '/preview?jobId=unknown' });
    expect(screen.getByText('This preview is no longer available')).toBeOnTheScreen();

    await pressButton('Back to camera');

    expect(screen).toHavePathname('/');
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

  it('does not interrupt Capture if Preview is left while the fifth photo is saving', async () => {
    const app = await launchApp({ savedCount: 4 });
    delayRenders(app);

    await takePhotoAndLeavePreview();
    await advanceTime(RENDER_DELAY_MS);

    expect(app.getLibraryPhotos()).toHaveLength(1);
    expect(screen).toHavePathname('/');
    expect(queryInterstitial()).toBeNull();
  });

  it('follows the next Preview if Preview was left while the fifth photo was saving', async () => {
    delayRenders(await launchApp({ savedCount: 4 }));
    await takePhotoAndLeavePreview();
    await advanceTime(RENDER_DELAY_MS);

    await takePhotoAndLeavePreview();
    await advanceTime(RENDER_DELAY_MS);

    expect(queryInterstitial()).toBeOnTheScreen();
  });

  it('does not follow a photo that failed to save, even if it is due', async () => {
    const app = await launchApp({ savedCount: 4 });
    await pressButton('Shutter');
    await app.relaunch();
    await app.updatePhone({ storage: 'libraryFull' });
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

  it('is not due after a refund for the photos that were saved with Plus', async () => {
    const app = await launchApp({ savedCount: 4, isPlus: true });
    await takePhotoAndLeavePreview();
    await app.updatePhoneInBackground({ store: 'notOwned' });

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
