import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, usePalette } from './theme';

interface ProgressBarProps {
  label: string;
  completedCount: number;
  totalCount: number;
}

export function ProgressBar({ label, completedCount, totalCount }: ProgressBarProps): ReactNode {
  const palette = usePalette();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={totalCount}
      aria-valuenow={completedCount}
      style={[styles.track, { backgroundColor: palette.divider }]}
    >
      <View style={{ flex: completedCount, backgroundColor: palette.accent }} />
      <View style={{ flex: totalCount - completedCount }} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, flexDirection: 'row', borderRadius: RADIUS.pill, overflow: 'hidden' },
});
