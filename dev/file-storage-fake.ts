import { fromByteArray } from 'base64-js';

import { AppError } from '@/core/app-error';
import type { AppDirectory, FileStorage } from '@/services/file-storage';

import type { FakePhone } from './fake-phone';
import { runAsync } from './run-async';

function getUri(directory: AppDirectory, fileName: string): string {
  return `file:///app/${directory}/${fileName}`;
}

export interface FileStorageFake extends FileStorage {
  /** Returns the stored array itself. */
  getBytes: (uri: string) => Uint8Array<ArrayBuffer>;
}

/** File contents by URI. */
export type FakeDisk = Map<string, Uint8Array<ArrayBuffer>>;

export function createFileStorageFake(
  phone: FakePhone,
  disk: FakeDisk = new Map(),
): FileStorageFake {
  function getBytes(uri: string): Uint8Array<ArrayBuffer> {
    const bytes = disk.get(uri);
    if (bytes === undefined) throw new AppError('fileMissing', `File does not exist: uri=${uri}`);
    return bytes;
  }

  function setBytes(uri: string, bytes: Uint8Array): void {
    if (phone.getState().storage === 'full') {
      throw new AppError('storageFull', `Write failed: uri=${uri}, byteCount=${bytes.length}`);
    }
    disk.set(uri, new Uint8Array(bytes));
  }

  function listFileNames(directory: AppDirectory): string[] {
    const directoryUri = getUri(directory, '');
    return [...disk.keys()]
      .filter((uri) => uri.startsWith(directoryUri))
      .map((uri) => uri.slice(directoryUri.length));
  }

  return {
    getUri,
    getImageSource: (uri) => ({ uri }),
    listFileNames,
    getByteCount: (uri) => disk.get(uri)?.length ?? null,
    readBytes: (uri) => runAsync(() => new Uint8Array(getBytes(uri))),
    readBase64: (uri) => runAsync(() => fromByteArray(getBytes(uri))),
    writeBytes: (uri, bytes) => runAsync(() => setBytes(uri, bytes)),
    copyFile: (sourceUri, destinationUri) =>
      runAsync(() => setBytes(destinationUri, getBytes(sourceUri))),
    // A move within one volume needs no free space.
    moveFile: (sourceUri, destinationUri) =>
      runAsync(() => {
        const bytes = getBytes(sourceUri);
        disk.delete(sourceUri);
        disk.set(destinationUri, bytes);
      }),
    deleteFile: (uri) => {
      disk.delete(uri);
    },
    getBytes,
  };
}
