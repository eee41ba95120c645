import { LANGUAGES } from '@/core/language';

import { createI18n } from './create-i18n';
import { getMessages } from './get-messages';

// The type check does not cover keys inside strings.
it.each(LANGUAGES)('defines every key that a message in %s nests with $t()', (language) => {
  const i18n = createI18n(language);
  const nestedKeys = JSON.stringify(getMessages(language)).match(/(?<=\$t\()[^)]+/g);

  expect(nestedKeys?.filter((key) => !i18n.exists(key))).toEqual([]);
});
