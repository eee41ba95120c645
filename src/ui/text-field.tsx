import { useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import {
  Pressable,
  StyleSheet,
  View,
  type TextInput as NativeTextInput,
  type TextInputProps,
} from 'react-native';

import { countCodePoints, normalizeLine } from '@/core/user-text';

import { Text } from './text';
import { TextInput } from './text-input';
import { RADIUS, SPACING, usePalette, type ColorName } from './theme';
import { useAnnouncement } from './use-announcement';

export interface TextFieldHandle {
  focus: () => void;
}

// The native maxLength is excluded because it truncates Japanese, Chinese and Korean composition.
export interface TextFieldProps extends Omit<
  TextInputProps,
  'maxLength' | 'style' | 'onFocus' | 'onBlur'
> {
  ref?: Ref<TextFieldHandle>;
  label: string;
  value: string;
  /** Shows a counter. The caller validates the length and passes `errorText`. */
  maxCodePointCount?: number;
  helperText?: string;
  errorText?: string;
  trailing?: ReactNode;
}

function getStateColor(hasError: boolean, isFocused: boolean): ColorName | null {
  if (hasError) return 'error';
  return isFocused ? 'accentText' : null;
}

export function TextField({
  ref,
  label,
  value,
  maxCodePointCount,
  helperText,
  errorText,
  trailing,
  ...inputProps
}: TextFieldProps): ReactNode {
  const palette = usePalette();
  const inputRef = useRef<NativeTextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const stateColor = getStateColor(errorText !== undefined, isFocused);
  const footnote = errorText ?? helperText;

  function focusInput(): void {
    inputRef.current?.focus();
  }

  useImperativeHandle(ref, () => ({ focus: focusInput }));
  useAnnouncement(errorText);

  return (
    <View>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={focusInput}
        style={[
          styles.box,
          { backgroundColor: palette.surface, borderColor: palette[stateColor ?? 'surface'] },
        ]}
      >
        <View style={styles.content}>
          <View style={styles.labelRow}>
            <Text variant="caption" color={stateColor ?? 'muted'} style={styles.label} aria-hidden>
              {label}
            </Text>
            {maxCodePointCount !== undefined && stateColor !== null && (
              <Text variant="caption" color={errorText === undefined ? 'muted' : 'error'}>
                {`${countCodePoints(normalizeLine(value))}/${maxCodePointCount}`}
              </Text>
            )}
          </View>
          <TextInput
            ref={inputRef}
            aria-label={label}
            value={value}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            style={styles.input}
            {...inputProps}
          />
        </View>
        {trailing}
      </Pressable>
      {footnote !== undefined && (
        <Text
          variant="caption"
          color={errorText === undefined ? 'muted' : 'error'}
          style={styles.footnote}
        >
          {footnote}
        </Text>
      )}
    </View>
  );
}

const BORDER_WIDTH = 1.5;

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: BORDER_WIDTH,
    borderRadius: RADIUS.field,
  },
  content: { flex: 1, paddingHorizontal: SPACING.lg - BORDER_WIDTH, paddingVertical: SPACING.sm },
  labelRow: { flexDirection: 'row', gap: SPACING.sm },
  label: { flex: 1 },
  input: { minHeight: 26 },
  footnote: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
});
