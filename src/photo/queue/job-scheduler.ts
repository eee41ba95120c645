import type { LocationResult } from '@/core/location';

import { cleanUpAtLaunch, listLaunchFileNames } from './launch-cleanup';
import { prepareJob } from './prepare-job';
import type { QueueDependencies } from './queue-dependencies';
import { runJob } from './run-job';
import type { SaveJob, SavingJob } from './save-job';
import { deleteSavedSources } from './saved-records';

/** Runs one job at a time, in shutter order, so that only one decoded photo is in memory. */
export interface JobScheduler {
  scheduleJob: (job: SavingJob, lateLocation?: Promise<LocationResult> | null) => void;
  /** The first call also runs the launch cleanup. */
  start: () => void;
  /** The running job finishes. The others wait for `start` or the next launch. */
  stop: () => void;
  waitUntilIdle: () => Promise<void>;
}

export function createJobScheduler(
  dependencies: QueueDependencies,
  evictJobs: () => void,
): JobScheduler {
  const { services, store, repository } = dependencies;
  // Listed before the camera can run, so that a photo being taken is never mistaken for an orphan.
  const launchFileNames = listLaunchFileNames(services.files);
  const preparationsByJobId = new Map<string, Promise<void>>();
  let state: 'created' | 'started' | 'stopped' = 'created';
  let lastTask = Promise.resolve();

  function appendTask(task: () => Promise<void>): void {
    lastTask = lastTask.then(task);
  }

  function findNextJob(): SaveJob | undefined {
    if (state === 'stopped') return undefined;
    return repository.jobs.getState().find((job) => job.status === 'saving');
  }

  async function runJobs(): Promise<void> {
    evictJobs();
    for (let job = findNextJob(); job !== undefined; job = findNextJob()) {
      await preparationsByJobId.get(job.id);
      preparationsByJobId.delete(job.id);
      await runJob(dependencies, job.id);
      await deleteSavedSources(services.files, store);
      evictJobs();
    }
  }

  function scheduleJob(job: SavingJob, lateLocation: Promise<LocationResult> | null = null): void {
    repository.setJob(job);
    preparationsByJobId.set(job.id, prepareJob(dependencies, job.id, lateLocation));
    appendTask(runJobs);
  }

  function start(): void {
    if (state === 'created') appendTask(() => cleanUpAtLaunch(dependencies, launchFileNames));
    state = 'started';
    appendTask(runJobs);
  }

  function stop(): void {
    state = 'stopped';
  }

  async function waitUntilIdle(): Promise<void> {
    let awaitedTask;
    while (awaitedTask !== lastTask) {
      awaitedTask = lastTask;
      await awaitedTask;
      await store.requestSave();
    }
  }

  return { scheduleJob, start, stop, waitUntilIdle };
}
