import { parseDateTime } from './parse-date-time';

describe('parseDateTime', () => {
  it.each([
    '2026:01:08 16:42:07',
    '2026-01-08 16:42:07',
    '2026/01/08 16:42:07',
    '2026.01.08  16.42.07',
    '2026-01-08T16:42:07',
    '2026:01:08:16:42:07',
    '2026:1:8 16:42:7',
    '2026: 1: 8 16:42: 7',
    ' 2026:01:08 16:42:07\n',
    '20260108T164207',
    '20260108_164207',
    'Thu Jan  8 16:42:07 2026',
    'Jan 8, 2026 at 4:42:07 PM',
    'Thursday, 8 January 2026 16:42:07',
    '2026-01-08-16-42-07',
    '2026:01:08 16:42:07 JST',
    '2026年01月08日 16時42分07秒',
    '2026년 1월 8일 오후 4:42:07',
    '2026:01:08 4:42:07 PM',
    '2026:01:08 04:42:07\u202fp. m.',
    '2026:01:08 04:42:07下午',
    '2026:01:08 16:42:07下午',
    '2026. 1. 8. 오후 4:42:07',
    '٢٠٢٦:٠١:٠٨ ١٦:٤٢:٠٧',
    '۲۰۲۶:۰۱:۰۸ ۱۶:۴۲:۰۷',
    '２０２６：０１：０８ １６：４２：０７',
  ])('reads %j', (text) => {
    expect(parseDateTime(text)).toEqual({
      local: '2026-01-08T16:42:07',
      millisecond: 0,
      utcOffsetMinutes: null,
    });
  });

  it.each(['2026:01:08 24:04:20', '2026:01:08 12:04:20 AM'])(
    'reads %s as hour 00 of the same date',
    (text) => {
      expect(parseDateTime(text)?.local).toBe('2026-01-08T00:04:20');
    },
  );

  it.each(['25/01/2026 16:42:07', '25.01.2026, 16:42:07', '1/25/2026 4:42:07 PM'])(
    'reads %s, in which only one number can be the month',
    (text) => {
      expect(parseDateTime(text)?.local).toBe('2026-01-25T16:42:07');
    },
  );

  it('reads an offset that precedes the year', () => {
    expect(parseDateTime('Thu Jan 08 16:42:07 GMT+09:00 2026')?.utcOffsetMinutes).toBe(540);
  });

  it('reads a time without seconds, which XMP allows', () => {
    expect(parseDateTime('2026-01-08T16:42+01:00')?.local).toBe('2026-01-08T16:42:00');
  });

  it.each([
    ['Z', 0],
    [' UTC', 0],
    ['-00:00', 0],
    ['+05:45', 345],
    ['-03:30', -210],
    ['+0900', 540],
    [' GMT+9', 540],
    ['+99:00', null],
  ])(
    'keeps the wall-clock time and reads the offset %j as %s minutes',
    (suffix, utcOffsetMinutes) => {
      expect(parseDateTime(`2026-01-08T16:42:07${suffix}`)).toMatchObject({
        local: '2026-01-08T16:42:07',
        utcOffsetMinutes,
      });
    },
  );

  it.each([
    ['5', 500],
    ['05', 50],
    ['999999', 999],
  ])('reads the fraction .%s as %i ms', (digits, expected) => {
    expect(parseDateTime(`2026-01-08T16:42:07.${digits}+01:00`)?.millisecond).toBe(expected);
  });

  it.each([
    ['empty', ''],
    ['blank', '    :  :     :  :  '],
    ['zero', '0000:00:00 00:00:00'],
    ['the Unix epoch', '1970:01:01 00:00:00'],
    ['the Unix epoch in Tokyo', '1970:01:01 09:00:00'],
    ['the Unix epoch in Los Angeles', '1969:12:31 16:00:00'],
    ['the constant of some Android cameras', '2002:12:08 12:00:00'],
    ['not in the calendar', '2026:02:30 10:00:00'],
    ['not on the clock', '2026:01:08 25:00:00'],
    ['without a time', '2026-01-08'],
    ['without a time but with an offset', '2026-01-08-05:00'],
    ['ambiguous', '01/08/2026 16:42:07'],
    ['in the Buddhist calendar', '2569:01:08 16:42:07'],
    ['in the Persian calendar', '1404:10:18 16:42:07'],
    ['followed by an unknown day period', '2026:01:08 04:42:07 CH'],
  ])('returns null for a date that is %s', (_, text) => {
    expect(parseDateTime(text)).toBeNull();
  });
});
