import { concatBytes, encodeUint16, encodeUint32, encodeUtf8 } from '../container/bytes';

export const FIELD_TYPES = {
  byte: 1,
  ascii: 2,
  short: 3,
  long: 4,
  rational: 5,
  undefined: 7,
} as const;
/** The big-endian byte order mark, the magic number 42, and the offset of the first directory. */
const HEADER = [0x4d, 0x4d, 0, 42, 0, 0, 0, 8];
export const ENTRY_BYTE_COUNT = 12;
const INLINE_VALUE_BYTE_COUNT = 4;
const NO_NEXT_DIRECTORY = [0, 0, 0, 0];
const EXIF_POINTER_TAG = 0x8769;
const GPS_POINTER_TAG = 0x8825;

export type Rational = [numerator: number, denominator: number];

export interface TiffValue {
  type: number;
  count: number;
  bytes: number[];
}

/** A field whose value is null is omitted. */
export type TiffField = [tag: number, value: TiffValue | null];

export interface TiffDirectories {
  image: TiffField[];
  exif: TiffField[];
  gps: TiffField[];
}

export function encodeBytes(...bytes: number[]): TiffValue {
  return { type: FIELD_TYPES.byte, count: bytes.length, bytes };
}

export function encodeUndefined(...bytes: number[]): TiffValue {
  return { type: FIELD_TYPES.undefined, count: bytes.length, bytes };
}

/** Writes UTF-8, as the Metadata Working Group recommends for EXIF's ASCII type. */
export function encodeText(text: string | null): TiffValue | null {
  if (text === null) return null;
  const bytes = [...encodeUtf8(text), 0];
  return { type: FIELD_TYPES.ascii, count: bytes.length, bytes };
}

export function encodeShort(value: number): TiffValue {
  return { type: FIELD_TYPES.short, count: 1, bytes: encodeUint16(value) };
}

export function encodeLong(value: number): TiffValue {
  return { type: FIELD_TYPES.long, count: 1, bytes: encodeUint32(value) };
}

export function encodeRationals(...rationals: Rational[]): TiffValue {
  const bytes = rationals.flat().flatMap(encodeUint32);
  return { type: FIELD_TYPES.rational, count: rationals.length, bytes };
}

/** Encodes the entries, followed by the values that do not fit in an entry. */
function encodeDirectory(fields: TiffField[], directoryOffset: number): number[] {
  const entries = fields
    .flatMap(([tag, value]) => (value === null ? [] : [{ tag, ...value }]))
    .sort((first, second) => first.tag - second.tag);
  if (entries.length === 0) return [];

  const table = encodeUint16(entries.length);
  const tableByteCount =
    table.length + entries.length * ENTRY_BYTE_COUNT + NO_NEXT_DIRECTORY.length;
  const values: number[] = [];
  for (const { tag, type, count, bytes } of entries) {
    table.push(...encodeUint16(tag), ...encodeUint16(type), ...encodeUint32(count));
    if (bytes.length <= INLINE_VALUE_BYTE_COUNT) {
      table.push(...bytes, ...new Uint8Array(INLINE_VALUE_BYTE_COUNT - bytes.length));
    } else {
      table.push(...encodeUint32(directoryOffset + tableByteCount + values.length));
      values.push(...bytes);
      // Values start at even offsets.
      if (bytes.length % 2 === 1) values.push(0);
    }
  }
  return [...table, ...NO_NEXT_DIRECTORY, ...values];
}

export function encodeTiff({ image, exif, gps }: TiffDirectories): Uint8Array {
  const encodeImageDirectory = (exifOffset: number, gpsOffset: number): number[] => {
    const pointers: TiffField[] = [
      [EXIF_POINTER_TAG, exif.length === 0 ? null : encodeLong(exifOffset)],
      [GPS_POINTER_TAG, gps.length === 0 ? null : encodeLong(gpsOffset)],
    ];
    return encodeDirectory([...image, ...pointers], HEADER.length);
  };

  // The image directory's length does not depend on the values of its pointers.
  const exifOffset = HEADER.length + encodeImageDirectory(0, 0).length;
  const exifDirectory = encodeDirectory(exif, exifOffset);
  const gpsOffset = exifOffset + exifDirectory.length;
  const gpsDirectory = encodeDirectory(gps, gpsOffset);
  const imageDirectory = encodeImageDirectory(exifOffset, gpsOffset);
  return concatBytes([HEADER, imageDirectory, exifDirectory, gpsDirectory]);
}
