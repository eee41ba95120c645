import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Text } from '@/ui/text';
import { SPACING, usePalette } from '@/ui/theme';
import { useHasElapsed } from '@/ui/use-has-elapsed';

/** Longer than a normal restart, so that the indicator does not flicker after each photo. */
const INDICATOR_DELAY_MS = 800;

export function StartingIndicator(): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const isShown = useHasElapsed(INDICATOR_DELAY_MS);

  if (!isShown) return null;
  return (
    <View style={styles.indicator}>
      <ActivityIndicator color={palette.muted} />
      <Text variant="detail" color="muted" isCentered>
        {t('capture.starting')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
  },
});
