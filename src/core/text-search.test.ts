import { createTextFilter } from './text-search';

function filterTexts(texts: string[], query: string) {
  return createTextFilter(texts, (text) => [text])(query);
}

it.each([
  ['another case', 'North Depot', 'nORTH'],
  ['words in another order', 'North Depot', 'depot nor'],
  ['full-width letters and spaces', 'Tower B2', 'ｔｏｗｅｒ　Ｂ２'],
  ['a pasted zero-width space', 'North Depot', 'No\u200brth'],
  ['no diacritics', 'Café Łódź', 'cafe lodz'],
  ['ss for ß', 'Hauptstraße', 'strasse'],
  ['a curly apostrophe', "O'Brien", 'o’brien'],
  ['no hyphen', 'Lot B-12', 'b12'],
  ['a prolonged sound mark for a hyphen', '丸の内1-2-3', '１ー２ー３'],
  ['hiragana for katakana', 'グランドタワー', 'ぐらんど'],
  ['half-width katakana', 'グランドタワー', 'ｸﾞﾗﾝﾄﾞ'],
  ['kana that are not yet voiced or small', 'ジャンクション', 'しや'],
  ['the common form of a kanji', '髙﨑邸', '高崎'],
  ['no space in Korean', '판교 물류센터', '판교물류'],
  ['an initial consonant alone', '판교', '판ㄱ'],
  ['a consonant still attached to the previous syllable', '물류센터', '물륫'],
  ['a compound final consonant in composition', '철골', '첡'],
  ['half of a compound vowel', '과천', '고'],
])('matches a query with %s', (_description, text, query) => {
  expect(filterTexts(['Airport', text], query)).toEqual([text]);
});

it('requires every word of the query', () => {
  expect(filterTexts(['North Depot', 'North Gate'], 'north gate')).toEqual(['North Gate']);
});

it('returns every item for a blank query', () => {
  expect(filterTexts(['B', 'A'], ' ')).toEqual(['B', 'A']);
});

it('does not match a word across two texts of an item', () => {
  const filterItems = createTextFilter([['Gate', null, 'Way']], (texts) => texts);

  expect(filterItems('gateway')).toEqual([]);
});
