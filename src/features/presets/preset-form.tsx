import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TEXT_LIMITS } from '@/core/user-text';
import { useServices } from '@/services/services';
import { Button } from '@/ui/button';
import { LineField } from '@/ui/line-field';
import { Footer, ScrollContent } from '@/ui/screen';

import { NOTE_LIMIT, type PresetFields } from './preset-form-schema';
import type { PresetFormState } from './use-preset-form';

interface PresetFormProps {
  form: PresetFormState;
  onSave: (fields: PresetFields) => void;
}

export function PresetForm({ form, onSave }: PresetFormProps): ReactNode {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { control, formState, handleSubmit, setFocus } = form;

  function submitForm(): void {
    void handleSubmit(onSave, () => haptics.playEffect('error'))();
  }

  return (
    <>
      <ScrollContent>
        <LineField
          control={control}
          name="name"
          label={t('presets.name')}
          requiredText={t('presets.nameRequired')}
          maxCodePointCount={TEXT_LIMITS.siteName}
          autoFocus={formState.defaultValues?.name === ''}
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
    </>
  );
}
