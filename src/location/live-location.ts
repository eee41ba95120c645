import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Language } from '@/core/language';
import type { LocationResult } from '@/core/location';
import type { Services } from '@/services/services';
import type { Unsubscribe } from '@/services/unsubscribe';

import { createAddressPrefetcher } from './address-prefetcher';
import { waitForLateLocation } from './late-location';
import { createLocationResult, createResultWithoutFix, isSameLocation } from './location-result';
import type { LocationTracker } from './location-tracker';
import type { StreetAddresses } from './street-address/street-addresses';

/** A stationary phone may get no fix that would resume a lookup after a save or a backoff. */
const PREFETCH_INTERVAL_MS = 1000;

export interface ShutterLocation {
  /** The location at the shutter press. */
  location: LocationResult;
  /** Null if `location` is final. Otherwise replaces it within 1.5 s. Never rejects. */
  lateLocation: Promise<LocationResult> | null;
}

/** The tracker's fix with its address: one value for the overlay and for the shutter. */
export interface LiveLocation {
  state: StoreApi<LocationResult>;
  start: (language: Language) => Unsubscribe;
  /** Publishes the current value, and starts the lookups that it needs. */
  update: () => void;
  captureLocation: () => ShutterLocation;
}

export function createLiveLocation(
  services: Pick<Services, 'clock' | 'gazetteer'>,
  tracker: LocationTracker,
  streetAddresses: StreetAddresses,
): LiveLocation {
  const state = createStore<LocationResult>(() => ({ status: 'noFix' }));
  const prefetcher = createAddressPrefetcher(services, streetAddresses, publishLocation);
  let language: Language = 'en';

  function getLocation(): LocationResult {
    const { access, fix } = tracker.state.getState();
    if (fix === null) return createResultWithoutFix(access);
    return createLocationResult(fix, prefetcher.getAddress(fix, language).address);
  }

  function publishLocation(): void {
    const location = getLocation();
    if (!isSameLocation(location, state.getState())) state.setState(location, /* replace */ true);
  }

  function update(): void {
    publishLocation();
    const { fix, isWatching } = tracker.state.getState();
    if (fix !== null && isWatching) prefetcher.prefetchAddress(fix, language);
  }

  function start(newLanguage: Language): Unsubscribe {
    language = newLanguage;
    void streetAddresses.loadCache().then(publishLocation);
    const releaseTracker = tracker.acquire();
    const prefetchTimer = setInterval(update, PREFETCH_INTERVAL_MS);
    update();
    return () => {
      clearInterval(prefetchTimer);
      releaseTracker();
    };
  }

  function captureLocation(): ShutterLocation {
    const fix = tracker.getUsableFix();
    publishLocation();
    const { access } = tracker.state.getState();
    const canImprove =
      fix === null
        ? access === 'granted' || access === null
        : tracker.isFixUnconfirmed(fix) || prefetcher.getAddress(fix, language).isPending;
    return {
      location: getLocation(),
      lateLocation: canImprove
        ? waitForLateLocation({ services, tracker, streetAddresses }, fix, language)
        : null,
    };
  }

  tracker.state.subscribe(update);
  return { state, start, update, captureLocation };
}
