import type { EncodingOptions } from '@/core/photo-quality';
import type { ConvertedImage } from '@/services/image-converter';
import type { Services } from '@/services/services';

import { readPhotoSource, type PhotoSourceServices } from '../read-photo-source';
import { getOutputSize, renderSource } from '../render-source';

export type ThumbnailServices = PhotoSourceServices & Pick<Services, 'photoRenderer'>;

/**
 * Writes a reduced JPEG beside `uri`. It uses the renderer that stamps, so orientation and
 * transparency match the stamped photo, and a file that cannot be decoded fails here already.
 */
export async function createThumbnail(
  services: ThumbnailServices,
  uri: string,
  { maxLongEdgePx, jpegQuality }: EncodingOptions,
): Promise<ConvertedImage> {
  const source = await readPhotoSource(services, uri, maxLongEdgePx);
  const size = getOutputSize(source, maxLongEdgePx);
  const output = { outputSize: size, jpegQuality, stampPicture: null, metadataSegments: [] };
  const bytes = await renderSource(services.photoRenderer, source, output);
  const thumbnailUri = `${uri}.thumbnail.jpg`;
  await services.files.writeBytes(thumbnailUri, bytes);
  return { uri: thumbnailUri, size };
}
