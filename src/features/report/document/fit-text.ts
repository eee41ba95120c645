import type { Size } from '@/core/geometry';

// Android prints with JavaScript disabled, so the document cannot measure its own text. These
// estimates err on the wide side for the system fonts of both platforms.

export const LINE_HEIGHT_EM = 1.3;

/** Android's WebView enlarges smaller text to this size (8 px). */
const MIN_FONT_SIZE_PT = 6;
const FONT_SIZE_STEP_PT = 0.5;

const NARROW_CHARACTER = /[a-ln-vx-z\d .,:;'/()-]/;
const EMOJI = /\p{Extended_Pictographic}/u;
/** A run of Chinese or Japanese counts as one word, although it can also break inside. */
const WORDS = /\S+\s*/g;

function estimateCharacterWidthEm(character: string): number {
  if (NARROW_CHARACTER.test(character)) return 0.6;
  return EMOJI.test(character) ? 1.4 : 1;
}

export function estimateLineCount(text: string, lineWidthEm: number): number {
  let lineCount = 1;
  let usedWidthEm = 0;

  function wrapUnlessFitting(widthEm: number): void {
    if (usedWidthEm === 0 || usedWidthEm + widthEm <= lineWidthEm) return;
    lineCount++;
    usedWidthEm = 0;
  }

  for (const word of text.match(WORDS) ?? []) {
    const characterWidthsEm = Array.from(word, estimateCharacterWidthEm);
    wrapUnlessFitting(getSum(characterWidthsEm));
    for (const widthEm of characterWidthsEm) {
      wrapUnlessFitting(widthEm);
      usedWidthEm += widthEm;
    }
  }
  return lineCount;
}

export function getSum(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Returns the largest font size at which the text fits `boxSizePt`, or the minimum size. */
export function findFontSizePt(
  boxSizePt: Size,
  maxFontSizePt: number,
  estimateHeightEm: (widthEm: number) => number,
): number {
  for (let sizePt = maxFontSizePt; sizePt > MIN_FONT_SIZE_PT; sizePt -= FONT_SIZE_STEP_PT) {
    if (estimateHeightEm(boxSizePt.width / sizePt) * sizePt <= boxSizePt.height) return sizePt;
  }
  return MIN_FONT_SIZE_PT;
}
