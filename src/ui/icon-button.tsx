import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from './icon';
import { RADIUS, TOUCH_TARGET_SIZE, usePalette, type ColorName } from './theme';
import { Touchable } from './touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  background?: ColorName;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  background,
}: IconButtonProps): ReactNode {
  const palette = usePalette();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.button, background && { backgroundColor: palette[background] }]}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
