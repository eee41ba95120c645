import type { FileStorage } from '@/services/file-storage';
import type { PhotoPicker, PickedPhoto, PickerSource } from '@/services/photo-picker';

import type { ExportedFile } from './exported-file';
import type { FakePhone } from './fake-phone';

/** Stands for the user's choice in the system picker. */
export type SelectFiles = (source: PickerSource) => Promise<ExportedFile[]>;

export function createPhotoPickerFake(
  phone: FakePhone,
  files: FileStorage,
  selectFiles: SelectFiles,
): PhotoPicker {
  async function pickPhotos(source: PickerSource, maxCount: number): Promise<PickedPhoto[]> {
    const selectedFiles = await selectFiles(source);
    const pickedPhotos = [];
    for (const { fileName, bytes } of selectedFiles.slice(0, maxCount)) {
      const uri = files.getUri('temporary', crypto.randomUUID());
      await files.writeBytes(uri, bytes);
      pickedPhotos.push({ uri, fileName });
    }
    return pickedPhotos;
  }

  return {
    get isGpsRemovedByLibraryPicker() {
      return phone.getState().vendor === 'google';
    },
    pickPhotos,
  };
}
