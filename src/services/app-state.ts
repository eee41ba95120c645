import type { Unsubscribe } from './unsubscribe';

export interface AppStateSource {
  /** Stays true under a system prompt on iOS (the `inactive` state). */
  isInForeground: () => boolean;
  subscribe: (onChange: (isInForeground: boolean) => void) => Unsubscribe;
}
