import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/services/services';
import { VENDOR_NAMES } from '@/services/system';
import { Icon } from '@/ui/icon';
import { IconTile } from '@/ui/icon-tile';
import { ListSection } from '@/ui/list-section';
import { Text } from '@/ui/text';
import { SPACING } from '@/ui/theme';

import { AboutPage } from './about-page';

const TOPICS = [
  { name: 'metadata', icon: 'image-marker-outline' },
  { name: 'location', icon: 'crosshairs-gps' },
  { name: 'streetAddress', icon: 'map-search-outline' },
  { name: 'photos', icon: 'image-multiple-outline' },
  { name: 'storage', icon: 'cellphone' },
  { name: 'backups', icon: 'cloud-outline' },
  { name: 'purchases', icon: 'credit-card-outline' },
] as const;

export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation();
  const vendor = VENDOR_NAMES[useServices().system.vendor];
  return (
    <AboutPage title={t('privacy.title')}>
      <View style={styles.summary}>
        <IconTile icon="shield-check" tone="tinted" size={64} />
        <Text variant="sheetTitle" role="heading" isCentered>
          {t('privacy.summaryTitle')}
        </Text>
        <Text color="muted" isCentered>
          {t('privacy.summaryBody')}
        </Text>
      </View>
      <ListSection>
        {TOPICS.map(({ name, icon }) => (
          <View key={name} style={styles.topic}>
            <Icon name={icon} size={22} color="accentText" />
            <View style={styles.texts}>
              <Text variant="bodyStrong" role="heading">
                {t(`privacy.topics.${name}.title`)}
              </Text>
              <Text variant="detail" color="muted">
                {t(`privacy.topics.${name}.body`, { vendor })}
              </Text>
            </View>
          </View>
        ))}
      </ListSection>
    </AboutPage>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: SPACING.sm, padding: SPACING.md },
  topic: { flexDirection: 'row', gap: SPACING.md, padding: SPACING.lg },
  texts: { flex: 1, gap: SPACING.xs },
});
