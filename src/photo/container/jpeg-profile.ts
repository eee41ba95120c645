import { concatBytes } from './bytes';
import { createSegment, hasSegmentType, type JpegSegment, SEGMENT_TYPES } from './jpeg-segments';

// A JPEG stores an ICC profile in chunks. Each starts with its number, from 1, and the chunk count.
const CHUNK_HEADER_BYTE_COUNT = 2;
const MAX_CHUNK_BYTE_COUNT = 65_519;

/** Returns an empty array if `segments` holds no profile. */
export function joinProfileSegments(segments: JpegSegment[]): Uint8Array {
  const chunks = segments
    .filter((segment) => hasSegmentType(segment, SEGMENT_TYPES.icc))
    .map(({ payload }) => payload.subarray(SEGMENT_TYPES.icc.identifier.length))
    .sort((first, second) => (first[0] ?? 0) - (second[0] ?? 0));
  return concatBytes(chunks.map((chunk) => chunk.subarray(CHUNK_HEADER_BYTE_COUNT)));
}

export function createProfileSegments(profile: Uint8Array): JpegSegment[] {
  const chunkCount = Math.ceil(profile.length / MAX_CHUNK_BYTE_COUNT);
  return Array.from({ length: chunkCount }, (_, index) => {
    const start = index * MAX_CHUNK_BYTE_COUNT;
    const chunk = profile.subarray(start, start + MAX_CHUNK_BYTE_COUNT);
    return createSegment(SEGMENT_TYPES.icc, concatBytes([[index + 1, chunkCount], chunk]));
  });
}
