import { z } from 'zod';

import { countCodePoints, normalizeLine } from './user-text';

/** The issue messages of the schemas below. `LineField` translates them. */
export const LINE_ISSUES = { required: 'required', tooLong: 'tooLong' } as const;

/** Normalizes typed text to one line, possibly empty, and limits that line's length. */
export function createLineSchema(maxCodePointCount: number): z.ZodString {
  return z
    .string()
    .overwrite(normalizeLine)
    .refine((line) => countCodePoints(line) <= maxCodePointCount, LINE_ISSUES.tooLong);
}

export function createRequiredLineSchema(maxCodePointCount: number): z.ZodString {
  return createLineSchema(maxCodePointCount).min(1, LINE_ISSUES.required);
}

/** Blank text gives null. */
export function createOptionalLineSchema(
  maxCodePointCount: number,
): z.ZodType<string | null, string> {
  return createLineSchema(maxCodePointCount).transform((line) => (line === '' ? null : line));
}
