import type { SkData } from '@shopify/react-native-skia';

import { AppError } from '@/core/app-error';
import type { Language } from '@/core/language';

import type { SkiaApi, StampGraphics } from './stamp-graphics';

const STAMP_FONTS = [
  { name: 'interMedium', family: 'Inter' },
  { name: 'interBold', family: 'Inter' },
  { name: 'notoSansJp', family: 'Noto Sans JP' },
  { name: 'notoSansSc', family: 'Noto Sans SC' },
  { name: 'notoSansKr', family: 'Noto Sans KR' },
] as const;

export type StampFontName = (typeof STAMP_FONTS)[number]['name'];
type StampFontFamily = (typeof STAMP_FONTS)[number]['family'];

/** The first family that has a character draws it, so the order selects the Han glyph forms. */
export const FONT_FAMILIES: Record<Language, StampFontFamily[]> = {
  en: ['Inter', 'Noto Sans JP', 'Noto Sans SC', 'Noto Sans KR'],
  ja: ['Inter', 'Noto Sans JP', 'Noto Sans SC', 'Noto Sans KR'],
  'zh-Hans': ['Inter', 'Noto Sans SC', 'Noto Sans JP', 'Noto Sans KR'],
  ko: ['Inter', 'Noto Sans KR', 'Noto Sans JP', 'Noto Sans SC'],
};

export async function createStampGraphics(
  skia: SkiaApi,
  loadFontData: (name: StampFontName) => SkData | Promise<SkData>,
): Promise<StampGraphics> {
  const fontProvider = skia.TypefaceFontProvider.Make();
  await Promise.all(
    STAMP_FONTS.map(async ({ name, family }) => {
      const data = await loadFontData(name);
      const typeface = skia.Typeface.MakeFreeTypeFaceFromData(data);
      data.dispose();
      if (typeface === null) {
        throw new AppError('fileAccessFailed', `Font data is empty or invalid: name=${name}`);
      }
      fontProvider.registerFont(typeface, family);
    }),
  );
  return { skia, fontProvider };
}
