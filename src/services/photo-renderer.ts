import type { SkPicture } from '@shopify/react-native-skia';

import type { Size } from '@/core/geometry';

export interface RenderRequest {
  sourceBytes: Uint8Array;
  /** 1 to 8. */
  exifOrientation: number;
  /** The upright output size. */
  outputSize: Size;
  jpegQuality: number;
  stampPicture: SkPicture | null;
}

export interface PhotoRenderer {
  /** Runs `renderPhoto`, on a phone off the JS thread, and resolves with the JPEG. */
  executeRender: (request: RenderRequest) => Promise<Uint8Array>;
}
