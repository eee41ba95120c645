import { screen } from 'expo-router/testing-library';

import { launchApp, type TestApp } from '@test/launch-app';
import { decodePhoto, getStampCorner } from '@test/photo-assertions';
import { createJpegFixture } from '@test/photo-fixtures';
import {
  delayRenders,
  failRenders,
  fillStorageDuringNextRender,
  RENDER_DELAY_MS,
} from '@test/save-faults';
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

  it('explains the cause', async () => {
    await takeDeniedPhoto();

    expect(getHeading('Not saved yet')).toBeOnTheScreen();
    expect(screen.getByText('Saving to Photos is turned off')).toBeOnTheScreen();
  });

  it('opens system Settings', async () => {
    const app = await takeDeniedPhoto();

    await pressButton('Open Settings');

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

describe('list of unsaved photos', () => {
  const FIRST_PHOTO_TIME = '2027/01/08 16:42:07';
  const SECOND_PHOTO_TIME = '2027/01/08 16:42:08';

  async function takeFailingPhoto() {
    await pressButton('Shutter');
    await pressButton('Back');
  }

  async function openListOfTwoPhotos() {
    const app = await launchApp({ phone: { storage: 'libraryFull' } });
    await takeFailingPhoto();
    await advanceTime(1000);
    await takeFailingPhoto();
    await pressButton(/2 photos not saved/);
    return app;
  }

  function countAppFiles({ services: { files } }: TestApp) {
    return files.listFileNames('sources').length + files.listFileNames('outputs').length;
  }

  async function writeCameraFile({ files }: Pick<TestApp['services'], 'files'>) {
    const bytes = await createJpegFixture({ size: { width: 64, height: 48 } });
    await files.writeBytes(files.getUri('camera', 'orphan.jpg'), bytes);
  }

  it('lists a photo with its time and cause', async () => {
    await openListOfTwoPhotos();

    const row = screen.getByRole('button', { name: FIRST_PHOTO_TIME });

    expect(row).toHaveTextContent(/Your phone is out of space/);
  });

  it('opens a photo from its row', async () => {
    await openListOfTwoPhotos();

    await pressButton(SECOND_PHOTO_TIME);

    expect(
      screen.getByLabelText(`Photo stamped with ${SECOND_PHOTO_TIME}, Portland, Oregon`),
    ).toBeOnTheScreen();
  });

  it('keeps an earlier photo on Preview after its retry', async () => {
    const app = await openListOfTwoPhotos();
    await app.updatePhone({ storage: 'available' });
    await pressButton(FIRST_PHOTO_TIME);

    await pressButton('Retry');

    expect(getHeading('Saved to Photos')).toBeOnTheScreen();
  });

  it('retries one photo', async () => {
    const app = await openListOfTwoPhotos();
    await app.updatePhone({ storage: 'available' });

    await pressButton(`Options for ${SECOND_PHOTO_TIME}`);
    await pressButton('Retry');

    expect(app.getLibraryPhotos()).toHaveLength(1);
    expect(screen.getByText(FIRST_PHOTO_TIME)).toBeOnTheScreen();
    expect(screen.queryByText(SECOND_PHOTO_TIME)).toBeNull();
  });

  it('retries all photos', async () => {
    const app = await openListOfTwoPhotos();
    await app.updatePhone({ storage: 'available' });

    await pressButton('Retry all');

    expect(app.getLibraryPhotos()).toHaveLength(2);
    expect(screen.getByText('2 photos saved')).toBeOnTheScreen();
    expect(screen.getByText('No unsaved photos')).toBeOnTheScreen();
  });

  it('lists a photo until its retry has finished', async () => {
    const app = await launchApp();
    fillStorageDuringNextRender(app);
    await takeFailingPhoto();
    await pressButton(/1 photo not saved/);
    await app.updatePhone({ storage: 'available' });
    delayRenders(app);

    await pressButton('Retry');

    expect(screen.getByText(FIRST_PHOTO_TIME)).toBeOnTheScreen();
    await advanceTime(RENDER_DELAY_MS);
    expect(screen.queryByText(FIRST_PHOTO_TIME)).toBeNull();
  });

  it('deletes nothing if the discard is cancelled', async () => {
    const app = await openListOfTwoPhotos();
    await pressButton(`Options for ${FIRST_PHOTO_TIME}`);
    await pressButton('Discard photo');

    await pressButton('Cancel');

    expect(screen.getByText(FIRST_PHOTO_TIME)).toBeOnTheScreen();
    expect(countAppFiles(app)).toBe(4);
  });

  it('deletes only the discarded photo, permanently', async () => {
    const app = await openListOfTwoPhotos();
    await pressButton(`Options for ${FIRST_PHOTO_TIME}`);
    await pressButton('Discard photo');

    await pressButton('Discard');
    await app.relaunch('/unsaved');

    expect(screen.queryByText(FIRST_PHOTO_TIME)).toBeNull();
    expect(screen.getByText(SECOND_PHOTO_TIME)).toBeOnTheScreen();
    expect(countAppFiles(app)).toBe(2);
  });

  it('saves a camera file that has no job without a stamp', async () => {
    const app = await launchApp({ url: '/unsaved', prepare: writeCameraFile });
    expect(screen.getByText('Recovered photo')).toBeOnTheScreen();

    await pressButton('Save without stamp');

    expect(app.getLibraryPhotos()).toHaveLength(1);
  });
});
