import { z } from 'zod';

import type { FileStorage } from '@/services/file-storage';
import { optionalTextSchema } from '@/store/stored-text';

import { getFileName, getOutputUri, getSourceUri, isFilePresent } from './job-files';
import type { JobProgress, SavingJob, UnsavedJob } from './save-job';
import { storedDetailsSchema } from './stored-details';

export const JOB_TABLE_ID = 'saveJobs';

/** At this count the render is the probable cause of the terminations. */
const MAX_UNFINISHED_RENDER_COUNT = 2;

const sizeSchema = z.object({ width: z.int().positive(), height: z.int().positive() });

// The row id names the job's files, so no invalid cell can separate a job from its photo. A row has
// no error code, because the launch tries every job again.
const jobRowSchema = z.object({
  sequenceNumber: z.int().catch(0),
  /** The source's name in the cache, or null once it is in `sources`. */
  cacheFileName: optionalTextSchema,
  details: storedDetailsSchema,
  unfinishedRenderCount: z.int().nonnegative().catch(0),
  isStampOmitted: z.boolean().catch(false),
  stampedFile: z.object({ byteCount: z.int().positive(), size: sizeSchema }).nullable().catch(null),
});

type JobRow = z.infer<typeof jobRowSchema>;

export function createJobRow(files: FileStorage, job: SavingJob): JobRow {
  const { id, sequenceNumber, sourceUri, details, unfinishedRenderCount, nextStep, output } = job;
  return {
    sequenceNumber,
    cacheFileName: sourceUri === getSourceUri(files, id) ? null : getFileName(sourceUri),
    details,
    unfinishedRenderCount,
    isStampOmitted: nextStep === 'copy' || output?.isStamped === false,
    stampedFile: output?.isStamped ? { byteCount: output.byteCount, size: output.size } : null,
  };
}

/** Prefers the cache, because an interrupted move can leave a partial file in `sources`. */
function findSourceUri(files: FileStorage, id: string, row: JobRow): string | undefined {
  const cacheUris =
    row.cacheFileName === null
      ? []
      : [files.getUri('camera', row.cacheFileName), files.getUri('temporary', row.cacheFileName)];
  return [...cacheUris, getSourceUri(files, id)].find((uri) => isFilePresent(files, uri));
}

function restoreProgress(files: FileStorage, id: string, row: JobRow): JobProgress | null {
  const { details, stampedFile, isStampOmitted } = row;
  const uri = getOutputUri(files, id);
  if (stampedFile !== null && isFilePresent(files, uri)) {
    return { nextStep: 'addToLibrary', details, output: { isStamped: true, uri, ...stampedFile } };
  }
  if (isStampOmitted) return { nextStep: 'copy', details, output: null };
  return details === null ? null : { nextStep: 'stamp', details, output: null };
}

/** Returns null if the user discarded the photo and the row's deletion was not durable. */
export function restoreJob(
  files: FileStorage,
  id: string,
  storedRow: object,
): SavingJob | UnsavedJob | null {
  const row = jobRowSchema.parse(storedRow);
  const { sequenceNumber, cacheFileName, unfinishedRenderCount } = row;
  const sourceUri = findSourceUri(files, id, row);
  const progress = restoreProgress(files, id, row);

  // A job whose file the OS purged from the cache is restored, and fails with `fileMissing`.
  const hasFile = sourceUri !== undefined || progress?.nextStep === 'addToLibrary';
  if (!hasFile && cacheFileName === null) return null;

  const source = { id, sequenceNumber, sourceUri: sourceUri ?? getSourceUri(files, id) };
  if (progress === null) return { ...source, status: 'recovered', details: null, output: null };

  const job = { ...source, ...progress, unfinishedRenderCount, isResumed: true };
  return job.nextStep === 'stamp' && unfinishedRenderCount >= MAX_UNFINISHED_RENDER_COUNT
    ? { ...job, status: 'failed', errorCode: 'renderInterrupted' }
    : { ...job, status: 'saving' };
}
