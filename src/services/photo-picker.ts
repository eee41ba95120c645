export type PickerSource = 'photoLibrary' | 'files';

export interface PickedPhoto {
  /** A byte-for-byte copy in the `temporary` directory, which the caller owns. */
  uri: string;
  /** The original's name, for display. Its extension may not match the format. */
  fileName: string;
}

export interface PhotoPicker {
  /** True if the `photoLibrary` picker removes GPS tags. The `files` picker keeps them. */
  isGpsRemovedByLibraryPicker: boolean;
  /** Needs no library permission. Resolves with [] on cancel; rejects with an `AppError`. */
  pickPhotos: (source: PickerSource, maxCount: number) => Promise<PickedPhoto[]>;
}
