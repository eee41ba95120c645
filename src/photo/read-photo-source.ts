import { AppError } from '@/core/app-error';
import type { EncodingOptions } from '@/core/photo-quality';
import type { Services } from '@/services/services';

import type { SkiaContainer } from './container/image-container';
import { readContainer } from './container/read-container';
import { type CameraTags, readCameraTags, readExifOrientation } from './metadata/camera-tags';
import { readExifTags } from './metadata/photo-tags';
import { getOrientationAfterConversion } from './photo-geometry';

/** Nearly lossless, because the result is encoded again. */
const CONVERSION_OPTIONS: EncodingOptions = { maxLongEdgePx: Infinity, jpegQuality: 98 };

export type PhotoSourceServices = Pick<Services, 'files' | 'imageConverter'>;

export interface PhotoSource {
  container: SkiaContainer;
  exifOrientation: number;
  camera: CameraTags;
}

async function convertWithSystemDecoder(
  { files, imageConverter }: PhotoSourceServices,
  uri: string,
): Promise<SkiaContainer> {
  const converted = await imageConverter.convertToJpeg(uri, CONVERSION_OPTIONS);
  try {
    const container = await readContainer(files, converted.uri);
    if (container.decoder === 'skia') return container;
    throw new AppError('photoUnsupported', `convertToJpeg returned format=${container.format}`);
  } finally {
    files.deleteFile(converted.uri);
  }
}

/** Reads a photo in a form that Skia decodes. */
export async function readPhotoSource(
  services: PhotoSourceServices,
  uri: string,
): Promise<PhotoSource> {
  const container = await readContainer(services.files, uri);
  // Conversion drops the EXIF, so it is read from the original.
  const exif = readExifTags(container.metadataBytes);
  const exifOrientation = readExifOrientation(exif);
  const camera = readCameraTags(exif);
  if (container.decoder === 'skia') return { container, exifOrientation, camera };

  const converted = await convertWithSystemDecoder(services, uri);
  return {
    container: converted,
    exifOrientation: getOrientationAfterConversion(
      container,
      exifOrientation,
      converted.storedSize,
    ),
    camera,
  };
}
