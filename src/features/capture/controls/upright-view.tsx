import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { TRANSITION_DURATION_MS } from '@/ui/theme';

import { useCameraState } from '../camera/camera-context';

interface UprightViewProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Rotates its content to be upright however the phone is held. The screen stays in portrait. */
export function UprightView({ style, children }: UprightViewProps): ReactNode {
  const angleDegrees = useCameraState((state) => state.iconAngleDegrees);
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: withTiming(`${angleDegrees}deg`, { duration: TRANSITION_DURATION_MS }) }],
  }));
  return <Animated.View style={[style, rotationStyle]}>{children}</Animated.View>;
}
