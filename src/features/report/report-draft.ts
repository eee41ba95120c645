import { createStore, type StoreApi } from 'zustand/vanilla';

import { getErrorCode, type AppErrorCode } from '@/core/app-error';
import {
  deleteTemporaryFile,
  importPhotos,
  type BatchProgress,
  type ImportedPhoto,
  type ImportServices,
  type PhotoFailure,
} from '@/photo/import/import-photos';
import type { Services } from '@/services/services';

import { REPORT_IMAGE_OPTIONS } from './document/report-image';
import { addEntries, moveEntry, sortOldestFirst, type DraftEntry } from './draft-entries';

type ImportState =
  | { status: 'idle' | 'picking' }
  | { status: 'loading' | 'cancelling'; progress: BatchProgress }
  | { status: 'loaded'; failures: PhotoFailure[]; duplicateCount: number }
  | { status: 'failed'; code: AppErrorCode };

/** The photos of the report that is being edited. It owns their files. */
export interface ReportDraft {
  entries: StoreApi<DraftEntry[]>;
  importState: StoreApi<ImportState>;
  addPhotos: () => Promise<void>;
  /** Keeps the photos that are already loaded. */
  cancelImport: () => void;
  dismissImportResult: () => void;
  setCaption: (index: number, caption: string | null) => void;
  moveEntry: (fromIndex: number, toIndex: number) => void;
  removeEntry: (entry: DraftEntry) => void;
  sortEntries: () => void;
  discardDraft: () => void;
}

export function isImportRunning({ status }: ImportState): boolean {
  return status === 'picking' || status === 'loading' || status === 'cancelling';
}

export function createReportDraft(services: ImportServices & Pick<Services, 'clock'>): ReportDraft {
  const { files, clock } = services;
  const entries = createStore<DraftEntry[]>(() => []);
  const importState = createStore<ImportState>(() => ({ status: 'idle' }));
  let currentImport = { controller: new AbortController(), isDiscarded: false };
  let sequenceNumber = 0;

  function createEntry({ fileName, info, thumbnail }: ImportedPhoto): DraftEntry {
    const fingerprint = JSON.stringify([fileName, info, files.getByteCount(thumbnail.uri)]);
    sequenceNumber += 1;
    return { imageUri: thumbnail.uri, info, caption: null, fingerprint, sequenceNumber };
  }

  /** Deletes the image of each current or picked entry that `nextEntries` does not hold. */
  function setEntries(nextEntries: DraftEntry[], pickedEntries: DraftEntry[] = []): void {
    const usedUris = new Set(nextEntries.map(({ imageUri }) => imageUri));
    for (const { imageUri } of [...entries.getState(), ...pickedEntries]) {
      if (!usedUris.has(imageUri)) deleteTemporaryFile(files, imageUri);
    }
    entries.setState(nextEntries, true);
  }

  async function runImport(): Promise<ImportState> {
    currentImport = { controller: new AbortController(), isDiscarded: false };
    const existingCount = entries.getState().length;
    const { photos, failures } = await importPhotos(services, {
      source: 'photoLibrary',
      existingCount,
      thumbnailOptions: REPORT_IMAGE_OPTIONS,
      signal: currentImport.controller.signal,
      onProgress: (progress) => importState.setState({ status: 'loading', progress }, true),
    });
    // A report needs only the reduced images, and 100 full-size copies take about 500 MB.
    for (const { uri } of photos) deleteTemporaryFile(files, uri);

    const pickedEntries = photos.map(createEntry);
    const nextEntries = addEntries(entries.getState(), pickedEntries, clock);
    setEntries(currentImport.isDiscarded ? [] : nextEntries, pickedEntries);
    const duplicateCount = existingCount + pickedEntries.length - nextEntries.length;
    return { status: 'loaded', failures, duplicateCount };
  }

  async function addPhotos(): Promise<void> {
    if (isImportRunning(importState.getState())) return;
    importState.setState({ status: 'picking' }, true);
    try {
      importState.setState(await runImport(), true);
    } catch (error) {
      importState.setState({ status: 'failed', code: getErrorCode(error) }, true);
    }
  }

  function cancelImport(): void {
    currentImport.controller.abort();
    const state = importState.getState();
    if (state.status === 'loading') importState.setState({ ...state, status: 'cancelling' }, true);
  }

  return {
    entries,
    importState,
    addPhotos,
    cancelImport,
    dismissImportResult: () => importState.setState({ status: 'idle' }, true),
    setCaption: (entryIndex, caption) =>
      setEntries(
        entries
          .getState()
          .map((entry, index) => (index === entryIndex ? { ...entry, caption } : entry)),
      ),
    moveEntry: (fromIndex, toIndex) =>
      setEntries(moveEntry(entries.getState(), fromIndex, toIndex)),
    removeEntry: (removedEntry) =>
      setEntries(entries.getState().filter((entry) => entry !== removedEntry)),
    sortEntries: () => setEntries(sortOldestFirst(entries.getState(), clock)),
    discardDraft: () => {
      currentImport.isDiscarded = true;
      cancelImport();
      setEntries([]);
    },
  };
}
