import { tzOffset } from '@date-fns/tz';
import { getCalendars } from 'expo-localization';

import type { Clock } from '@/services/clock';

function getUtcOffsetMinutes(epochMs: number): number {
  const date = new Date(epochMs);
  // Hermes keeps the old offset in Date after a time zone change, so the zone is read each time.
  const { timeZone } = getCalendars()[0];
  const offsetMinutes = timeZone === null ? NaN : tzOffset(timeZone, date);
  // tzOffset returns NaN for a zone name that Intl rejects, as reported for Asia/Kolkata on iOS.
  return Number.isNaN(offsetMinutes) ? -date.getTimezoneOffset() : offsetMinutes;
}

export const clock: Clock = { getNowMs: () => Date.now(), getUtcOffsetMinutes };
