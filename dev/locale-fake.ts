import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { LocaleObserverProps, LocaleSource } from '@/services/locale-source';

import type { FakePhone } from './fake-phone';

export function createLocaleFake(phone: FakePhone): LocaleSource {
  function Observer({ children }: LocaleObserverProps): ReactNode {
    const locale = new Intl.Locale(useStore(phone, (state) => state.language));
    return children([
      {
        languageCode: locale.language,
        scriptCode: locale.script ?? null,
        languageRegionCode: locale.region ?? null,
        regionCode: locale.region ?? null,
      },
    ]);
  }

  return { Observer };
}
