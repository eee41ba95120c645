import { AppError } from '@/core/app-error';
import type { Services } from '@/services/services';

import type { SkiaContainer } from './container/image-container';
import { readContainer } from './container/read-container';
import { type CameraTags, readCameraTags, readExifOrientation } from './metadata/camera-tags';
import { readExifTags } from './metadata/photo-tags';
import { resetHeifOrientation } from './metadata/reset-heif-orientation';
import { EXIF_ORIENTATION_NORMAL } from './photo-geometry';
import { getFileName } from './queue/job-files';

/** Nearly lossless, because the result is encoded again. */
const CONVERSION_JPEG_QUALITY = 98;

export type PhotoSourceServices = Pick<Services, 'files' | 'imageConverter'>;

export interface PhotoSource {
  container: SkiaContainer;
  exifOrientation: number;
  camera: CameraTags;
}

async function convertWithSystemDecoder(
  { files, imageConverter }: PhotoSourceServices,
  uri: string,
  maxLongEdgePx: number,
): Promise<SkiaContainer> {
  const options = { maxLongEdgePx, jpegQuality: CONVERSION_JPEG_QUALITY };
  const converted = await imageConverter.convertToJpeg(uri, options);
  try {
    const container = await readContainer(files, converted.uri);
    if (container.decoder === 'skia') return container;
    throw new AppError('photoUnsupported', `convertToJpeg returned format=${container.format}`);
  } finally {
    files.deleteFile(converted.uri);
  }
}

/** Reads a photo in a form that Skia decodes. `maxConvertedEdgePx` reduces only HEIC and AVIF. */
export async function readPhotoSource(
  services: PhotoSourceServices,
  uri: string,
  maxConvertedEdgePx = Infinity,
): Promise<PhotoSource> {
  const container = await readContainer(services.files, uri);
  // Conversion drops the EXIF, so it is read from the original.
  const exif = readExifTags(container.metadataBytes);
  const exifOrientation = readExifOrientation(exif);
  const camera = readCameraTags(exif);
  if (container.decoder === 'skia') return { container, exifOrientation, camera };

  // Every HEIF decoder applies the container's rotation.
  if (container.quarterTurnCount !== null || exifOrientation === EXIF_ORIENTATION_NORMAL) {
    const converted = await convertWithSystemDecoder(services, uri, maxConvertedEdgePx);
    return { container: converted, exifOrientation: EXIF_ORIENTATION_NORMAL, camera };
  }

  // Only some apply one that is in EXIF alone. Without it, each delivers the stored pixels.
  const copyUri = services.files.getUri('temporary', `${getFileName(uri)}.unrotated`);
  try {
    await services.files.writeBytes(copyUri, resetHeifOrientation(container.metadataBytes));
    const converted = await convertWithSystemDecoder(services, copyUri, maxConvertedEdgePx);
    return { container: converted, exifOrientation, camera };
  } finally {
    services.files.deleteFile(copyUri);
  }
}
