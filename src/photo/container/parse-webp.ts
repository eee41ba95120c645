import { AppError } from '@/core/app-error';

import { createView, encodeUtf8, getRange, readAscii } from './bytes';
import { readRgbProfile } from './icc-profile';
import type { SkiaContainer } from './image-container';

const FIRST_CHUNK_OFFSET = 12;
/** The type and the length. */
const CHUNK_HEADER_BYTE_COUNT = 8;
const IS_LITTLE_ENDIAN = true;
const MASK_14_BITS = 0x3fff;
const EXTENDED_ALPHA_FLAG = 0x10;
const EXTENDED_ANIMATION_FLAG = 0x02;
const LOSSLESS_ALPHA_FLAG = 1 << 28;
const METADATA_CHUNK_TYPES = ['EXIF', 'ICCP'];

interface WebpChunk {
  type: string;
  offset: number;
  payload: Uint8Array;
}

function listChunks(bytes: Uint8Array): WebpChunk[] {
  const view = createView(bytes);
  const fileEnd = CHUNK_HEADER_BYTE_COUNT + view.getUint32(4, IS_LITTLE_ENDIAN);
  const chunks: WebpChunk[] = [];
  let offset = FIRST_CHUNK_OFFSET;
  while (offset < fileEnd) {
    const start = offset + CHUNK_HEADER_BYTE_COUNT;
    const end = start + view.getUint32(offset + 4, IS_LITTLE_ENDIAN);
    chunks.push({
      type: readAscii(bytes, offset, 4),
      offset,
      payload: getRange(bytes, start, end),
    });
    // Chunks start at even offsets.
    offset = end + (end % 2);
  }
  return chunks;
}

function readHeader(chunk: WebpChunk | undefined): Pick<SkiaContainer, 'storedSize' | 'hasAlpha'> {
  switch (chunk?.type) {
    case 'VP8 ': {
      const view = createView(chunk.payload);
      const width = view.getUint16(6, IS_LITTLE_ENDIAN) & MASK_14_BITS;
      const height = view.getUint16(8, IS_LITTLE_ENDIAN) & MASK_14_BITS;
      return { storedSize: { width, height }, hasAlpha: false };
    }
    case 'VP8L': {
      const bits = createView(chunk.payload).getUint32(1, IS_LITTLE_ENDIAN);
      const width = (bits & MASK_14_BITS) + 1;
      const height = ((bits >>> 14) & MASK_14_BITS) + 1;
      return { storedSize: { width, height }, hasAlpha: (bits & LOSSLESS_ALPHA_FLAG) !== 0 };
    }
    case 'VP8X': {
      // The dimensions are 24-bit values at offsets 4 and 7.
      const view = createView(chunk.payload);
      const width = (view.getUint32(3, IS_LITTLE_ENDIAN) >>> 8) + 1;
      const height = (view.getUint32(6, IS_LITTLE_ENDIAN) >>> 8) + 1;
      // An animation's first frame may cover only part of the image.
      const hasAlpha = (view.getUint8(0) & (EXTENDED_ALPHA_FLAG | EXTENDED_ANIMATION_FLAG)) !== 0;
      return { storedSize: { width, height }, hasAlpha };
    }
    default:
      throw new AppError('photoDamaged', `Invalid first WebP chunk: type=${chunk?.type ?? 'none'}`);
  }
}

export function parseWebp(bytes: Uint8Array): SkiaContainer {
  const chunks = listChunks(bytes);
  const profileChunk = chunks.find(({ type }) => type === 'ICCP');

  // Decoders skip chunks of unknown type, and renaming keeps the file's length fields valid.
  const pixelBytes = new Uint8Array(bytes);
  for (const { type, offset } of chunks) {
    if (METADATA_CHUNK_TYPES.includes(type)) pixelBytes.set(encodeUtf8('JUNK'), offset);
  }

  return {
    decoder: 'skia',
    format: 'webp',
    ...readHeader(chunks[0]),
    metadataBytes: bytes,
    pixelBytes,
    rgbProfile: profileChunk === undefined ? null : readRgbProfile(profileChunk.payload),
  };
}
