import { createInstance, type i18n as I18n } from 'i18next';

import type { Language } from '@/core/language';

import { getMessages, type Messages } from './get-messages';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Messages };
  }
}

/** An instance holds one language. When the language changes, the app provides a new instance. */
export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    fallbackLng: false,
    resources: { [language]: { translation: getMessages(language) } },
    initAsync: false,
    // React Native renders strings as text. The report escapes its own HTML.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
