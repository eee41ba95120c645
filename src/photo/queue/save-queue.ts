import type { StoreApi } from 'zustand/vanilla';

import type { AppErrorCode } from '@/core/app-error';
import type { LocationResult } from '@/core/location';
import type { AppStore } from '@/store/app-store';

import type { PhotoDetails } from '../photo-details';
import { retryOnDatabaseRecovery, retryOnForeground } from './automatic-retry';
import { createJobEviction } from './job-eviction';
import { createJobId } from './job-files';
import { createJobRepository } from './job-repository';
import { createJobScheduler } from './job-scheduler';
import type { SaveQueueServices } from './queue-dependencies';
import {
  canSaveWithoutStamp,
  countSavingJobs,
  getUnsavedJobs,
  isUnsavedJob,
  type FailedJob,
  type SaveJob,
  type SettledJob,
} from './save-job';

interface SaveRequest {
  /** A file in the `camera` or `temporary` directory, which the queue then owns. */
  sourceUri: string;
  details: PhotoDetails;
  /** Replaces `details.location`. The render waits for it. */
  lateLocation: Promise<LocationResult> | null;
}

export interface SaveQueue {
  /** In shutter order. A saved job stays until a later photo has the same origin. */
  jobs: Omit<StoreApi<SaveJob[]>, 'setState'>;
  /** Returns the job's id at once. A failure is reported in the job's state. */
  enqueueSaveJob: (request: SaveRequest) => string;
  /** Restarts the job if it has failed, and resolves like `waitForSaveJob`. */
  retrySaveJob: (id: string) => Promise<SettledJob | null>;
  /** Saves the source unchanged if `canSaveWithoutStamp`, and resolves like `waitForSaveJob`. */
  saveWithoutStamp: (id: string) => Promise<SettledJob | null>;
  /** Waits for the job, then deletes it unless it is saved. Rejects with a file error. */
  discardSaveJob: (id: string) => Promise<void>;
  /** Resolves once the job is not `saving`, or with null if there is no such job. */
  waitForSaveJob: (id: string) => Promise<SettledJob | null>;
  /** Keeps the job and its output after it is saved, until the returned function is called. */
  retainSaveJob: (id: string) => () => void;
  /** Resolves once no job or cleanup is running. */
  waitUntilIdle: () => Promise<void>;
  isSaveInProgress: () => boolean;
  /** Cleans up, resumes stored jobs and retries automatically. Returns the stop function at once. */
  start: () => () => void;
}

interface SaveQueueOptions {
  services: SaveQueueServices;
  store: AppStore;
}

const NEW_ATTEMPT = { status: 'saving', unfinishedRenderCount: 0, isResumed: false } as const;

/** Create one queue for each process, before the camera is mounted. Creation only reads. */
export function createSaveQueue({ services, store }: SaveQueueOptions): SaveQueue {
  const repository = createJobRepository(services.files, store);
  const { evictJobs, retainJob } = createJobEviction(repository);
  const dependencies = { services, store, repository };
  const scheduler = createJobScheduler(dependencies, evictJobs);

  function enqueueSaveJob({ sourceUri, details, lateLocation }: SaveRequest): string {
    const id = createJobId(details.takenAt, services.system.createUuid());
    const photo = { id, sequenceNumber: repository.getNextSequenceNumber(), sourceUri, details };
    scheduler.scheduleJob(
      { ...photo, ...NEW_ATTEMPT, nextStep: 'stamp', output: null },
      lateLocation,
    );
    return id;
  }

  function restartJob({ errorCode: _errorCode, ...job }: FailedJob): void {
    scheduler.scheduleJob({ ...job, status: 'saving' });
  }

  function restartFailedJobs(errorCodes: AppErrorCode[]): void {
    for (const job of getUnsavedJobs(repository.jobs.getState())) {
      if (job.status === 'failed' && errorCodes.includes(job.errorCode)) restartJob(job);
    }
  }

  function retrySaveJob(id: string): Promise<SettledJob | null> {
    const job = repository.getJob(id);
    if (job?.status === 'failed') restartJob({ ...job, isResumed: false });
    return repository.waitUntilSettled(id);
  }

  function saveWithoutStamp(id: string): Promise<SettledJob | null> {
    const job = repository.getJob(id);
    if (job !== null && isUnsavedJob(job) && canSaveWithoutStamp(job)) {
      const { sequenceNumber, sourceUri, details } = job;
      const photo = { id, sequenceNumber, sourceUri, details };
      scheduler.scheduleJob({ ...photo, ...NEW_ATTEMPT, nextStep: 'copy', output: null });
    }
    return repository.waitUntilSettled(id);
  }

  async function discardSaveJob(id: string): Promise<void> {
    while (repository.getJob(id)?.status === 'saving') await repository.waitUntilSettled(id);
    const job = repository.getJob(id);
    if (job !== null && isUnsavedJob(job)) repository.deleteJob(job);
  }

  function start(): () => void {
    scheduler.start();
    const unsubscribeFromAppState = retryOnForeground(dependencies, restartFailedJobs);
    const unsubscribeFromStore = retryOnDatabaseRecovery(dependencies, restartFailedJobs);
    return () => {
      unsubscribeFromAppState();
      unsubscribeFromStore();
      scheduler.stop();
    };
  }

  return {
    jobs: repository.jobs,
    enqueueSaveJob,
    retrySaveJob,
    saveWithoutStamp,
    discardSaveJob,
    waitForSaveJob: repository.waitUntilSettled,
    retainSaveJob: retainJob,
    waitUntilIdle: scheduler.waitUntilIdle,
    isSaveInProgress: () => countSavingJobs(repository.jobs.getState()) > 0,
    start,
  };
}
