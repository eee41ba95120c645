import type { ReactNode, Ref } from 'react';
import {
  TextInput as NativeTextInput,
  Platform,
  StyleSheet,
  type TextInputProps,
} from 'react-native';
import { useTheme } from 'react-native-paper';

import { MAX_FONT_SCALE } from './text';
import { FONT_FAMILY, TYPOGRAPHY, usePalette } from './theme';

/** The themed, unframed input inside `TextField` and `SearchField`. */
export function TextInput({
  style,
  ...inputProps
}: TextInputProps & { ref?: Ref<NativeTextInput> }): ReactNode {
  const palette = usePalette();
  return (
    <NativeTextInput
      keyboardAppearance={useTheme().dark ? 'dark' : 'light'}
      placeholderTextColor={palette.muted}
      cursorColor={palette.accentText}
      selectionHandleColor={palette.accentText}
      // iOS takes its caret from this color. Android paints it unchanged behind the selected text.
      selectionColor={Platform.OS === 'ios' ? palette.accentText : palette.selection}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles.input, { color: palette.text }, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    padding: 0,
    fontFamily: FONT_FAMILY,
    fontSize: TYPOGRAPHY.body.fontSize,
    // The caret and the enclosing box show the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
