import { shallow } from 'zustand/vanilla/shallow';

import { deleteImportedPhotos, MAX_BATCH_PHOTO_COUNT } from '@/photo/import/import-photos';
import type { PhotoInfo } from '@/photo/inspect-photo';
import type { FileStorage } from '@/services/file-storage';

import { hasPosition, type BatchPhoto } from './batch-photo';

/** A missing position matches any, because Android's photo picker removes it from its copy. */
function hasSameMetadata(first: PhotoInfo, second: PhotoInfo): boolean {
  const isPositionMissing = first.position === null || second.position === null;
  return (
    shallow(first.takenAt, second.takenAt) &&
    shallow(first.size, second.size) &&
    (isPositionMissing || shallow(first.position, second.position))
  );
}

/** Returns false if a file is unreadable, so that no photo is dropped on a guess. */
async function hasSameContent(
  files: FileStorage,
  firstUri: string,
  secondUri: string,
): Promise<boolean> {
  try {
    if (files.getByteCount(firstUri) !== files.getByteCount(secondUri)) return false;
    return (await files.readBase64(firstUri)) === (await files.readBase64(secondUri));
  } catch {
    return false;
  }
}

/** Compares content, because the two pickers report different names for one photo. */
async function findDuplicate(
  files: FileStorage,
  photos: BatchPhoto[],
  { info, thumbnail }: BatchPhoto,
): Promise<BatchPhoto | null> {
  for (const photo of photos.filter((candidate) => hasSameMetadata(candidate.info, info))) {
    if (await hasSameContent(files, photo.thumbnail.uri, thumbnail.uri)) return photo;
  }
  return null;
}

/**
 * Appends `newPhoto` unless `photos` is full or already has it. A photo that is picked again keeps
 * its number and edits and never loses its position. The unused photo's files are deleted.
 */
export async function mergePhoto(
  files: FileStorage,
  photos: BatchPhoto[],
  newPhoto: BatchPhoto,
): Promise<BatchPhoto[]> {
  const duplicate = await findDuplicate(files, photos, newPhoto);
  if (duplicate === null && photos.length < MAX_BATCH_PHOTO_COUNT) return [...photos, newPhoto];
  if (duplicate === null || (hasPosition(duplicate) && !hasPosition(newPhoto))) {
    deleteImportedPhotos(files, [newPhoto]);
    return photos;
  }
  // The newer copy is kept, because the OS may have removed the older one from the cache.
  deleteImportedPhotos(files, [duplicate]);
  const replacement = { ...newPhoto, photoNumber: duplicate.photoNumber, edits: duplicate.edits };
  return photos.map((photo) => (photo === duplicate ? replacement : photo));
}
