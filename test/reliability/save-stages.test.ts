import { AppError } from '@/core/app-error';

import { createQueueFixture, type QueueFixture } from './queue-fixture';
import type { Effect } from './simulated-process';

/** Every effect of one save, in order. */
const STAGES = (
  [
    { name: 'job record', effect: 'commit' },
    { name: 'source move', effect: 'move' },
    { name: 'move record', effect: 'commit' },
    { name: 'render start record', effect: 'commit' },
    { name: 'render', effect: 'render' },
    { name: 'output write', effect: 'write' },
    { name: 'output record', effect: 'commit' },
    { name: 'library write', effect: 'addPhoto' },
    { name: 'saved record', effect: 'commit' },
    { name: 'source deletion', effect: 'delete' },
    { name: 'marker deletion', effect: 'delete' },
    { name: 'row deletion', effect: 'commit' },
  ] as const
).map((stage, index) => ({ ...stage, index }));

let app: QueueFixture;

beforeEach(async () => {
  app = await createQueueFixture();
});

function runBeforeStage(stageIndex: number, action: () => void) {
  let effectCount = 0;
  app.setInterceptor(() => {
    if (effectCount++ === stageIndex) action();
  });
}

it('lists every effect of a save as a stage', async () => {
  const effects: Effect[] = [];
  app.setInterceptor((effect) => effects.push(effect));

  await app.processPhoto();

  expect(effects).toEqual(STAGES.map(({ effect }) => effect));
});

describe.each(STAGES)('relaunch after termination that follows the $name', ({ name, index }) => {
  beforeEach(async () => {
    runBeforeStage(index + 1, app.terminate);
    await app.processPhoto();
    await app.relaunch();
  });

  it('has the photo in the library, twice only if its record was missed', () => {
    expect(app.getLibraryIndexes()).toEqual(name === 'library write' ? [0, 0] : [0]);
  });

  it('keeps the original time and text', () => {
    expect(app.getLibraryTexts().at(-1)).toContain('2026:03:14 09:26:53');
    expect(app.getLibraryTexts().at(-1)).toContain('Site 0');
  });

  it('counts the photo once', () => {
    expect(app.getSavedCount()).toBe(1);
  });

  it('leaves no file or row after another launch', async () => {
    await app.relaunch();

    expect(app.listFilePaths()).toEqual([]);
    expect(app.store.data.getTableIds()).toEqual([]);
  });
});

it('lists the photo as unsaved after termination before the job record', async () => {
  runBeforeStage(0, app.terminate);
  await app.processPhoto();

  await app.relaunch();

  expect(app.getUnsavedJobs()).toMatchObject([{ status: 'recovered' }]);
});

describe.each(STAGES)('storage that is full at the $name', ({ index }) => {
  it('saves and counts the photo once after a retry', async () => {
    runBeforeStage(index, () => {
      throw new AppError('storageFull', `Injected failure: stageIndex=${index}`);
    });
    const id = await app.processPhoto();

    await app.queue.retrySaveJob(id);
    await app.waitUntilIdle();
    await app.relaunch();

    expect(app.getLibraryIndexes()).toEqual([0]);
    expect(app.getSavedCount()).toBe(1);
  });

  it('saves and counts the photo once if it stays full until termination', async () => {
    let effectCount = 0;
    app.setInterceptor((effect) => {
      const needsSpace = ['commit', 'write', 'addPhoto'].includes(effect);
      if (effectCount++ >= index && needsSpace) throw new AppError('storageFull', effect);
    });
    const id = await app.processPhoto();

    await app.relaunch();
    await app.queue.saveWithoutStamp(id);

    expect(app.getLibraryIndexes()).toEqual([0]);
    expect(app.getSavedCount()).toBe(1);
  });
});
