import { selectLanguage } from './language';

function parseLocale(tag: string) {
  const { language, script = null, region = null } = new Intl.Locale(tag);
  return {
    languageCode: language,
    scriptCode: script,
    languageRegionCode: region,
    regionCode: region,
  };
}

it.each([
  [['ja-JP'], 'ja'],
  [['ko-KR'], 'ko'],
  [['zh-CN'], 'zh-Hans'],
  [['zh-Hans-HK'], 'zh-Hans'],
  [['zh-TW'], 'en'],
  [['zh-Hant-CN'], 'en'],
  [['de-DE', 'ja-JP', 'en-US'], 'ja'],
  [['de-DE'], 'en'],
])('selects for the locales %j the language %s', (tags, expectedLanguage) => {
  expect(selectLanguage(tags.map(parseLocale))).toBe(expectedLanguage);
});
