import { createView, hasAscii } from './bytes';

const HEADER_BYTE_COUNT = 128;
const COLOR_SPACE_OFFSET = 16;
const SIGNATURE_OFFSET = 36;

/** Far above any real RGB profile, and within what a JPEG can hold. */
const MAX_PROFILE_BYTE_COUNT = 4_000_000;

/** Returns the ICC profile without any padding, or null unless it is a complete RGB profile. */
export function readRgbProfile(bytes: Uint8Array): Uint8Array | null {
  if (!hasAscii(bytes, SIGNATURE_OFFSET, 'acsp')) return null;
  if (!hasAscii(bytes, COLOR_SPACE_OFFSET, 'RGB ')) return null;
  const byteCount = createView(bytes).getUint32(0);
  const maxByteCount = Math.min(bytes.length, MAX_PROFILE_BYTE_COUNT);
  if (byteCount < HEADER_BYTE_COUNT || byteCount > maxByteCount) return null;
  return bytes.slice(0, byteCount);
}
