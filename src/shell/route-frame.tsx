import { useIsFocused, useRouter } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { ThemeProvider } from 'react-native-paper';

import { OverlayHost } from '@/ui/overlay';
import { THEMES, type ColorScheme } from '@/ui/theme';

import { SaveFailureToast } from './save-failure-toast';
import { UnexpectedErrorScreen } from './unexpected-error-screen';

function RouteErrorScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  const router = useRouter();

  function returnToCamera(): void {
    if (router.canDismiss()) router.dismissAll();
    else resetErrorBoundary();
  }

  return <UnexpectedErrorScreen onReset={returnToCamera} />;
}

interface RouteFrameProps {
  colorScheme: ColorScheme;
  children: ReactNode;
}

/** Surrounds each route. Its error boundary lies below the save queue, which therefore keeps running. */
export function RouteFrame({ colorScheme, children }: RouteFrameProps): ReactNode {
  const isFocused = useIsFocused();
  return (
    <ThemeProvider theme={THEMES[colorScheme]}>
      {isFocused && colorScheme === 'light' && <StatusBar style="dark" />}
      <ErrorBoundary FallbackComponent={RouteErrorScreen}>
        <OverlayHost>{children}</OverlayHost>
      </ErrorBoundary>
      {isFocused && <SaveFailureToast />}
    </ThemeProvider>
  );
}
