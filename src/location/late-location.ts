import type { Language } from '@/core/language';
import type { LocationFix, LocationResult } from '@/core/location';
import type { Services } from '@/services/services';

import { lookUpAreaAddress } from './area-address';
import { createLocationResult, createResultWithoutFix } from './location-result';
import type { LocationTracker } from './location-tracker';
import type { StreetAddresses } from './street-address/street-addresses';

const LATE_LOCATION_TIMEOUT_MS = 1500;

interface LateLocationSources {
  services: Pick<Services, 'clock' | 'gazetteer'>;
  tracker: LocationTracker;
  streetAddresses: StreetAddresses;
}

function waitForFix(tracker: LocationTracker): Promise<LocationFix | null> {
  return new Promise((resolve) => {
    // Capture releases the tracker when it opens Preview, which can be before the fix arrives.
    const releaseTracker = tracker.acquire();
    const timer = setTimeout(() => finishWait(null), LATE_LOCATION_TIMEOUT_MS);
    const unsubscribe = tracker.state.subscribe(({ fix }) => {
      if (fix !== null) finishWait(fix);
    });

    function finishWait(fix: LocationFix | null): void {
      clearTimeout(timer);
      unsubscribe();
      releaseTracker();
      resolve(fix);
    }
  });
}

/** Completes the location of a shutter press that had no fix, or `shutterFix` but no address. */
export async function waitForLateLocation(
  { services: { clock, gazetteer }, tracker, streetAddresses }: LateLocationSources,
  shutterFix: LocationFix | null,
  language: Language,
): Promise<LocationResult> {
  const deadlineMs = clock.getNowMs() + LATE_LOCATION_TIMEOUT_MS;
  const fix = shutterFix ?? (await waitForFix(tracker));
  const remainingMs = deadlineMs - clock.getNowMs();
  // Timers stop while the app is suspended, so a much later fix can arrive before the timeout.
  if (fix === null || (remainingMs < 0 && fix.measuredAtMs > deadlineMs)) {
    return createResultWithoutFix(tracker.state.getState().access);
  }
  const address =
    streetAddresses.findAddress(fix, language) ??
    (await lookUpAreaAddress(gazetteer, fix, language, Math.max(remainingMs, 0)));
  return createLocationResult(fix, address);
}
