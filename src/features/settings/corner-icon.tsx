import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import type { StampPosition } from '@/stamp/stamp-options';
import { usePalette, type ColorName } from '@/ui/theme';

const CORNER_ALIGNMENTS: Record<StampPosition, ViewStyle> = {
  tl: { justifyContent: 'flex-start', alignItems: 'flex-start' },
  tr: { justifyContent: 'flex-start', alignItems: 'flex-end' },
  bl: { justifyContent: 'flex-end', alignItems: 'flex-start' },
  br: { justifyContent: 'flex-end', alignItems: 'flex-end' },
};

interface CornerIconProps {
  corner: StampPosition;
  color: ColorName;
}

/** A photo with a stamp in `corner`. The icon font has this shape for the right corners only. */
export function CornerIcon({ corner, color }: CornerIconProps): ReactNode {
  const palette = usePalette();
  return (
    <View style={[styles.photo, CORNER_ALIGNMENTS[corner], { borderColor: palette[color] }]}>
      <View style={[styles.stamp, { backgroundColor: palette[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  photo: { width: 24, height: 20, padding: 2, borderWidth: 1.5, borderRadius: 5 },
  stamp: { width: 10, height: 6, borderRadius: 1.5 },
});
