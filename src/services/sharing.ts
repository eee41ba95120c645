export type SharedFileType = 'jpeg' | 'pdf';

export interface Sharing {
  /** Opens the share sheet. Resolves on cancel too; rejects with `shareFailed`. */
  shareFile: (uri: string, fileType: SharedFileType) => Promise<void>;
}
