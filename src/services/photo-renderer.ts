import type { SkPicture } from '@shopify/react-native-skia';

import type { Size } from '@/core/geometry';

export interface RenderRequest {
  /**
   * A JPEG, PNG or WebP without EXIF, which the decoder would apply. It must span its whole buffer:
   * native `Data.fromBytes` ignores a view's offset and length.
   */
  sourceBytes: Uint8Array;
  /** False if every pixel of the source is opaque. */
  hasAlpha: boolean;
  /** 1 to 8. */
  exifOrientation: number;
  /** The upright output size. */
  outputSize: Size;
  jpegQuality: number;
  stampPicture: SkPicture | null;
}

export interface PhotoRenderer {
  /**
   * Runs `renderPhoto`, on a phone off the JS thread. Resolves with the JPEG, or with null if the
   * source is damaged.
   */
  executeRender: (request: RenderRequest) => Promise<Uint8Array | null>;
}
