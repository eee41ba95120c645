import { StatusBar } from 'expo-status-bar';
import { useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ThemeProvider } from 'react-native-paper';

import { selectLanguage, type SystemLocale } from '@/core/language';
import { createI18n } from '@/i18n/create-i18n';
import { LocaleContext } from '@/services/locale-context';
import { useServices } from '@/services/services';
import { THEMES } from '@/ui/theme';

interface LocaleProviderProps extends PropsWithChildren {
  preferredLocales: SystemLocale[];
}

function LocaleProvider({ preferredLocales, children }: LocaleProviderProps): ReactNode {
  const language = selectLanguage(preferredLocales);
  const regionCode = preferredLocales[0]?.regionCode ?? null;
  const locale = useMemo(() => ({ language, regionCode }), [language, regionCode]);
  const i18n = useMemo(() => createI18n(language), [language]);
  return (
    <LocaleContext value={locale}>
      <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
    </LocaleContext>
  );
}

/** What every screen needs, including the error screens that appear without stored data. */
export function BaseProviders({ children }: PropsWithChildren): ReactNode {
  const { locale } = useServices();
  return (
    <GestureHandlerRootView>
      <ThemeProvider theme={THEMES.dark}>
        <StatusBar style="light" />
        <locale.Observer>
          {(preferredLocales) => (
            <LocaleProvider preferredLocales={preferredLocales}>{children}</LocaleProvider>
          )}
        </locale.Observer>
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}
