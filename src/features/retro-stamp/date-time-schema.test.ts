import {
  createDateTimeSchema,
  createDateTimeTexts,
  getLatestDateTime,
  type DateTimeTexts,
} from './date-time-schema';

const NOW = '2027-01-08T16:42:07';

function parseFields(changes: Partial<DateTimeTexts>, localDateTime = '2026-09-14T18:05:31') {
  return createDateTimeSchema(NOW).safeParse({ ...createDateTimeTexts(localDateTime), ...changes });
}

it.each([
  ['full-width digits', { year: '２０２５', hour: '０７' }, '2025-09-14T07:05:31'],
  ['single digits and spaces', { month: ' 1', day: '2\u3000' }, '2026-01-02T18:05:31'],
  ['blank seconds', { second: '' }, '2026-09-14T18:05:00'],
  ['a leap day', { year: '2024', month: '2', day: '29' }, '2024-02-29T18:05:31'],
  ['the current second', createDateTimeTexts(NOW), NOW],
])('accepts %s', (_description, changes, localDateTime) => {
  expect(parseFields(changes).data).toEqual({ localDateTime });
});

it.each([
  ['year', '26'],
  ['month', '13'],
  ['day', '0'],
  ['day', '030'],
  ['hour', '24'],
  ['hour', ''],
  ['minute', '1e1'],
  ['second', '60'],
])('rejects %s "%s"', (name, text) => {
  expect(parseFields({ [name]: text }).error?.issues).toMatchObject([
    { path: [name], message: name },
  ]);
});

it('rejects a day that the month does not have', () => {
  expect(parseFields({ month: '2', day: '29' }).error?.issues).toMatchObject([
    { path: ['day'], message: 'dayNotInMonth' },
  ]);
});

it.each([
  ['year', '2028'],
  ['day', '9'],
  ['second', '8'],
])('reports a future %s at that field', (name, text) => {
  expect(parseFields({ [name]: text }, NOW).error?.issues).toMatchObject([
    { path: [name], message: 'future' },
  ]);
});

it("allows the current time of a photo's zone that is ahead of the phone's", () => {
  const clock = { getNowMs: () => Date.parse(`${NOW}-08:00`), getUtcOffsetMinutes: () => -480 };
  const tokyoTime = { local: '2027-01-09T08:00:00', millisecond: 0, utcOffsetMinutes: 540 };

  expect(getLatestDateTime(clock, tokyoTime)).toBe('2027-01-09T09:42:07');
});
