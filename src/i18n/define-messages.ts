import type { Language } from '@/core/language';

type Translations<Messages> = { en: Messages } & Record<Exclude<Language, 'en'>, NoInfer<Messages>>;

/**
 * Makes a key that is missing from a language, or absent from English, a type error.
 *
 * Hermes has no Intl.PluralRules, so i18next selects `_one` for a count of 1 in every language.
 * All four therefore define both `_one` and `_other`.
 */
export function defineMessages<Messages>(
  translations: Translations<Messages>,
): Record<Language, Messages> {
  return translations;
}
