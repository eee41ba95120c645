import { readFileSync } from 'node:fs';

import { createStampGraphics, type StampFontName } from '@/stamp/stamp-fonts';
import type { StampGraphics } from '@/stamp/stamp-graphics';

import { loadNodeSkia } from './load-node-skia';

const FONT_PATHS: Record<StampFontName, string> = {
  interMedium: '@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf',
  interBold: '@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf',
  notoSansJp: '@expo-google-fonts/noto-sans-jp/500Medium/NotoSansJP_500Medium.ttf',
  notoSansSc: '@expo-google-fonts/noto-sans-sc/500Medium/NotoSansSC_500Medium.ttf',
  notoSansKr: '@expo-google-fonts/noto-sans-kr/500Medium/NotoSansKR_500Medium.ttf',
};

let graphicsPromise: Promise<StampGraphics> | null = null;

async function createNodeGraphics(): Promise<StampGraphics> {
  const skia = await loadNodeSkia('premultiplied');
  return createStampGraphics(skia, (name) =>
    skia.Data.fromBytes(readFileSync(require.resolve(FONT_PATHS[name]))),
  );
}

/** Loads Skia on CanvasKit with the stamp's fonts, once. It uses no timer. */
export function loadNodeGraphics(): Promise<StampGraphics> {
  graphicsPromise ??= createNodeGraphics();
  return graphicsPromise;
}
