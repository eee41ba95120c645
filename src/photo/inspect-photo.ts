import type { Size } from '@/core/geometry';
import type { GeoPosition } from '@/core/location';

import type { ImageContainer } from './container/image-container';
import { type PhotoFileReader, readContainer } from './container/read-container';
import { type CameraTags, readCameraTags, readExifOrientation } from './metadata/camera-tags';
import { readPhotoTags } from './metadata/photo-tags';
import { readPosition } from './metadata/read-position';
import { readTakenAt, type TakenAtReading } from './metadata/read-taken-at';
import { readStampRecord, type StampRecord } from './metadata/stamp-record';
import { getUprightSize } from './photo-geometry';

export interface PhotoInfo extends TakenAtReading {
  format: ImageContainer['format'];
  /** The upright size. */
  size: Size;
  position: GeoPosition | null;
  camera: CameraTags;
  /** Null unless this app stamped the photo. */
  stampRecord: StampRecord | null;
}

/**
 * Reads a photo's metadata without decoding its pixels. Rejects with `photoUnsupported`,
 * `photoDamaged`, `photoTooManyPixels`, `photoFileTooLarge` or a file storage code.
 */
export async function inspectPhoto(files: PhotoFileReader, uri: string): Promise<PhotoInfo> {
  const container = await readContainer(files, uri);
  const tags = readPhotoTags(container.metadataBytes);
  return {
    format: container.format,
    size: getUprightSize(container, readExifOrientation(tags.exif)),
    ...readTakenAt(tags),
    position: readPosition(tags),
    camera: readCameraTags(tags.exif),
    stampRecord: readStampRecord(tags.xmp),
  };
}
