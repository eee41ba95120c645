import type { ReactNode } from 'react';
import type { TextProps as NativeTextProps } from 'react-native';
import { Text as PaperText } from 'react-native-paper';

import { TYPOGRAPHY, usePalette, type ColorName } from './theme';

export const MAX_FONT_SCALE = 2;
/** Both systems enlarge their own titles less than body text. */
export const MAX_TITLE_FONT_SCALE = 1.5;

interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPOGRAPHY;
  color?: ColorName;
  isCentered?: boolean;
  children: ReactNode;
}

export function Text({
  variant = 'body',
  color = 'text',
  isCentered = false,
  style,
  ...textProps
}: TextProps): ReactNode {
  const palette = usePalette();
  const isTitle = variant === 'title' || variant === 'sheetTitle';
  return (
    <PaperText
      maxFontSizeMultiplier={isTitle ? MAX_TITLE_FONT_SCALE : MAX_FONT_SCALE}
      lineBreakStrategyIOS="hangul-word"
      style={[
        TYPOGRAPHY[variant],
        { color: palette[color], textAlign: isCentered ? 'center' : 'left' },
        style,
      ]}
      {...textProps}
    />
  );
}
