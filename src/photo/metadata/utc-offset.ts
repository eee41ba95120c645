import { padNumber } from '@/core/photo-time';

const MAX_OFFSET_MINUTES = 14 * 60;
const OFFSET_PATTERN = /^(?:UTC|GMT)?([+-])(\d{1,2})(?::?([0-5]\d))?$/i;
const ZERO_OFFSET_PATTERN = /^(?:Z|UTC|GMT)$/i;

/** Formats as `+09:00`. */
export function formatUtcOffset(utcOffsetMinutes: number | null): string | null {
  if (utcOffsetMinutes === null) return null;
  const minutes = Math.abs(utcOffsetMinutes);
  const sign = utcOffsetMinutes < 0 ? '-' : '+';
  return `${sign}${padNumber(Math.floor(minutes / 60))}:${padNumber(minutes % 60)}`;
}

/** Parses `+09:00`, `+0900`, `+9`, `GMT+9` and `Z` to minutes. Returns null for other text. */
export function parseUtcOffset(text: string): number | null {
  if (ZERO_OFFSET_PATTERN.test(text)) return 0;
  const match = OFFSET_PATTERN.exec(text);
  if (match === null) return null;
  const [, sign, hours, minutes = '0'] = match;
  const totalMinutes = Number(hours) * 60 + Number(minutes);
  if (totalMinutes > MAX_OFFSET_MINUTES) return null;
  return sign === '-' && totalMinutes > 0 ? -totalMinutes : totalMinutes;
}
