import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './text';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE, usePalette, type ColorName } from './theme';
import { Touchable } from './touchable';

const MAX_LABEL_FONT_SCALE = 1.4;

interface Segment<Value> {
  value: Value;
  /** The accessibility label, and the visible text unless `renderIcon` or `shortLabel` is given. */
  label: string;
  shortLabel?: string;
  renderIcon?: (color: ColorName) => ReactNode;
}

interface SegmentedControlProps<Value> {
  label: string;
  segments: Segment<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  segments,
  selectedValue,
  onSelect,
}: SegmentedControlProps<Value>): ReactNode {
  const palette = usePalette();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: palette.raised }]}
    >
      {segments.map((segment) => {
        const isSelected = segment.value === selectedValue;
        const color = isSelected ? 'surface' : 'muted';
        return (
          <Touchable
            key={segment.value}
            role="radio"
            aria-label={segment.label}
            aria-checked={isSelected}
            onPress={() => onSelect(segment.value)}
            style={styles.segment}
          >
            <View style={[styles.indicator, isSelected && { backgroundColor: palette.text }]}>
              {segment.renderIcon ? (
                segment.renderIcon(color)
              ) : (
                <Text
                  variant="bodyStrong"
                  color={color}
                  maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
                >
                  {segment.shortLabel ?? segment.label}
                </Text>
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', marginVertical: SPACING.xs, borderRadius: RADIUS.field },
  segment: {
    minWidth: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    padding: SPACING.xs,
    borderRadius: RADIUS.field,
  },
  indicator: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.field - SPACING.xs,
  },
});
