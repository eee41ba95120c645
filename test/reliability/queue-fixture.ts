import { AppError, type AppErrorCode } from '@/core/app-error';
import type { LocationResult } from '@/core/location';
import type { PhotoDetails } from '@/photo/photo-details';
import { getUnsavedJobs } from '@/photo/queue/save-job';
import { createSaveQueue } from '@/photo/queue/save-queue';
import type { AppDirectory } from '@/services/file-storage';
import { openAppStore } from '@/store/app-store';
import { getSavedCount } from '@/store/saved-count';
import { createAppStateFake } from '@dev/app-state-fake';
import { createFileStorageFake } from '@dev/file-storage-fake';
import { createImageConverterFake } from '@dev/image-converter-fake';
import { loadNodeGraphics } from '@dev/node/load-node-graphics';
import { createPhotoLibraryFake } from '@dev/photo-library-fake';
import { createInlinePhotoRenderer } from '@dev/photo-renderer-inline';
import { createSystemFake } from '@dev/system-fake';

import { createTestStore } from '../create-test-store';
import { createDetails, createSourceBytes, readCaptureIndex, readFileText } from './captures';
import { createSimulatedProcess, type Effect, type EffectInterceptor } from './simulated-process';

const DIRECTORIES: AppDirectory[] = ['camera', 'temporary', 'sources', 'outputs'];

const teardowns: (() => void)[] = [];

afterEach(() => {
  for (const teardown of teardowns.splice(0)) teardown();
});

interface CaptureOptions extends Partial<PhotoDetails> {
  lateLocation?: Promise<LocationResult>;
}

/** A started save queue, with real stamping and SQLite, on a phone that can relaunch the app. */
export async function createQueueFixture() {
  const { phone, databases, reopenStore } = await createTestStore();
  const { skia } = await loadNodeGraphics();
  const files = createFileStorageFake(phone);
  const photoLibrary = createPhotoLibraryFake(phone, files);
  const baseServices = {
    appState: createAppStateFake(phone),
    databases,
    files,
    imageConverter: createImageConverterFake({ skia, files }),
    loadStampGraphics: loadNodeGraphics,
    photoLibrary,
    photoRenderer: createInlinePhotoRenderer(skia),
    system: createSystemFake(phone),
  };
  let interceptor: EffectInterceptor | null = null;
  let captureCount = 0;

  async function createApp() {
    const process = createSimulatedProcess(baseServices, (effect) => interceptor?.(effect));
    const store = await openAppStore(process.services.databases);
    const queue = createSaveQueue({ services: { ...baseServices, ...process.services }, store });
    return { process, store, queue, stopQueue: queue.start() };
  }

  let app = await createApp();

  function terminate() {
    interceptor = null;
    app.process.terminate();
    app.stopQueue();
    app.store.close();
  }
  teardowns.push(terminate);

  /** Also resolves if the process is terminated. */
  function waitUntilIdle() {
    return Promise.race([app.queue.waitUntilIdle(), app.process.termination]);
  }

  /** SQLite does this for a terminated process. The statement fails if no transaction is open. */
  async function rollBackTransaction() {
    await Promise.allSettled([databases.executeSql('app', 'ROLLBACK', [])]);
  }

  /** Returns the count that a terminated process left in the database. */
  async function readStoredSavedCount() {
    await rollBackTransaction();
    return getSavedCount(await reopenStore());
  }

  /** Resolves while the new process is still cleaning up and resuming. */
  async function beginRelaunch() {
    terminate();
    await rollBackTransaction();
    app = await createApp();
  }

  async function relaunch() {
    await beginRelaunch();
    await waitUntilIdle();
  }

  /** The interceptor applies until the next call or termination. */
  function setInterceptor(nextInterceptor: EffectInterceptor | null) {
    interceptor = nextInterceptor;
  }

  function failEffect(failingEffect: Effect, code: AppErrorCode) {
    setInterceptor((effect) => {
      if (effect === failingEffect) throw new AppError(code, `Injected failure: effect=${effect}`);
    });
  }

  function terminateBefore(lastEffect: Effect) {
    setInterceptor((effect) => {
      if (effect === lastEffect) terminate();
    });
  }

  async function writeSourceFile(directory: AppDirectory) {
    const captureIndex = captureCount++;
    const sourceUri = files.getUri(directory, `source-${captureIndex}.jpg`);
    await files.writeBytes(sourceUri, await createSourceBytes(captureIndex));
    return { sourceUri, details: createDetails(captureIndex), lateLocation: null };
  }

  async function enqueuePhoto({ lateLocation, ...overrides }: CaptureOptions = {}) {
    const request = await writeSourceFile(overrides.origin === 'import' ? 'temporary' : 'camera');
    const details = { ...request.details, ...overrides };
    return app.queue.enqueueSaveJob({ ...request, details, lateLocation: lateLocation ?? null });
  }

  /** Enqueues a photo and waits until the queue is idle. */
  async function processPhoto(options?: CaptureOptions) {
    const id = await enqueuePhoto(options);
    await waitUntilIdle();
    return id;
  }

  await waitUntilIdle();

  return {
    phone,
    files,
    get queue() {
      return app.queue;
    },
    get store() {
      return app.store;
    },
    stopQueue: () => app.stopQueue(),
    isTerminated: () => app.process.isTerminated(),
    terminate,
    waitUntilIdle,
    readStoredSavedCount,
    beginRelaunch,
    relaunch,
    setInterceptor,
    failEffect,
    terminateBefore,
    writeSourceFile,
    enqueuePhoto,
    processPhoto,
    returnToForeground: () => {
      phone.setState({ appState: 'background' });
      phone.setState({ appState: 'foreground' });
    },
    getJob: (id: string) => app.queue.jobs.getState().find((job) => job.id === id),
    getUnsavedJobs: () => getUnsavedJobs(app.queue.jobs.getState()),
    getSavedCount: () => getSavedCount(app.store),
    getLibraryPhotos: () => photoLibrary.photos.getState(),
    getLibraryTexts: () => photoLibrary.photos.getState().map(({ bytes }) => readFileText(bytes)),
    /** Returns the capture index of each library photo, in the order of addition. */
    getLibraryIndexes: () =>
      photoLibrary.photos.getState().map(({ bytes }) => readCaptureIndex(bytes)),
    listFilePaths: () =>
      DIRECTORIES.flatMap((directory) =>
        files.listFileNames(directory).map((fileName) => `${directory}/${fileName}`),
      ),
  };
}

export type QueueFixture = Awaited<ReturnType<typeof createQueueFixture>>;
