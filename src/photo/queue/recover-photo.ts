import type { FileStorage } from '@/services/file-storage';

import { inspectPhoto } from '../inspect-photo';
import { createUndatedJobId, getOutputUri, getSourceUri } from './job-files';
import type { QueueDependencies } from './queue-dependencies';
import type { JobOutput } from './save-job';
import { tryOperation } from './try-operation';

/** Returns null if the output is absent, unreadable or has no stamp. */
async function findStampedOutput(files: FileStorage, id: string): Promise<JobOutput | null> {
  const uri = getOutputUri(files, id);
  try {
    const { size, stampRecord } = await inspectPhoto(files, uri);
    const byteCount = files.getByteCount(uri);
    if (stampRecord === null || byteCount === null) return null;
    return { isStamped: true, uri, byteCount, size };
  } catch {
    return null;
  }
}

/**
 * Creates the job of a source that has no row. If the photo was stamped while the database could
 * not be written, the job saves that output.
 */
export async function recoverSource(
  { services, repository }: QueueDependencies,
  id: string,
  sourceUri: string,
): Promise<void> {
  const output = await findStampedOutput(services.files, id);
  const photo = {
    id,
    sequenceNumber: repository.getNextSequenceNumber(),
    sourceUri,
    details: null,
  };
  if (output === null) {
    repository.setJob({ ...photo, status: 'recovered', output });
    return;
  }
  const attempt = { unfinishedRenderCount: 0, isResumed: true };
  repository.setJob({ ...photo, ...attempt, status: 'saving', nextStep: 'addToLibrary', output });
}

export async function recoverCameraFile(
  dependencies: QueueDependencies,
  uri: string,
): Promise<void> {
  const { files, system } = dependencies.services;
  const id = createUndatedJobId(system.createUuid());
  const sourceUri = getSourceUri(files, id);
  const isMoved = await tryOperation(() => files.moveFile(uri, sourceUri));
  await recoverSource(dependencies, id, isMoved ? sourceUri : uri);
}
