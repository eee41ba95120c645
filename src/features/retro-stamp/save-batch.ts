import { deleteImportedPhotos } from '@/photo/import/import-photos';

import { createPhotoDetails } from './batch-photo';
import type { BatchContext, SaveResult } from './batch-state';
import { isBlockingError, savePhoto } from './save-photo';

export function removeBatchPhoto({ services, state }: BatchContext, photoNumber: number): void {
  const { photos } = state.getState();
  state.setState({ photos: photos.filter((photo) => photo.photoNumber !== photoNumber) });
  deleteImportedPhotos(
    services.files,
    photos.filter((photo) => photo.photoNumber === photoNumber),
  );
}

/** Saves the dated photos, one at a time. All others, and those that fail, stay in the batch. */
export async function saveBatch(context: BatchContext, signal: AbortSignal): Promise<SaveResult> {
  const { services, queue, settings, state } = context;
  const requests = state.getState().photos.flatMap((photo) => {
    const details = createPhotoDetails(photo, settings);
    return details === null ? [] : [{ photo, details }];
  });
  const result: SaveResult = { failures: [], blockingErrorCode: null };

  for (const [index, { photo, details }] of requests.entries()) {
    if (signal.aborted || result.blockingErrorCode !== null) break;
    const { uri, photoNumber, fileName, thumbnail } = photo;
    const progress = { completedCount: index, totalCount: requests.length };
    state.setState({ activity: { status: 'saving', progress }, selectedPhotoNumber: photoNumber });

    const errorCode = await savePhoto(services.files, queue, uri, details);
    if (errorCode === null) {
      state.setState(({ savedCount }) => ({ savedCount: savedCount + 1 }));
      removeBatchPhoto(context, photoNumber);
    } else if (isBlockingError(errorCode)) {
      result.blockingErrorCode = errorCode;
    } else {
      result.failures.push({ photoNumber, fileName, errorCode, thumbnailUri: thumbnail.uri });
    }
  }
  return result;
}
