import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { KeyboardSafeView } from './keyboard-safe-view';
import { SPACING, usePalette, type ColorName } from './theme';

interface ScreenProps {
  background?: ColorName;
  /** False lets the content extend under the status bar. */
  hasTopInset?: boolean;
  children: ReactNode;
}

/** A full-height column that stays clear of the system bars and the keyboard. */
export function Screen({
  background = 'background',
  hasTopInset = true,
  children,
}: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const padding = { paddingTop: hasTopInset ? insets.top : 0, paddingBottom: insets.bottom };
  return (
    <KeyboardSafeView style={{ backgroundColor: usePalette()[background] }}>
      <View style={[styles.screen, padding]}>{children}</View>
    </KeyboardSafeView>
  );
}

interface ScrollContentProps {
  /** For a screen without a `Footer`: the content scrolls beneath the home bar, and ends above it. */
  isAtBottomEdge?: boolean;
  children: ReactNode;
}

/** The padded, scrolling part of a screen or a sheet. */
export function ScrollContent({ isAtBottomEdge = false, children }: ScrollContentProps): ReactNode {
  const insets = useSafeAreaInsets();
  const overlap = isAtBottomEdge ? insets.bottom : 0;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={{ marginBottom: -overlap }}
      contentContainerStyle={[styles.scrollContent, { paddingBottom: SPACING.xs + overlap }]}
    >
      {children}
    </ScrollView>
  );
}

/** Holds the primary action at the bottom of a screen or a sheet. */
export function Footer({ children }: PropsWithChildren): ReactNode {
  return <View style={styles.footer}>{children}</View>;
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  scrollContent: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
  footer: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
  },
});
