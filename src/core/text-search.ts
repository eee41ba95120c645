import { normalizeLine } from './user-text';

const KATAKANA = /[ァ-ヶ]/g;
const KATAKANA_TO_HIRAGANA_OFFSET = -0x60;

// Spaces, punctuation, Latin diacritics and kana voicing marks. The prolonged sound mark and the
// minus sign are included because a Japanese keyboard types them in place of a hyphen.
const IGNORED_CHARACTERS = /[\u0300-\u036f]|[\u3099-\u309a]|[\s\p{Punctuation}ー−]/gu;

/** `from:to` pairs for the equivalences that Unicode decomposition does not give. */
const REPLACEMENT_PAIRS = [
  'æ:ae đ:d ı:i ł:l ø:o œ:oe ß:ss ς:σ',
  // A flick keyboard types the large kana first and then makes it small.
  'ぁ:あ ぃ:い ぅ:う ぇ:え ぉ:お っ:つ ゃ:や ゅ:ゆ ょ:よ ゎ:わ ゕ:か ゖ:け',
  // Variant forms that are common in Japanese names.
  '髙:高 﨑:崎 𠮷:吉',
  // A Korean keyboard shows 간 on the way to 가나, so final consonants equal initial ones.
  'ᆨ:ㄱ ᆩ:ㄲ ᆪ:ㄱㅅ ᆫ:ㄴ ᆬ:ㄴㅈ ᆭ:ㄴㅎ ᆮ:ㄷ ᆯ:ㄹ ᆰ:ㄹㄱ ᆱ:ㄹㅁ ᆲ:ㄹㅂ ᆳ:ㄹㅅ ᆴ:ㄹㅌ ᆵ:ㄹㅍ',
  'ᆶ:ㄹㅎ ᆷ:ㅁ ᆸ:ㅂ ᆹ:ㅂㅅ ᆺ:ㅅ ᆻ:ㅆ ᆼ:ㅇ ᆽ:ㅈ ᆾ:ㅊ ᆿ:ㅋ ᇀ:ㅌ ᇁ:ㅍ ᇂ:ㅎ',
  // It also shows 고 on the way to 과.
  'ᅪ:ㅗㅏ ᅫ:ㅗㅐ ᅬ:ㅗㅣ ᅯ:ㅜㅓ ᅰ:ㅜㅔ ᅱ:ㅜㅣ ᅴ:ㅡㅣ',
];

const REPLACEMENTS = new Map(
  REPLACEMENT_PAIRS.join(' ')
    .normalize('NFKD')
    .split(' ')
    .map((pair) => pair.split(':') as [string, string]),
);
const REPLACED_CHARACTERS = new RegExp(`[${[...REPLACEMENTS.keys()].join('')}]`, 'gu');

function convertToHiragana(katakana: string): string {
  return String.fromCharCode(katakana.charCodeAt(0) + KATAKANA_TO_HIRAGANA_OFFSET);
}

/** Gives the same result for every way in which people type the same text. */
function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_CHARACTERS, '')
    .replace(KATAKANA, convertToHiragana)
    .replace(REPLACED_CHARACTERS, (character) => REPLACEMENTS.get(character) ?? character);
}

/**
 * Returns a function that finds the items whose texts contain every word of a query, in the order
 * of `items`. The texts are folded once, at the first query that has a word.
 */
export function createTextFilter<Item>(
  items: Item[],
  getTexts: (item: Item) => (string | null)[],
): (query: string) => Item[] {
  let foldedTexts: string[] | undefined;

  function foldItem(item: Item): string {
    return getTexts(item)
      .map((text) => foldText(text ?? ''))
      .join('\n');
  }

  return (query) => {
    const words = normalizeLine(query).split(' ').map(foldText).filter(Boolean);
    if (words.length === 0) return items;
    const itemTexts = (foldedTexts ??= items.map(foldItem));
    return items.filter((_item, index) => words.every((word) => itemTexts[index]?.includes(word)));
  };
}
