import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useActivePreset } from '@/entitlement/use-tier';
import { useServices } from '@/services/services';
import { useAppStore } from '@/store/app-store';
import { addPreset, deletePreset, updatePreset, type SitePreset } from '@/store/presets';
import { updateSettings } from '@/store/settings';
import { ActionSheet } from '@/ui/action-sheet';
import { ConfirmDialog } from '@/ui/confirm-dialog';
import { Sheet } from '@/ui/sheet';
import { useRouteSheet } from '@/ui/use-route-sheet';

import { PresetForm } from './preset-form';
import type { PresetFields } from './preset-form-schema';
import { PresetList } from './preset-list';
import { getPresetTexts, usePresetForm } from './use-preset-form';

type SitesStep =
  | { name: 'list' }
  // A new preset gets its id when the form opens, so that a double tap on Save adds it once.
  | { name: 'add' | 'edit'; presetId: string }
  | { name: 'menu' | 'delete'; preset: SitePreset };

export function SitesScreen(): ReactNode {
  const { t } = useTranslation();
  const store = useAppStore();
  const { clock, haptics, system } = useServices();
  const activePreset = useActivePreset();
  const { isOpen, closeSheet } = useRouteSheet();
  const [step, setStep] = useState<SitesStep>({ name: 'list' });
  const form = usePresetForm();
  const isFormStep = step.name === 'add' || step.name === 'edit';

  function showList(): void {
    setStep({ name: 'list' });
  }

  function showAddForm(): void {
    form.reset(getPresetTexts());
    setStep({ name: 'add', presetId: system.createUuid() });
  }

  function showEditForm(preset: SitePreset): void {
    form.reset(getPresetTexts(preset));
    setStep({ name: 'edit', presetId: preset.id });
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
    // A locked active preset reads as None, and must not return to the stamp if this unlocks it.
    if (activePreset === null) updateSettings(store, { activePresetId: null });
    deletePreset(store, id);
    showList();
  }

  if (!isOpen) return null;
  return (
    <>
      {/* The list and the form share a sheet, which thus keeps tracking an open keyboard. */}
      <Sheet
        title={t(isFormStep ? `presets.${step.name}Title` : 'presets.title')}
        hasUnsavedEdits={form.formState.isDirty && isFormStep}
        onClose={isFormStep ? showList : closeSheet}
      >
        {step.name === 'add' && (
          <PresetForm form={form} onSave={(fields) => saveNewPreset(step.presetId, fields)} />
        )}
        {step.name === 'edit' && (
          <PresetForm form={form} onSave={(fields) => saveEdits(step.presetId, fields)} />
        )}
        {!isFormStep && (
          <PresetList
            onSelect={selectPreset}
            onAdd={showAddForm}
            onOpenMenu={(preset) => setStep({ name: 'menu', preset })}
          />
        )}
      </Sheet>
      {step.name === 'menu' && (
        <ActionSheet
          title={step.preset.name}
          actions={[
            {
              icon: 'pencil-outline',
              label: t('common.edit'),
              onPress: () => showEditForm(step.preset),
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
