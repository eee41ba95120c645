import { renderPhoto } from '@/photo/render-photo';
import type { PhotoRenderer } from '@/services/photo-renderer';
import type { SkiaApi } from '@/stamp/stamp-graphics';

import { runAsync } from './run-async';

/** Renders on the calling thread, because browsers and Node have no worklet runtime. */
export function createInlinePhotoRenderer(skia: SkiaApi): PhotoRenderer {
  return { executeRender: (request) => runAsync(() => renderPhoto(skia, request)) };
}
