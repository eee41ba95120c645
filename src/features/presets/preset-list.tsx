import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { canAddPreset, getSelectablePresets } from '@/entitlement/tier-policy';
import { useActivePreset, useCapabilities } from '@/entitlement/use-tier';
import { getPresetSearchTexts, usePresets, type SitePreset } from '@/store/presets';
import { Button } from '@/ui/button';
import { OptionRow } from '@/ui/option-row';
import { Footer } from '@/ui/screen';
import { MIN_SEARCHABLE_ITEM_COUNT, SearchableList } from '@/ui/searchable-list';
import { Text } from '@/ui/text';
import { SPACING } from '@/ui/theme';

import { EmptyPresets } from './empty-presets';
import { PresetRow } from './preset-row';
import { useRunAfterUpgrade } from './use-run-after-upgrade';

/** In a long list the active preset, which may be the last of hundreds, comes first. */
function orderPresets(presets: SitePreset[], activePresetId: string | null): SitePreset[] {
  if (presets.length < MIN_SEARCHABLE_ITEM_COUNT) return presets;
  return [
    ...presets.filter(({ id }) => id === activePresetId),
    ...presets.filter(({ id }) => id !== activePresetId),
  ];
}

interface PresetListProps {
  /** Null selects None. */
  onSelect: (presetId: string | null) => void;
  onAdd: () => void;
  onOpenMenu: (preset: SitePreset) => void;
}

export function PresetList({ onSelect, onAdd, onOpenMenu }: PresetListProps): ReactNode {
  const { t } = useTranslation();
  const presets = usePresets();
  const capabilities = useCapabilities();
  const activePresetId = useActivePreset()?.id ?? null;
  const runAfterUpgrade = useRunAfterUpgrade();
  const items = useMemo(() => orderPresets(presets, activePresetId), [presets, activePresetId]);
  const selectablePresets = getSelectablePresets(presets, capabilities);
  const hasLockedPresets = selectablePresets.length < presets.length;
  const canAdd = canAddPreset(presets, capabilities);

  function renderRow(preset: SitePreset): ReactNode {
    const isLocked = !selectablePresets.includes(preset);
    const selectPreset = (): void => onSelect(preset.id);
    return (
      <PresetRow
        preset={preset}
        isActive={preset.id === activePresetId}
        isLocked={isLocked}
        onPress={isLocked ? () => runAfterUpgrade(selectPreset) : selectPreset}
        onOpenMenu={() => onOpenMenu(preset)}
      />
    );
  }

  return (
    <>
      {presets.length === 0 ? (
        <EmptyPresets />
      ) : (
        <SearchableList
          items={items}
          getSearchTexts={getPresetSearchTexts}
          searchLabel={t('presets.search')}
          renderRow={renderRow}
          leadingRow={
            <OptionRow
              icon="map-marker-off-outline"
              title={t('common.none')}
              description={t('presets.noneDescription')}
              isSelected={activePresetId === null}
              isTitleStrong={activePresetId === null}
              onPress={() => onSelect(null)}
            />
          }
          footer={
            !canAdd && (
              <Text variant="caption" color="muted" style={styles.footnote}>
                {t(hasLockedPresets ? 'presets.lockedSites' : 'presets.freeLimit')}
              </Text>
            )
          }
        />
      )}
      <Footer>
        <Button
          icon={canAdd ? 'plus' : 'lock-outline'}
          label={t('presets.add')}
          onPress={canAdd ? onAdd : () => runAfterUpgrade(onAdd)}
        />
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({
  footnote: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
});
