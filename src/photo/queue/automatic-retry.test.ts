import { createQueueFixture, type QueueFixture } from '@test/reliability/queue-fixture';

let app: QueueFixture;

beforeEach(async () => {
  app = await createQueueFixture();
});

it.each([{ libraryAccess: 'denied' }, { storage: 'libraryFull' }] as const)(
  'saves in shutter order on return to the foreground after %j',
  async (outage) => {
    app.phone.setState(outage);
    await app.processPhoto();
    await app.processPhoto();

    app.phone.setState({ libraryAccess: 'granted', storage: 'available' });
    app.returnToForeground();
    await app.waitUntilIdle();

    expect(app.getLibraryIndexes()).toEqual([0, 1]);
  },
);

it('saves a denied photo if the OS restarts the app when access is granted', async () => {
  app.phone.setState({ libraryAccess: 'denied' });
  await app.processPhoto();

  app.phone.setState({ libraryAccess: 'granted' });
  await app.relaunch();

  expect(app.getLibraryIndexes()).toEqual([0]);
});

it('does not retry a failed render on return to the foreground', async () => {
  app.failEffect('render', 'renderFailed');
  await app.processPhoto();

  app.returnToForeground();

  expect(app.queue.isSaveInProgress()).toBe(false);
});

it('leaves the retry of an import to its caller', async () => {
  app.phone.setState({ libraryAccess: 'denied' });
  await app.processPhoto({ origin: 'import' });

  app.returnToForeground();

  expect(app.queue.isSaveInProgress()).toBe(false);
});

describe('a permission prompt that sends the app to the background', () => {
  beforeEach(async () => {
    app.phone.setState({ libraryAccess: 'denied' });
    await app.processPhoto();
    await app.processPhoto();
  });

  it('causes no further prompt if access stays denied', async () => {
    let promptCount = 0;
    app.setInterceptor((effect) => {
      if (effect === 'addPhoto' && ++promptCount < 10) app.returnToForeground();
    });

    await app.processPhoto();

    expect(promptCount).toBe(1);
  });

  it('saves the earlier photos if access is granted', async () => {
    app.phone.setState({ libraryAccess: 'granted' });
    app.setInterceptor((effect) => {
      if (effect === 'addPhoto') app.returnToForeground();
    });

    await app.processPhoto();

    expect(app.getSavedCount()).toBe(3);
  });
});

it('does not count a render error as an interruption', async () => {
  app.failEffect('render', 'renderFailed');
  await app.queue.retrySaveJob(await app.processPhoto());
  await app.waitUntilIdle();

  await app.relaunch();

  expect(app.getLibraryIndexes()).toEqual([0]);
});

describe('a render that termination interrupted', () => {
  let id: string;

  beforeEach(async () => {
    app.terminateBefore('render');
    id = await app.processPhoto();
  });

  async function interruptSecondRender() {
    await app.beginRelaunch();
    app.terminateBefore('render');
    await app.waitUntilIdle();
    await app.relaunch();
  }

  it('is not resumed after a second interruption', async () => {
    await interruptSecondRender();

    expect(app.getUnsavedJobs()).toMatchObject([{ id, errorCode: 'renderInterrupted' }]);
  });

  it.each(['retrySaveJob', 'saveWithoutStamp'] as const)(
    'is saved by %s after a second interruption',
    async (action) => {
      await interruptSecondRender();

      expect(await app.queue[action](id)).toMatchObject({ status: 'saved' });
    },
  );

  it('is not resumed after an interrupted manual retry', async () => {
    await interruptSecondRender();
    app.terminateBefore('render');
    void app.queue.retrySaveJob(id);
    await app.waitUntilIdle();

    await app.relaunch();

    expect(app.getJob(id)).toMatchObject({ errorCode: 'renderInterrupted' });
  });

  describe('while the database cannot count interruptions', () => {
    beforeEach(async () => {
      app.phone.setState({ database: 'readOnly' });
      await app.relaunch();
    });

    it('is not resumed', () => {
      expect(app.getJob(id)).toMatchObject({ errorCode: 'databaseSaveFailed' });
    });

    it('is saved by a manual retry', async () => {
      expect(await app.queue.retrySaveJob(id)).toMatchObject({ status: 'saved' });
    });

    it('is resumed once the database can be written', async () => {
      app.phone.setState({ database: 'working' });
      await app.store.flush();
      await app.waitUntilIdle();

      expect(app.getLibraryIndexes()).toEqual([0]);
    });
  });
});
