import { createLocalDateTime, createPhotoTime, getDateTimeFields } from './photo-time';

const LEAP_DAY = { year: 2024, month: 2, day: 29, hour: 0, minute: 4, second: 20 };

it('applies the UTC offset across a change of year', () => {
  expect(createPhotoTime(Date.parse('2026-12-31T18:30:00.999Z'), 345)).toEqual({
    local: '2027-01-01T00:15:00',
    millisecond: 999,
    utcOffsetMinutes: 345,
  });
});

it('splits a local date and time into its fields', () => {
  expect(getDateTimeFields('2024-02-29T00:04:20')).toEqual(LEAP_DAY);
});

it('joins valid fields', () => {
  expect(createLocalDateTime(LEAP_DAY)).toBe('2024-02-29T00:04:20');
});

it.each([{ year: 2023 }, { year: 0 }, { month: 13 }, { day: 0 }, { hour: 24 }, { second: 60 }])(
  'rejects a leap day with %j',
  (changes) => {
    expect(createLocalDateTime({ ...LEAP_DAY, ...changes })).toBeNull();
  },
);
