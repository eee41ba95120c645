import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { TRANSITION_DURATION_MS, usePalette } from '@/ui/theme';

import { useCameraState } from './camera-context';

const FADE_IN_DURATION_MS = 40;

/** Darkens the viewfinder briefly at the start of each exposure. */
export function ShutterBlackout(): ReactNode {
  const backgroundColor = usePalette().cameraBackground;
  const isExposing = useCameraState((state) => state.isExposing);
  const opacity = useSharedValue(0);
  const opacityStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    if (!isExposing) return;
    opacity.set(
      withSequence(
        withTiming(1, { duration: FADE_IN_DURATION_MS }),
        withTiming(0, { duration: TRANSITION_DURATION_MS }),
      ),
    );
  }, [isExposing, opacity]);

  return <Animated.View style={[styles.blackout, { backgroundColor }, opacityStyle]} />;
}

const styles = StyleSheet.create({
  blackout: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
