import { LANGUAGES } from '@/core/language';

import { formatDateTime } from './format-date-time';

describe('formatDateTime', () => {
  it.each(LANGUAGES)('prints the first hour of the day as 00 in %s', (language) => {
    expect(formatDateTime('2027-01-08T00:04:20', { use24h: true, language })).toBe(
      '2027/01/08 00:04:20',
    );
  });

  it.each([
    ['en', '2027-01-08T16:42:07', 'Jan 8, 2027 4:42:07 PM'],
    ['en', '2027-12-31T00:04:20', 'Dec 31, 2027 12:04:20 AM'],
    ['en', '2027-03-04T12:00:00', 'Mar 4, 2027 12:00:00 PM'],
    ['ja', '2027-01-08T00:04:20', '2027年1月8日 午前0:04:20'],
    ['ja', '2027-01-08T12:04:20', '2027年1月8日 午後0:04:20'],
    ['zh-Hans', '2027-01-08T00:04:20', '2027年1月8日 上午0:04:20'],
    ['zh-Hans', '2027-01-08T12:04:20', '2027年1月8日 下午12:04:20'],
    ['zh-Hans', '2027-01-08T16:42:07', '2027年1月8日 下午4:42:07'],
    ['ko', '2027-01-08T09:42:07', '2027년 1월 8일 오전 9:42:07'],
  ] as const)('prints the %s locale format of %s as %s', (language, local, expected) => {
    expect(formatDateTime(local, { use24h: false, language })).toBe(expected);
  });
});
