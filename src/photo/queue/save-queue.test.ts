import { createSourceBytes, SOURCE_SIZE } from '@test/reliability/captures';
import { createQueueFixture, type QueueFixture } from '@test/reliability/queue-fixture';

import { canSaveWithoutStamp, countSavingJobs, getPhotoUri } from './save-job';

let app: QueueFixture;

beforeEach(async () => {
  app = await createQueueFixture();
});

function readShownPhotos() {
  return app.queue.jobs.getState().map((job) => app.files.getBytes(getPhotoUri(job)));
}

describe('enqueueSaveJob', () => {
  it('offers the source for display before the render', async () => {
    app.queue.enqueueSaveJob(await app.writeSourceFile('camera'));

    expect(readShownPhotos()).toEqual([await createSourceBytes(0)]);
  });

  it('offers the same file that the library received once the job is saved', async () => {
    await app.processPhoto();

    expect(readShownPhotos()).toEqual([app.getLibraryPhotos()[0]?.bytes]);
  });

  it('reports the pixel size, byte count and asset id', async () => {
    const job = await app.queue.waitForSaveJob(await app.enqueuePhoto());

    const byteCount = app.getLibraryPhotos()[0]?.bytes.length;
    expect(job).toMatchObject({ assetId: 'asset-1', output: { size: SOURCE_SIZE, byteCount } });
  });

  it('names the file after the stamp time, with milliseconds', async () => {
    await app.processPhoto();

    expect(app.getLibraryPhotos()[0]?.fileName).toMatch(/^IMG_20260314_092653_589_\w{8}\.jpg$/);
  });

  it('reports a save in progress only until the job settles', async () => {
    await app.enqueuePhoto();
    expect(app.queue.isSaveInProgress()).toBe(true);

    await app.waitUntilIdle();
    expect(app.queue.isSaveInProgress()).toBe(false);
  });

  it('saves later photos after a damaged one', async () => {
    const request = await app.writeSourceFile('camera');
    await app.files.writeBytes(request.sourceUri, (await createSourceBytes(0)).slice(0, 150));

    app.queue.enqueueSaveJob(request);
    await app.processPhoto();

    expect(app.getUnsavedJobs()).toMatchObject([{ errorCode: 'photoDamaged' }]);
    expect(app.getLibraryIndexes()).toEqual([1]);
  });
});

describe('a stopped queue', () => {
  beforeEach(async () => {
    app.stopQueue();
    await app.processPhoto();
    await app.processPhoto();
  });

  it('starts no job', () => {
    expect(countSavingJobs(app.queue.jobs.getState())).toBe(2);
  });

  it('continues when it is started again', async () => {
    app.queue.start();
    await app.waitUntilIdle();

    expect(app.getLibraryIndexes()).toEqual([0, 1]);
  });
});

describe('a job that the library rejects', () => {
  let id: string;

  beforeEach(async () => {
    app.phone.setState({ storage: 'libraryFull' });
    id = await app.processPhoto();
    app.phone.setState({ storage: 'available' });
  });

  it('keeps the stamped file for sharing', () => {
    expect(app.getJob(id)).toMatchObject({ errorCode: 'storageFull', output: { isStamped: true } });
    expect(app.listFilePaths()).toContain(`outputs/${id}.jpg`);
  });

  it('is not counted', () => {
    expect(app.getSavedCount()).toBe(0);
  });

  it('is saved once by two simultaneous retries', async () => {
    await Promise.all([app.queue.retrySaveJob(id), app.queue.retrySaveJob(id)]);
    await app.waitUntilIdle();

    expect(app.getLibraryIndexes()).toEqual([0]);
  });

  it('is not rendered again by a retry', async () => {
    app.failEffect('render', 'renderFailed');

    expect(await app.queue.retrySaveJob(id)).toMatchObject({ status: 'saved' });
  });

  it('is not saved without its stamp', async () => {
    expect(await app.queue.saveWithoutStamp(id)).toMatchObject({ status: 'failed' });
  });

  it('leaves no file, row or job when it is discarded', async () => {
    await app.queue.discardSaveJob(id);

    expect(app.listFilePaths()).toEqual([]);
    expect(app.store.data.getTableIds()).toEqual([]);
    expect(await app.queue.waitForSaveJob(id)).toBeNull();
  });

  it('stays discarded if the database could not record that', async () => {
    app.phone.setState({ database: 'readOnly' });
    await app.queue.discardSaveJob(id);

    await app.relaunch();

    expect(app.queue.jobs.getState()).toEqual([]);
  });

  it('stays listed if its file cannot be deleted', async () => {
    app.failEffect('delete', 'fileAccessFailed');

    await expect(app.queue.discardSaveJob(id)).rejects.toMatchObject({ code: 'fileAccessFailed' });
    expect(app.getUnsavedJobs()).toHaveLength(1);
  });

  it('is not discarded during a retry that succeeds', async () => {
    await Promise.all([app.queue.retrySaveJob(id), app.queue.discardSaveJob(id)]);

    expect(app.getJob(id)?.status).toBe('saved');
  });
});

describe('saveWithoutStamp', () => {
  it('saves the unchanged camera file after a failed render', async () => {
    app.failEffect('render', 'renderFailed');
    const id = await app.processPhoto();

    await app.queue.saveWithoutStamp(id);

    expect(app.getLibraryPhotos()).toEqual([
      { fileName: `${id}.jpg`, bytes: await createSourceBytes(0) },
    ]);
  });

  it('keeps the choice across a relaunch', async () => {
    app.failEffect('render', 'renderFailed');
    app.phone.setState({ libraryAccess: 'denied' });
    const id = await app.processPhoto();
    await app.queue.saveWithoutStamp(id);

    app.phone.setState({ libraryAccess: 'granted' });
    await app.relaunch();

    expect(app.getJob(id)).toMatchObject({ status: 'saved', output: { isStamped: false } });
  });

  it('is not offered when storage is full', async () => {
    app.failEffect('write', 'storageFull');
    await app.processPhoto();

    expect(app.getUnsavedJobs().map(canSaveWithoutStamp)).toEqual([false]);
  });
});
