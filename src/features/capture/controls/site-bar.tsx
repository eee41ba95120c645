import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useActivePreset, useCapabilities, useEffectiveSettings } from '@/entitlement/use-tier';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE, usePalette } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

import { MAX_CONTROL_FONT_SCALE, SITE_BAR_HEIGHT } from './control-layout';
import { LastPhotoButton } from './last-photo-button';
import { PlusFeatureButton } from './plus-feature-button';
import { ZoomButton } from './zoom-button';

function SiteChip(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const palette = usePalette();
  const preset = useActivePreset();
  const name = preset?.name ?? t('capture.noSite');
  return (
    <Touchable
      aria-label={t('capture.siteLabel', { name })}
      onPress={() => router.navigate('/sites')}
      style={[styles.chip, { backgroundColor: palette.surface }]}
    >
      <Icon name={preset === null ? 'map-marker-outline' : 'map-marker'} size={22} color="accent" />
      <Text
        variant="bodyStrong"
        // Names of neighboring sites often differ only at the end, as in "Tower A" and "Tower B".
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        style={styles.name}
      >
        {name}
      </Text>
      <Icon name="chevron-down" size={20} color="muted" />
    </Touchable>
  );
}

export function SiteBar(): ReactNode {
  const { t } = useTranslation();
  const { canUseCustomLine } = useCapabilities();
  const { customLine, isContinuousCaptureEnabled } = useEffectiveSettings();
  return (
    <View style={styles.bar}>
      {isContinuousCaptureEnabled && <LastPhotoButton />}
      <SiteChip />
      <PlusFeatureButton
        routeName="custom-line"
        icon="format-text"
        label={t('capture.customLine')}
        isHighlighted={customLine !== null}
        isLocked={!canUseCustomLine}
      />
      <ZoomButton />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    height: SITE_BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
  chip: {
    flex: 1,
    height: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.sm,
    borderRadius: RADIUS.pill,
  },
  name: { flex: 1, lineHeight: 18 },
});
