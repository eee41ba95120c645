import { useLocales } from 'expo-localization';
import type { ReactNode } from 'react';

import type { LocaleObserverProps } from '@/services/locale-source';

export function LocaleObserver({ children }: LocaleObserverProps): ReactNode {
  const preferredLocales = useLocales().map((locale) => ({
    languageCode: locale.languageCode,
    scriptCode: locale.languageScriptCode,
    languageRegionCode: locale.languageRegionCode,
    regionCode: locale.regionCode,
  }));
  return children(preferredLocales);
}
