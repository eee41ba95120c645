import type { LocationFix } from '@/core/location';

import type { Unsubscribe } from './unsubscribe';

export interface PositionSource {
  /** `onFix` may never be called. After `onError` the watch delivers no more fixes. */
  watchPosition: (
    onFix: (fix: LocationFix) => void,
    onError: (error: unknown) => void,
  ) => Unsubscribe;
}
