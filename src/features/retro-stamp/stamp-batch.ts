import { createStore, type StoreApi } from 'zustand/vanilla';

import { deleteImportedPhotos } from '@/photo/import/import-photos';
import type { PickerSource } from '@/services/photo-picker';

import { addPickedPhotos, resolvePendingAddresses } from './add-photos';
import { applyEdits, isUndated, type BatchSettings, type PhotoEdits } from './batch-photo';
import { INITIAL_BATCH_STATE, type BatchDependencies, type BatchState } from './batch-state';
import { removeBatchPhoto, saveBatch } from './save-batch';

/** The photos of the Stamp photos screen, from the picker to the library. No method rejects. */
export interface StampBatch {
  state: Omit<StoreApi<BatchState>, 'setState'>;
  settings: BatchSettings;
  /** Does nothing while photos are being added or saved. */
  addPhotos: (source: PickerSource) => Promise<void>;
  /** Waits for pending addresses first. Does nothing while photos are being added or saved. */
  savePhotos: () => Promise<void>;
  /** Stops adding or saving after the current photo. */
  cancelOperation: () => void;
  selectPhoto: (photoNumber: number) => void;
  editPhotos: (target: number | 'all', changes: Partial<PhotoEdits>) => void;
  removePhoto: (photoNumber: number) => void;
  dismissLoadFailures: () => void;
  /** Returns from the result of a save to the photos that are left. */
  resumeEditing: () => void;
  /** Cancels the running operation, then deletes every file of the batch. */
  discardPhotos: () => Promise<void>;
}

export function createStampBatch(dependencies: BatchDependencies): StampBatch {
  const state = createStore<BatchState>(() => INITIAL_BATCH_STATE);
  const context = { ...dependencies, state };
  let operation: { controller: AbortController; completion: Promise<void> } | null = null;
  let addressLookups = Promise.resolve();

  async function runOperation(run: (signal: AbortSignal) => Promise<void>): Promise<void> {
    if (operation !== null) return;
    const controller = new AbortController();
    operation = { controller, completion: run(controller.signal) };
    await operation.completion;
    operation = null;
    state.setState({ isCancelling: false });
  }

  function addPhotos(source: PickerSource): Promise<void> {
    return runOperation(async (signal) => {
      await addPickedPhotos(context, source, signal);
      addressLookups = addressLookups.then(() => resolvePendingAddresses(context));
    });
  }

  function savePhotos(): Promise<void> {
    return runOperation(async (signal) => {
      const totalCount = state.getState().photos.filter((photo) => !isUndated(photo)).length;
      if (totalCount === 0) return;
      const progress = { completedCount: 0, totalCount };
      state.setState({ activity: { status: 'saving', progress } });
      await addressLookups;
      const result = await saveBatch(context, signal);
      state.setState({ activity: { status: 'finished', result }, selectedPhotoNumber: null });
    });
  }

  function cancelOperation(): void {
    if (operation === null) return;
    operation.controller.abort();
    state.setState({ isCancelling: true });
  }

  function editPhotos(target: number | 'all', changes: Partial<PhotoEdits>): void {
    state.setState(({ photos }) => ({
      photos: photos.map((photo) =>
        target === 'all' || photo.photoNumber === target ? applyEdits(photo, changes) : photo,
      ),
    }));
  }

  function resumeEditing(): void {
    const { activity, photos } = state.getState();
    if (activity.status === 'finished') state.setState({ ...INITIAL_BATCH_STATE, photos });
  }

  async function discardPhotos(): Promise<void> {
    cancelOperation();
    await operation?.completion;
    deleteImportedPhotos(dependencies.services.files, state.getState().photos);
    state.setState(INITIAL_BATCH_STATE);
  }

  return {
    state,
    settings: dependencies.settings,
    addPhotos,
    savePhotos,
    cancelOperation,
    selectPhoto: (photoNumber) => state.setState({ selectedPhotoNumber: photoNumber }),
    editPhotos,
    removePhoto: (photoNumber) => removeBatchPhoto(context, photoNumber),
    dismissLoadFailures: () => state.setState({ newLoadFailures: [] }),
    resumeEditing,
    discardPhotos,
  };
}
