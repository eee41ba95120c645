export const LANGUAGES = ['en', 'ja', 'zh-Hans', 'ko'] as const;

export type Language = (typeof LANGUAGES)[number];

export const APP_NAMES: Record<Language, string> = {
  en: 'Timestamp Site Photo Camera',
  ja: 'タイムスタンプ現場カメラ',
  'zh-Hans': '时间戳现场相机',
  ko: '타임스탬프 현장 카메라',
};

export interface SystemLocale {
  languageCode: string | null;
  scriptCode: string | null;
  /** The region in the language tag, such as `TW` in `zh-TW`. */
  languageRegionCode: string | null;
  /** The phone's region setting. */
  regionCode: string | null;
}

const TRADITIONAL_CHINESE_REGION_CODES = ['TW', 'HK', 'MO'];

function isSimplifiedScript({ scriptCode, languageRegionCode }: SystemLocale): boolean {
  // Android reports no script for tags such as zh-TW.
  if (scriptCode === null) {
    return !TRADITIONAL_CHINESE_REGION_CODES.includes(languageRegionCode ?? '');
  }
  return scriptCode === 'Hans';
}

function findLanguage(locale: SystemLocale): Language | undefined {
  if (locale.languageCode === 'zh') {
    return isSimplifiedScript(locale) ? 'zh-Hans' : undefined;
  }
  return LANGUAGES.find((language) => language === locale.languageCode);
}

/** Returns the first supported language of `preferredLocales`, or English. */
export function selectLanguage(preferredLocales: SystemLocale[]): Language {
  return preferredLocales.map(findLanguage).find((language) => language !== undefined) ?? 'en';
}
