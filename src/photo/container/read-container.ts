import { AppError } from '@/core/app-error';
import type { FileStorage } from '@/services/file-storage';

import { hasAscii } from './bytes';
import type { ImageContainer } from './image-container';
import { parseHeif } from './parse-heif';
import { parseJpeg } from './parse-jpeg';
import { parsePng } from './parse-png';
import { parseWebp } from './parse-webp';

const MAX_FILE_BYTE_COUNT = 100_000_000;
/** Rendering takes about 8.5 bytes per pixel, and running out of memory can end the process. */
const MAX_PIXEL_COUNT = 110_000_000;

export type PhotoFileReader = Pick<FileStorage, 'getByteCount' | 'readBytes'>;

/** The file name is no evidence of the format: Android's picker names a HEIC file `.jpeg`. */
function parseBySignature(bytes: Uint8Array): ImageContainer {
  if (hasAscii(bytes, 0, '\xff\xd8')) return parseJpeg(bytes);
  if (hasAscii(bytes, 0, '\x89PNG')) return parsePng(bytes);
  if (hasAscii(bytes, 0, 'RIFF') && hasAscii(bytes, 8, 'WEBP')) return parseWebp(bytes);
  if (hasAscii(bytes, 4, 'ftyp')) return parseHeif(bytes);
  const code = bytes.length === 0 ? 'photoDamaged' : 'photoUnsupported';
  throw new AppError(code, `Unknown file signature: byteCount=${bytes.length}`);
}

/** Parses the file's structure without decoding pixels. Throws only `AppError`. */
export function parseContainer(bytes: Uint8Array): ImageContainer {
  try {
    return parseBySignature(bytes);
  } catch (cause) {
    if (cause instanceof AppError) throw cause;
    // A wrong length or offset in the file makes the parsers read out of range.
    throw new AppError('photoDamaged', `Invalid structure: byteCount=${bytes.length}`, { cause });
  }
}

/** Reads an image file. Rejects a missing, unsupported, damaged or oversized one with its code. */
export async function readContainer(files: PhotoFileReader, uri: string): Promise<ImageContainer> {
  const byteCount = files.getByteCount(uri);
  if (byteCount === null) throw new AppError('fileMissing', `File does not exist: uri=${uri}`);
  if (byteCount > MAX_FILE_BYTE_COUNT) {
    throw new AppError(
      'photoFileTooLarge',
      `File is too large: uri=${uri}, byteCount=${byteCount}`,
    );
  }

  const container = parseContainer(await files.readBytes(uri));
  const { width, height } = container.storedSize;
  const description = `uri=${uri}, width=${width}, height=${height}`;
  if (width * height === 0) throw new AppError('photoDamaged', `Image is empty: ${description}`);
  if (width * height > MAX_PIXEL_COUNT) {
    throw new AppError('photoTooManyPixels', `Image has too many pixels: ${description}`);
  }
  return container;
}
