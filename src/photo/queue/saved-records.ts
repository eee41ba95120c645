/**
 * Records that the library has a photo, so that no launch saves or counts it again.
 *
 * The record is a tombstone in place of the job's row. While the database cannot be written, a
 * marker file substitutes for it. The order of removal is: source, marker, tombstone.
 */
import { z } from 'zod';

import type { FileStorage } from '@/services/file-storage';
import type { AppStore } from '@/store/app-store';
import { getSavedCount, setSavedCount } from '@/store/saved-count';

import { getSourceUri, isFilePresent, listReadableFileNames, parseJobIds } from './job-files';
import { JOB_TABLE_ID } from './job-rows';
import { tryOperation } from './try-operation';

const MARKER_EXTENSION = '.saved';

// Strict, so that a job's row with an invalid cell never reads as saved.
const tombstoneSchema = z.strictObject({ isSaved: z.literal(true) });

function getMarkerUri(files: FileStorage, jobId: string): string {
  return files.getUri('sources', jobId + MARKER_EXTENSION);
}

export function listMarkedJobIds(files: FileStorage): string[] {
  return parseJobIds(listReadableFileNames(files, 'sources'), MARKER_EXTENSION);
}

export function hasTombstone(store: AppStore, jobId: string): boolean {
  return tombstoneSchema.safeParse(store.data.getRow(JOB_TABLE_ID, jobId)).success;
}

/** Writes the tombstone and increments `savedCount`, at most once for each job. */
export function recordSavedPhoto(store: AppStore, jobId: string): void {
  if (hasTombstone(store, jobId)) return;
  store.data.transaction(() => {
    store.data.setRow(JOB_TABLE_ID, jobId, { isSaved: true });
    setSavedCount(store, getSavedCount(store) + 1);
  });
}

async function replaceSourceWithMarker(files: FileStorage, jobId: string): Promise<void> {
  const sourceUri = getSourceUri(files, jobId);
  if (!isFilePresent(files, sourceUri)) return;
  // A move needs no free space, unlike the creation of a file.
  await files.moveFile(sourceUri, getMarkerUri(files, jobId));
  await files.writeBytes(getMarkerUri(files, jobId), new Uint8Array());
}

function deleteSourceAndRecords(files: FileStorage, store: AppStore, jobId: string): void {
  files.deleteFile(getSourceUri(files, jobId));
  files.deleteFile(getMarkerUri(files, jobId));
  store.data.delRow(JOB_TABLE_ID, jobId);
}

/** Frees the source of every saved photo. The next call repeats a step that fails. */
export async function deleteSavedSources(files: FileStorage, store: AppStore): Promise<void> {
  const jobIds = store.data.getRowIds(JOB_TABLE_ID).filter((id) => hasTombstone(store, id));
  const areTombstonesDurable = await tryOperation(store.flush);
  for (const jobId of jobIds) {
    if (areTombstonesDurable) {
      await tryOperation(() => deleteSourceAndRecords(files, store, jobId));
    } else {
      await tryOperation(() => replaceSourceWithMarker(files, jobId));
    }
  }
}
