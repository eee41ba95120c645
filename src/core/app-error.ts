export type AppErrorCode =
  | 'cameraFailed'
  | 'storageFull'
  | 'fileMissing'
  | 'fileAccessFailed'
  | 'libraryDenied'
  | 'libraryWriteFailed'
  | 'photoUnsupported'
  | 'photoDamaged'
  | 'photoTooManyPixels'
  | 'photoFileTooLarge'
  | 'renderFailed'
  | 'renderInterrupted'
  | 'pickerFailed'
  | 'shareFailed'
  | 'printFailed'
  | 'databaseUnreadable'
  | 'databaseSaveFailed'
  | 'billingUnavailable'
  | 'purchaseFailed'
  | 'timeout'
  | 'unexpected';

/** A failed operation. `code` selects the user's message in `i18n/messages/errors.ts`. */
export class AppError extends Error {
  readonly code: AppErrorCode;

  constructor(code: AppErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'AppError';
    this.code = code;
  }
}

export function getErrorCode(error: unknown): AppErrorCode {
  return error instanceof AppError ? error.code : 'unexpected';
}
