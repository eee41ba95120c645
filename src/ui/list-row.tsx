import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import { MAX_FONT_SCALE, Text } from './text';
import { ROW_HEIGHT, SPACING, type ColorName } from './theme';
import { Touchable } from './touchable';

export interface ListRowProps extends AccessibilityProps {
  title: string;
  description?: string | ReactElement;
  titleColor?: ColorName;
  descriptionColor?: ColorName;
  isTitleStrong?: boolean;
  /** Limits the title and the description; by default both wrap. */
  maxLineCount?: number;
  maxFontScale?: number;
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
  maxFontScale = MAX_FONT_SCALE,
  leading,
  trailing,
  control,
  canControlWrap = false,
  onPress,
  ...accessibilityProps
}: ListRowProps): ReactNode {
  const contentStyle = [
    styles.content,
    canControlWrap ? styles.wrappingContent : styles.fill,
    control !== undefined && styles.contentBeforeControl,
  ];
  const content = (
    <>
      {leading}
      <View style={canControlWrap ? styles.wrappingTexts : styles.fill}>
        <Text
          variant={isTitleStrong ? 'bodyStrong' : 'body'}
          color={titleColor}
          numberOfLines={maxLineCount}
          maxFontSizeMultiplier={maxFontScale}
        >
          {title}
        </Text>
        {description !== undefined && (
          <Text
            variant="caption"
            color={descriptionColor}
            numberOfLines={maxLineCount}
            maxFontSizeMultiplier={maxFontScale}
          >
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
  // Yoga gives a sole child that both grows and shrinks a flex basis of 0, and then never wraps.
  wrappingContent: { flexGrow: 1, maxWidth: '100%' },
  wrappingTexts: { flexShrink: 1 },
  fill: { flex: 1 },
  content: {
    minHeight: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  contentBeforeControl: { paddingRight: SPACING.xs },
  control: { paddingRight: SPACING.sm, paddingVertical: SPACING.xs },
});
