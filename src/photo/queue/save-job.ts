import type { AppErrorCode } from '@/core/app-error';
import type { Size } from '@/core/geometry';

import type { PhotoDetails } from '../photo-details';

/** The file that the library receives. */
export type JobOutput =
  | { isStamped: true; uri: string; byteCount: number; size: Size }
  | { isStamped: false; uri: string; byteCount: number };

/** `copy` replaces `stamp` when the user saves a photo without its stamp. */
export type JobProgress =
  | { nextStep: 'stamp'; details: PhotoDetails; output: null }
  | { nextStep: 'copy'; details: PhotoDetails | null; output: null }
  | { nextStep: 'addToLibrary'; details: PhotoDetails | null; output: JobOutput };

interface JobIdentity {
  /** Also the photo's file name, without the extension. */
  id: string;
  /** Ascends in shutter order, even if the phone's clock is set back. */
  sequenceNumber: number;
}

interface JobSource extends JobIdentity {
  /** The unstamped photo. It changes once, when the file moves out of the cache. */
  sourceUri: string;
}

interface JobAttempt extends JobSource {
  /** The number of renders that started and have not ended, in this process or an earlier one. */
  unfinishedRenderCount: number;
  /** True if the launch started the job, and not an action of the user. */
  isResumed: boolean;
}

/** Waiting or running. */
export type SavingJob = JobAttempt & JobProgress & { status: 'saving' };

export type FailedJob = JobAttempt & JobProgress & { status: 'failed'; errorCode: AppErrorCode };

/** A photo without a record of its capture time. It is never stamped. */
interface RecoveredJob extends JobSource {
  status: 'recovered';
  details: null;
  output: null;
}

export interface SavedJob extends JobIdentity {
  status: 'saved';
  details: PhotoDetails | null;
  output: JobOutput;
  assetId: string;
}

/** Needs an action of the user. */
export type UnsavedJob = FailedJob | RecoveredJob;

export type SettledJob = SavedJob | UnsavedJob;

export type SaveJob = SavingJob | SettledJob;

/** Returns the file to show and share: the output if it exists, otherwise the unstamped source. */
export function getPhotoUri(job: SaveJob): string {
  return job.status === 'saved' ? job.output.uri : (job.output?.uri ?? job.sourceUri);
}

export function isImportJob(job: SaveJob): boolean {
  return job.details?.origin === 'import';
}

export function isUnsavedJob(job: SaveJob): job is UnsavedJob {
  return job.status === 'failed' || job.status === 'recovered';
}

/** Omitting the stamp does not resolve these errors. */
const STORAGE_ERROR_CODES: AppErrorCode[] = ['storageFull', 'databaseSaveFailed', 'fileMissing'];

/** False for an import, whose unstamped original is already in the library. */
export function canSaveWithoutStamp(job: SaveJob): boolean {
  if (job.status === 'recovered') return true;
  return (
    job.status === 'failed' &&
    job.nextStep === 'stamp' &&
    !isImportJob(job) &&
    !STORAGE_ERROR_CODES.includes(job.errorCode)
  );
}

/** Returns the photos that exist only in this app. The caller of a failed import reports it. */
export function getUnsavedJobs(jobs: SaveJob[]): UnsavedJob[] {
  return jobs.filter(isUnsavedJob).filter((job) => !isImportJob(job));
}

export function countSavingJobs(jobs: SaveJob[]): number {
  return jobs.filter((job) => job.status === 'saving').length;
}

export function findLastCameraJob(jobs: SaveJob[]): SaveJob | null {
  return jobs.filter((job) => job.details?.origin === 'camera').at(-1) ?? null;
}
