import { createQueueFixture, type QueueFixture } from '@test/reliability/queue-fixture';

let app: QueueFixture;

beforeEach(async () => {
  app = await createQueueFixture();
});

it('keeps only the last output after 20 consecutive photos', async () => {
  const requests = await Promise.all(
    Array.from({ length: 20 }, () => app.writeSourceFile('camera')),
  );

  const ids = requests.map(app.queue.enqueueSaveJob);
  await app.waitUntilIdle();

  expect(app.getLibraryIndexes()).toEqual([...requests.keys()]);
  expect(app.listFilePaths()).toEqual(ids.slice(-1).map((id) => `outputs/${id}.jpg`));
});

it('deletes the last output at the next launch', async () => {
  await app.processPhoto();

  await app.relaunch();

  expect(app.listFilePaths()).toEqual([]);
});

it('keeps the files of an unsaved photo when a later one is saved', async () => {
  app.failEffect('addPhoto', 'libraryWriteFailed');
  const id = await app.processPhoto();
  app.setInterceptor(null);

  await app.processPhoto();

  expect(app.listFilePaths()).toEqual(
    expect.arrayContaining([`sources/${id}.jpg`, `outputs/${id}.jpg`]),
  );
});

it('keeps an earlier output only while its job is retained', async () => {
  const id = await app.processPhoto();
  const releaseJob = app.queue.retainSaveJob(id);

  await app.processPhoto();
  expect(app.listFilePaths()).toContain(`outputs/${id}.jpg`);

  releaseJob();
  await app.waitUntilIdle();
  expect(app.listFilePaths()).not.toContain(`outputs/${id}.jpg`);
});
