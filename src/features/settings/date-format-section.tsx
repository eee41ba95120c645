import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useEffectiveSettings } from '@/entitlement/use-tier';
import { useLocale } from '@/services/locale-context';
import { useCurrentPhotoTime } from '@/services/use-current-photo-time';
import { formatDateTime } from '@/stamp/format-date-time';
import { ListSection } from '@/ui/list-section';
import { OptionRow } from '@/ui/option-row';

import { useChangeSettings } from './use-change-settings';

export function DateFormatSection(): ReactNode {
  const { t } = useTranslation();
  const { language } = useLocale();
  const settings = useEffectiveSettings();
  const changeSettings = useChangeSettings();
  const exampleTime = useCurrentPhotoTime(false);

  return (
    <ListSection title={t('settings.dateFormat')}>
      {[true, false].map((use24h) => (
        <OptionRow
          key={String(use24h)}
          title={t(use24h ? 'settings.dateFormat24h' : 'settings.dateFormatLocale')}
          description={formatDateTime(exampleTime.local, { use24h, language })}
          isSelected={use24h === settings.use24h}
          onPress={() => changeSettings({ use24h })}
        />
      ))}
    </ListSection>
  );
}
