import { Stack, type ErrorBoundaryProps } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { THEMES, type ColorScheme } from '@/ui/theme';

import { BaseProviders } from './base-providers';
import { RouteFrame } from './route-frame';
import { ROUTE_OPTIONS, SYSTEM_SCHEME_ROUTE_NAMES } from './route-options';
import { RuntimeProviders } from './runtime-providers';
import { StoreProvider } from './store-provider';
import { UnexpectedErrorScreen } from './unexpected-error-screen';

// StoreProvider hides the splash screen.
void preventAutoHideAsync();

function AppStack(): ReactNode {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  function getColorScheme(routeName: string): ColorScheme {
    return SYSTEM_SCHEME_ROUTE_NAMES.includes(routeName) ? systemScheme : 'dark';
  }

  return (
    <Stack
      screenOptions={({ route }) => ({
        headerShown: false,
        contentStyle: { backgroundColor: THEMES[getColorScheme(route.name)].palette.background },
        ...ROUTE_OPTIONS[route.name],
      })}
      screenLayout={({ route, children }) => (
        <RouteFrame colorScheme={getColorScheme(route.name)}>{children}</RouteFrame>
      )}
    />
  );
}

export function RootLayout(): ReactNode {
  return (
    <BaseProviders>
      <StoreProvider>
        <RuntimeProviders>
          <AppStack />
        </RuntimeProviders>
      </StoreProvider>
    </BaseProviders>
  );
}

export function RootErrorScreen({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <BaseProviders>
      <UnexpectedErrorScreen onReset={() => void retry()} />
    </BaseProviders>
  );
}
