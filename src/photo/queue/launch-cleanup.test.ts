import { createSourceBytes } from '@test/reliability/captures';
import { createQueueFixture, type QueueFixture } from '@test/reliability/queue-fixture';

let app: QueueFixture;

beforeEach(async () => {
  app = await createQueueFixture();
});

describe.each(['camera', 'sources'] as const)('a file in %s without a job', (directory) => {
  let id: string;

  beforeEach(async () => {
    await app.writeSourceFile(directory);
    await app.relaunch();
    id = app.getUnsavedJobs()[0]?.id ?? '';
  });

  it('is listed once as unsaved at every launch', async () => {
    await app.relaunch();

    expect(app.getUnsavedJobs()).toMatchObject([{ id, status: 'recovered' }]);
  });

  it('is kept in the document directory', () => {
    expect(app.listFilePaths()).toEqual([`sources/${id}.jpg`]);
  });

  it('is not stamped by a retry', async () => {
    expect(await app.queue.retrySaveJob(id)).toMatchObject({ status: 'recovered' });
  });

  it('can be saved without a stamp', async () => {
    await app.queue.saveWithoutStamp(id);

    expect(app.getLibraryPhotos()[0]?.bytes).toEqual(await createSourceBytes(0));
  });

  it('can be discarded', async () => {
    await app.queue.discardSaveJob(id);

    expect(app.listFilePaths()).toEqual([]);
  });
});

it('saves the stamped file of a job that the database never recorded', async () => {
  app.phone.setState({ database: 'readOnly', libraryAccess: 'denied' });
  await app.processPhoto();

  app.phone.setState({ database: 'working', libraryAccess: 'granted' });
  await app.relaunch();

  expect(app.getLibraryTexts()).toEqual([expect.stringContaining('Site 0')]);
});

it('lists a camera file that cannot be moved', async () => {
  const { sourceUri } = await app.writeSourceFile('camera');

  await app.beginRelaunch();
  app.failEffect('move', 'fileAccessFailed');
  await app.waitUntilIdle();

  expect(app.getUnsavedJobs()).toMatchObject([{ status: 'recovered', sourceUri }]);
});

it.each(['camera', 'temporary'] as const)(
  'leaves a file that is written to %s during the cleanup to its job',
  async (directory) => {
    await app.beginRelaunch();
    const request = await app.writeSourceFile(directory);
    await app.waitUntilIdle();

    const id = app.queue.enqueueSaveJob(request);
    await app.waitUntilIdle();

    expect(app.queue.jobs.getState()).toMatchObject([{ id, status: 'saved' }]);
  },
);

it.each(['temporary', 'outputs'] as const)('deletes a file in %s without a job', async (name) => {
  await app.writeSourceFile(name);

  await app.relaunch();

  expect(app.listFilePaths()).toEqual([]);
});

it('resumes jobs even if no file can be deleted', async () => {
  app.terminateBefore('render');
  await app.processPhoto();
  await app.writeSourceFile('temporary');

  await app.beginRelaunch();
  app.failEffect('delete', 'fileAccessFailed');
  await app.waitUntilIdle();

  expect(app.getLibraryIndexes()).toEqual([0]);
});

describe('termination before the source has left the cache', () => {
  let id: string;

  beforeEach(async () => {
    app.terminateBefore('move');
    id = await app.processPhoto();
  });

  it('reports a file that the OS has purged', async () => {
    app.files.deleteFile(app.files.getUri('camera', 'source-0.jpg'));

    await app.relaunch();

    expect(app.getUnsavedJobs()).toMatchObject([{ id, errorCode: 'fileMissing' }]);
  });

  it('replaces the partial file of an interrupted move', async () => {
    await app.files.writeBytes(app.files.getUri('sources', `${id}.jpg`), new Uint8Array(1));

    await app.relaunch();

    expect(app.getLibraryIndexes()).toEqual([0]);
  });
});
