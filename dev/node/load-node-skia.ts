import { JsiSkApi } from '@shopify/react-native-skia/lib/commonjs/skia/web';
import initializeCanvasKit, { type CanvasKit, type Surface } from 'canvaskit-wasm/full';

import type { SkiaApi } from '@/stamp/stamp-graphics';

/** `Surface.Make` is premultiplied on a phone, and unpremultiplied by default in CanvasKit. */
export type SurfaceAlphaType = 'premultiplied' | 'unpremultiplied';

function createPremultipliedSurface(
  canvasKit: CanvasKit,
  width: number,
  height: number,
): Surface | null {
  // Only an existing surface can create one that has an image info and owns its pixels.
  const parentSurface = canvasKit.MakeSurface(1, 1);
  const surface = parentSurface?.makeSurface({
    width,
    height,
    colorType: canvasKit.ColorType.RGBA_8888,
    alphaType: canvasKit.AlphaType.Premul,
    colorSpace: canvasKit.ColorSpace.SRGB,
  });
  parentSurface?.dispose();
  return surface ?? null;
}

/** Loads Skia on CanvasKit. Skia selects its blending code by the surface's `alphaType`. */
export async function loadNodeSkia(alphaType: SurfaceAlphaType): Promise<SkiaApi> {
  // Skia's Jest environment has already loaded CanvasKit.
  const globals = globalThis as { CanvasKit?: CanvasKit };
  const canvasKit = (globals.CanvasKit ??= await initializeCanvasKit());
  const MakeSurface = (width: number, height: number): Surface | null =>
    createPremultipliedSurface(canvasKit, width, height);
  const skia = JsiSkApi(alphaType === 'premultiplied' ? { ...canvasKit, MakeSurface } : canvasKit);
  // The package declares its types once per build format, and TypeScript treats them as distinct.
  return skia as unknown as SkiaApi;
}
