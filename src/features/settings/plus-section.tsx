import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCapabilities } from '@/entitlement/use-tier';
import { Icon } from '@/ui/icon';
import { IconTile } from '@/ui/icon-tile';
import { ListRow } from '@/ui/list-row';
import { ListSection } from '@/ui/list-section';

import { RestoreRow } from './restore-row';

export function PlusSection(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { canUpgrade } = useCapabilities();

  return (
    <ListSection title="Plus">
      {canUpgrade ? (
        <ListRow
          title={t('settings.upgrade')}
          description={t('plus.subtitle')}
          isTitleStrong
          leading={<IconTile icon="star-four-points" tone="accent" />}
          trailing={<Icon name="chevron-right" color="muted" />}
          onPress={() => router.navigate('/plus')}
        />
      ) : (
        <ListRow
          title={t('plus.owned.title')}
          description={t('plus.owned.body')}
          isTitleStrong
          leading={<IconTile icon="check-bold" tone="accent" />}
        />
      )}
      <RestoreRow />
    </ListSection>
  );
}
