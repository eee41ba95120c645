import type { ReactNode } from 'react';
import type { TextProps as NativeTextProps } from 'react-native';
import { Text as PaperText } from 'react-native-paper';

import { TYPOGRAPHY, usePalette, type ColorName } from './theme';

export const MAX_FONT_SCALE = 2;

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
  return (
    <PaperText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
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
