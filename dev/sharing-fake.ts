import { createStore, type StoreApi } from 'zustand/vanilla';

import type { FileStorage } from '@/services/file-storage';
import type { Sharing } from '@/services/sharing';

import { readExportedFile, type ExportedFile } from './exported-file';

export interface SharingFake extends Sharing {
  /** Oldest first. */
  sharedFiles: StoreApi<ExportedFile[]>;
}

export function createSharingFake(files: FileStorage): SharingFake {
  const sharedFiles = createStore<ExportedFile[]>(() => []);

  async function shareFile(uri: string): Promise<void> {
    const file = await readExportedFile(files, uri);
    sharedFiles.setState((previousFiles) => [...previousFiles, file], true);
  }

  return { shareFile, sharedFiles };
}
