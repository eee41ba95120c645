import type { EncodingOptions } from '@/core/photo-quality';
import { createSegment, joinJpeg, MARKERS, splitJpeg } from '@/photo/container/jpeg-segments';
import type { ThumbnailServices } from '@/photo/import/create-thumbnail';
import { readPhotoSource } from '@/photo/read-photo-source';
import { getOutputSize, renderSource } from '@/photo/render-source';

// 30 photos stay under 8 MB and 100 under 25 MB. The rest is for the embedded fonts, which take
// about 1 kB for each distinct Han character.
const MIN_IMAGE_BUDGET_BYTES = 200_000;
const SMALL_REPORT_BUDGET_BYTES = 30 * MIN_IMAGE_BUDGET_BYTES;

/** Applied when a photo is picked. It gives about 300 pixels an inch in the largest layout. */
export const REPORT_IMAGE_OPTIONS: EncodingOptions = { maxLongEdgePx: 1440, jpegQuality: 75 };

/** In descending size. At 800 px, the smallest stamp's text on a 4:3 photo is 13 px high. */
const SMALLER_IMAGE_OPTIONS: EncodingOptions[] = [
  { maxLongEdgePx: 1280, jpegQuality: 65 },
  { maxLongEdgePx: 1120, jpegQuality: 55 },
  { maxLongEdgePx: 960, jpegQuality: 45 },
  { maxLongEdgePx: 800, jpegQuality: 35 },
  { maxLongEdgePx: 800, jpegQuality: 10 },
];

/**
 * JFIF 1.1 with square pixels and no thumbnail. Older Android WebViews copy a JPEG into the PDF
 * only if it starts with this segment; otherwise they encode its pixels again.
 */
const JFIF_SEGMENT = createSegment(
  { marker: MARKERS.app0, identifier: 'JFIF\0' },
  Uint8Array.of(1, 1, 0, 0, 1, 0, 1, 0, 0),
);

export function getImageBudgetBytes(photoCount: number): number {
  return Math.max(MIN_IMAGE_BUDGET_BYTES, SMALL_REPORT_BUDGET_BYTES / photoCount);
}

async function readWithinBudget(
  services: ThumbnailServices,
  imageUri: string,
  maxByteCount: number,
): Promise<Uint8Array> {
  let jpeg = await services.files.readBytes(imageUri);
  for (const { maxLongEdgePx, jpegQuality } of SMALLER_IMAGE_OPTIONS) {
    if (jpeg.length <= maxByteCount) break;
    const source = await readPhotoSource(services, imageUri);
    jpeg = await renderSource(services.photoRenderer, source, {
      outputSize: getOutputSize(source, maxLongEdgePx),
      jpegQuality,
      stampPicture: null,
      metadataSegments: [],
    });
  }
  return jpeg;
}

/** Scales the image down if it exceeds `maxByteCount`, and never crops it. */
export async function encodeImageBase64(
  services: ThumbnailServices,
  imageUri: string,
  maxByteCount: number,
): Promise<string> {
  const { files } = services;
  const jpeg = splitJpeg(await readWithinBudget(services, imageUri, maxByteCount));
  // The file system encodes Base64 natively, off the JS thread.
  const uri = `${imageUri}.embedded.jpg`;
  try {
    await files.writeBytes(uri, joinJpeg({ ...jpeg, segments: [JFIF_SEGMENT, ...jpeg.segments] }));
    return await files.readBase64(uri);
  } finally {
    files.deleteFile(uri);
  }
}
