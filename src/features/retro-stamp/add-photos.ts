import { getErrorCode } from '@/core/app-error';
import { importPhotos } from '@/photo/import/import-photos';
import type { PickerSource } from '@/services/photo-picker';

import { createBatchPhoto, hasPosition } from './batch-photo';
import type { BatchContext, BatchState } from './batch-state';
import { mergePhoto } from './merge-photo';

function getNextPhotoNumber({ photos, loadFailures }: BatchState): number {
  return Math.max(0, ...[...photos, ...loadFailures].map(({ photoNumber }) => photoNumber)) + 1;
}

/** A file can replace a library photo without GPS, so even a full batch accepts it. */
function countRetainedPhotos({ photos }: BatchState, source: PickerSource): number {
  if (source === 'photoLibrary') return photos.length;
  return photos.filter((photo) => photo.pickerSource === 'files' || hasPosition(photo)).length;
}

async function loadPhotos(
  { services, settings, state }: BatchContext,
  source: PickerSource,
  signal: AbortSignal,
): Promise<void> {
  const firstPhotoNumber = getNextPhotoNumber(state.getState());
  const result = await importPhotos(services, {
    source,
    existingCount: countRetainedPhotos(state.getState(), source),
    firstPhotoNumber,
    signal,
    onProgress: (progress) => state.setState({ activity: { status: 'loading', progress } }),
  });

  let { photos } = state.getState();
  for (const photo of result.photos) {
    photos = await mergePhoto(services.files, photos, createBatchPhoto(photo, source, settings));
  }
  const firstNewPhoto = photos.find(({ photoNumber }) => photoNumber >= firstPhotoNumber);
  state.setState(({ loadFailures, selectedPhotoNumber }) => ({
    photos,
    loadFailures: [...loadFailures, ...result.failures],
    newLoadFailures: result.failures,
    isPickerLimitReached: result.isPickerLimitReached,
    selectedPhotoNumber: firstNewPhoto?.photoNumber ?? selectedPhotoNumber,
  }));
}

/** Opens the picker and adds the user's choice to the batch. A failure is reported in the state. */
export async function addPickedPhotos(
  context: BatchContext,
  source: PickerSource,
  signal: AbortSignal,
): Promise<void> {
  const { state } = context;
  state.setState({ activity: { status: 'picking' }, pickerErrorCode: null });
  try {
    await loadPhotos(context, source, signal);
  } catch (error) {
    state.setState({ pickerErrorCode: getErrorCode(error) });
  }
  state.setState({ activity: { status: 'editing' } });
}

/** Looks up one address at a time, so that a photo that was removed meanwhile causes no request. */
export async function resolvePendingAddresses(context: BatchContext): Promise<void> {
  const { resolveAddress, settings, state } = context;
  for (const { uri, info } of state.getState().photos) {
    const isPending = state.getState().photos.find((photo) => photo.uri === uri)?.isAddressPending;
    if (!isPending || info.position === null) continue;
    const location = await resolveAddress(info.position, settings.stampOptions.language);
    state.setState(({ photos }) => ({
      photos: photos.map((photo) =>
        photo.uri === uri ? { ...photo, location, isAddressPending: false } : photo,
      ),
    }));
  }
}
