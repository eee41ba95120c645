import { AppError } from '@/core/app-error';
import type { Size } from '@/core/geometry';

import { createView, hasAscii } from './bytes';
import { readRgbProfile } from './icc-profile';
import type { SkiaContainer } from './image-container';
import { joinProfileSegments } from './jpeg-profile';
import {
  hasSegmentType,
  joinJpeg,
  type JpegSegment,
  MARKER_PREFIX,
  MARKERS,
  SEGMENT_TYPES,
  splitJpeg,
} from './jpeg-segments';

/** Baseline, extended and progressive frames with Huffman coding. */
const SUPPORTED_FRAME_MARKERS = [0xc0, 0xc1, 0xc2];
/** Lossless, hierarchical and arithmetic-coded frames. */
const UNSUPPORTED_FRAME_MARKERS = [0xc3, 0xc5, 0xc6, 0xc7, 0xc9, 0xca, 0xcb, 0xcd, 0xce, 0xcf];
const FRAME_MARKERS = [...SUPPORTED_FRAME_MARKERS, ...UNSUPPORTED_FRAME_MARKERS];
const SUPPORTED_BIT_DEPTH = 8;
const CMYK_COMPONENT_COUNT = 4;
const SAMSUNG_TRAILER_END = 'SEFT';
const EMPTY_SCAN = Uint8Array.of(MARKER_PREFIX, MARKERS.startOfScan, 0, 2);

function readFrameHeader(segments: JpegSegment[]): { size: Size; isCmyk: boolean } {
  const frame = segments.find(({ marker }) => FRAME_MARKERS.includes(marker));
  if (frame === undefined) {
    throw new AppError('photoDamaged', `JPEG has no frame header: segmentCount=${segments.length}`);
  }
  const view = createView(frame.payload);
  const bitDepth = view.getUint8(0);
  if (!SUPPORTED_FRAME_MARKERS.includes(frame.marker) || bitDepth !== SUPPORTED_BIT_DEPTH) {
    throw new AppError(
      'photoUnsupported',
      `Unsupported JPEG coding: marker=${frame.marker}, bitDepth=${bitDepth}`,
    );
  }
  return {
    size: { width: view.getUint16(3), height: view.getUint16(1) },
    isCmyk: view.getUint8(5) === CMYK_COMPONENT_COUNT,
  };
}

/**
 * Entropy-coded data never contains this marker, so any match is the image's end or lies in a
 * trailer after it, such as a motion photo's video. Searching backward finds one at once.
 */
function hasEndOfImage(scanBytes: Uint8Array): boolean {
  let index = scanBytes.lastIndexOf(MARKERS.endOfImage);
  while (index > 0 && scanBytes[index - 1] !== MARKER_PREFIX) {
    index = scanBytes.lastIndexOf(MARKERS.endOfImage, index - 1);
  }
  return index > 0;
}

/** Samsung's panoramas can lack the end-of-image marker. Their trailer shows that nothing is cut. */
function hasSamsungTrailer(bytes: Uint8Array): boolean {
  return hasAscii(bytes, bytes.length - SAMSUNG_TRAILER_END.length, SAMSUNG_TRAILER_END);
}

/** Excludes extended XMP, which holds megabytes of depth maps or audio. */
function isMetadataSegment(segment: JpegSegment): boolean {
  return hasSegmentType(segment, SEGMENT_TYPES.exif) || hasSegmentType(segment, SEGMENT_TYPES.xmp);
}

export function parseJpeg(bytes: Uint8Array): SkiaContainer {
  const { segments, scanBytes } = splitJpeg(bytes);
  const { size, isCmyk } = readFrameHeader(segments);
  if (!hasEndOfImage(scanBytes) && !hasSamsungTrailer(bytes)) {
    throw new AppError('photoDamaged', `JPEG is truncated: byteCount=${bytes.length}`);
  }

  const rgbProfile = isCmyk ? null : readRgbProfile(joinProfileSegments(segments));
  // The decoder needs a CMYK or gray profile, with which it converts to sRGB.
  const removedMarkers: number[] =
    rgbProfile === null ? [MARKERS.app1] : [MARKERS.app1, MARKERS.app2];
  const decoderSegments = segments.filter(({ marker }) => !removedMarkers.includes(marker));
  return {
    decoder: 'skia',
    format: 'jpeg',
    storedSize: size,
    metadataBytes: joinJpeg({
      segments: segments.filter(isMetadataSegment),
      scanBytes: EMPTY_SCAN,
    }),
    pixelBytes: joinJpeg({ segments: decoderSegments, scanBytes }),
    hasAlpha: false,
    rgbProfile,
  };
}
