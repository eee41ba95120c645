import type { AppDirectory, FileStorage } from '@/services/file-storage';

import {
  getFileName,
  getSourceUri,
  isFilePresent,
  listReadableFileNames,
  parseJobIds,
  PHOTO_EXTENSION,
} from './job-files';
import { JOB_TABLE_ID } from './job-rows';
import type { QueueDependencies } from './queue-dependencies';
import { recoverCameraFile, recoverSource } from './recover-photo';
import { getPhotoUri } from './save-job';
import {
  deleteSavedSources,
  hasTombstone,
  listMarkedJobIds,
  recordSavedPhoto,
} from './saved-records';
import { tryOperation } from './try-operation';

/** The files that earlier processes left. The cleanup touches no other file. */
export type LaunchFileNames = Record<AppDirectory, string[]>;

export function listLaunchFileNames(files: FileStorage): LaunchFileNames {
  return {
    sources: listReadableFileNames(files, 'sources'),
    outputs: listReadableFileNames(files, 'outputs'),
    temporary: listReadableFileNames(files, 'temporary'),
    camera: listReadableFileNames(files, 'camera'),
  };
}

/** Compares names, because the camera can spell a directory's URI differently than `getUri`. */
function getOrphanUris(
  { services: { files }, repository }: QueueDependencies,
  launchFileNames: LaunchFileNames,
  directory: AppDirectory,
): string[] {
  const jobFileNames = new Set(repository.jobs.getState().map(getPhotoUri).map(getFileName));
  return launchFileNames[directory]
    .filter((fileName) => !jobFileNames.has(fileName))
    .map((fileName) => files.getUri(directory, fileName))
    .filter((uri) => isFilePresent(files, uri));
}

async function recoverOrphanSources(
  dependencies: QueueDependencies,
  fileNames: string[],
): Promise<void> {
  const { services, store, repository } = dependencies;
  // Ids start with the capture time.
  for (const id of parseJobIds(fileNames, PHOTO_EXTENSION).sort()) {
    const uri = getSourceUri(services.files, id);
    const hasJob = repository.getJob(id) !== null || hasTombstone(store, id);
    if (!hasJob && isFilePresent(services.files, uri)) await recoverSource(dependencies, id, uri);
  }
}

function deleteDiscardedRows({ store, repository }: QueueDependencies): void {
  for (const id of store.data.getRowIds(JOB_TABLE_ID)) {
    const isDiscarded = repository.getJob(id) === null && !hasTombstone(store, id);
    if (isDiscarded) store.data.delRow(JOB_TABLE_ID, id);
  }
}

/** Lists each camera photo that has no job as `recovered`, and deletes what no job needs. */
export async function cleanUpAtLaunch(
  dependencies: QueueDependencies,
  launchFileNames: LaunchFileNames,
): Promise<void> {
  const { store } = dependencies;
  const { files } = dependencies.services;
  const findOrphans = (directory: AppDirectory): string[] =>
    getOrphanUris(dependencies, launchFileNames, directory);

  for (const id of listMarkedJobIds(files)) recordSavedPhoto(store, id);
  deleteDiscardedRows(dependencies);
  await deleteSavedSources(files, store);

  await recoverOrphanSources(dependencies, launchFileNames.sources);
  for (const uri of findOrphans('camera')) await recoverCameraFile(dependencies, uri);

  for (const uri of [...findOrphans('outputs'), ...findOrphans('temporary')]) {
    await tryOperation(() => files.deleteFile(uri));
  }
}
