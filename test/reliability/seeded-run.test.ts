import fc from 'fast-check';

import { AppError } from '@/core/app-error';

import { createDetails, readCaptureIndex, readFileText } from './captures';
import { createQueueFixture, type QueueFixture } from './queue-fixture';
import type { Effect } from './simulated-process';

const SEED = 20_260_314;
const CAPTURE_COUNT = 1000;
const RANDOM_RESOLUTION = 10_000;

const PROBABILITY_PER_EFFECT = { effectFailure: 0.04, termination: 0.01 };
const PROBABILITY_PER_CAPTURE = {
  relaunch: 0.03,
  outageStart: 0.06,
  outageEnd: 0.4,
  userRetry: 0.2,
  burst: 0.4,
};
const PROBABILITIES = { ...PROBABILITY_PER_EFFECT, ...PROBABILITY_PER_CAPTURE };

const OUTAGES = [
  { libraryAccess: 'denied' },
  { storage: 'libraryFull' },
  { database: 'readOnly' },
] as const;
const NO_OUTAGE = { libraryAccess: 'granted', storage: 'available', database: 'working' } as const;

function createRandomSource(seed: number) {
  const arbitrary = fc.infiniteStream(fc.noBias(fc.nat(RANDOM_RESOLUTION - 1)));
  const [values] = fc.sample(arbitrary, { seed, numRuns: 1 });
  return () => Number(values?.next().value) / RANDOM_RESOLUTION;
}

/** Does what the list of unsaved photos offers, except discarding. */
async function saveUnsavedPhotos(app: QueueFixture) {
  for (const { id, status } of app.getUnsavedJobs()) {
    void (status === 'recovered' ? app.queue.saveWithoutStamp(id) : app.queue.retrySaveJob(id));
  }
  await app.waitUntilIdle();
}

async function runCaptures(app: QueueFixture, seed: number) {
  const getRandom = createRandomSource(seed);
  const isDrawn = (event: keyof typeof PROBABILITIES) => getRandom() < PROBABILITIES[event];
  const counts = { failures: 0, outages: 0, relaunches: 0 };
  /** Holds a capture index once for each termination between its library write and its record. */
  const unrecordedIndexes: number[] = [];
  let atLaunch = { photoCount: 0, savedCount: 0 };

  function injectFault(effect: Effect) {
    if (isDrawn('termination')) {
      app.terminate();
    } else if (isDrawn('effectFailure')) {
      counts.failures++;
      throw new AppError('storageFull', `Injected failure: effect=${effect}`);
    }
  }

  async function relaunch() {
    app.terminate();
    const savedCount = await app.readStoredSavedCount();
    // The records of a process are written in the order of its library writes.
    const recordedCount = Math.max(0, savedCount - atLaunch.savedCount);
    const unrecordedPhotos = app.getLibraryPhotos().slice(atLaunch.photoCount + recordedCount);
    unrecordedIndexes.push(...unrecordedPhotos.map(({ bytes }) => readCaptureIndex(bytes)));

    const photoCount = app.getLibraryPhotos().length;
    await app.beginRelaunch();
    atLaunch = { photoCount, savedCount: app.getSavedCount() };
    counts.relaunches++;
    app.setInterceptor(injectFault);
  }

  app.setInterceptor(injectFault);
  for (let captureIndex = 0; captureIndex < CAPTURE_COUNT; captureIndex++) {
    if (app.isTerminated() || isDrawn('relaunch')) await relaunch();
    if (isDrawn('outageStart')) {
      app.phone.setState({ ...OUTAGES[counts.outages++ % OUTAGES.length] });
    }
    await app.enqueuePhoto();
    if (isDrawn('burst')) continue;
    await app.waitUntilIdle();
    if (isDrawn('outageEnd')) {
      app.phone.setState(NO_OUTAGE);
      app.returnToForeground();
    }
    if (isDrawn('userRetry')) await saveUnsavedPhotos(app);
  }

  app.phone.setState(NO_OUTAGE);
  await relaunch();
  app.setInterceptor(null);
  await app.waitUntilIdle();
  await saveUnsavedPhotos(app);
  await app.relaunch();
  return { counts, unrecordedIndexes };
}

function countOccurrences(values: number[], value: number) {
  return values.filter((otherValue) => otherValue === value).length;
}

describe('1,000 captures with random write failures, denials and restarts', () => {
  let app: QueueFixture;
  let run: Awaited<ReturnType<typeof runCaptures>>;
  const captureIndexes = Array.from({ length: CAPTURE_COUNT }, (_value, index) => index);

  beforeAll(async () => {
    app = await createQueueFixture();
    run = await runCaptures(app, SEED);
  });

  it('injects each kind of fault many times', () => {
    expect(run.counts.failures).toBeGreaterThan(200);
    expect(run.counts.outages).toBeGreaterThan(30);
    expect(run.counts.relaunches).toBeGreaterThan(50);
  });

  it('has every capture in the library', () => {
    expect(new Set(app.getLibraryIndexes())).toEqual(new Set(captureIndexes));
  });

  it('stamps each photo with the time of its own capture', () => {
    const stampedPhotos = app
      .getLibraryPhotos()
      .filter(({ bytes }) => readFileText(bytes).includes('Site '));

    const mistimedPhotos = stampedPhotos.filter(({ bytes }) => {
      const { local } = createDetails(readCaptureIndex(bytes)).takenAt;
      return !readFileText(bytes).includes(local.replaceAll('-', ':').replace('T', ' '));
    });

    expect(stampedPhotos.length).toBeGreaterThan(0.9 * CAPTURE_COUNT);
    expect(mistimedPhotos).toHaveLength(0);
  });

  it('counts every capture once', () => {
    expect(app.getSavedCount()).toBe(CAPTURE_COUNT);
  });

  it('duplicates a photo only after termination between the library write and its record', () => {
    const libraryIndexes = app.getLibraryIndexes();

    const unexplainedDuplicates = captureIndexes.filter(
      (index) =>
        countOccurrences(libraryIndexes, index) >
        1 + countOccurrences(run.unrecordedIndexes, index),
    );

    expect(unexplainedDuplicates).toEqual([]);
  });

  it('leaves no file or row', () => {
    expect(app.listFilePaths()).toEqual([]);
    expect(app.store.data.getTableIds()).toEqual([]);
  });
});
