import type { StoreApi } from 'zustand/vanilla';

import type { AppErrorCode } from '@/core/app-error';
import type { AddressResolver } from '@/location/address-resolver';
import type { BatchProgress, ImportServices, PhotoFailure } from '@/photo/import/import-photos';
import type { SaveQueue } from '@/photo/queue/save-queue';

import { hasEdits, type BatchPhoto, type BatchSettings } from './batch-photo';

interface SaveFailure extends PhotoFailure {
  thumbnailUri: string;
}

export interface SaveResult {
  failures: SaveFailure[];
  /** The error that stopped the batch, because it concerns the phone and not one photo. */
  blockingErrorCode: AppErrorCode | null;
}

type BatchActivity =
  | { status: 'editing' | 'picking' }
  | { status: 'loading' | 'saving'; progress: BatchProgress }
  | { status: 'finished'; result: SaveResult };

export interface BatchState {
  activity: BatchActivity;
  isCancelling: boolean;
  /** The unsaved photos. A photo leaves the batch when the library accepts it. */
  photos: BatchPhoto[];
  selectedPhotoNumber: number | null;
  /** Counts across retries, until the user returns to editing. */
  savedCount: number;
  /** The picked files that could not be read. The result of a save lists them again. */
  loadFailures: PhotoFailure[];
  /** The part of `loadFailures` that the user has not acknowledged. */
  newLoadFailures: PhotoFailure[];
  pickerErrorCode: AppErrorCode | null;
  /** Describes the latest pick. */
  isPickerLimitReached: boolean;
}

export const INITIAL_BATCH_STATE: BatchState = {
  activity: { status: 'editing' },
  isCancelling: false,
  photos: [],
  selectedPhotoNumber: null,
  savedCount: 0,
  loadFailures: [],
  newLoadFailures: [],
  pickerErrorCode: null,
  isPickerLimitReached: false,
};

export interface BatchDependencies {
  services: ImportServices;
  queue: SaveQueue;
  resolveAddress: AddressResolver;
  settings: BatchSettings;
}

export interface BatchContext extends BatchDependencies {
  state: StoreApi<BatchState>;
}

/** After the selected photo has left the batch, returns the next one, or else the last one. */
export function getSelectedPhoto({ photos, selectedPhotoNumber }: BatchState): BatchPhoto | null {
  const photo = photos.find(({ photoNumber }) => photoNumber >= (selectedPhotoNumber ?? 0));
  return photo ?? photos.at(-1) ?? null;
}

export function hasFailed({ failures, blockingErrorCode }: SaveResult): boolean {
  return failures.length > 0 || blockingErrorCode !== null;
}

/** These concern the file itself, so another attempt fails too. */
const PERMANENT_ERROR_CODES: AppErrorCode[] = ['fileMissing', 'photoDamaged'];

export function canRetry({ failures, blockingErrorCode }: SaveResult): boolean {
  return (
    blockingErrorCode !== null ||
    failures.some(({ errorCode }) => !PERMANENT_ERROR_CODES.includes(errorCode))
  );
}

export function hasUnsavedWork({ activity, photos }: BatchState): boolean {
  return activity.status === 'saving' || photos.some(hasEdits);
}
