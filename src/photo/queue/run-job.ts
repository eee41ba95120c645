import { getErrorCode } from '@/core/app-error';

import type { PhotoDetails } from '../photo-details';
import { stampPhoto } from '../stamp-photo';
import { getOutputUri } from './job-files';
import { moveSource } from './prepare-job';
import type { QueueDependencies } from './queue-dependencies';
import type { JobOutput, SavingJob } from './save-job';

/** On success, the stored `unfinishedRenderCount` stays incremented until the output is recorded. */
async function writeStampedOutput(
  { services, store, repository }: QueueDependencies,
  job: SavingJob,
  details: PhotoDetails,
): Promise<JobOutput> {
  repository.setJob({ ...job, unfinishedRenderCount: job.unfinishedRenderCount + 1 });
  try {
    // An uncounted render could crash every launch, so a resumed job requires this write to succeed.
    await (job.isResumed ? store.flush() : store.requestSave());
    const { bytes, size } = await stampPhoto(services, job.sourceUri, details);
    const uri = getOutputUri(services.files, job.id);
    await services.files.writeBytes(uri, bytes);
    return { isStamped: true, uri, byteCount: bytes.length, size };
  } catch (error) {
    // Restores the count, because an error is not an interruption.
    repository.setJob(job);
    throw error;
  }
}

async function writeUnstampedOutput(
  { services: { files } }: QueueDependencies,
  job: SavingJob,
): Promise<JobOutput> {
  const uri = getOutputUri(files, job.id);
  await files.copyFile(job.sourceUri, uri);
  return { isStamped: false, uri, byteCount: files.getByteCount(uri) ?? 0 };
}

async function ensureOutput(dependencies: QueueDependencies, job: SavingJob): Promise<JobOutput> {
  if (job.nextStep === 'addToLibrary') return job.output;
  const output =
    job.nextStep === 'stamp'
      ? await writeStampedOutput(dependencies, job, job.details)
      : await writeUnstampedOutput(dependencies, job);
  dependencies.repository.setJob({ ...job, nextStep: 'addToLibrary', output });
  // Otherwise a termination during the library's permission prompt would count against the render.
  await dependencies.store.requestSave();
  return output;
}

/** Runs the remaining steps of a job, which ends as `saved` or `failed`. */
export async function runJob(dependencies: QueueDependencies, id: string): Promise<void> {
  const { services, repository } = dependencies;
  try {
    await moveSource(dependencies, id);
    const job = repository.getSavingJob(id);
    const output = await ensureOutput(dependencies, job);
    const assetId = await services.photoLibrary.addPhoto(output.uri);
    const { sequenceNumber, details } = job;
    repository.setJob({ status: 'saved', id, sequenceNumber, details, output, assetId });
  } catch (error) {
    const errorCode = getErrorCode(error);
    repository.setJob({ ...repository.getSavingJob(id), status: 'failed', errorCode });
  }
}
