import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { RADIUS, SPACING, usePalette } from '@/ui/theme';

import { useCameraState } from '../camera/camera-context';
import { isCameraAvailable } from '../camera/camera-state';
import { SHUTTER_SIZE } from './control-layout';

const PRESSED_SCALE = 0.86;
const PRESS_DURATION_MS = 90;

export function ShutterButton({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const isAvailable = useCameraState(isCameraAvailable);
  const isExposing = useCameraState((state) => state.isExposing);
  const palette = usePalette();
  const ringColor = isAvailable ? palette.text : palette.switchTrack;
  const discColor = isExposing ? palette.muted : ringColor;
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  function animateScale(targetScale: number): void {
    scale.set(withTiming(targetScale, { duration: PRESS_DURATION_MS }));
  }

  return (
    <Pressable
      role="button"
      aria-label={t('capture.shutter')}
      aria-busy={isExposing}
      disabled={!isAvailable}
      hitSlop={SPACING.sm}
      onPressIn={() => animateScale(PRESSED_SCALE)}
      onPressOut={() => animateScale(1)}
      onPress={onPress}
      style={[styles.ring, { borderColor: ringColor }]}
    >
      <Animated.View style={[styles.disc, { backgroundColor: discColor }, scaleStyle]} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: SPACING.xs,
    borderWidth: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
  disc: { flex: 1, borderRadius: RADIUS.pill },
});
