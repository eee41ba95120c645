import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/services/services';
import { useAppStore } from '@/store/app-store';
import { addPreset, deletePreset, updatePreset, type SitePreset } from '@/store/presets';
import { updateSettings } from '@/store/settings';
import { ActionSheet } from '@/ui/action-sheet';
import { ConfirmDialog } from '@/ui/confirm-dialog';
import { useRouteSheet } from '@/ui/use-route-sheet';

import type { PresetFields } from './preset-form-schema';
import { PresetFormSheet } from './preset-form-sheet';
import { PresetListSheet } from './preset-list-sheet';

type SitesStep =
  | { name: 'list' }
  // The id exists before the form is saved, so that a double tap on Save adds one preset.
  | { name: 'add'; presetId: string }
  | { name: 'menu' | 'edit' | 'delete'; preset: SitePreset };

export function SitesScreen(): ReactNode {
  const { t } = useTranslation();
  const store = useAppStore();
  const { clock, haptics, system } = useServices();
  const { isOpen, closeSheet } = useRouteSheet();
  const [step, setStep] = useState<SitesStep>({ name: 'list' });

  function showList(): void {
    setStep({ name: 'list' });
  }

  function selectPreset(activePresetId: string | null): void {
    updateSettings(store, { activePresetId });
    haptics.playEffect('selection');
    closeSheet();
  }

  function saveNewPreset(id: string, fields: PresetFields): void {
    addPreset(store, { ...fields, id, createdAt: new Date(clock.getNowMs()).toISOString() });
    haptics.playEffect('success');
    closeSheet();
  }

  function saveEdits(id: string, fields: PresetFields): void {
    updatePreset(store, id, fields);
    haptics.playEffect('success');
    showList();
  }

  function confirmDeletion(id: string): void {
    deletePreset(store, id);
    showList();
  }

  if (!isOpen) return null;
  if (step.name === 'add') {
    return (
      <PresetFormSheet
        onSave={(fields) => saveNewPreset(step.presetId, fields)}
        onClose={showList}
      />
    );
  }
  if (step.name === 'edit') {
    return (
      <PresetFormSheet
        preset={step.preset}
        onSave={(fields) => saveEdits(step.preset.id, fields)}
        onClose={showList}
      />
    );
  }
  return (
    <>
      <PresetListSheet
        onSelect={selectPreset}
        onAdd={() => setStep({ name: 'add', presetId: system.createUuid() })}
        onOpenMenu={(preset) => setStep({ name: 'menu', preset })}
        onClose={closeSheet}
      />
      {step.name === 'menu' && (
        <ActionSheet
          title={step.preset.name}
          actions={[
            {
              icon: 'pencil-outline',
              label: t('common.edit'),
              onPress: () => setStep({ ...step, name: 'edit' }),
            },
            {
              icon: 'trash-can-outline',
              label: t('common.delete'),
              isDestructive: true,
              onPress: () => setStep({ ...step, name: 'delete' }),
            },
          ]}
          onClose={showList}
        />
      )}
      {step.name === 'delete' && (
        <ConfirmDialog
          title={t('presets.deleteTitle', { name: step.preset.name })}
          body={t('presets.deleteBody')}
          confirmLabel={t('common.delete')}
          onConfirm={() => confirmDeletion(step.preset.id)}
          onCancel={showList}
        />
      )}
    </>
  );
}
