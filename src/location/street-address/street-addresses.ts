import type { Language } from '@/core/language';
import { getDistanceM, type Coordinates, type GeoPosition } from '@/core/location';
import { runWithTimeout } from '@/core/run-with-timeout';
import type { Services } from '@/services/services';

import { ADDRESS_RADIUS_M, GEOCODER_TIMEOUT_MS, type AddressQuery } from '../address-policy';
import { MAX_FIX_ACCURACY_M } from '../fix-policy';
import { formatNearAddress } from '../near-address';
import { createAddressCache } from './address-cache';
import { createRequestLimiter } from './request-limiter';

/** About the width of a lot. It is below the address radius, so a walk has no gap in its address. */
const MIN_MOVEMENT_M = 15;

export type StreetAddressServices = Pick<Services, 'clock' | 'databases' | 'streetGeocoder'>;

interface StreetAddressOptions {
  services: StreetAddressServices;
  isEnabled: () => boolean;
  /** No request starts while this returns true. */
  isPaused: () => boolean;
}

/** The only caller of the OS geocoder. */
export interface StreetAddresses {
  /** Returns the stamp text for `position` from the cache. */
  findAddress: (position: GeoPosition, language: Language) => string | null;
  /** Also deletes expired entries, so it runs with the option off too. */
  loadCache: () => Promise<void>;
  /**
   * Adds the address of `position` to the cache, if a request is needed and allowed. Calls run in
   * order. Resolves with whether it sent a request, and never rejects.
   */
  fetchAddress: (position: GeoPosition, language: Language) => Promise<boolean>;
  close: () => void;
}

export function createStreetAddresses(options: StreetAddressOptions): StreetAddresses {
  const { services, isEnabled, isPaused } = options;
  const cache = createAddressCache(services);
  const limiter = createRequestLimiter(services.clock);
  let lastFetch = Promise.resolve(false);
  let lastZeroResult: Coordinates | null = null;
  /** Stays true after a timeout, which does not cancel the native request. */
  let isRequestPending = false;

  function isApplicable({ accuracyM }: GeoPosition): boolean {
    return isEnabled() && (accuracyM ?? 0) <= MAX_FIX_ACCURACY_M;
  }

  function findAddress(position: GeoPosition, language: Language): string | null {
    if (!isApplicable(position)) return null;
    const address = cache.findAddress({ ...position, language }, ADDRESS_RADIUS_M);
    const isUncertain = (position.accuracyM ?? 0) > ADDRESS_RADIUS_M;
    return address !== null && isUncertain ? formatNearAddress(address, language) : address;
  }

  function isRequestNeeded(position: GeoPosition, language: Language): boolean {
    // A displacement within the accuracy is measurement noise.
    const movementM = Math.min(Math.max(position.accuracyM ?? 0, MIN_MOVEMENT_M), ADDRESS_RADIUS_M);
    if (lastZeroResult !== null && getDistanceM(lastZeroResult, position) <= movementM) {
      return false;
    }
    return cache.findAddress({ ...position, language }, movementM) === null;
  }

  /** Caches the answer even if it arrives after the timeout, for the next photo. */
  async function sendRequest(query: AddressQuery): Promise<void> {
    isRequestPending = true;
    limiter.recordRequest();
    try {
      const result = await services.streetGeocoder.reverse(query.lat, query.lon, query.language);
      if (result.status === 'OK') cache.addAddress(query, result.address);
      else if (result.status === 'ZERO_RESULTS') lastZeroResult = query;
      else throw new Error(`streetGeocoder.reverse failed: status=${result.status}`);
    } finally {
      isRequestPending = false;
    }
  }

  async function runFetch(position: GeoPosition, language: Language): Promise<boolean> {
    await cache.load();
    if (isRequestPending || isPaused() || !limiter.isRequestAllowed()) return false;
    if (!isApplicable(position) || !isRequestNeeded(position, language)) return false;
    const request = sendRequest({ ...position, language });
    await runWithTimeout('streetGeocoder.reverse', GEOCODER_TIMEOUT_MS, request).then(
      limiter.recordSuccess,
      limiter.recordFailure,
    );
    return true;
  }

  function fetchAddress(position: GeoPosition, language: Language): Promise<boolean> {
    lastFetch = lastFetch.then(() => runFetch(position, language));
    return lastFetch;
  }

  return { findAddress, loadCache: cache.load, fetchAddress, close: cache.close };
}
