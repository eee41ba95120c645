import { z } from 'zod';

import {
  createLocalDateTime,
  createPhotoTime,
  getDateTimeFields,
  padNumber,
  type DateTimeFields,
  type PhotoTime,
} from '@/core/photo-time';
import type { Clock } from '@/services/clock';

export type DateTimeFieldName = keyof DateTimeFields;
export type DateTimeTexts = Record<DateTimeFieldName, string>;

/** Most significant first. */
export const FIELD_NAMES = ['year', 'month', 'day', 'hour', 'minute', 'second'] as const;

/** The issue messages of the schema. The editor translates them. */
export const DATE_TIME_ISSUES = [...FIELD_NAMES, 'dayNotInMonth', 'future'] as const;

export const MIN_YEAR = 1900;

export function getDigitCount(name: DateTimeFieldName): number {
  return name === 'year' ? 4 : 2;
}

export function createDateTimeTexts(localDateTime: string | null): DateTimeTexts {
  if (localDateTime === null) {
    return { year: '', month: '', day: '', hour: '', minute: '', second: '' };
  }
  const { year, month, day, hour, minute, second } = getDateTimeFields(localDateTime);
  return {
    year: padNumber(year, 4),
    month: padNumber(month),
    day: padNumber(day),
    hour: padNumber(hour),
    minute: padNumber(minute),
    second: padNumber(second),
  };
}

/** Returns the current time in the phone's time zone or in the photo's, whichever is later. */
export function getLatestDateTime(clock: Clock, photoTime: PhotoTime | null): string {
  const nowMs = clock.getNowMs();
  const phoneOffsetMinutes = clock.getUtcOffsetMinutes(nowMs);
  const photoOffsetMinutes = photoTime?.utcOffsetMinutes ?? phoneOffsetMinutes;
  return createPhotoTime(nowMs, Math.max(phoneOffsetMinutes, photoOffsetMinutes)).local;
}

function createNumberSchema(
  name: DateTimeFieldName,
  min: number,
  max: number,
): z.ZodType<number, string> {
  return (
    z
      .string()
      // NFKC converts the full-width digits of Japanese and Chinese keyboards.
      .normalize('NFKC')
      .trim()
      // With a stray digit, `03` must not be read as 30.
      .regex(new RegExp(`^\\d{1,${getDigitCount(name)}}$`), name)
      .transform(Number)
      .pipe(z.number(name).min(min, name).max(max, name))
  );
}

const fieldsSchema = z.object({
  year: createNumberSchema('year', MIN_YEAR, 9999),
  month: createNumberSchema('month', 1, 12),
  day: createNumberSchema('day', 1, 31),
  hour: createNumberSchema('hour', 0, 23),
  minute: createNumberSchema('minute', 0, 59),
  second: z
    .string()
    .transform((text) => (text.trim() === '' ? '0' : text))
    .pipe(createNumberSchema('second', 0, 59)),
});

/** Converts the editor's fields to a `PhotoTime.local` value that is not after `latestDateTime`. */
export function createDateTimeSchema(
  latestDateTime: string,
): z.ZodType<{ localDateTime: string }, DateTimeTexts> {
  const latestFields = getDateTimeFields(latestDateTime);
  return fieldsSchema
    .superRefine((fields, context) => {
      const differingName = FIELD_NAMES.find((name) => fields[name] !== latestFields[name]);
      if (differingName !== undefined && fields[differingName] > latestFields[differingName]) {
        context.addIssue({ code: 'custom', path: [differingName], message: 'future' });
      }
    })
    .transform(createLocalDateTime)
    .refine((localDateTime) => localDateTime !== null, { path: ['day'], error: 'dayNotInMonth' })
    .transform((localDateTime) => ({ localDateTime }));
}
