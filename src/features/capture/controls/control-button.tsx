import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/ui/icon';
import { RADIUS, TOUCH_TARGET_SIZE, usePalette } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

import { UprightView } from './upright-view';

const BADGE_SIZE = 20;

export interface ControlButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  size?: number;
  hasBackground?: boolean;
  isHighlighted?: boolean;
  isLocked?: boolean;
  /** Shown below the icon. */
  children?: ReactNode;
}

/** A round button whose icon stays upright. */
export function ControlButton({
  icon,
  label,
  onPress,
  size = TOUCH_TARGET_SIZE,
  hasBackground = true,
  isHighlighted = false,
  isLocked = false,
  children,
}: ControlButtonProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View>
      <Touchable
        aria-label={label}
        accessibilityHint={isLocked ? t('common.requiresPlus') : undefined}
        onPress={onPress}
        style={[
          styles.circle,
          { width: size, height: size },
          hasBackground && { backgroundColor: palette.surface },
        ]}
      >
        <UprightView>
          <Icon name={icon} color={isHighlighted ? 'accent' : 'text'} />
          {children}
        </UprightView>
      </Touchable>
      {isLocked && (
        <UprightView style={[styles.circle, styles.badge, { backgroundColor: palette.raised }]}>
          <Icon name="lock" size={12} color="accent" />
        </UprightView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
  badge: {
    position: 'absolute',
    top: -2,
    right: -2,
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    pointerEvents: 'none',
  },
});
