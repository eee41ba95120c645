import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { createOptionalLineSchema } from '@/core/line-schema';
import { Button } from '@/ui/button';
import { LineField } from '@/ui/line-field';
import { Footer, ScrollContent } from '@/ui/screen';
import { Sheet } from '@/ui/sheet';

import { ApplyToAllSwitch } from './apply-to-all-switch';

interface LineSheetProps {
  title: string;
  label: string;
  helperText?: string;
  initialLine: string | null;
  maxCodePointCount: number;
  photoCount: number;
  /** `line` is null for blank text. */
  onSubmit: (line: string | null, isAppliedToAll: boolean) => void;
  onClose: () => void;
}

/** Edits the address or the custom line. */
export function LineSheet({
  title,
  initialLine,
  photoCount,
  onSubmit,
  onClose,
  ...fieldProps
}: LineSheetProps): ReactNode {
  const { t } = useTranslation();
  const [isAppliedToAll, setIsAppliedToAll] = useState(false);
  const lineSchema = createOptionalLineSchema(fieldProps.maxCodePointCount);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ line: lineSchema })),
    defaultValues: { line: initialLine ?? '' },
    mode: 'onChange',
  });
  const submitForm = handleSubmit(({ line }) => onSubmit(line, isAppliedToAll));

  return (
    <Sheet title={title} hasUnsavedEdits={formState.isDirty} onClose={onClose}>
      <ScrollContent>
        <LineField
          control={control}
          name="line"
          autoFocus
          multiline
          returnKeyType="done"
          submitBehavior="blurAndSubmit"
          {...fieldProps}
        />
        <ApplyToAllSwitch
          photoCount={photoCount}
          isOn={isAppliedToAll}
          onChange={setIsAppliedToAll}
        />
      </ScrollContent>
      <Footer>
        <Button label={t('common.done')} onPress={() => void submitForm()} />
      </Footer>
    </Sheet>
  );
}
