import type { Language } from '@/core/language';

/** Hiragana, katakana and CJK ideographs: the scripts that put no space between words. */
const UNSPACED_SCRIPT_PATTERN = /[\u3040-\u30ff\u3400-\u9fff]/;

/** Qualifies an uncertain `address`, which may be in any script, with "near" in `language`. */
export function formatNearAddress(address: string, language: Language): string {
  const separator = UNSPACED_SCRIPT_PATTERN.test(address) ? '' : ' ';
  switch (language) {
    case 'en':
      return `Near ${address}`;
    case 'ja':
      return `${address}${separator}付近`;
    case 'zh-Hans':
      return `${address}${separator}附近`;
    case 'ko':
      return `${address} 부근`;
  }
}
