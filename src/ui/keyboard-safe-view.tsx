import { useSyncExternalStore, type ReactNode } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Platform,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface KeyboardSafeViewProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

function subscribeToKeyboard(onChange: () => void): () => void {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', onChange),
    Keyboard.addListener('keyboardDidHide', onChange),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

/** On Android, the height excludes the bottom inset. */
function getKeyboardHeight(): number {
  return Keyboard.metrics()?.height ?? 0;
}

/**
 * An edge-to-edge window is not resized for the keyboard. KeyboardAvoidingView would miss a keyboard
 * that is open at its mount, because Android sends no event when only the focus moves.
 */
function AndroidKeyboardSafeView({ style, children }: KeyboardSafeViewProps): ReactNode {
  const paddingBottom = useSyncExternalStore(subscribeToKeyboard, getKeyboardHeight);
  return <View style={[styles.container, style, { paddingBottom }]}>{children}</View>;
}

/** Fills the window and keeps `children`, which pad for the bottom inset, above the keyboard. */
export function KeyboardSafeView({ style, children }: KeyboardSafeViewProps): ReactNode {
  const insets = useSafeAreaInsets();
  if (Platform.OS === 'android') {
    return <AndroidKeyboardSafeView style={style}>{children}</AndroidKeyboardSafeView>;
  }
  return (
    <KeyboardAvoidingView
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
