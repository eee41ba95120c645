import type { SkCanvas, SkPicture } from '@shopify/react-native-skia';

import type { Size } from '@/core/geometry';

import type { SkiaApi } from './stamp-graphics';

/** Records the calls of `draw` for replay on another thread. The caller disposes the picture. */
export function recordPicture(
  skia: SkiaApi,
  { width, height }: Size,
  draw: (canvas: SkCanvas) => void,
): SkPicture {
  const recorder = skia.PictureRecorder();
  try {
    draw(recorder.beginRecording({ x: 0, y: 0, width, height }));
    return recorder.finishRecordingAsPicture();
  } finally {
    recorder.dispose();
  }
}
