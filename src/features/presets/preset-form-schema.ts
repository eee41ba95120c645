import { z } from 'zod';

import { createOptionalLineSchema, createRequiredLineSchema } from '@/core/line-schema';
import { TEXT_LIMITS } from '@/core/user-text';

/** In code points. Bounds an accidental paste, because every save rewrites the whole store. */
export const NOTE_LIMIT = 500;

export const presetFormSchema = z.object({
  name: createRequiredLineSchema(TEXT_LIMITS.siteName),
  addressOverride: createOptionalLineSchema(TEXT_LIMITS.address),
  note: createOptionalLineSchema(NOTE_LIMIT),
});

export type PresetTexts = z.input<typeof presetFormSchema>;
export type PresetFields = z.output<typeof presetFormSchema>;
