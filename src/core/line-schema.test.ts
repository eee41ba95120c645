import {
  createLineSchema,
  createOptionalLineSchema,
  createRequiredLineSchema,
  LINE_ISSUES,
} from './line-schema';

it('converts pasted text to one trimmed line', () => {
  expect(createLineSchema(20).parse('\u3000North\r\nDepot\u200b ')).toBe('North Depot');
});

it.each([
  ['characters outside the BMP', '𠮷𠮷𠮷'],
  ['decomposed Hangul', '물류동'.normalize('NFD')],
  ['surrounding spaces', '  abc  '],
])('accepts text at the limit with %s', (_description, text) => {
  expect(createLineSchema(3).safeParse(text).success).toBe(true);
});

it('rejects one code point over the limit', () => {
  const { error } = createLineSchema(3).safeParse('abcd');

  expect(error?.issues).toMatchObject([{ message: LINE_ISSUES.tooLong }]);
});

it('rejects a required line of invisible characters', () => {
  const { error } = createRequiredLineSchema(3).safeParse('\u3000\u200b');

  expect(error?.issues).toMatchObject([{ message: LINE_ISSUES.required }]);
});

it('converts a blank optional line to null', () => {
  expect(createOptionalLineSchema(3).parse(' ')).toBeNull();
});
