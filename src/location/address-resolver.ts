import type { Language } from '@/core/language';
import type { GeoPosition, LocationResult } from '@/core/location';
import type { Services } from '@/services/services';

import { lookUpAreaAddress } from './area-address';
import { isWithinPeriod } from './clock-skew';
import { createLocationResult } from './location-result';
import type { StreetAddresses } from './street-address/street-addresses';

/** After this time in the OS geocoder, the rest of a batch uses the cache and the gazetteer. */
const MAX_BATCH_FETCH_TIME_MS = 10_000;
/** A call that follows the previous one within this time belongs to the same batch. */
const BATCH_GAP_MS = 5000;

export type AddressResolver = (
  position: GeoPosition,
  language: Language,
) => Promise<LocationResult>;

/** Returns the lookup for imported photos: cache, then OS geocoder, then gazetteer. */
export function createAddressResolver(
  { clock, gazetteer }: Pick<Services, 'clock' | 'gazetteer'>,
  streetAddresses: StreetAddresses,
): AddressResolver {
  let lastFetch = Promise.resolve();
  let lastFetchEndMs = -Infinity;
  let batchFetchTimeMs = 0;

  async function fetchStreetAddress(position: GeoPosition, language: Language): Promise<void> {
    const startMs = clock.getNowMs();
    if (!isWithinPeriod(lastFetchEndMs, BATCH_GAP_MS, startMs)) batchFetchTimeMs = 0;
    if (batchFetchTimeMs < MAX_BATCH_FETCH_TIME_MS) {
      await streetAddresses.fetchAddress(position, language);
    }
    lastFetchEndMs = clock.getNowMs();
    batchFetchTimeMs += lastFetchEndMs - startMs;
  }

  return async (position, language) => {
    lastFetch = lastFetch.then(() => fetchStreetAddress(position, language));
    await lastFetch;
    const address =
      streetAddresses.findAddress(position, language) ??
      (await lookUpAreaAddress(gazetteer, position, language));
    return createLocationResult(position, address);
  };
}
