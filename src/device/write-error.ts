import { Paths } from 'expo-file-system';

import { AppError, type AppErrorCode } from '@/core/app-error';

// The reported free space includes blocks that the OS reserves, so writes fail well above zero.
const FULL_STORAGE_THRESHOLD_BYTES = 200_000_000;

/**
 * No Expo module has an error code for full storage, so a failed write is classified by the free
 * space: the result has the code `storageFull` if it is low, and `defaultCode` otherwise.
 */
export function createWriteError(
  defaultCode: AppErrorCode,
  message: string,
  cause: unknown,
): AppError {
  const freeByteCount = Paths.availableDiskSpace;
  // iOS returns null, despite the declared type, if it cannot read the volume's attributes.
  const isFull = Number.isFinite(freeByteCount) && freeByteCount < FULL_STORAGE_THRESHOLD_BYTES;
  return new AppError(isFull ? 'storageFull' : defaultCode, message, { cause });
}
