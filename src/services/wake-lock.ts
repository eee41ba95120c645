import type { Unsubscribe } from './unsubscribe';

export interface WakeLock {
  /** Prevents the screen's auto-lock until each caller has called the function that it received. */
  acquire: () => Unsubscribe;
}
