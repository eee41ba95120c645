import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getPresetSearchTexts, usePresets, type SitePreset } from '@/store/presets';
import { Button } from '@/ui/button';
import { OptionRow } from '@/ui/option-row';
import { Footer } from '@/ui/screen';
import { SearchableList } from '@/ui/searchable-list';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';

import { ApplyToAllSwitch } from './apply-to-all-switch';

interface SiteSheetProps {
  initialSite: SitePreset | null;
  photoCount: number;
  onSubmit: (site: SitePreset | null, isAppliedToAll: boolean) => void;
  onClose: () => void;
}

/** Chooses a site for imported photos. The camera's active site does not change. */
export function SiteSheet({
  initialSite,
  photoCount,
  onSubmit,
  onClose,
}: SiteSheetProps): ReactNode {
  const { t } = useTranslation();
  const presets = usePresets();
  const [site, setSite] = useState(initialSite);
  const [isAppliedToAll, setIsAppliedToAll] = useState(false);

  return (
    <Sheet
      title={t('retroStamp.site')}
      hasUnsavedEdits={site?.id !== initialSite?.id}
      onClose={onClose}
    >
      <SearchableList
        items={presets}
        getSearchTexts={getPresetSearchTexts}
        searchLabel={t('presets.search')}
        leadingRow={
          <OptionRow
            icon="map-marker-off-outline"
            title={t('common.none')}
            isSelected={site === null}
            onPress={() => setSite(null)}
          />
        }
        renderRow={(preset) => (
          <OptionRow
            icon="map-marker-outline"
            title={preset.name}
            description={preset.addressOverride ?? undefined}
            maxLineCount={2}
            isSelected={site?.id === preset.id}
            onPress={() => setSite(preset)}
          />
        )}
      />
      <Footer>
        {presets.length === 0 ? (
          <Text variant="caption" color="muted" isCentered>
            {t('retroStamp.noSites')}
          </Text>
        ) : (
          <ApplyToAllSwitch
            photoCount={photoCount}
            isOn={isAppliedToAll}
            onChange={setIsAppliedToAll}
          />
        )}
        <Button label={t('common.done')} onPress={() => onSubmit(site, isAppliedToAll)} />
      </Footer>
    </Sheet>
  );
}
