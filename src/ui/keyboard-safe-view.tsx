import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface KeyboardSafeViewProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Fills the window and keeps `children`, which pad for the bottom inset, above the keyboard. */
export function KeyboardSafeView({ style, children }: KeyboardSafeViewProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      // An edge-to-edge Android window is not resized for the keyboard, so both platforms pad.
      behavior="padding"
      // The keyboard covers the bottom inset.
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.container, style]}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, pointerEvents: 'box-none' },
});
