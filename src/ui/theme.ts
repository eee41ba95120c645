import type { TextStyle } from 'react-native';
import { MD3DarkTheme, MD3LightTheme, useTheme, type MD3Theme } from 'react-native-paper';

const LIGHT_PALETTE = {
  background: '#F4F4F2',
  cameraBackground: '#000000',
  sheet: '#F4F4F2',
  scrim: 'rgba(0, 0, 0, 0.6)',
  surface: '#FFFFFF',
  raised: '#ECECE9',
  text: '#15171A',
  muted: '#5E636B',
  divider: '#E3E3DF',
  accent: '#FFC61A',
  onAccent: '#15171A',
  accentText: '#7A5A00',
  accentTint: '#FFF3CC',
  selection: 'rgba(255, 198, 26, 0.35)',
  success: '#157F46',
  error: '#C62F26',
  switchTrack: '#8B9098',
  switchThumb: '#FFFFFF',
};

export type Palette = typeof LIGHT_PALETTE;
export type ColorName = keyof Palette;
export type ColorScheme = 'light' | 'dark';

const DARK_PALETTE: Palette = {
  ...LIGHT_PALETTE,
  background: '#0E0F11',
  sheet: '#121316',
  surface: '#1B1D21',
  raised: '#2A2D33',
  text: '#F5F5F3',
  muted: '#A2A7B0',
  divider: '#2E3137',
  accentText: '#FFC61A',
  accentTint: '#382F12',
  success: '#4CD787',
  error: '#FF7A70',
  switchTrack: '#666B74',
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { tile: 12, field: 14, card: 16, sheet: 28, pill: 999 } as const;
export const TOUCH_TARGET_SIZE = 48;
export const ROW_HEIGHT = 56;
export const TRANSITION_DURATION_MS = 200;

export const TYPOGRAPHY = {
  title: { fontSize: 28, lineHeight: 34, fontWeight: '700', letterSpacing: -0.5 },
  sheetTitle: { fontSize: 22, lineHeight: 28, fontWeight: '700', letterSpacing: -0.2 },
  header: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  detail: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  detailStrong: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  captionStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  badge: { fontSize: 11, lineHeight: 16, fontWeight: '700', letterSpacing: 0.3 },
} satisfies Record<string, TextStyle>;

/** The app config embeds this family in the weights of `TYPOGRAPHY`. */
export const FONT_FAMILY = 'Inter';

interface AppTheme extends MD3Theme {
  palette: Palette;
}

function createTheme(baseTheme: MD3Theme, palette: Palette): AppTheme {
  return {
    ...baseTheme,
    palette,
    fonts: { ...baseTheme.fonts, default: { ...baseTheme.fonts.default, fontFamily: FONT_FAMILY } },
    colors: {
      ...baseTheme.colors,
      primary: palette.accent,
      onPrimary: palette.onAccent,
      background: palette.background,
      onBackground: palette.text,
      surface: palette.surface,
      onSurface: palette.text,
      surfaceVariant: palette.raised,
      onSurfaceVariant: palette.muted,
      outline: palette.muted,
      outlineVariant: palette.divider,
      error: palette.error,
      backdrop: palette.scrim,
    },
  };
}

export const THEMES: Record<ColorScheme, AppTheme> = {
  light: createTheme(MD3LightTheme, LIGHT_PALETTE),
  dark: createTheme(MD3DarkTheme, DARK_PALETTE),
};

export function usePalette(): Palette {
  return useTheme<AppTheme>().palette;
}
