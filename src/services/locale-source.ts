import type { ComponentType, ReactNode } from 'react';

import type { SystemLocale } from '@/core/language';

export interface LocaleObserverProps {
  children: (preferredLocales: SystemLocale[]) => ReactNode;
}

export interface LocaleSource {
  /** Renders `children` again whenever the system's locales change. */
  Observer: ComponentType<LocaleObserverProps>;
}
