import { AppError } from '@/core/app-error';

import { createView, hasAscii } from '../container/bytes';
import { EXIF_ORIENTATION_NORMAL } from '../photo-geometry';
import { IMAGE_TAGS } from './exif-tag-ids';
import { findExifOffset } from './photo-tags';
import { ENTRY_BYTE_COUNT, FIELD_TYPES } from './tiff-encoder';

const ENTRY_TYPE_OFFSET = 2;
const ENTRY_VALUE_OFFSET = 8;

/** Returns a copy of a HEIF file whose EXIF Orientation is 1. The file must have EXIF. */
export function resetHeifOrientation(heif: Uint8Array): Uint8Array {
  const exifOffset = findExifOffset(heif);
  if (exifOffset === null) {
    throw new AppError('photoDamaged', `HEIF has no EXIF item: byteCount=${heif.length}`);
  }
  const copy = new Uint8Array(heif);
  // An EXIF item starts with the 32-bit count of the bytes that precede its TIFF header.
  const tiff = copy.subarray(exifOffset + 4 + createView(copy).getUint32(exifOffset));
  const view = createView(tiff);
  const isLittleEndian = hasAscii(tiff, 0, 'II');
  const directoryOffset = view.getUint32(4, isLittleEndian);
  const entryCount = view.getUint16(directoryOffset, isLittleEndian);

  for (let index = 0; index < entryCount; index++) {
    const entryOffset = directoryOffset + 2 + index * ENTRY_BYTE_COUNT;
    if (view.getUint16(entryOffset, isLittleEndian) === IMAGE_TAGS.orientation) {
      view.setUint16(entryOffset + ENTRY_TYPE_OFFSET, FIELD_TYPES.short, isLittleEndian);
      view.setUint16(entryOffset + ENTRY_VALUE_OFFSET, EXIF_ORIENTATION_NORMAL, isLittleEndian);
      break;
    }
  }
  return copy;
}
