import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { createOptionalLineSchema } from '@/core/line-schema';
import { TEXT_LIMITS } from '@/core/user-text';
import { useServices } from '@/services/services';
import { useAppStore } from '@/store/app-store';
import { setCustomLine, useRecentCustomLines } from '@/store/recent-custom-lines';
import { useSettings } from '@/store/settings';
import { Button } from '@/ui/button';
import { LineField } from '@/ui/line-field';
import { Footer, ScrollContent } from '@/ui/screen';
import { Sheet } from '@/ui/sheet';

import { RecentLines } from './recent-lines';

const formSchema = z.object({ line: createOptionalLineSchema(TEXT_LIMITS.customLine) });

export function CustomLineSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const store = useAppStore();
  const { haptics } = useServices();
  const { customLine } = useSettings();
  const recentLines = useRecentCustomLines();
  const { control, formState, handleSubmit, setFocus, setValue } = useForm({
    resolver: zodResolver(formSchema),
    mode: 'onChange',
    defaultValues: { line: customLine ?? '' },
  });
  const hasText = useWatch({ control, name: 'line' }) !== '';

  function applyLine(line: string | null): void {
    setCustomLine(store, line);
    haptics.playEffect('selection');
    onClose();
  }

  function submitForm(): void {
    void handleSubmit(
      ({ line }) => applyLine(line),
      () => haptics.playEffect('error'),
    )();
  }

  function clearField(): void {
    setValue('line', '', { shouldDirty: true, shouldValidate: true });
    setFocus('line');
  }

  return (
    <Sheet title={t('customLine.title')} hasUnsavedEdits={formState.isDirty} onClose={onClose}>
      <ScrollContent>
        <LineField
          control={control}
          name="line"
          label={t('customLine.field')}
          placeholder={t('customLine.placeholder')}
          helperText={t('customLine.help')}
          maxCodePointCount={TEXT_LIMITS.customLine}
          // The keyboard would cover the recent lines.
          autoFocus={recentLines.length === 0}
          enterKeyHint="done"
          onSubmitEditing={submitForm}
          trailing={
            hasText && <Button variant="plain" label={t('customLine.clear')} onPress={clearField} />
          }
        />
        {recentLines.length > 0 && (
          <RecentLines lines={recentLines} activeLine={customLine} onSelect={applyLine} />
        )}
      </ScrollContent>
      <Footer>
        <Button label={t('common.done')} onPress={submitForm} />
      </Footer>
    </Sheet>
  );
}
