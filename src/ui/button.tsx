import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import {
  RADIUS,
  ROW_HEIGHT,
  SPACING,
  TOUCH_TARGET_SIZE,
  usePalette,
  type ColorName,
} from './theme';
import { Touchable } from './touchable';

type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'plain';

const VARIANT_COLORS: Record<ButtonVariant, { background: ColorName | null; label: ColorName }> = {
  primary: { background: 'accent', label: 'onAccent' },
  secondary: { background: 'raised', label: 'text' },
  destructive: { background: 'error', label: 'surface' },
  plain: { background: null, label: 'text' },
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps): ReactNode {
  const palette = usePalette();
  const { background, label: enabledLabelColor } = VARIANT_COLORS[variant];
  const labelColor = isDisabled ? 'muted' : enabledLabelColor;
  const fillStyle = background && {
    minHeight: ROW_HEIGHT,
    backgroundColor: palette[isDisabled ? 'raised' : background],
  };
  return (
    <Touchable
      onPress={onPress}
      isDisabled={isDisabled || isBusy}
      aria-busy={isBusy}
      aria-label={label}
      style={[styles.button, fillStyle, style]}
    >
      {isBusy && <ActivityIndicator color={palette[labelColor]} />}
      {!isBusy && icon && <Icon name={icon} size={22} color={labelColor} />}
      <Text variant="header" color={labelColor} isCentered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
  },
  label: { flexShrink: 1 },
});
