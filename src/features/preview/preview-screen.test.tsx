import { screen } from 'expo-router/testing-library';

import { AppError } from '@/core/app-error';
import { launchApp } from '@test/launch-app';
import { delayRenders, RENDER_DELAY_MS } from '@test/save-faults';
import { advanceTime, pressButton } from '@test/user-actions';

const FIX_TIMEOUT_MS = 1500;

describe('Preview', () => {
  it('shows the unfinished photo at once, and does not offer to share it', async () => {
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

  it('notes a stamp without a location', async () => {
    await launchApp({ phone: { position: null } });

    await pressButton('Shutter');
    await advanceTime(FIX_TIMEOUT_MS);

    expect(screen.getByText('No GPS fix. Stamped without your location.')).toBeOnTheScreen();
  });

  it('notes nothing while a fix can still arrive', async () => {
    await launchApp({ phone: { position: null } });

    await pressButton('Shutter');

    expect(screen).toHavePathname('/preview');
    expect(screen.queryByText(/No GPS/)).toBeNull();
    await advanceTime(FIX_TIMEOUT_MS);
  });

  it('leads from an unknown jobId to the camera', async () => {
    await launchApp({ url: '/preview?jobId=unknown' });
    expect(screen.getByText('This preview is no longer available')).toBeOnTheScreen();

    await pressButton('Back to camera');

    expect(screen).toHavePathname('/');
  });
});
