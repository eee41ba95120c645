import { createQueueFixture, type QueueFixture } from '@test/reliability/queue-fixture';

let app: QueueFixture;
let lastId: string;

describe('photos that are taken while only the database cannot be written', () => {
  beforeEach(async () => {
    app = await createQueueFixture();
    app.phone.setState({ database: 'readOnly' });
    await app.processPhoto();
    lastId = await app.processPhoto();
  });

  it('reach the library with their stamps', () => {
    expect(app.getLibraryTexts()).toEqual([
      expect.stringContaining('Site 0'),
      expect.stringContaining('Site 1'),
    ]);
  });

  it('occupy no storage, except the last output', () => {
    const sourceByteCounts = app.files
      .listFileNames('sources')
      .map((fileName) => app.files.getByteCount(app.files.getUri('sources', fileName)));

    expect(sourceByteCounts).toEqual([0, 0]);
    expect(app.files.listFileNames('outputs')).toEqual([`${lastId}.jpg`]);
  });

  it('are neither saved again nor listed as unsaved after a relaunch', async () => {
    await app.relaunch();

    expect(app.getLibraryIndexes()).toEqual([0, 1]);
    expect(app.getUnsavedJobs()).toEqual([]);
  });

  it('are counted once across relaunches before and after the database recovers', async () => {
    await app.relaunch();
    app.phone.setState({ database: 'working' });
    await app.store.flush();
    await app.relaunch();
    await app.relaunch();

    expect(app.getSavedCount()).toBe(2);
  });

  it('leave no file once a launch can write the database', async () => {
    app.phone.setState({ database: 'working' });

    await app.relaunch();

    expect(app.listFilePaths()).toEqual([]);
  });
});
