import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageRef,
} from 'expo-image-manipulator';

import { AppError } from '@/core/app-error';
import type { ConvertedImage, ImageConverter } from '@/services/image-converter';

import { createTemporaryUri, fileStorage } from './file-storage';
import { createWriteError } from './write-error';

/** The loader applies the file's orientation, so the result is upright. */
async function decodeImage(
  context: ImageManipulatorContext,
  maxLongEdgePx: number,
): Promise<ImageRef> {
  const image = await context.renderAsync();
  const { width, height } = image;
  if (Math.max(width, height) <= maxLongEdgePx) return image;
  try {
    context.resize(width >= height ? { width: maxLongEdgePx } : { height: maxLongEdgePx });
    return await context.renderAsync();
  } finally {
    image.release();
  }
}

async function saveJpeg(image: ImageRef, jpegQuality: number): Promise<ConvertedImage> {
  const uri = createTemporaryUri('.jpg');
  try {
    const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: jpegQuality / 100 });
    await fileStorage.moveFile(result.uri, uri);
    return { uri, size: { width: result.width, height: result.height } };
  } catch (cause) {
    throw createWriteError('fileAccessFailed', `saveJpeg failed: uri=${uri}`, cause);
  }
}

export const imageConverter: ImageConverter = {
  convertToJpeg: async (uri, { maxLongEdgePx, jpegQuality }) => {
    const context = ImageManipulator.manipulate(uri);
    try {
      const image = await decodeImage(context, maxLongEdgePx).catch((cause: unknown) => {
        throw new AppError('photoUnsupported', `decodeImage failed: uri=${uri}`, { cause });
      });
      return await saveJpeg(image, jpegQuality).finally(() => image.release());
    } finally {
      context.release();
    }
  },
};
