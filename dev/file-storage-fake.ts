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

/** Keeps the files in memory. */
export function createFileStorageFake(phone: FakePhone): FileStorageFake {
  const bytesByUri = new Map<string, Uint8Array<ArrayBuffer>>();

  function getBytes(uri: string): Uint8Array<ArrayBuffer> {
    const bytes = bytesByUri.get(uri);
    if (bytes === undefined) throw new AppError('fileMissing', `File does not exist: uri=${uri}`);
    return bytes;
  }

  function setBytes(uri: string, bytes: Uint8Array): void {
    if (phone.getState().storage === 'full') {
      throw new AppError('storageFull', `Write failed: uri=${uri}, byteCount=${bytes.length}`);
    }
    bytesByUri.set(uri, new Uint8Array(bytes));
  }

  function listFileNames(directory: AppDirectory): string[] {
    const directoryUri = getUri(directory, '');
    return [...bytesByUri.keys()]
      .filter((uri) => uri.startsWith(directoryUri))
      .map((uri) => uri.slice(directoryUri.length));
  }

  return {
    getUri,
    getImageSource: (uri) => ({ uri }),
    listFileNames,
    getByteCount: (uri) => bytesByUri.get(uri)?.length ?? null,
    readBytes: (uri) => runAsync(() => new Uint8Array(getBytes(uri))),
    readBase64: (uri) => runAsync(() => fromByteArray(getBytes(uri))),
    writeBytes: (uri, bytes) => runAsync(() => setBytes(uri, bytes)),
    copyFile: (sourceUri, destinationUri) =>
      runAsync(() => setBytes(destinationUri, getBytes(sourceUri))),
    // A move within one volume needs no free space.
    moveFile: (sourceUri, destinationUri) =>
      runAsync(() => {
        const bytes = getBytes(sourceUri);
        bytesByUri.delete(sourceUri);
        bytesByUri.set(destinationUri, bytes);
      }),
    deleteFile: (uri) => {
      bytesByUri.delete(uri);
    },
    getBytes,
  };
}
