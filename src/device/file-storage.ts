import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import { AppError } from '@/core/app-error';
import type { AppDirectory, FileStorage } from '@/services/file-storage';

import { createWriteError } from './write-error';

const DIRECTORIES: Record<AppDirectory, Directory> = {
  sources: new Directory(Paths.document, 'sources'),
  outputs: new Directory(Paths.document, 'outputs'),
  temporary: new Directory(Paths.cache, 'temporary'),
  // expo-camera uses this name on both platforms.
  camera: new Directory(Paths.cache, 'Camera'),
};

// Paths.join leaves these as they are, and java.net.URI then rejects the URI on Android.
const UNESCAPED_CHARACTERS = /[[\]|^]/g;

function getUri(directory: AppDirectory, fileName: string): string {
  return Paths.join(DIRECTORIES[directory], fileName).replace(
    UNESCAPED_CHARACTERS,
    encodeURIComponent,
  );
}

/** Returns an unused URI in the `temporary` directory. `extension` includes the dot. */
export function createTemporaryUri(extension = ''): string {
  return getUri('temporary', `${randomUUID()}${extension}`);
}

function runFileOperation<Result>(uri: string, operation: () => Result): Result {
  try {
    return operation();
  } catch (cause) {
    throw new AppError('fileAccessFailed', `File access failed: uri=${uri}`, { cause });
  }
}

function getExistingFile(uri: string): File {
  const file = new File(uri);
  if (!file.exists) throw new AppError('fileMissing', `File does not exist: uri=${uri}`);
  return file;
}

function listFileNames(directoryName: AppDirectory): string[] {
  const directory = DIRECTORIES[directoryName];
  return runFileOperation(directory.uri, () =>
    directory.exists ? directory.list().map((entry) => entry.name) : [],
  );
}

function getByteCount(uri: string): number | null {
  const file = new File(uri);
  return file.exists ? file.size : null;
}

function deleteFile(uri: string): void {
  const file = new File(uri);
  if (file.exists) runFileOperation(uri, () => file.delete());
}

async function readFile<Content>(
  uri: string,
  readContent: (file: File) => Content | Promise<Content>,
): Promise<Content> {
  const file = getExistingFile(uri);
  try {
    return await readContent(file);
  } catch (cause) {
    throw new AppError('fileAccessFailed', `readFile failed: uri=${uri}`, { cause });
  }
}

async function writeFile(
  uri: string,
  writeContent: (file: File) => void | Promise<void>,
): Promise<void> {
  try {
    const file = new File(uri);
    // The OS can delete a cache directory while the app runs.
    file.parentDirectory.create({ idempotent: true, intermediates: true });
    await writeContent(file);
  } catch (cause) {
    throw createWriteError('fileAccessFailed', `writeFile failed: uri=${uri}`, cause);
  }
}

async function moveFile(sourceUri: string, destinationUri: string): Promise<void> {
  // `overwrite` deletes the destination before the native code looks at the source.
  const source = getExistingFile(sourceUri);
  if (sourceUri === destinationUri) return;
  await writeFile(destinationUri, (file) => source.moveSync(file, { overwrite: true }));
}

async function writeFileAtomically(
  uri: string,
  writeContent: (file: File) => void | Promise<void>,
): Promise<void> {
  const partialUri = createTemporaryUri('.partial');
  try {
    await writeFile(partialUri, writeContent);
    await moveFile(partialUri, uri);
  } finally {
    deleteFile(partialUri);
  }
}

function writeBytes(uri: string, bytes: Uint8Array): Promise<void> {
  return writeFileAtomically(uri, (file) => {
    file.write(bytes);
    // Android reports a short write as a success.
    if (file.size !== bytes.length) {
      throw new Error(`Short write: byteCount=${file.size}, expected ${bytes.length}`);
    }
  });
}

async function copyFile(sourceUri: string, destinationUri: string): Promise<void> {
  const source = getExistingFile(sourceUri);
  await writeFileAtomically(destinationUri, (file) => source.copy(file));
}

/**
 * The calls between shutter and save (move, read, write) are synchronous natively. On Android the
 * asynchronous variants share one thread with the OS geocoder, which can block it for seconds.
 */
export const fileStorage: FileStorage = {
  getUri,
  getImageSource: (uri) => ({ uri }),
  listFileNames,
  getByteCount,
  readBytes: (uri) => readFile(uri, (file) => file.bytesSync() as Uint8Array<ArrayBuffer>),
  readBase64: (uri) => readFile(uri, (file) => file.base64()),
  writeBytes,
  moveFile,
  copyFile,
  deleteFile,
};
