import type { JobOutput } from '@/photo/queue/save-job';

/** Android crashes when it draws a bitmap of over 100 MB, at 4 bytes a pixel. */
const MAX_BITMAP_PIXEL_COUNT = 25_000_000;

/**
 * Full size keeps the stamp sharp when zoomed. The camera's file is decoded at screen size, because
 * the render needs the memory at that time.
 */
export function shouldDecodeAtFullSize(output: JobOutput | null): boolean {
  if (!output?.isStamped) return false;
  return output.size.width * output.size.height <= MAX_BITMAP_PIXEL_COUNT;
}
