import { createLocalDateTime, type PhotoTime } from '@/core/photo-time';

import { parseUtcOffset } from './utc-offset';

// A year outside this range comes from another calendar, such as Buddhist 2569 or Persian 1405.
const MIN_YEAR = 1800;
const MAX_YEAR = 2200;
/** Timestamp zero of QuickTime and Unix in any time zone, and a constant of some Android cameras. */
const PLACEHOLDER_PATTERN = /^(?:1903-12-31|1904-01-01|1969-12-31|1970-01-01|2002-12-08T12:00:00)/;

const MONTH_NAMES =
  'january february march april may june july august september october november december'.split(
    ' ',
  );
/** Arabic-Indic and Persian digits. The low four bits of each code point are its value. */
const EASTERN_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;
const MORNING_MARKER = /a\.? ?m\.?|午前|上午|오전/i;
const AFTERNOON_MARKER = /p\.? ?m\.?|午後|下午|오후/i;
const WEEKDAY_PREFIX = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*,? /i;
/** `JST`, `CEST`. An abbreviation can stand for several offsets, so it gives none. */
const ZONE_ABBREVIATION_SUFFIX = / (?!GMT)[A-Z]{2,3}T$/;
/** The Chinese, Japanese and Korean units of year, month, hour and minute. */
const INNER_CJK_UNITS = /[年月時时分년월시분]/g;
/** Those of day and second. */
const FINAL_CJK_UNITS = /[日秒일초]/g;

/** `20260108T164207`, `20260108_164207` */
const COMPACT_PATTERN = /^(\d{4})(\d\d)(\d\d)[T _-]?(\d\d)(\d\d)(\d\d)/;
/** `2026-01-08-16-42-07` */
const HYPHENATED_PATTERN = /^(\d{4})-(\d\d)-(\d\d)[T _-](\d\d)-(\d\d)-(\d\d)/;
/** C's asctime: `Jan 8 16:42:07 2026` */
const ASCTIME_PATTERN = /^([a-z]{3} \d\d?) (\d\d?:.+) (\d{4})$/i;
/** `January 8, 2026` */
const MONTH_DAY_PATTERN = /^([a-z]{3,}) (\d\d?),? /i;
/** `8 January 2026` */
const DAY_MONTH_PATTERN = /^(\d\d?) ([a-z]{3,}) (\d{4})(?: at)?/i;
/** `25/01/2026`, `1/25/2026` */
const YEAR_LAST_PATTERN = /^(\d\d?)[:./-](\d\d?)[:./-](\d{4})/;
/** Year, month, day and the rest. */
const DATE_PATTERN = /^(\d{4})[:./-] ?(\d\d?)[:./-] ?(\d\d?)[T :_.,]+(.*)$/;
/** Hour, minute, second, fraction and the rest. */
const TIME_PATTERN = /^(\d\d?)[:.] ?(\d\d?)(?:[:.] ?(\d\d?)(?:[.,:](\d+))?)? *(\D.*)?$/;

/** Converts the digits after a decimal point. Returns 0 for other text. */
export function parseMillisecond(fractionDigits: string): number {
  return /^\d+$/.test(fractionDigits) ? Number(fractionDigits.padEnd(3, '0').slice(0, 3)) : 0;
}

/** Rewrites `text` with ASCII digits and separators, and without an AM or PM marker. */
function normalizeCharacters(text: string): string {
  return text
    .normalize('NFKC')
    .replace(EASTERN_DIGITS, (digit) => String(digit.charCodeAt(0) & 0xf))
    .replace(MORNING_MARKER, ' ')
    .replace(AFTERNOON_MARKER, ' ')
    .replace(INNER_CJK_UNITS, ':')
    .replace(FINAL_CJK_UNITS, ' ')
    .replace(/\s+/g, ' ')
    .trim();
}

function reorderNamedMonth(_date: string, day: string, monthName: string, year: string): string {
  const monthIndex = MONTH_NAMES.findIndex((name) => name.startsWith(monthName.toLowerCase()));
  return `${year}:${monthIndex + 1}:${day}`;
}

/** Returns `date` unchanged if either of two different numbers can be the month. */
function reorderYearLast(date: string, first: string, second: string, year: string): string {
  const month = Math.min(Number(first), Number(second));
  const day = Math.max(Number(first), Number(second));
  return day > 12 || day === month ? `${year}:${month}:${day}` : date;
}

/** Rewrites `text` as separated numbers, with the year first. */
function normalizeFields(text: string): string {
  return text
    .replace(COMPACT_PATTERN, '$1:$2:$3 $4:$5:$6')
    .replace(HYPHENATED_PATTERN, '$1:$2:$3 $4:$5:$6')
    .replace(WEEKDAY_PREFIX, '')
    .replace(ASCTIME_PATTERN, '$1 $3 $2')
    .replace(MONTH_DAY_PATTERN, '$2 $1 ')
    .replace(DAY_MONTH_PATTERN, reorderNamedMonth)
    .replace(YEAR_LAST_PATTERN, reorderYearLast)
    .replace(ZONE_ABBREVIATION_SUFFIX, '');
}

function convertTo24Hour(hour: number, text: string): number {
  // Android cameras that format with `kk` write the first hour of the same day as 24.
  if (hour === 24) return 0;
  if (hour === 12 && MORNING_MARKER.test(text)) return 0;
  return hour < 12 && AFTERNOON_MARKER.test(text) ? hour + 12 : hour;
}

/**
 * Parses an EXIF or XMP date as cameras and editors really write it. Returns null if it is blank,
 * a placeholder, impossible, ambiguous or has no time of day.
 */
export function parseDateTime(text: string): PhotoTime | null {
  const normalizedText = normalizeFields(normalizeCharacters(text));
  const [, year, month, day, timeText = ''] = DATE_PATTERN.exec(normalizedText) ?? [];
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
  if (local === null || PLACEHOLDER_PATTERN.test(local)) return null;
  return { local, millisecond: parseMillisecond(fractionDigits), utcOffsetMinutes };
}
