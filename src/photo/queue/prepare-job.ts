import type { LocationResult } from '@/core/location';
import { runWithTimeout } from '@/core/run-with-timeout';

import { getSourceUri } from './job-files';
import type { QueueDependencies } from './queue-dependencies';
import { tryOperation } from './try-operation';

/** Longer than the caller's own wait for a fix. It keeps a defect there from blocking the queue. */
export const MAX_LOCATION_WAIT_MS = 5000;

/** Moves the source out of the cache, which the OS can purge. */
export async function moveSource(
  { services: { files }, repository }: QueueDependencies,
  id: string,
): Promise<void> {
  const currentUri = repository.getSavingJob(id).sourceUri;
  const sourceUri = getSourceUri(files, id);
  if (currentUri === sourceUri) return;
  await files.moveFile(currentUri, sourceUri);
  repository.setJob({ ...repository.getSavingJob(id), sourceUri });
}

async function persistJob(dependencies: QueueDependencies, id: string): Promise<void> {
  // A database failure does not stop the job: without its row, the library is the only storage that
  // keeps the stamp across a termination.
  await dependencies.store.requestSave();
  await moveSource(dependencies, id);
}

async function addLateLocation(
  { repository }: QueueDependencies,
  id: string,
  lateLocation: Promise<LocationResult> | null,
): Promise<void> {
  if (lateLocation === null) return;
  const location = await runWithTimeout('lateLocation', MAX_LOCATION_WAIT_MS, lateLocation);
  const job = repository.getSavingJob(id);
  if (job.nextStep === 'stamp') {
    repository.setJob({ ...job, details: { ...job.details, location } });
  }
}

/**
 * Runs the steps that must not wait for earlier jobs. It never rejects: `runJob` repeats a failed
 * move, and without a late location the job keeps the one from the shutter press.
 */
export async function prepareJob(
  dependencies: QueueDependencies,
  id: string,
  lateLocation: Promise<LocationResult> | null,
): Promise<void> {
  await Promise.all([
    tryOperation(() => persistJob(dependencies, id)),
    tryOperation(() => addLateLocation(dependencies, id, lateLocation)),
  ]);
}
