import { screen } from 'expo-router/testing-library';

import { launchApp, type TestApp } from '@test/launch-app';
import { createJpegFixture } from '@test/photo-fixtures';
import { delayRenders, fillStorageDuringNextRender, RENDER_DELAY_MS } from '@test/save-faults';
import { advanceTime, pressButton } from '@test/user-actions';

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

describe('unsaved photos', () => {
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
