import { screen } from 'expo-router/testing-library';

import { launchApp, type TestApp } from '@test/launch-app';
import { decodePhoto, getStampCorner } from '@test/photo-assertions';
import { failRenders, fillStorageDuringNextRender } from '@test/save-faults';
import { advanceTime, pressButton } from '@test/user-actions';

import { readFileText } from './captures';

function getHeading(name: string) {
  return screen.getByRole('heading', { name });
}

function getSharedBytes({ services }: TestApp) {
  const [sharedFile] = services.sharing.sharedFiles.getState();
  if (sharedFile === undefined) throw new Error('No file was shared');
  return sharedFile.bytes;
}

function getSourceBytes({ services: { files } }: TestApp) {
  const [fileName = ''] = files.listFileNames('sources');
  return files.getBytes(files.getUri('sources', fileName));
}

describe('library access denied', () => {
  async function takeDeniedPhoto() {
    const app = await launchApp({ phone: { libraryAccess: 'denied' } });
    await pressButton('Shutter');
    return app;
  }

  it('explains the cause and opens Settings', async () => {
    const app = await takeDeniedPhoto();

    await pressButton('Open Settings');

    expect(getHeading('Not saved yet')).toBeOnTheScreen();
    expect(screen.getByText('Saving to Photos is turned off')).toBeOnTheScreen();
    expect(app.services.system.openedSettingsPages).toEqual(['app']);
  });

  it('saves the photo when the user returns with access allowed', async () => {
    const app = await takeDeniedPhoto();

    await app.updatePhoneInBackground({ libraryAccess: 'granted' });

    expect(getHeading('Saved to Photos')).toBeOnTheScreen();
    expect(app.getLibraryPhotos()).toHaveLength(1);
  });

  it('saves the photo with its original time if allowing access restarts the app', async () => {
    const app = await takeDeniedPhoto();
    await advanceTime(10_000);
    await app.updatePhone({ libraryAccess: 'granted' });

    await app.relaunch();

    expect(app.getLibraryPhotos()).toHaveLength(1);
    expect(readFileText(app.getLastPhotoBytes())).toContain('2027:01:08 16:42:07');
  });
});

describe('storage full', () => {
  it('saves the photo on Retry once there is space', async () => {
    const app = await launchApp();
    fillStorageDuringNextRender(app);
    await pressButton('Shutter');
    expect(screen.getByText('Your phone is out of space')).toBeOnTheScreen();
    await app.updatePhone({ storage: 'available' });

    await pressButton('Retry');

    expect(getHeading('Saved to Photos')).toBeOnTheScreen();
    expect(app.getLibraryPhotos()).toHaveLength(1);
  });

  it('reports a retry that fails again', async () => {
    await launchApp({ phone: { storage: 'libraryFull' } });
    await pressButton('Shutter');

    await pressButton('Retry');

    expect(screen.getByText('The photo still isn’t saved')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
  });

  it('shares the stamped file that the library has no space for', async () => {
    const app = await launchApp({ phone: { storage: 'libraryFull' } });
    await pressButton('Shutter');

    await pressButton('Share');

    expect(getStampCorner(await decodePhoto(getSharedBytes(app)))).toBe('br');
  });

  it('offers the camera file as unstamped if the stamped file does not fit', async () => {
    const app = await launchApp();
    fillStorageDuringNextRender(app);
    await pressButton('Shutter');

    await pressButton('Share without stamp');

    expect(getSharedBytes(app)).toEqual(getSourceBytes(app));
  });
});

describe('stamping fails', () => {
  it('saves the camera file on "Save without stamp"', async () => {
    const app = await launchApp();
    failRenders(app);
    await pressButton('Shutter');
    const sourceBytes = getSourceBytes(app);

    await pressButton('Save without stamp');

    expect(getHeading('Saved without a stamp')).toBeOnTheScreen();
    expect(app.getLastPhotoBytes()).toEqual(sourceBytes);
  });
});
