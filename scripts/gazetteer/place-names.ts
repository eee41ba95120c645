/** Returns the lowercase words of a Latin-script name, without diacritics or punctuation. */
function splitWords(name: string): string[] {
  const plainName = name.normalize('NFD').replace(/\p{Mark}/gu, '');
  return plainName.toLowerCase().match(/[\p{Letter}\d]+/gu) ?? [];
}

/** Makes spelling variants equal, such as "Saint Louis" and "St. Louis", or "Mc Lean" and "McLean". */
export function normalizeName(name: string): string {
  return splitWords(name)
    .join(' ')
    .replace(/\bsaint(e?)\b/g, 'st$1')
    .replaceAll(' ', '');
}

/** Makes Hepburn variants equal: "Ōsaka Shi" and "oosakashi" both give "osakashi". */
export function normalizeRomaji(name: string): string {
  return splitWords(name)
    .join('')
    .replace(/o[ou]+/g, 'o')
    .replace(/uu+/g, 'u')
    .replace(/m(?=[bmp])/g, 'n');
}

/** Returns whether the names are variants or one contains the other, as "Tver Oblast" does "Tver". */
export function isNameRepeated(first: string, second: string): boolean {
  const firstWords = ` ${splitWords(first).join(' ')} `;
  const secondWords = ` ${splitWords(second).join(' ')} `;
  const isContained = firstWords.includes(secondWords) || secondWords.includes(firstWords);
  return isContained || normalizeName(first) === normalizeName(second);
}
