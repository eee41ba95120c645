import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import { Text } from './text';
import { ROW_HEIGHT, SPACING, type ColorName } from './theme';
import { Touchable } from './touchable';

export interface ListRowProps extends AccessibilityProps {
  title: string;
  description?: string;
  titleColor?: ColorName;
  descriptionColor?: ColorName;
  isTitleStrong?: boolean;
  /** Limits the title and the description; by default both wrap. */
  maxLineCount?: number;
  leading?: ReactNode;
  /** Part of the row's press target, such as a chevron or a badge. */
  trailing?: ReactNode;
  /** A separate control at the end of the row, such as a menu button. */
  control?: ReactNode;
  /** Moves a wide `control` below the title when both do not fit, as with large text. */
  canControlWrap?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  description,
  titleColor = 'text',
  descriptionColor = 'muted',
  isTitleStrong = false,
  maxLineCount,
  leading,
  trailing,
  control,
  canControlWrap = false,
  onPress,
  ...accessibilityProps
}: ListRowProps): ReactNode {
  const contentStyle = [styles.content, control !== undefined && styles.contentBeforeControl];
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <Text
          variant={isTitleStrong ? 'bodyStrong' : 'body'}
          color={titleColor}
          numberOfLines={maxLineCount}
        >
          {title}
        </Text>
        {description !== undefined && (
          <Text variant="caption" color={descriptionColor} numberOfLines={maxLineCount}>
            {description}
          </Text>
        )}
      </View>
      {trailing}
    </>
  );
  return (
    <View style={[styles.row, canControlWrap && styles.wrappingRow]}>
      {onPress === undefined ? (
        <View accessible style={contentStyle} {...accessibilityProps}>
          {content}
        </View>
      ) : (
        <Touchable onPress={onPress} style={contentStyle} {...accessibilityProps}>
          {content}
        </Touchable>
      )}
      {control !== undefined && <View style={styles.control}>{control}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrappingRow: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  // `flex: 1` would set a flex basis of 0, and the row would never wrap.
  content: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  contentBeforeControl: { paddingRight: SPACING.xs },
  texts: { flexGrow: 1, flexShrink: 1 },
  control: { paddingRight: SPACING.sm, paddingVertical: SPACING.xs },
});
