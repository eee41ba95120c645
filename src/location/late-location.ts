import type { Language } from '@/core/language';
import type { LocationFix, LocationResult } from '@/core/location';
import type { Services } from '@/services/services';

import { lookUpAreaAddress } from './area-address';
import { isFixUsable } from './fix-policy';
import { createLocationResult, createResultWithoutFix } from './location-result';
import type { LocationTracker } from './location-tracker';
import type { StreetAddresses } from './street-address/street-addresses';

const LATE_LOCATION_TIMEOUT_MS = 1500;

interface LateLocationSources {
  services: Pick<Services, 'clock' | 'gazetteer'>;
  tracker: LocationTracker;
  streetAddresses: StreetAddresses;
}

function waitForNewerFix(
  tracker: LocationTracker,
  shutterFix: LocationFix | null,
): Promise<LocationFix | null> {
  return new Promise((resolve) => {
    // Capture releases the tracker when it opens Preview, which can be before the fix arrives.
    const releaseTracker = tracker.acquire();
    const timer = setTimeout(() => finishWait(null), LATE_LOCATION_TIMEOUT_MS);
    const unsubscribe = tracker.state.subscribe(({ fix }) => {
      if (fix !== null && fix.measuredAtMs > (shutterFix?.measuredAtMs ?? 0)) finishWait(fix);
    });

    function finishWait(fix: LocationFix | null): void {
      clearTimeout(timer);
      unsubscribe();
      releaseTracker();
      resolve(fix);
    }
  });
}

/** Completes the location of a press whose `shutterFix` is null, unconfirmed or without address. */
export async function waitForLateLocation(
  { services: { clock, gazetteer }, tracker, streetAddresses }: LateLocationSources,
  shutterFix: LocationFix | null,
  language: Language,
): Promise<LocationResult> {
  const deadlineMs = clock.getNowMs() + LATE_LOCATION_TIMEOUT_MS;
  const needsNewerFix = shutterFix === null || tracker.isFixUnconfirmed(shutterFix);
  const lateFix = needsNewerFix ? await waitForNewerFix(tracker, shutterFix) : null;
  const remainingMs = deadlineMs - clock.getNowMs();
  // Timers stop while the app is suspended, so a much later fix can arrive before the timeout.
  const isInTime = lateFix !== null && (remainingMs >= 0 || lateFix.measuredAtMs <= deadlineMs);
  const fix = isInTime ? lateFix : shutterFix;
  const { fix: trackedFix, access } = tracker.state.getState();
  // The tracker drops an unexpired fix when an inaccurate one shows that the phone has moved.
  const hasMoved = fix !== null && trackedFix === null && isFixUsable(fix, clock.getNowMs());
  if (fix === null || hasMoved) return createResultWithoutFix(access);
  const address =
    streetAddresses.findAddress(fix, language) ??
    (await lookUpAreaAddress(gazetteer, fix, language, Math.max(remainingMs, 0)));
  return createLocationResult(fix, address);
}
