import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/services/services';
import { Icon } from '@/ui/icon';
import { IconTile } from '@/ui/icon-tile';
import { LinkRow } from '@/ui/link-row';
import { ListRow } from '@/ui/list-row';
import { ListSection } from '@/ui/list-section';

export function GeneralSection(): ReactNode {
  const { t } = useTranslation();
  const { system } = useServices();
  const router = useRouter();

  return (
    <ListSection title={t('settings.general')}>
      <ListRow
        title={t('settings.language')}
        description={t('settings.languageDescription')}
        leading={<IconTile icon="translate" />}
        trailing={<Icon name="open-in-new" size={20} color="muted" />}
        onPress={system.openLanguageSettings}
      />
      <LinkRow
        icon="help-circle-outline"
        title={t('settings.help')}
        onPress={() => router.navigate('/help')}
      />
      <LinkRow
        icon="shield-lock-outline"
        title={t('settings.privacy')}
        onPress={() => router.navigate('/privacy')}
      />
      <LinkRow
        icon="text-box-outline"
        title={t('settings.licenses')}
        onPress={() => router.navigate('/licenses')}
      />
    </ListSection>
  );
}
