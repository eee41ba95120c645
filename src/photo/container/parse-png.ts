import { AppError } from '@/core/app-error';

import { concatBytes, createView, getRange, readAscii } from './bytes';
import type { SkiaContainer } from './image-container';
import { encodeMetadataChunks, type PngChunk, readPngProfile } from './png-metadata';

const SIGNATURE_BYTE_COUNT = 8;
/** The length and the type. */
const CHUNK_HEADER_BYTE_COUNT = 8;
const CHECKSUM_BYTE_COUNT = 4;
const COLOR_TYPE_OFFSET = 9;
const COLOR_TYPE_ALPHA_FLAG = 0b100;
const PIXEL_CHUNK_TYPES = ['IHDR', 'PLTE', 'tRNS', 'IDAT', 'IEND'];

interface StoredChunk extends PngChunk {
  /** The whole chunk. */
  bytes: Uint8Array;
}

function listChunks(bytes: Uint8Array): StoredChunk[] {
  const view = createView(bytes);
  const chunks: StoredChunk[] = [];
  let offset = SIGNATURE_BYTE_COUNT;
  while (chunks.at(-1)?.type !== 'IEND') {
    const end = offset + CHUNK_HEADER_BYTE_COUNT + view.getUint32(offset) + CHECKSUM_BYTE_COUNT;
    const chunkBytes = getRange(bytes, offset, end);
    const payload = chunkBytes.subarray(CHUNK_HEADER_BYTE_COUNT, -CHECKSUM_BYTE_COUNT);
    chunks.push({ type: readAscii(chunkBytes, 4, 4), payload, bytes: chunkBytes });
    offset = end;
  }
  return chunks;
}

function findPayload(chunks: PngChunk[], type: string): Uint8Array | undefined {
  return chunks.find((chunk) => chunk.type === type)?.payload;
}

export function parsePng(bytes: Uint8Array): SkiaContainer {
  const chunks = listChunks(bytes);
  const header = findPayload(chunks, 'IHDR');
  if (header === undefined || findPayload(chunks, 'IDAT') === undefined) {
    throw new AppError('photoDamaged', `PNG lacks IHDR or IDAT: chunkCount=${chunks.length}`);
  }
  const view = createView(header);
  const hasAlphaChannel = (view.getUint8(COLOR_TYPE_OFFSET) & COLOR_TYPE_ALPHA_FLAG) !== 0;
  const signature = bytes.subarray(0, SIGNATURE_BYTE_COUNT);
  const pixelChunks = chunks.filter(({ type }) => PIXEL_CHUNK_TYPES.includes(type));
  return {
    decoder: 'skia',
    format: 'png',
    storedSize: { width: view.getUint32(0), height: view.getUint32(4) },
    metadataBytes: concatBytes([signature, ...encodeMetadataChunks(chunks)]),
    pixelBytes: concatBytes([signature, ...pixelChunks.map((chunk) => chunk.bytes)]),
    hasAlpha: hasAlphaChannel || findPayload(chunks, 'tRNS') !== undefined,
    rgbProfile: readPngProfile(chunks),
  };
}
