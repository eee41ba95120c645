import { getErrorCode, type AppErrorCode } from '@/core/app-error';
import type { EncodingOptions } from '@/core/photo-quality';
import type { FileStorage } from '@/services/file-storage';
import type { ConvertedImage } from '@/services/image-converter';
import type { PickedPhoto, PickerSource } from '@/services/photo-picker';
import type { Services } from '@/services/services';

import { inspectPhoto, type PhotoInfo } from '../inspect-photo';
import { tryOperation } from '../queue/try-operation';
import { createThumbnail, type ThumbnailServices } from './create-thumbnail';

export const MAX_BATCH_PHOTO_COUNT = 100;

/** Fills the width of a phone's screen. */
const DEFAULT_THUMBNAIL_OPTIONS: EncodingOptions = { maxLongEdgePx: 1200, jpegQuality: 80 };

export type ImportServices = ThumbnailServices & Pick<Services, 'photoPicker'>;

/** `uri` is unique, so it also serves as the photo's key. */
export interface ImportedPhoto extends PickedPhoto {
  /** Ascends in picking order. It identifies a photo whose `fileName` is an id such as `image:123`. */
  photoNumber: number;
  info: PhotoInfo;
  thumbnail: ConvertedImage;
}

export interface PhotoFailure extends Pick<ImportedPhoto, 'photoNumber' | 'fileName'> {
  errorCode: AppErrorCode;
}

export interface BatchProgress {
  completedCount: number;
  totalCount: number;
}

interface ImportOptions {
  source: PickerSource;
  /** The number of photos that already count towards `MAX_BATCH_PHOTO_COUNT`. */
  existingCount: number;
  firstPhotoNumber?: number;
  thumbnailOptions?: EncodingOptions;
  /** Stops after the current photo. The photos that were already loaded are still returned. */
  signal: AbortSignal;
  /** Called before each photo, and so not until the picker has closed. */
  onProgress: (progress: BatchProgress) => void;
}

export interface ImportResult {
  /** The caller owns their files and removes them with `deleteImportedPhotos`. */
  photos: ImportedPhoto[];
  failures: PhotoFailure[];
  /** True if the picker returned as many files as it may, so it may have dropped others. */
  isPickerLimitReached: boolean;
}

/** A file that cannot be deleted is left to the cleanup at the next launch. */
export function deleteTemporaryFile(files: FileStorage, uri: string): void {
  void tryOperation(() => files.deleteFile(uri));
}

export function deleteImportedPhotos(files: FileStorage, photos: ImportedPhoto[]): void {
  for (const { uri, thumbnail } of photos) {
    deleteTemporaryFile(files, uri);
    deleteTemporaryFile(files, thumbnail.uri);
  }
}

/**
 * Opens the picker, then loads one photo at a time, so that only one is decoded in memory.
 * Rejects only with the picker's error.
 */
export async function importPhotos(
  services: ImportServices,
  options: ImportOptions,
): Promise<ImportResult> {
  const { firstPhotoNumber = 1, thumbnailOptions = DEFAULT_THUMBNAIL_OPTIONS } = options;
  const result: ImportResult = { photos: [], failures: [], isPickerLimitReached: false };
  const maxCount = MAX_BATCH_PHOTO_COUNT - options.existingCount;
  // The system picker reads a limit of 0 as unlimited.
  if (maxCount <= 0) return result;

  const pickedPhotos = await services.photoPicker.pickPhotos(options.source, maxCount);
  result.isPickerLimitReached = pickedPhotos.length >= maxCount;
  for (const [index, { uri, fileName }] of pickedPhotos.entries()) {
    if (options.signal.aborted) {
      deleteTemporaryFile(services.files, uri);
      continue;
    }
    options.onProgress({ completedCount: index, totalCount: pickedPhotos.length });
    const photoNumber = firstPhotoNumber + index;
    try {
      const info = await inspectPhoto(services.files, uri);
      const thumbnail = await createThumbnail(services, uri, thumbnailOptions);
      result.photos.push({ uri, fileName, photoNumber, info, thumbnail });
    } catch (error) {
      deleteTemporaryFile(services.files, uri);
      result.failures.push({ fileName, photoNumber, errorCode: getErrorCode(error) });
    }
  }
  return result;
}
