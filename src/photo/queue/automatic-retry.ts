import type { AppErrorCode } from '@/core/app-error';
import type { Unsubscribe } from '@/services/unsubscribe';

import type { QueueDependencies } from './queue-dependencies';
import type { SaveJob } from './save-job';

type RestartFailedJobs = (errorCodes: AppErrorCode[]) => void;

function isAddingToLibrary(job: SaveJob): boolean {
  return job.status === 'saving' && job.nextStep === 'addToLibrary';
}

/** Retries the errors that the user resolves outside the app. */
export function retryOnForeground(
  { services, repository }: QueueDependencies,
  restartFailedJobs: RestartFailedJobs,
): Unsubscribe {
  // Android's permission prompt itself sends the app to the background. Retrying denied jobs on
  // that return would prompt again without end, so the prompt's answer decides.
  let promptingJob: SaveJob | undefined;

  async function restartUnlessDenied(jobId: string): Promise<void> {
    const job = await repository.waitUntilSettled(jobId);
    const isDenied = job?.status === 'failed' && job.errorCode === 'libraryDenied';
    if (!isDenied) restartFailedJobs(['libraryDenied']);
  }

  return services.appState.subscribe((isInForeground) => {
    if (!isInForeground) {
      promptingJob = repository.jobs.getState().find(isAddingToLibrary);
      return;
    }
    restartFailedJobs(['storageFull', 'databaseSaveFailed']);
    if (promptingJob === undefined) restartFailedJobs(['libraryDenied']);
    else void restartUnlessDenied(promptingJob.id);
  });
}

export function retryOnDatabaseRecovery(
  { store }: QueueDependencies,
  restartFailedJobs: RestartFailedJobs,
): Unsubscribe {
  return store.saveState.subscribe(({ saveError }, previousState) => {
    const isWritableAgain = saveError === null && previousState.saveError !== null;
    if (isWritableAgain) restartFailedJobs(['databaseSaveFailed']);
  });
}
