export function encodeUtf8(text: string): Uint8Array {
  return new TextEncoder().encode(text);
}

/** Reads a short signature, such as a chunk type. */
export function readAscii(bytes: Uint8Array, offset: number, length: number): string {
  return String.fromCharCode(...bytes.subarray(offset, offset + length));
}

export function hasAscii(bytes: Uint8Array, offset: number, text: string): boolean {
  return readAscii(bytes, offset, text.length) === text;
}

/** Reading outside `bytes` through the view throws a `RangeError`. */
export function createView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

/** Like `subarray`, but throws a `RangeError` instead of clamping. */
export function getRange(bytes: Uint8Array, start: number, end: number): Uint8Array {
  if (start > end || end > bytes.length) {
    throw new RangeError(`Invalid range: start=${start}, end=${end}, length=${bytes.length}`);
  }
  return bytes.subarray(start, end);
}

export function concatBytes(parts: ArrayLike<number>[]): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(parts.reduce((byteCount, part) => byteCount + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}

/** Big-endian. */
export function encodeUint16(value: number): number[] {
  return [(value >>> 8) & 0xff, value & 0xff];
}

/** Big-endian. */
export function encodeUint32(value: number): number[] {
  return [...encodeUint16(value >>> 16), ...encodeUint16(value)];
}
