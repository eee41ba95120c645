import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { ListRow } from './list-row';
import { RADIUS, TRANSITION_DURATION_MS, usePalette } from './theme';

const THUMB_SIZE = 26;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 2;

interface SwitchRowProps {
  title: string;
  description?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, which is easier to hit in gloves than the native control. */
export function SwitchRow({ title, description, isOn, onChange }: SwitchRowProps): ReactNode {
  const palette = usePalette();
  const thumbOffset = isOn ? THUMB_TRAVEL : 0;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(thumbOffset, { duration: TRANSITION_DURATION_MS }) }],
  }));
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      title={title}
      description={description}
      onPress={() => onChange(!isOn)}
      trailing={
        <View
          style={[styles.track, { backgroundColor: isOn ? palette.accent : palette.switchTrack }]}
        >
          <Animated.View
            style={[styles.thumb, { backgroundColor: palette.switchThumb }, thumbStyle]}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: RADIUS.pill,
  },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: RADIUS.pill },
});
