import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { canUseFormat } from '@/entitlement/tier-policy';
import { useCapabilities, useEffectiveSettings } from '@/entitlement/use-tier';
import { STAMP_FORMATS } from '@/stamp/stamp-options';
import { LinkRow } from '@/ui/link-row';
import { ListSection } from '@/ui/list-section';
import { OptionRow } from '@/ui/option-row';

import { LockedRow } from './locked-row';
import { useChangeSettings } from './use-change-settings';

export function FormatSection(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const capabilities = useCapabilities();
  const settings = useEffectiveSettings();
  const changeSettings = useChangeSettings();

  return (
    <ListSection title={t('settings.format')} footnote={t('settings.formatFootnote')}>
      {STAMP_FORMATS.map((format) =>
        canUseFormat(format, capabilities) ? (
          <OptionRow
            key={format}
            title={t(`settings.formats.${format}`)}
            isSelected={format === settings.format}
            onPress={() => changeSettings({ format })}
          />
        ) : (
          <LockedRow key={format} title={t(`settings.formats.${format}`)} />
        ),
      )}
      {capabilities.canUseCustomLine ? (
        <LinkRow
          title={t('settings.customLine')}
          description={settings.customLine ?? t('common.none')}
          onPress={() => router.navigate('/custom-line')}
        />
      ) : (
        <LockedRow title={t('settings.customLine')} next="custom-line" />
      )}
    </ListSection>
  );
}
