import type { AppStateSource } from '@/services/app-state';

import type { FakePhone } from './fake-phone';

export function createAppStateFake(phone: FakePhone): AppStateSource {
  return {
    isInForeground: () => phone.getState().appState === 'foreground',
    subscribe: (onChange) =>
      phone.subscribe(({ appState }, previousState) => {
        if (appState !== previousState.appState) onChange(appState === 'foreground');
      }),
  };
}
