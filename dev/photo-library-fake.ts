import { createStore, type StoreApi } from 'zustand/vanilla';

import { AppError } from '@/core/app-error';
import type { FileStorage } from '@/services/file-storage';
import type { PhotoLibrary } from '@/services/photo-library';

import { readExportedFile, type ExportedFile } from './exported-file';
import type { FakePhone } from './fake-phone';

export interface PhotoLibraryFake extends PhotoLibrary {
  /** Oldest first. */
  photos: StoreApi<ExportedFile[]>;
}

export function createPhotoLibraryFake(phone: FakePhone, files: FileStorage): PhotoLibraryFake {
  const photos = createStore<ExportedFile[]>(() => []);

  async function addPhoto(uri: string): Promise<string> {
    const { libraryAccess, storage } = phone.getState();
    if (libraryAccess === 'denied') {
      throw new AppError('libraryDenied', `addPhoto failed: libraryAccess=${libraryAccess}`);
    }
    if (storage !== 'available') {
      throw new AppError('storageFull', `addPhoto failed: storage=${storage}`);
    }
    const photo = await readExportedFile(files, uri);
    photos.setState((previousPhotos) => [...previousPhotos, photo], true);
    return `asset-${photos.getState().length}`;
  }

  return { addPhoto, photos };
}
