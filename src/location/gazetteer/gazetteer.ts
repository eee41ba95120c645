import type { Language } from '@/core/language';
import type { GeocodeResult, Geocoder } from '@/services/geocoder';

import { formatNearAddress } from '../near-address';
import { findAddress } from './find-address';
import type { GazetteerData } from './gazetteer-data';

/** Unlike `import`, `require` defers the evaluation to this call, and tsc does not parse the file. */
function loadBundledData(): GazetteerData {
  return require('@assets/places.json') as GazetteerData;
}

/** Creates the offline, city-level geocoder. It calls `loadData` at its first lookup. */
export function createGazetteer(loadData: () => GazetteerData = loadBundledData): Geocoder {
  let data: GazetteerData | undefined;

  function geocodePoint(lat: number, lon: number, language: Language): GeocodeResult {
    data ??= loadData();
    // The grids cover the longitudes from -180 up to, but excluding, 180.
    const match = findAddress(data, { lat, lon: lon === 180 ? -180 : lon });
    if (match === null) {
      return { status: 'ZERO_RESULTS', address: null };
    }
    const { address, isCertain } = match;
    return { status: 'OK', address: isCertain ? address : formatNearAddress(address, language) };
  }

  return {
    // The executor turns an exception into a rejection.
    reverse: (lat, lon, language) =>
      new Promise((resolve) => resolve(geocodePoint(lat, lon, language))),
  };
}
