import type { Coordinates } from '@/core/location';

import { findPlaces, type NearbyPlace } from './find-places';
import { formatPlaceAddress } from './format-place-address';
import type { GazetteerData } from './gazetteer-data';

const SEARCH_RADIUS_M = 30_000;
/** A Chinese city is a prefecture, typically over 100 km across, and the source has few points in it. */
const CHINA_SEARCH_RADIUS_M = 90_000;
/** A name is certain if each place with another name is over this many times as far. */
const MIN_DISTANCE_RATIO = 3;
/** Many districts have no point, so the absence of a competing point proves little farther out. */
const MAX_DISTRICT_DISTANCE_M = 4000;

export interface AddressMatch {
  address: string;
  isCertain: boolean;
  /** The distance to the matched place or district. */
  distanceM: number;
}

export function getSearchRadiusM(countryCode: string): number {
  return countryCode === 'CHN' ? CHINA_SEARCH_RADIUS_M : SEARCH_RADIUS_M;
}

function isSameCity(first: NearbyPlace, second: NearbyPlace): boolean {
  return first.city === second.city && first.region === second.region;
}

/** Places are points without boundaries, so the match is certain only where none competes. */
export function matchPlace(
  data: GazetteerData,
  point: Coordinates,
  countryCode: string,
): AddressMatch | null {
  const places = findPlaces(data, point, getSearchRadiusM(countryCode)).filter(
    (place) => place.countryCode === countryCode,
  );
  if (places.length === 0) {
    return null;
  }

  const best = places.reduce((first, second) =>
    second.relativeDistance < first.relativeDistance ? second : first,
  );
  const candidates = places.filter(
    (place) => place.relativeDistance <= best.relativeDistance * MIN_DISTANCE_RATIO,
  );
  const isCityCertain =
    best.relativeDistance <= 1 && candidates.every((place) => isSameCity(place, best));
  const isDistrictCertain =
    isCityCertain &&
    best.distanceM <= MAX_DISTRICT_DISTANCE_M &&
    candidates.every((place) => place.district === best.district);

  return {
    address: formatPlaceAddress(isDistrictCertain ? best : { ...best, district: '' }),
    isCertain: isCityCertain,
    distanceM: best.distanceM,
  };
}
