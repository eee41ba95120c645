import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TEXT_LIMITS } from '@/core/user-text';
import { useServices } from '@/services/services';
import { Button } from '@/ui/button';
import { LineField } from '@/ui/line-field';
import { Footer, ScrollContent } from '@/ui/screen';
import { Sheet } from '@/ui/sheet';

import { NOTE_LIMIT, presetFormSchema, type PresetFields } from './preset-form-schema';

interface PresetFormSheetProps {
  /** Absent for a new site. */
  preset?: PresetFields;
  onSave: (fields: PresetFields) => void;
  onClose: () => void;
}

export function PresetFormSheet({ preset, onSave, onClose }: PresetFormSheetProps): ReactNode {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { control, formState, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(presetFormSchema),
    mode: 'onChange',
    defaultValues: {
      name: preset?.name ?? '',
      addressOverride: preset?.addressOverride ?? '',
      note: preset?.note ?? '',
    },
  });

  function submitForm(): void {
    void handleSubmit(onSave, () => haptics.playEffect('error'))();
  }

  return (
    <Sheet
      title={t(preset ? 'presets.editTitle' : 'presets.newTitle')}
      hasUnsavedEdits={formState.isDirty}
      onClose={onClose}
    >
      <ScrollContent>
        <LineField
          control={control}
          name="name"
          label={t('presets.name')}
          requiredText={t('presets.nameRequired')}
          maxCodePointCount={TEXT_LIMITS.siteName}
          autoFocus={!preset}
          autoCapitalize="words"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('addressOverride')}
        />
        <LineField
          control={control}
          name="addressOverride"
          label={t('presets.address')}
          placeholder={t('presets.addressFromGps')}
          helperText={t('presets.addressHelp')}
          maxCodePointCount={TEXT_LIMITS.address}
          autoCapitalize="words"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('note')}
        />
        <LineField
          control={control}
          name="note"
          label={t('presets.note')}
          placeholder={t('presets.notePlaceholder')}
          helperText={t('presets.noteHelp')}
          maxCodePointCount={NOTE_LIMIT}
          enterKeyHint="done"
          onSubmitEditing={submitForm}
        />
      </ScrollContent>
      <Footer>
        <Button label={t('presets.save')} onPress={submitForm} />
      </Footer>
    </Sheet>
  );
}
