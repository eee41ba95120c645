import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { IconTile } from '@/ui/icon-tile';
import { Text } from '@/ui/text';
import { SPACING } from '@/ui/theme';

export function EmptyPresets(): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <IconTile icon="map-marker-plus" tone="tinted" size={72} />
      <Text variant="header" role="heading" isCentered style={styles.title}>
        {t('presets.emptyTitle')}
      </Text>
      <Text variant="detail" color="muted" isCentered>
        {t('presets.emptyBody')}
      </Text>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', gap: SPACING.sm, padding: SPACING.xl },
  title: { marginTop: SPACING.sm },
});
