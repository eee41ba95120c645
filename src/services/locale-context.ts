import { createContext } from 'react';

import type { Language } from '@/core/language';
import { useRequiredContext } from '@/core/use-required-context';

export interface AppLocale {
  language: Language;
  /** The phone's region setting, as an ISO 3166 code. */
  regionCode: string | null;
}

export const LocaleContext = createContext<AppLocale | null>(null);

export function useLocale(): AppLocale {
  return useRequiredContext(LocaleContext, 'LocaleContext');
}
