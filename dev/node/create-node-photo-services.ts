import type { StampPhotoServices } from '@/photo/stamp-photo';

import { createFakePhone } from '../fake-phone';
import { createFileStorageFake } from '../file-storage-fake';
import { createImageConverterFake } from '../image-converter-fake';
import { createInlinePhotoRenderer } from '../photo-renderer-inline';
import { loadNodeGraphics } from './load-node-graphics';

/** Creates what `stampPhoto` needs in Node: CanvasKit, and files in memory. */
export async function createNodePhotoServices(): Promise<StampPhotoServices> {
  const { skia } = await loadNodeGraphics();
  const files = createFileStorageFake(createFakePhone());
  return {
    files,
    imageConverter: createImageConverterFake({ skia, files }),
    photoRenderer: createInlinePhotoRenderer(skia),
    loadStampGraphics: loadNodeGraphics,
  };
}
