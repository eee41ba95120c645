import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ENCODING_OPTIONS, PHOTO_QUALITIES } from '@/core/photo-quality';
import { useEffectiveSettings } from '@/entitlement/use-tier';
import { ListSection } from '@/ui/list-section';
import { OptionRow } from '@/ui/option-row';

import { useChangeSettings } from './use-change-settings';

export function QualitySection(): ReactNode {
  const { t } = useTranslation();
  const settings = useEffectiveSettings();
  const changeSettings = useChangeSettings();

  return (
    <ListSection title={t('settings.quality')}>
      {PHOTO_QUALITIES.map((quality) => (
        <OptionRow
          key={quality}
          title={t(`settings.qualities.${quality}`)}
          description={t(`settings.qualityDescriptions.${quality}`, {
            longEdgePx: ENCODING_OPTIONS[quality].maxLongEdgePx,
          })}
          isSelected={quality === settings.quality}
          onPress={() => changeSettings({ quality })}
        />
      ))}
    </ListSection>
  );
}
