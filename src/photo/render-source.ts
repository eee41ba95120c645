import { AppError } from '@/core/app-error';
import type { Size } from '@/core/geometry';
import type { PhotoRenderer, RenderRequest } from '@/services/photo-renderer';

import { createProfileSegments } from './container/jpeg-profile';
import { type JpegSegment, replaceAppSegments } from './container/jpeg-segments';
import { getUprightSize, limitSize } from './photo-geometry';
import type { PhotoSource } from './read-photo-source';

interface OutputOptions extends Pick<RenderRequest, 'outputSize' | 'jpegQuality' | 'stampPicture'> {
  metadataSegments: JpegSegment[];
}

export function getOutputSize(source: PhotoSource, maxLongEdgePx: number): Size {
  return limitSize(getUprightSize(source.container, source.exifOrientation), maxLongEdgePx);
}

/** Resolves with an upright JPEG that holds `metadataSegments` and the source's color profile. */
export async function renderSource(
  photoRenderer: PhotoRenderer,
  { container, exifOrientation }: PhotoSource,
  { metadataSegments, ...renderOptions }: OutputOptions,
): Promise<Uint8Array<ArrayBuffer>> {
  const { format, pixelBytes, hasAlpha, rgbProfile } = container;
  const description = `format=${format}, byteCount=${pixelBytes.length}`;
  let jpeg: Uint8Array | null;
  try {
    const request = { ...renderOptions, sourceBytes: pixelBytes, hasAlpha, exifOrientation };
    jpeg = await photoRenderer.executeRender(request);
  } catch (cause) {
    if (cause instanceof AppError) throw cause;
    throw new AppError('renderFailed', `executeRender failed: ${description}`, { cause });
  }
  if (jpeg === null) throw new AppError('photoDamaged', `Decoding failed: ${description}`);

  // The pixel values were not converted, so the source's profile still describes them.
  const profileSegments = rgbProfile === null ? [] : createProfileSegments(rgbProfile);
  return replaceAppSegments(jpeg, [...metadataSegments, ...profileSegments]);
}
