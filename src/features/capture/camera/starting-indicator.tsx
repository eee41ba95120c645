import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Text } from '@/ui/text';
import { SPACING, usePalette } from '@/ui/theme';

/** Longer than a normal restart, so that the indicator does not flicker after each photo. */
const INDICATOR_DELAY_MS = 800;

export function StartingIndicator(): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const [isShown, setIsShown] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsShown(true), INDICATOR_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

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
