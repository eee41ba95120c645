import { AppError } from '@/core/app-error';

import { concatBytes, createView, encodeUint16, encodeUtf8, hasAscii } from './bytes';

export const MARKER_PREFIX = 0xff;
export const MARKERS = {
  startOfImage: 0xd8,
  endOfImage: 0xd9,
  startOfScan: 0xda,
  app0: 0xe0,
  app1: 0xe1,
  app2: 0xe2,
  app15: 0xef,
} as const;

/** The marker and the length. */
const SEGMENT_HEADER_BYTE_COUNT = 4;
const MAX_SEGMENT_LENGTH = 0xffff;

/** An application segment's marker, and the identifier that starts its payload. */
export interface SegmentType {
  marker: number;
  identifier: string;
}

export const SEGMENT_TYPES = {
  exif: { marker: MARKERS.app1, identifier: 'Exif\0\0' },
  xmp: { marker: MARKERS.app1, identifier: 'http://ns.adobe.com/xap/1.0/\0' },
  icc: { marker: MARKERS.app2, identifier: 'ICC_PROFILE\0' },
} satisfies Record<string, SegmentType>;

export interface JpegSegment {
  marker: number;
  payload: Uint8Array;
}

export interface JpegParts {
  segments: JpegSegment[];
  /** Everything from the first start-of-scan marker on. */
  scanBytes: Uint8Array;
}

function startsSegment(prefix: number, marker: number): boolean {
  const hasNoLength = marker >= 0xd0 && marker <= MARKERS.endOfImage;
  return prefix === MARKER_PREFIX && marker >= 0xc0 && marker !== MARKER_PREFIX && !hasNoLength;
}

/** The parts are views of `bytes`. Throws `photoDamaged` if the file ends before its first scan. */
export function splitJpeg(bytes: Uint8Array): JpegParts {
  const view = createView(bytes);
  const segments: JpegSegment[] = [];
  let offset = 0;
  while (offset + SEGMENT_HEADER_BYTE_COUNT <= bytes.length) {
    const marker = view.getUint8(offset + 1);
    if (!startsSegment(view.getUint8(offset), marker)) {
      // Decoders skip the padding and stray bytes that some cameras leave between segments.
      offset = bytes.indexOf(MARKER_PREFIX, offset + 1);
      if (offset === -1) break;
    } else if (marker === MARKERS.startOfScan) {
      return { segments, scanBytes: bytes.subarray(offset) };
    } else {
      const end = offset + 2 + view.getUint16(offset + 2);
      segments.push({ marker, payload: bytes.subarray(offset + SEGMENT_HEADER_BYTE_COUNT, end) });
      offset = end;
    }
  }
  throw new AppError('photoDamaged', `JPEG has no scan: byteCount=${bytes.length}`);
}

function encodeSegmentHeader({ marker, payload }: JpegSegment): number[] {
  // The length counts its own two bytes.
  const length = payload.length + 2;
  if (length > MAX_SEGMENT_LENGTH) {
    throw new RangeError(`Segment length=${length}, expected at most ${MAX_SEGMENT_LENGTH}`);
  }
  return [MARKER_PREFIX, marker, ...encodeUint16(length)];
}

export function joinJpeg({ segments, scanBytes }: JpegParts): Uint8Array<ArrayBuffer> {
  return concatBytes([
    [MARKER_PREFIX, MARKERS.startOfImage],
    ...segments.flatMap((segment) => [encodeSegmentHeader(segment), segment.payload]),
    scanBytes,
  ]);
}

export function createSegment(type: SegmentType, content: Uint8Array): JpegSegment {
  return { marker: type.marker, payload: concatBytes([encodeUtf8(type.identifier), content]) };
}

export function hasSegmentType({ marker, payload }: JpegSegment, type: SegmentType): boolean {
  return marker === type.marker && hasAscii(payload, 0, type.identifier);
}

/** Returns a copy of `jpeg` whose only application segments are `appSegments`. */
export function replaceAppSegments(
  jpeg: Uint8Array,
  appSegments: JpegSegment[],
): Uint8Array<ArrayBuffer> {
  const { segments, scanBytes } = splitJpeg(jpeg);
  const imageSegments = segments.filter(
    ({ marker }) => marker < MARKERS.app0 || marker > MARKERS.app15,
  );
  return joinJpeg({ segments: [...appSegments, ...imageSegments], scanBytes });
}
