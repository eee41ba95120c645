import type { Clock } from '@/services/clock';
import type { PositionSource } from '@/services/position-source';

import type { FakePhone } from './fake-phone';

const FIX_INTERVAL_MS = 1000;
const APPROXIMATE_ACCURACY_M = 3000;
const ALTITUDE_M = 12;

export interface PositionFake extends PositionSource {
  getActiveWatchCount: () => number;
}

/** Delivers the fake phone's position when a watch starts, and then every second. */
export function createPositionFake(phone: FakePhone, clock: Clock): PositionFake {
  let activeWatchCount = 0;

  return {
    getActiveWatchCount: () => activeWatchCount,
    watchPosition: (onFix) => {
      function deliverFix(): void {
        const { position, accuracyM, locationAccess } = phone.getState();
        if (position === null || !['granted', 'approximate'].includes(locationAccess)) return;
        onFix({
          ...position,
          accuracyM: locationAccess === 'approximate' ? APPROXIMATE_ACCURACY_M : accuracyM,
          altitudeM: ALTITUDE_M,
          speedMps: 0,
          measuredAtMs: clock.getNowMs(),
        });
      }

      activeWatchCount += 1;
      const firstFixTimer = setTimeout(deliverFix, 0);
      const interval = setInterval(deliverFix, FIX_INTERVAL_MS);
      return () => {
        activeWatchCount -= 1;
        clearTimeout(firstFixTimer);
        clearInterval(interval);
      };
    },
  };
}
