import { getFileName } from '@/photo/queue/job-files';
import type { FileStorage } from '@/services/file-storage';

/** A file outside the app: in the photo library, or handed to the share sheet. */
export interface ExportedFile {
  fileName: string;
  bytes: Uint8Array<ArrayBuffer>;
}

export async function readExportedFile(files: FileStorage, uri: string): Promise<ExportedFile> {
  return { fileName: getFileName(uri), bytes: await files.readBytes(uri) };
}
