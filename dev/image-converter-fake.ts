import { AppError } from '@/core/app-error';
import { readPhotoSource } from '@/photo/read-photo-source';
import { getOutputSize, renderSource } from '@/photo/render-source';
import type { FileStorage } from '@/services/file-storage';
import type { ImageConverter } from '@/services/image-converter';
import type { SkiaApi } from '@/stamp/stamp-graphics';

import { createInlinePhotoRenderer } from './photo-renderer-inline';

const missingSystemDecoder: ImageConverter = {
  convertToJpeg: (uri) =>
    Promise.reject(new AppError('photoUnsupported', `Skia cannot decode HEIC or AVIF: uri=${uri}`)),
};

interface ImageConverterFakeOptions {
  skia: SkiaApi;
  files: FileStorage;
}

/** Converts with the app's own renderer, so it rejects HEIC and AVIF. */
export function createImageConverterFake({
  skia,
  files,
}: ImageConverterFakeOptions): ImageConverter {
  const photoRenderer = createInlinePhotoRenderer(skia);
  let conversionCount = 0;

  return {
    convertToJpeg: async (sourceUri, { maxLongEdgePx, jpegQuality }) => {
      const source = await readPhotoSource(
        { files, imageConverter: missingSystemDecoder },
        sourceUri,
      );
      const size = getOutputSize(source, maxLongEdgePx);
      const output = { outputSize: size, jpegQuality, stampPicture: null, metadataSegments: [] };
      conversionCount += 1;
      const uri = files.getUri('temporary', `converted-${conversionCount}.jpg`);
      await files.writeBytes(uri, await renderSource(photoRenderer, source, output));
      return { uri, size };
    },
  };
}
