import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import { ANDROID_FONTS } from '../../app.config';
import { FONT_FAMILY, THEMES, type ColorName } from './theme';

function getRelativeLuminance(hexColor: string) {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor: string, secondColor: string) {
  const luminances = [firstColor, secondColor].map(getRelativeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_COLORS: ColorName[] = ['text', 'muted', 'accentText', 'error'];
const BACKGROUND_COLORS: ColorName[] = ['background', 'sheet', 'surface', 'raised'];
const COLOR_PAIRS: { text: ColorName; background: ColorName }[] = [
  ...TEXT_COLORS.flatMap((text) => BACKGROUND_COLORS.map((background) => ({ text, background }))),
  { text: 'success', background: 'surface' },
  { text: 'onAccent', background: 'accent' },
  { text: 'accentText', background: 'accentTint' },
];

it.each(['light', 'dark'] as const)('gives %s text a contrast of at least 4.5:1', (scheme) => {
  const { palette } = THEMES[scheme];

  const lowContrastPairs = COLOR_PAIRS.filter(
    ({ text, background }) => getContrastRatio(palette[text], palette[background]) < 4.5,
  );

  expect(lowContrastPairs).toEqual([]);
});

it('embeds the text and icon fonts in the Android app under the names that the UI uses', () => {
  const embeddedFamilies = ANDROID_FONTS.map(({ fontFamily }) => fontFamily);

  expect(embeddedFamilies).toEqual([FONT_FAMILY, MaterialCommunityIcons.getFontFamily()]);
});
