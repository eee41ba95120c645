import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { presetFormSchema, type PresetFields, type PresetTexts } from './preset-form-schema';

export type PresetFormState = UseFormReturn<PresetTexts, unknown, PresetFields>;

/** Without `preset`, returns the texts of an empty form. */
export function getPresetTexts(preset?: PresetFields): PresetTexts {
  return {
    name: preset?.name ?? '',
    addressOverride: preset?.addressOverride ?? '',
    note: preset?.note ?? '',
  };
}

export function usePresetForm(): PresetFormState {
  return useForm({
    resolver: zodResolver(presetFormSchema),
    mode: 'onChange',
    defaultValues: getPresetTexts(),
  });
}
