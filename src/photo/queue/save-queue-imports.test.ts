import { createDetails } from '@test/reliability/captures';
import { createQueueFixture, type QueueFixture } from '@test/reliability/queue-fixture';

import { findLastCameraJob } from './save-job';

let app: QueueFixture;

beforeEach(async () => {
  app = await createQueueFixture();
});

describe('an import', () => {
  it('is counted', async () => {
    await app.processPhoto({ origin: 'import' });

    expect(app.getSavedCount()).toBe(1);
  });

  it('has a different file name than an earlier import with the same time', async () => {
    const { takenAt } = createDetails(0);
    await app.processPhoto({ origin: 'import', takenAt });
    await app.relaunch();
    await app.processPhoto({ origin: 'import', takenAt });

    expect(new Set(app.getLibraryPhotos().map(({ fileName }) => fileName)).size).toBe(2);
  });

  it('does not replace the last camera photo', async () => {
    const cameraJobId = await app.processPhoto();
    await app.processPhoto({ origin: 'import' });

    expect(findLastCameraJob(app.queue.jobs.getState())?.id).toBe(cameraJobId);
  });

  it.each(['move', 'render'] as const)('resumes after termination at its %s', async (effect) => {
    app.terminateBefore(effect);
    await app.processPhoto({ origin: 'import' });

    await app.relaunch();

    expect(app.getLibraryIndexes()).toEqual([0]);
  });
});

describe('a failed import', () => {
  let id: string;

  beforeEach(async () => {
    app.failEffect('render', 'renderFailed');
    id = await app.processPhoto({ origin: 'import' });
    app.setInterceptor(null);
  });

  it('is not listed as unsaved', () => {
    expect(app.getUnsavedJobs()).toEqual([]);
  });

  it('is not saved without a stamp', async () => {
    expect(await app.queue.saveWithoutStamp(id)).toMatchObject({ errorCode: 'renderFailed' });
  });

  it('can be retried', async () => {
    expect(await app.queue.retrySaveJob(id)).toMatchObject({ status: 'saved' });
  });

  it('is deleted if it fails again at launch', async () => {
    app.phone.setState({ libraryAccess: 'denied' });

    await app.relaunch();

    expect(app.listFilePaths()).toEqual([]);
    expect(app.getJob(id)).toBeUndefined();
  });
});
