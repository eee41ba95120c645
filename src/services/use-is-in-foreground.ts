import { useSyncExternalStore } from 'react';

import { useServices } from './services';

export function useIsInForeground(): boolean {
  const { appState } = useServices();
  return useSyncExternalStore(appState.subscribe, appState.isInForeground);
}
