import type { Language } from '@/core/language';
import type { Coordinates } from '@/core/location';
import { runWithTimeout } from '@/core/run-with-timeout';
import type { Geocoder } from '@/services/geocoder';

import { GEOCODER_TIMEOUT_MS } from './address-policy';

/** Returns the gazetteer's city-level address, or null if it has none, fails or times out. */
export function lookUpAreaAddress(
  gazetteer: Geocoder,
  { lat, lon }: Coordinates,
  language: Language,
  timeoutMs = GEOCODER_TIMEOUT_MS,
): Promise<string | null> {
  return runWithTimeout('gazetteer.reverse', timeoutMs, gazetteer.reverse(lat, lon, language)).then(
    ({ address }) => address,
    () => null,
  );
}
