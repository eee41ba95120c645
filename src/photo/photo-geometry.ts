import type { Size } from '@/core/geometry';

import type { ImageContainer } from './container/image-container';

export const EXIF_ORIENTATION_NORMAL = 1;
/** Orientations 5 to 8 exchange the width and the height. */
const FIRST_TRANSPOSED_ORIENTATION = 5;
/** Within a cycle, each Orientation is the previous one rotated 90° clockwise. */
const UNMIRRORED_CYCLE = [1, 6, 3, 8];
const MIRRORED_CYCLE = [2, 7, 4, 5];
const MAX_JPEG_EDGE_PX = 65_500;

function isTransposed(container: ImageContainer, exifOrientation: number): boolean {
  // A HEIF file's own rotation takes precedence over the copy in its EXIF.
  if (container.decoder === 'system' && container.quarterTurnCount !== null) {
    return container.quarterTurnCount % 2 === 1;
  }
  return exifOrientation >= FIRST_TRANSPOSED_ORIENTATION;
}

export function getUprightSize(container: ImageContainer, exifOrientation: number): Size {
  const { width, height } = container.storedSize;
  return isTransposed(container, exifOrientation)
    ? { width: height, height: width }
    : { width, height };
}

/** Returns the Orientation that applies `exifOrientation` and then rotates clockwise by `degrees`. */
export function rotateExifOrientation(exifOrientation: number, degrees: 90 | 270): number {
  const cycle = UNMIRRORED_CYCLE.includes(exifOrientation) ? UNMIRRORED_CYCLE : MIRRORED_CYCLE;
  const index = (cycle.indexOf(exifOrientation) + degrees / 90) % cycle.length;
  return cycle[index] ?? exifOrientation;
}

/** Never enlarges. */
export function limitSize({ width, height }: Size, maxLongEdgePx: number): Size {
  const longEdgePx = Math.max(width, height);
  const scale = Math.min(longEdgePx, maxLongEdgePx, MAX_JPEG_EDGE_PX) / longEdgePx;
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
