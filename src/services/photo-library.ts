/** Add-only: the app cannot read, edit or delete library photos. */
export interface PhotoLibrary {
  /**
   * Copies the JPEG into the library under its file name and resolves with the asset id. The first
   * call requests add-only access. Rejects with `libraryDenied`, `storageFull` or
   * `libraryWriteFailed`.
   */
  addPhoto: (uri: string) => Promise<string>;
}
