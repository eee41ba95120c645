// A font package's index would bundle all of its weights.
import interMedium from '@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf';
import interBold from '@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf';
import notoSansJp from '@expo-google-fonts/noto-sans-jp/500Medium/NotoSansJP_500Medium.ttf';
import notoSansKr from '@expo-google-fonts/noto-sans-kr/500Medium/NotoSansKR_500Medium.ttf';
import notoSansSc from '@expo-google-fonts/noto-sans-sc/500Medium/NotoSansSC_500Medium.ttf';
import { type SkData, Skia } from '@shopify/react-native-skia';
import { Asset } from 'expo-asset';

import { runWithTimeout } from '@/core/run-with-timeout';

import { createStampGraphics, type StampFontName } from './stamp-fonts';
import type { StampGraphics } from './stamp-graphics';

const FONT_READ_TIMEOUT_MS = 30_000;
const FONT_ASSETS: Record<StampFontName, number> = {
  interMedium,
  interBold,
  notoSansJp,
  notoSansSc,
  notoSansKr,
};

let graphicsPromise: Promise<StampGraphics> | null = null;

function loadFontData(name: StampFontName): Promise<SkData> {
  // In a release build, `uri` is a file in the iOS app bundle or the name of an Android raw
  // resource. Skia reads both. downloadAsync would copy the resources, which fails on a full phone.
  const { localUri, uri } = Asset.fromModule(FONT_ASSETS[name]);
  // Data.fromURI never rejects: after a failure, Android never settles and iOS resolves empty data.
  const data = Skia.Data.fromURI(localUri ?? uri);
  return runWithTimeout(`Data.fromURI(${name})`, FONT_READ_TIMEOUT_MS, data);
}

/** Loads the bundled fonts once. After a failure, the next call tries again. */
export function loadStampGraphics(): Promise<StampGraphics> {
  graphicsPromise ??= createStampGraphics(Skia, loadFontData).catch((error: unknown) => {
    graphicsPromise = null;
    throw error;
  });
  return graphicsPromise;
}
