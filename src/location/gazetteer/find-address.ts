import type { Coordinates } from '@/core/location';

import { findAreas } from './find-areas';
import { BORDER_MARGIN_M, COAST_MARGIN_M, type GazetteerData } from './gazetteer-data';
import { type AddressMatch, matchPlace } from './match-place';

/** A point on land can lie this far beyond the stored coastline. */
const COASTLINE_ERROR_M = 500;
const KOREAN_BOUNDARY_ERROR_M = 30;

function findCountryCode(data: GazetteerData, point: Coordinates): string | null {
  // The smallest comes first, so Hong Kong takes precedence over China, whose polygon includes it.
  const [country, ...otherCountries] = findAreas(data.countries, point, BORDER_MARGIN_M);
  if (country === undefined) {
    return null;
  }
  const isOnBorder = country.signedDistanceM < BORDER_MARGIN_M && otherCountries.length > 0;
  return isOnBorder ? null : country.label;
}

function getOffshoreDistanceM(data: GazetteerData, point: Coordinates): number {
  const [sea] = findAreas(data.seas, point, 0);
  return sea?.signedDistanceM ?? 0;
}

function matchKoreanDistrict(data: GazetteerData, point: Coordinates): AddressMatch | null {
  const [district] = findAreas(data.koreanDistricts, point, COAST_MARGIN_M).sort(
    (first, second) => second.signedDistanceM - first.signedDistanceM,
  );
  if (district === undefined) {
    return null;
  }
  return {
    address: district.label,
    isCertain: district.signedDistanceM > KOREAN_BOUNDARY_ERROR_M,
    distanceM: Math.max(0, -district.signedDistanceM),
  };
}

/** Returns null at sea, on a national border, and far from every place of the point's country. */
export function findAddress(data: GazetteerData, point: Coordinates): AddressMatch | null {
  const countryCode = findCountryCode(data, point);
  if (countryCode === null) {
    return null;
  }

  const match =
    countryCode === 'KOR' ? matchKoreanDistrict(data, point) : matchPlace(data, point, countryCode);
  if (match === null) {
    return null;
  }

  // The match itself is on land, also where the coastline lacks its island.
  const offshoreDistanceM = Math.min(getOffshoreDistanceM(data, point), match.distanceM);
  if (offshoreDistanceM > COAST_MARGIN_M) {
    return null;
  }
  return offshoreDistanceM > COASTLINE_ERROR_M ? { ...match, isCertain: false } : match;
}
