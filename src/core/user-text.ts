/** Maximum lengths, in code points. */
export const TEXT_LIMITS = { siteName: 40, address: 120, customLine: 40 } as const;

// Zero-width spaces, bidirectional controls, and the placeholders that dictation and pasted
// attachments leave. The zero-width joiners stay, because emoji and some scripts need them.
const INVISIBLE_CHARACTERS =
  /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff\ufffc-\uffff]/g;
const UNPAIRED_SURROGATES = /\p{Surrogate}/gu;
const WHITESPACE_AND_CONTROLS = /[\s\p{Control}]+/gu;
// NFC would replace CJK compatibility ideographs, which Japanese names use, with other glyph forms.
const NORMALIZABLE_RUNS = /[^\uf900-\ufaff]+/g;

/** Converts typed or pasted text to one trimmed line in NFC. */
export function normalizeLine(text: string): string {
  return text
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(UNPAIRED_SURROGATES, '')
    .replace(WHITESPACE_AND_CONTROLS, ' ')
    .replace(NORMALIZABLE_RUNS, (run) => run.normalize('NFC'))
    .trim();
}

/** Like `normalizeLine`, but returns null for blank text. */
export function normalizeOptionalLine(text: string): string | null {
  const line = normalizeLine(text);
  return line === '' ? null : line;
}

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}
