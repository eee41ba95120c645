import { strFromU8, Unzlib } from 'fflate';

import { concatBytes, encodeUint32, encodeUtf8, hasAscii, readAscii } from './bytes';
import { readRgbProfile } from './icc-profile';
import { SEGMENT_TYPES } from './jpeg-segments';

const MAX_KEYWORD_LENGTH = 79;
const MAX_INFLATED_BYTE_COUNT = 4_000_000;
const INFLATE_STEP_BYTE_COUNT = 1024;
const XMP_KEYWORD = 'XML:com.adobe.xmp';
/** exifreader does not verify checksums. */
const BLANK_CHECKSUM = [0, 0, 0, 0];
const NO_BYTES = new Uint8Array();

export interface PngChunk {
  type: string;
  payload: Uint8Array;
}

/** Returns no bytes for invalid or oversized data: the pixels are usable without it. */
function inflateBytes(compressed: Uint8Array): Uint8Array {
  const parts: Uint8Array[] = [];
  let byteCount = 0;
  const stream = new Unzlib((part) => {
    parts.push(part);
    byteCount += part.length;
  });
  try {
    for (let offset = 0; offset < compressed.length; offset += INFLATE_STEP_BYTE_COUNT) {
      stream.push(compressed.subarray(offset, offset + INFLATE_STEP_BYTE_COUNT));
      if (byteCount > MAX_INFLATED_BYTE_COUNT) return NO_BYTES;
    }
    return concatBytes(parts);
  } catch {
    return NO_BYTES;
  }
}

/** Returns the bytes after the first NUL-terminated string. */
function skipString(bytes: Uint8Array): Uint8Array {
  return bytes.subarray(bytes.indexOf(0) + 1);
}

function readKeyword({ payload }: PngChunk): string | undefined {
  return readAscii(payload, 0, MAX_KEYWORD_LENGTH).split('\0')[0];
}

/** Returns the uncompressed content that follows a chunk's keyword. */
function readContent({ type, payload }: PngChunk): Uint8Array {
  const rest = skipString(payload);
  if (type === 'tEXt') return rest;
  // zTXt and iCCP state only the compression method.
  if (type !== 'iTXt') return inflateBytes(rest.subarray(1));
  // iTXt states a compression flag, the method, a language and a translated keyword.
  const content = skipString(skipString(rest.subarray(2)));
  return rest[0] === 1 ? inflateBytes(content) : content;
}

/** Decodes the format of ImageMagick and GIMP: a name, a byte count and lines of hex digits. */
function readRawProfile(chunk: PngChunk): Uint8Array {
  const hexDigits = strFromU8(readContent(chunk), true).trim().split(/\s+/).slice(2).join('');
  return Uint8Array.from(hexDigits.match(/../g) ?? [], (pair) => parseInt(pair, 16));
}

function encodeChunk(type: string, payload: Uint8Array): Uint8Array {
  return concatBytes([encodeUint32(payload.length), encodeUtf8(type), payload, BLANK_CHECKSUM]);
}

function encodeExifChunk(exif: Uint8Array): Uint8Array {
  const { identifier } = SEGMENT_TYPES.exif;
  return encodeChunk('eXIf', exif.subarray(hasAscii(exif, 0, identifier) ? identifier.length : 0));
}

function encodeXmpChunk(xmp: Uint8Array): Uint8Array {
  return encodeChunk('iTXt', concatBytes([encodeUtf8(`${XMP_KEYWORD}\0\0\0\0\0`), xmp]));
}

/**
 * Returns the file's EXIF and XMP as standard, uncompressed chunks. exifreader decompresses only
 * asynchronously, and with an API that Hermes lacks.
 */
export function encodeMetadataChunks(chunks: PngChunk[]): Uint8Array[] {
  const textChunks = chunks.filter(({ type }) => ['tEXt', 'zTXt', 'iTXt'].includes(type));
  const readText = (keyword: string, read: typeof readContent): Uint8Array | undefined => {
    const chunk = textChunks.find((candidate) => readKeyword(candidate) === keyword);
    return chunk && read(chunk);
  };

  const exif =
    chunks.find(({ type }) => type === 'eXIf')?.payload ??
    readText('Raw profile type exif', readRawProfile) ??
    readText('Raw profile type APP1', readRawProfile);
  const xmp =
    readText(XMP_KEYWORD, readContent) ?? readText('Raw profile type xmp', readRawProfile);
  return [exif ? encodeExifChunk(exif) : NO_BYTES, xmp ? encodeXmpChunk(xmp) : NO_BYTES];
}

export function readPngProfile(chunks: PngChunk[]): Uint8Array | null {
  const chunk = chunks.find(({ type }) => type === 'iCCP');
  return chunk === undefined ? null : readRgbProfile(readContent(chunk));
}
