import { createLocalDateTime, type PhotoTime } from '@/core/photo-time';

import { parseUtcOffset } from './utc-offset';

// A year outside this range comes from another calendar, such as Buddhist 2569 or Persian 1405.
const MIN_YEAR = 1800;
const MAX_YEAR = 2200;
/** The QuickTime and Unix epochs, which software writes for a timestamp of zero. */
const ZERO_DATES = ['1904-01-01T00:00:00', '1970-01-01T00:00:00'];

const MONTH_NAMES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
/** Arabic-Indic and Persian digits. The low four bits of each code point are its value. */
const EASTERN_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;
const MORNING_MARKER = /a\.? ?m\.?|午前|上午|오전/i;
const AFTERNOON_MARKER = /p\.? ?m\.?|午後|下午|오후/i;

/** `20260108T164207`, `20260108_164207` */
const COMPACT_PATTERN = /^(\d{4})(\d\d)(\d\d)[T _-]?(\d\d)(\d\d)(\d\d)/;
/** C's asctime: `Thu Jan 8 16:42:07 2026` */
const ASCTIME_PATTERN = /^[a-z]{3} ([a-z]{3}) (\d\d?) ([\d:]+) (\d{4})$/i;
/** Year, month, day and the rest. With the year last, the day and month would be ambiguous. */
const DATE_PATTERN = /^(\d{4})[:./-] ?(\d\d?)[:./-] ?(\d\d?)[T :_.,]+(.*)$/;
/** Hour, minute, second, fraction and the rest. */
const TIME_PATTERN = /^(\d\d?)[:.] ?(\d\d?)(?:[:.] ?(\d\d?)(?:[.,:](\d+))?)? *(\D.*)?$/;

/** Converts the digits after a decimal point. Returns 0 for other text. */
export function parseMillisecond(fractionDigits: string): number {
  return /^\d+$/.test(fractionDigits) ? Number(fractionDigits.padEnd(3, '0').slice(0, 3)) : 0;
}

/** Rewrites `text` with ASCII digits, the year first, separated fields and no AM or PM marker. */
function normalizeSpelling(text: string): string {
  return text
    .normalize('NFKC')
    .replace(EASTERN_DIGITS, (digit) => String(digit.charCodeAt(0) & 0xf))
    .replace(MORNING_MARKER, ' ')
    .replace(AFTERNOON_MARKER, ' ')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(COMPACT_PATTERN, '$1:$2:$3 $4:$5:$6')
    .replace(ASCTIME_PATTERN, (_, monthName: string, day: string, time: string, year: string) => {
      return `${year}:${MONTH_NAMES.indexOf(monthName.toLowerCase()) + 1}:${day} ${time}`;
    });
}

function convertTo24Hour(hour: number, text: string): number {
  // Android cameras that format with `kk` write the first hour of the same day as 24.
  if (hour === 24) return 0;
  if (hour === 12 && MORNING_MARKER.test(text)) return 0;
  return hour < 12 && AFTERNOON_MARKER.test(text) ? hour + 12 : hour;
}

/**
 * Parses an EXIF or XMP date as cameras and editors really write it. Returns null if it is blank,
 * zero, impossible, ambiguous or has no time of day.
 */
export function parseDateTime(text: string): PhotoTime | null {
  const [, year, month, day, timeText = ''] = DATE_PATTERN.exec(normalizeSpelling(text)) ?? [];
  const timeMatch = TIME_PATTERN.exec(timeText);
  if (timeMatch === null || Number(year) < MIN_YEAR || Number(year) > MAX_YEAR) return null;

  const [, hour, minute, second = '0', fractionDigits = '', suffix = ''] = timeMatch;
  const utcOffsetMinutes = parseUtcOffset(suffix);
  // An unknown word may be another language's PM.
  if (utcOffsetMinutes === null && /\p{Letter}/u.test(suffix)) return null;

  const local = createLocalDateTime({
    year: Number(year),
    month: Number(month),
    day: Number(day),
    hour: convertTo24Hour(Number(hour), text),
    minute: Number(minute),
    second: Number(second),
  });
  if (local === null || ZERO_DATES.includes(local)) return null;
  return { local, millisecond: parseMillisecond(fractionDigits), utcOffsetMinutes };
}
