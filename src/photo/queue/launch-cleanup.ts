import type { AppDirectory, FileStorage } from '@/services/file-storage';

import {
  createUndatedJobId,
  getFileName,
  getSourceUri,
  isFilePresent,
  listReadableFileNames,
  parseJobIds,
  PHOTO_EXTENSION,
} from './job-files';
import { JOB_TABLE_ID } from './job-rows';
import type { QueueDependencies } from './queue-dependencies';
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

function addRecoveredJob({ repository }: QueueDependencies, id: string, sourceUri: string): void {
  repository.setJob({
    status: 'recovered',
    id,
    sequenceNumber: repository.getNextSequenceNumber(),
    sourceUri,
    details: null,
    output: null,
  });
}

function recoverSources(dependencies: QueueDependencies, fileNames: string[]): void {
  const { services, store, repository } = dependencies;
  for (const id of parseJobIds(fileNames, PHOTO_EXTENSION)) {
    const uri = getSourceUri(services.files, id);
    const hasJob = repository.getJob(id) !== null || hasTombstone(store, id);
    if (!hasJob && isFilePresent(services.files, uri)) addRecoveredJob(dependencies, id, uri);
  }
}

async function recoverCameraFile(dependencies: QueueDependencies, uri: string): Promise<void> {
  const { files, system } = dependencies.services;
  const id = createUndatedJobId(system.createUuid());
  const sourceUri = getSourceUri(files, id);
  const isMoved = await tryOperation(() => files.moveFile(uri, sourceUri));
  addRecoveredJob(dependencies, id, isMoved ? sourceUri : uri);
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

  recoverSources(dependencies, launchFileNames.sources);
  for (const uri of findOrphans('camera')) await recoverCameraFile(dependencies, uri);

  for (const uri of [...findOrphans('outputs'), ...findOrphans('temporary')]) {
    await tryOperation(() => files.deleteFile(uri));
  }
}
