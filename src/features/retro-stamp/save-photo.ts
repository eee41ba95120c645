import { getErrorCode, type AppErrorCode } from '@/core/app-error';
import type { PhotoDetails } from '@/photo/photo-details';
import type { SaveQueue } from '@/photo/queue/save-queue';
import { tryOperation } from '@/photo/queue/try-operation';
import type { FileStorage } from '@/services/file-storage';

/** Every later photo of the batch would fail in the same way. */
export function isBlockingError(errorCode: AppErrorCode): boolean {
  return errorCode === 'libraryDenied' || errorCode === 'storageFull';
}

/**
 * Resolves with null once the library has the photo, or with the cause of the failure. The queue
 * receives a copy of `uri` and keeps no failed job, so a failed photo can be edited and saved anew.
 */
export async function savePhoto(
  files: FileStorage,
  queue: SaveQueue,
  uri: string,
  details: PhotoDetails,
): Promise<AppErrorCode | null> {
  const sourceUri = `${uri}.copy`;
  try {
    await files.copyFile(uri, sourceUri);
  } catch (error) {
    return getErrorCode(error);
  }
  const jobId = queue.enqueueSaveJob({ sourceUri, details, lateLocation: null });
  const job = await queue.waitForSaveJob(jobId);
  if (job?.status === 'saved') return null;
  await tryOperation(() => queue.discardSaveJob(jobId));
  return job?.status === 'failed' ? job.errorCode : 'unexpected';
}
