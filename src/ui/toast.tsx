import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { SPACING, TRANSITION_DURATION_MS, usePalette, type ColorName } from './theme';
import { useAnnouncement } from './use-announcement';
import { useHasElapsed } from './use-has-elapsed';

const TOAST_DURATION_MS = 5000;

type ToastTone = 'success' | 'info' | 'error';

const TONE_ICONS: Record<ToastTone, { name: IconName; color: ColorName }> = {
  success: { name: 'check-circle', color: 'success' },
  info: { name: 'information', color: 'accentText' },
  error: { name: 'alert-circle', color: 'error' },
};

interface ToastProps {
  tone: ToastTone;
  message: string;
}

/** Shows from mount until its timeout. The parent positions it; a new `key` shows it again. */
export function Toast({ tone, message }: ToastProps): ReactNode {
  const palette = usePalette();
  const hasTimedOut = useHasElapsed(TOAST_DURATION_MS);
  useAnnouncement(message);

  if (hasTimedOut) return null;
  return (
    <Animated.View
      entering={FadeIn.duration(TRANSITION_DURATION_MS)}
      exiting={FadeOut.duration(TRANSITION_DURATION_MS)}
      pointerEvents="none"
      style={[styles.toast, { backgroundColor: palette.surface, borderColor: palette.divider }]}
    >
      <Icon size={20} {...TONE_ICONS[tone]} />
      <Text variant="detailStrong" style={styles.message}>
        {message}
      </Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    maxWidth: '100%',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderRadius: 20,
  },
  message: { flexShrink: 1 },
});
