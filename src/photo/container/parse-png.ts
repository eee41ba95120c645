import { AppError } from '@/core/app-error';

import { concatBytes, createView, getRange, readAscii } from './bytes';
import type { SkiaContainer } from './image-container';

const SIGNATURE_BYTE_COUNT = 8;
/** The length and the type. */
const CHUNK_HEADER_BYTE_COUNT = 8;
const CHECKSUM_BYTE_COUNT = 4;
const COLOR_TYPE_OFFSET = 9;
const COLOR_TYPE_ALPHA_FLAG = 0b100;
const PIXEL_CHUNK_TYPES = ['IHDR', 'PLTE', 'tRNS', 'IDAT', 'IEND'];

interface PngChunk {
  type: string;
  /** The whole chunk. */
  bytes: Uint8Array;
}

function listChunks(bytes: Uint8Array): PngChunk[] {
  const view = createView(bytes);
  const chunks: PngChunk[] = [];
  let offset = SIGNATURE_BYTE_COUNT;
  while (chunks.at(-1)?.type !== 'IEND') {
    const end = offset + CHUNK_HEADER_BYTE_COUNT + view.getUint32(offset) + CHECKSUM_BYTE_COUNT;
    chunks.push({ type: readAscii(bytes, offset + 4, 4), bytes: getRange(bytes, offset, end) });
    offset = end;
  }
  return chunks;
}

function findPayload(chunks: PngChunk[], type: string): Uint8Array | undefined {
  const chunk = chunks.find((candidate) => candidate.type === type);
  return chunk?.bytes.subarray(CHUNK_HEADER_BYTE_COUNT, -CHECKSUM_BYTE_COUNT);
}

export function parsePng(bytes: Uint8Array): SkiaContainer {
  const chunks = listChunks(bytes);
  const header = findPayload(chunks, 'IHDR');
  if (header === undefined || findPayload(chunks, 'IDAT') === undefined) {
    throw new AppError('photoDamaged', `PNG lacks IHDR or IDAT: chunkCount=${chunks.length}`);
  }
  const view = createView(header);
  const hasAlphaChannel = (view.getUint8(COLOR_TYPE_OFFSET) & COLOR_TYPE_ALPHA_FLAG) !== 0;
  const pixelChunks = chunks.filter(({ type }) => PIXEL_CHUNK_TYPES.includes(type));
  return {
    decoder: 'skia',
    format: 'png',
    storedSize: { width: view.getUint32(0), height: view.getUint32(4) },
    metadataBytes: bytes,
    pixelBytes: concatBytes([
      bytes.subarray(0, SIGNATURE_BYTE_COUNT),
      ...pixelChunks.map((chunk) => chunk.bytes),
    ]),
    hasAlpha: hasAlphaChannel || findPayload(chunks, 'tRNS') !== undefined,
    rgbProfile: null,
  };
}
