import { z } from 'zod';

const MS_PER_MINUTE = 60_000;
const LOCAL_DATE_TIME_LENGTH = 'yyyy-MM-ddTHH:mm:ss'.length;

export const photoTimeSchema = z.object({
  /** The wall-clock time where the photo was taken, as `yyyy-MM-ddTHH:mm:ss`. */
  local: z.iso.datetime({ local: true, precision: 0 }).length(LOCAL_DATE_TIME_LENGTH),
  millisecond: z.int().min(0).max(999),
  /** Null if an imported photo does not state its offset. */
  utcOffsetMinutes: z.int().nullable(),
});

/** Never converted through the phone's time zone, where the time may differ or not exist. */
export type PhotoTime = z.infer<typeof photoTimeSchema>;

export interface DateTimeFields {
  year: number;
  /** 1 to 12. */
  month: number;
  day: number;
  hour: number;
  minute: number;
  second: number;
}

export function padNumber(value: number, digitCount = 2): string {
  return String(value).padStart(digitCount, '0');
}

export function createPhotoTime(epochMs: number, utcOffsetMinutes: number): PhotoTime {
  const shiftedDate = new Date(epochMs + utcOffsetMinutes * MS_PER_MINUTE);
  return {
    local: shiftedDate.toISOString().slice(0, LOCAL_DATE_TIME_LENGTH),
    millisecond: shiftedDate.getUTCMilliseconds(),
    utcOffsetMinutes,
  };
}

/** Splits a `PhotoTime.local` value. */
export function getDateTimeFields(localDateTime: string): DateTimeFields {
  const date = new Date(`${localDateTime}Z`);
  if (Number.isNaN(date.getTime())) {
    throw new RangeError(`localDateTime=${localDateTime}, expected yyyy-MM-ddTHH:mm:ss`);
  }
  return {
    year: date.getUTCFullYear(),
    month: date.getUTCMonth() + 1,
    day: date.getUTCDate(),
    hour: date.getUTCHours(),
    minute: date.getUTCMinutes(),
    second: date.getUTCSeconds(),
  };
}

/** Returns a `PhotoTime.local` value, or null if `fields` is not a valid Gregorian date and time. */
export function createLocalDateTime(fields: DateTimeFields): string | null {
  const { year, month, day, hour, minute, second } = fields;
  const date = `${padNumber(year, 4)}-${padNumber(month)}-${padNumber(day)}`;
  const time = `${padNumber(hour)}:${padNumber(minute)}:${padNumber(second)}`;
  const result = photoTimeSchema.shape.local.safeParse(`${date}T${time}`);
  return result.success && year > 0 ? result.data : null;
}
