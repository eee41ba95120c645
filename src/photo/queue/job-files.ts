import { padNumber, type PhotoTime } from '@/core/photo-time';
import type { AppDirectory, FileStorage } from '@/services/file-storage';

export const PHOTO_EXTENSION = '.jpg';

const RANDOM_SUFFIX_LENGTH = 8;

/**
 * Returns an id such as `IMG_20260314_092653_589_3fa85f64`. The random suffix separates photos with
 * equal times, because the app cannot read which names the library already has.
 */
export function createJobId(takenAt: PhotoTime, uuid: string): string {
  const dateTime = takenAt.local.replace(/[-:]/g, '').replace('T', '_');
  const millisecond = padNumber(takenAt.millisecond, 3);
  return `IMG_${dateTime}_${millisecond}_${uuid.slice(0, RANDOM_SUFFIX_LENGTH)}`;
}

export function createUndatedJobId(uuid: string): string {
  return `IMG_${uuid}`;
}

export function getSourceUri(files: FileStorage, jobId: string): string {
  return files.getUri('sources', jobId + PHOTO_EXTENSION);
}

export function getOutputUri(files: FileStorage, jobId: string): string {
  return files.getUri('outputs', jobId + PHOTO_EXTENSION);
}

export function getFileName(uri: string): string {
  return uri.slice(uri.lastIndexOf('/') + 1);
}

/** Returns the job id of each file name that ends with `extension`. */
export function parseJobIds(fileNames: string[], extension: string): string[] {
  return fileNames
    .filter((fileName) => fileName.endsWith(extension))
    .map((fileName) => fileName.slice(0, -extension.length));
}

/** Returns [] for an unreadable directory, which leaves its files to the next launch. */
export function listReadableFileNames(files: FileStorage, directory: AppDirectory): string[] {
  try {
    return files.listFileNames(directory);
  } catch {
    return [];
  }
}

/** Returns true for an unreadable file, so that its job is kept and reports the error. */
export function isFilePresent(files: FileStorage, uri: string): boolean {
  try {
    return files.getByteCount(uri) !== null;
  } catch {
    return true;
  }
}
