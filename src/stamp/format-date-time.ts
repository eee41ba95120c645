import type { Language } from '@/core/language';
import { type DateTimeFields, getDateTimeFields, padNumber } from '@/core/photo-time';

import type { StampOptions } from './stamp-options';

const ENGLISH_MONTH_NAMES = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

function format24Hour({ year, month, day, hour, minute, second }: DateTimeFields): string {
  const date = `${padNumber(year, 4)}/${padNumber(month)}/${padNumber(day)}`;
  return `${date} ${padNumber(hour)}:${padNumber(minute)}:${padNumber(second)}`;
}

function format12Hour(fields: DateTimeFields, language: Language): string {
  const { year, month, day, hour, minute, second } = fields;
  const isMorning = hour < 12;
  const minutesAndSeconds = `${padNumber(minute)}:${padNumber(second)}`;
  const time = `${hour % 12 || 12}:${minutesAndSeconds}`;
  switch (language) {
    case 'en':
      return `${ENGLISH_MONTH_NAMES[month - 1] ?? month} ${day}, ${year} ${time} ${isMorning ? 'AM' : 'PM'}`;
    case 'ja':
      // Japanese counts the hours of each half day from 0 to 11.
      return `${year}年${month}月${day}日 ${isMorning ? '午前' : '午後'}${hour % 12}:${minutesAndSeconds}`;
    case 'zh-Hans':
      // Many readers take 上午12 for noon, so the day starts at 上午0.
      return `${year}年${month}月${day}日 ${isMorning ? `上午${hour}:${minutesAndSeconds}` : `下午${time}`}`;
    case 'ko':
      return `${year}년 ${month}월 ${day}일 ${isMorning ? '오전' : '오후'} ${time}`;
  }
}

/**
 * Formats a `PhotoTime.local` value. The patterns are fixed, because Intl follows the phone's
 * calendar, digits and time zone, and on iOS prints midnight as hour 24.
 */
export function formatDateTime(
  localDateTime: string,
  { use24h, language }: Pick<StampOptions, 'use24h' | 'language'>,
): string {
  const fields = getDateTimeFields(localDateTime);
  return use24h ? format24Hour(fields) : format12Hour(fields, language);
}
