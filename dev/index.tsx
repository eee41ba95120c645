import { registerRootComponent } from 'expo';
import { lazy, Suspense, type ComponentType, type ReactNode } from 'react';
import { Platform } from 'react-native';

// The imports are dynamic because src/device throws when it is evaluated in a browser.
async function importDevApp(): Promise<{ default: ComponentType }> {
  if (Platform.OS !== 'web') return import('./phone-app');
  const { loadBrowserApp } = await import('./browser/load-browser-app');
  return { default: await loadBrowserApp() };
}

const DevApp = lazy(importDevApp);

function DevRoot(): ReactNode {
  return (
    <Suspense>
      <DevApp />
    </Suspense>
  );
}

registerRootComponent(DevRoot);
