import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from './icon';
import { Text } from './text';
import { SPACING, usePalette } from './theme';

/** Marks a row that is locked on the free tier. */
export function PlusBadge(): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={[styles.badge, { backgroundColor: usePalette().accentTint }]}>
      <Icon name="lock" size={12} color="accentText" />
      <Text variant="badge" color="accentText" aria-label={t('common.requiresPlus')}>
        PLUS
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: SPACING.sm,
  },
});
