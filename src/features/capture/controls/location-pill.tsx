import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { LocationStatus } from '@/location/location-status';
import { useLocationStatus } from '@/location/use-location';
import { Icon, type IconName } from '@/ui/icon';
import { Text } from '@/ui/text';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE, usePalette, type ColorName } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

import { MAX_CONTROL_FONT_SCALE } from './control-layout';

export const LOCATION_ICONS: Record<
  LocationStatus['status'],
  { name: IconName; color: ColorName }
> = {
  fix: { name: 'crosshairs-gps', color: 'success' },
  searching: { name: 'crosshairs-question', color: 'accent' },
  none: { name: 'crosshairs-off', color: 'accent' },
  approximate: { name: 'map-marker-question-outline', color: 'accent' },
  undetermined: { name: 'map-marker-off-outline', color: 'muted' },
  denied: { name: 'map-marker-off-outline', color: 'muted' },
  servicesOff: { name: 'map-marker-off-outline', color: 'muted' },
};

export function LocationPill({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const location = useLocationStatus();
  const label =
    location.status === 'fix'
      ? t('location.fix.label', { accuracyM: location.accuracyM })
      : t(`location.${location.status}.label`);
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.target}>
      <View style={[styles.pill, { backgroundColor: palette.surface }]}>
        <Icon size={18} {...LOCATION_ICONS[location.status]} />
        <Text
          variant="detailStrong"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    flexShrink: 1,
    height: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: RADIUS.pill,
  },
  pill: {
    height: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1, fontVariant: ['tabular-nums'] },
});
