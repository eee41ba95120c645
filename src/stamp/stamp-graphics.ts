import type { Skia, SkTypefaceFontProvider } from '@shopify/react-native-skia';

export type SkiaApi = typeof Skia;

/** Drawing code takes Skia as a parameter, so that it also runs in Node on CanvasKit. */
export interface StampGraphics {
  skia: SkiaApi;
  fontProvider: SkTypefaceFontProvider;
}
