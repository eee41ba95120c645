import { AppState } from 'react-native';

import type { AppStateSource } from '@/services/app-state';

export const appState: AppStateSource = {
  isInForeground: () => AppState.currentState !== 'background',
  subscribe: (onChange) => {
    let wasInForeground = appState.isInForeground();
    const subscription = AppState.addEventListener('change', (status) => {
      const isInForeground = status !== 'background';
      if (isInForeground === wasInForeground) return;
      wasInForeground = isInForeground;
      onChange(isInForeground);
    });
    return () => subscription.remove();
  },
};
