import { AppError } from '@/core/app-error';

import { createView, getRange, readAscii } from './bytes';
import type { HeifContainer } from './image-container';

/** The size and the type. */
const BOX_HEADER_BYTE_COUNT = 8;
const LARGE_BOX_HEADER_BYTE_COUNT = 16;
/** The version and flags that start the payload of a full box. */
const VERSION_BYTE_COUNT = 4;
const SIZE_TO_END_OF_FILE = 0;
const SIZE_IS_64_BIT = 1;
const MAX_BRAND_LIST_BYTE_COUNT = 128;

interface Box {
  type: string;
  payload: Uint8Array;
}

function readBoxRange(view: DataView, offset: number): { start: number; end: number } {
  const size = view.getUint32(offset);
  if (size === SIZE_IS_64_BIT) {
    const largeSize = view.getUint32(offset + 8) * 2 ** 32 + view.getUint32(offset + 12);
    return { start: offset + LARGE_BOX_HEADER_BYTE_COUNT, end: offset + largeSize };
  }
  const end = size === SIZE_TO_END_OF_FILE ? view.byteLength : offset + size;
  return { start: offset + BOX_HEADER_BYTE_COUNT, end };
}

function listBoxes(bytes: Uint8Array): Box[] {
  const view = createView(bytes);
  const boxes: Box[] = [];
  const types = new Set<string>();
  let offset = 0;
  // Some phones append a trailer that is not a box to the complete image.
  while (offset < bytes.length && !(types.has('meta') && types.has('mdat'))) {
    const { start, end } = readBoxRange(view, offset);
    const type = readAscii(bytes, offset + 4, 4);
    boxes.push({ type, payload: getRange(bytes, start, end) });
    types.add(type);
    offset = end;
  }
  return boxes;
}

function getPayload(boxes: Box[], type: string): Uint8Array {
  const box = boxes.find((candidate) => candidate.type === type);
  if (box === undefined) throw new AppError('photoDamaged', `HEIF box is missing: type=${type}`);
  return box.payload;
}

/** Item IDs have 16 bits in version 0 of a box, and 32 bits in later versions. */
function readItemId(box: DataView, offset: number): { itemId: number; end: number } {
  return box.getUint8(0) === 0
    ? { itemId: box.getUint16(offset), end: offset + 2 }
    : { itemId: box.getUint32(offset), end: offset + 4 };
}

/** Returns the 1-based indexes of the properties that an `ipma` box associates with an item. */
function readPropertyIndexes(associations: DataView, primaryItemId: number): number[] {
  const hasWideIndexes = (associations.getUint32(0) & 1) === 1;
  // The entry count precedes the entries.
  let offset = VERSION_BYTE_COUNT + 4;
  while (offset < associations.byteLength) {
    const { itemId, end } = readItemId(associations, offset);
    const indexCount = associations.getUint8(end);
    const start = end + 1;
    if (itemId === primaryItemId) {
      // The highest bit marks an essential property.
      return Array.from({ length: indexCount }, (_, index) =>
        hasWideIndexes
          ? associations.getUint16(start + 2 * index) & 0x7fff
          : associations.getUint8(start + index) & 0x7f,
      );
    }
    offset = start + indexCount * (hasWideIndexes ? 2 : 1);
  }
  return [];
}

/** Tiles, thumbnails and gain maps are items too, each with its own size and rotation. */
function listPrimaryItemProperties(metaBoxes: Box[]): Box[] {
  const { itemId } = readItemId(createView(getPayload(metaBoxes, 'pitm')), VERSION_BYTE_COUNT);
  const propertyBoxes = listBoxes(getPayload(metaBoxes, 'iprp'));
  const indexes = readPropertyIndexes(createView(getPayload(propertyBoxes, 'ipma')), itemId);
  const properties = listBoxes(getPayload(propertyBoxes, 'ipco'));
  return properties.filter((_, index) => indexes.includes(index + 1));
}

function readQuarterTurnCount(properties: Box[]): number | null {
  const rotation = properties.find(({ type }) => type === 'irot');
  if (rotation !== undefined) return createView(rotation.payload).getUint8(0) % 4;
  return properties.some(({ type }) => type === 'imir') ? 0 : null;
}

function detectFormat(bytes: Uint8Array): HeifContainer['format'] {
  const fileTypeBoxSize = createView(bytes).getUint32(0);
  const brands = readAscii(bytes, 0, Math.min(fileTypeBoxSize, MAX_BRAND_LIST_BYTE_COUNT));
  if (brands.includes('avif')) return 'avif';
  if (/hei[cxms]|mif1/.test(brands)) return 'heic';
  // Videos and some raw formats use the same container.
  throw new AppError('photoUnsupported', `Not a HEIF image: brand=${readAscii(bytes, 8, 4)}`);
}

export function parseHeif(bytes: Uint8Array): HeifContainer {
  const format = detectFormat(bytes);
  const boxes = listBoxes(bytes);
  const metaBoxes = listBoxes(getPayload(boxes, 'meta').subarray(VERSION_BYTE_COUNT));
  const properties = listPrimaryItemProperties(metaBoxes);
  const extent = createView(getPayload(properties, 'ispe').subarray(VERSION_BYTE_COUNT));
  return {
    decoder: 'system',
    format,
    storedSize: { width: extent.getUint32(0), height: extent.getUint32(4) },
    metadataBytes: bytes,
    quarterTurnCount: readQuarterTurnCount(properties),
  };
}
