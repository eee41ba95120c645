import type { Size } from '@/core/geometry';
import { getPosition } from '@/core/location';
import { ENCODING_OPTIONS } from '@/core/photo-quality';
import type { Services } from '@/services/services';
import { createStamp } from '@/stamp/create-stamp';
import { drawStamp } from '@/stamp/draw-stamp';
import { recordPicture } from '@/stamp/record-picture';

import { createExifSegment } from './metadata/create-exif-segment';
import { createXmpSegment } from './metadata/stamp-record';
import type { PhotoDetails } from './photo-details';
import { getUprightSize, rotateExifOrientation } from './photo-geometry';
import { type PhotoSource, type PhotoSourceServices, readPhotoSource } from './read-photo-source';
import { getOutputSize, renderSource } from './render-source';

export type StampPhotoServices = PhotoSourceServices &
  Pick<Services, 'photoRenderer' | 'loadStampGraphics'>;

export interface StampedPhoto {
  /** A JPEG with EXIF, XMP and the source's color profile. */
  bytes: Uint8Array;
  size: Size;
}

/** Leaves a landscape source unchanged, because its camera kept the orientation. */
function restoreLandscape(
  source: PhotoSource,
  { landscapeRotationDegrees }: PhotoDetails,
): PhotoSource {
  const { width, height } = getUprightSize(source.container, source.exifOrientation);
  if (landscapeRotationDegrees === undefined || width >= height) return source;
  const exifOrientation = rotateExifOrientation(source.exifOrientation, landscapeRotationDegrees);
  return { ...source, exifOrientation };
}

/** Stamps the photo at `sourceUri`, which it only reads. */
export async function stampPhoto(
  services: StampPhotoServices,
  sourceUri: string,
  details: PhotoDetails,
): Promise<StampedPhoto> {
  const { stampOptions, takenAt, location, quality, origin, isDateEdited } = details;
  const graphics = await services.loadStampGraphics();
  const source = restoreLandscape(await readPhotoSource(services, sourceUri), details);
  const { maxLongEdgePx, jpegQuality } = ENCODING_OPTIONS[quality];
  const size = getOutputSize(source, maxLongEdgePx);
  const stamp = createStamp(stampOptions, takenAt, location);

  const metadataSegments = [
    createExifSegment({
      takenAt,
      position: getPosition(location),
      size,
      camera: source.camera,
      hasColorProfile: source.container.rgbProfile !== null,
    }),
    createXmpSegment({ ...stamp.text, origin, isDateEdited }),
  ];
  const stampPicture = recordPicture(graphics.skia, size, (canvas) =>
    drawStamp(graphics, canvas, stamp, size),
  );
  try {
    const output = { outputSize: size, jpegQuality, stampPicture, metadataSegments };
    return { bytes: await renderSource(services.photoRenderer, source, output), size };
  } finally {
    stampPicture.dispose();
  }
}
