import type { ReactNode } from 'react';
import { StyleSheet, type AccessibilityProps, type StyleProp, type ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

/** Mid-gray shows on the dark, light and yellow backgrounds alike. */
const PRESSED_COLOR = 'rgba(128, 128, 128, 0.28)';

interface TouchableProps extends AccessibilityProps {
  onPress: () => void;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: a button role and press feedback clipped to its shape. */
export function Touchable({
  onPress,
  isDisabled = false,
  style,
  children,
  ...accessibilityProps
}: TouchableProps): ReactNode {
  return (
    <TouchableRipple
      role="button"
      disabled={isDisabled}
      onPress={() => onPress()}
      rippleColor={PRESSED_COLOR}
      underlayColor={PRESSED_COLOR}
      style={[styles.touchable, style]}
      {...accessibilityProps}
    >
      <>{children}</>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  touchable: { overflow: 'hidden' },
});
