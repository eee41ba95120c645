import type { ReactNode } from 'react';
import { Controller, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { LINE_ISSUES } from '@/core/line-schema';

import { TextField, type TextFieldProps } from './text-field';

interface LineFieldProps<Input extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'ref' | 'value' | 'onChangeText' | 'errorText'
> {
  control: Control<Input, unknown, Output>;
  name: FieldPathByValue<Input, string>;
  maxCodePointCount: number;
  /** Replaces the general error text for an empty required field. */
  requiredText?: string;
}

/**
 * A form's field for a schema of core/line-schema. It subscribes to its own value, so `useForm`
 * may be called outside the `Sheet` that holds the field.
 */
export function LineField<Input extends FieldValues, Output>({
  control,
  name,
  requiredText,
  ...fieldProps
}: LineFieldProps<Input, Output>): ReactNode {
  const { t } = useTranslation();

  function getErrorText(issueMessage: string | undefined): string {
    if (issueMessage === LINE_ISSUES.required) return requiredText ?? t('fields.required');
    return t('fields.tooLong', { maxCount: fieldProps.maxCodePointCount });
  }

  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState: { error } }) => (
        <TextField
          ref={field.ref}
          value={field.value}
          onChangeText={field.onChange}
          errorText={error && getErrorText(error.message)}
          {...fieldProps}
        />
      )}
    />
  );
}
