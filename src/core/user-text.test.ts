import { countCodePoints, normalizeLine, normalizeOptionalLine } from './user-text';

describe('normalizeLine', () => {
  it.each([
    ['surrounding spaces', '  Site A\u3000', 'Site A'],
    ['pasted line breaks and tabs', 'Site\r\n\tA', 'Site A'],
    ['a no-break space', 'Site\u00a0A', 'Site A'],
    ['a byte order mark and a zero-width space', '\ufeffSite\u200b A', 'Site A'],
    ['bidirectional controls', '\u202aSite A\u202c', 'Site A'],
    ['the placeholder that dictation leaves', 'Site A\ufffc', 'Site A'],
    ['an unpaired surrogate', 'Site A\ud842', 'Site A'],
    ['decomposed kana and Hangul', 'ビル 현장'.normalize('NFD'), 'ビル 현장'],
  ])('normalizes %s', (_description, text, expectedLine) => {
    expect(normalizeLine(text)).toBe(expectedLine);
  });

  it.each([
    ['a compatibility ideograph', '\ufa19田'],
    ['full-width and enclosed characters', 'Ｂ棟 ①㈱'],
    ['a supplementary character', '𠮷田'],
    ['a joined emoji', '👷\u200d♀️'],
  ])('keeps %s', (_description, text) => {
    expect(normalizeLine(text)).toBe(text);
  });
});

it('normalizes blank optional text to null', () => {
  expect(normalizeOptionalLine(' \u200b\n')).toBeNull();
});

it('counts a surrogate pair as one code point', () => {
  expect(countCodePoints('𠮷田')).toBe(2);
});
