/**
 * `sources` (unstamped) and `outputs` (stamped) are in the document directory and belong to the
 * save queue. `temporary` is in the cache and is emptied at launch. `camera` is the cache directory
 * that the camera writes to.
 */
export type AppDirectory = 'sources' | 'outputs' | 'temporary' | 'camera';

/** Failures are `AppError`s with the code `storageFull`, `fileMissing` or `fileAccessFailed`. */
export interface FileStorage {
  /** Persist the file name, not the URI: the iOS container path changes on update. */
  getUri: (directory: AppDirectory, fileName: string) => string;
  /** Returns the `source` with which an image component shows the file. */
  getImageSource: (uri: string) => { uri: string };
  listFileNames: (directory: AppDirectory) => string[];
  /** Returns null if the file does not exist. */
  getByteCount: (uri: string) => number | null;
  /** Resolves with a new array, which the caller may mutate. */
  readBytes: (uri: string) => Promise<Uint8Array<ArrayBuffer>>;
  readBase64: (uri: string) => Promise<string>;
  /** Atomic: after a failure or a termination, `uri` never holds part of `bytes`. */
  writeBytes: (uri: string, bytes: Uint8Array) => Promise<void>;
  /** Replaces an existing file at `destinationUri`. */
  moveFile: (sourceUri: string, destinationUri: string) => Promise<void>;
  /** Replaces an existing file at `destinationUri`. */
  copyFile: (sourceUri: string, destinationUri: string) => Promise<void>;
  /** Does nothing if the file does not exist. */
  deleteFile: (uri: string) => void;
}
