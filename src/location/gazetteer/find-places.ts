import type { Coordinates } from '@/core/location';

import type { PlaceNames } from './format-place-address';
import { FIELD_SEPARATOR, type GazetteerData } from './gazetteer-data';
import {
  getCellRows,
  getCellsInRadius,
  getMetersPerLonDegree,
  METERS_PER_LAT_DEGREE,
} from './grid';

export const RADIUS_UNIT_M = 100;

export type RegionFields = [countryCode: string, country: string, region: string];

export type PlaceFields = [
  lat: string,
  lon: string,
  radius: string,
  regionIndex: string,
  city: string,
  district?: string,
];

export interface NearbyPlace extends PlaceNames {
  distanceM: number;
  /** The distance divided by the place's radius: at most 1 inside the place. */
  relativeDistance: number;
}

function parsePlaceRow(row: string, regions: string[], distanceM: number): NearbyPlace {
  const [, , radius, regionIndex, city, district = ''] = row.split(FIELD_SEPARATOR) as PlaceFields;
  const regionFields = regions[Number(regionIndex)]?.split(FIELD_SEPARATOR) as RegionFields;
  const [countryCode, country, region] = regionFields;
  const relativeDistance = distanceM / (Number(radius) * RADIUS_UNIT_M);
  return { countryCode, country, region, city, district, distanceM, relativeDistance };
}

/**
 * Returns the places of every country within `radiusM` of `point`, unordered. The loop visits up to
 * thousands of rows, so it measures on a plane and splits only the rows that are in range.
 */
export function findPlaces(
  { places, regions }: GazetteerData,
  point: Coordinates,
  radiusM: number,
): NearbyPlace[] {
  const { cellSizeDeg, coordinateScale } = places;
  const latSpan = radiusM / METERS_PER_LAT_DEGREE;
  const metersPerLonDegree = getMetersPerLonDegree(point.lat);
  const nearbyPlaces: NearbyPlace[] = [];

  for (const cell of getCellsInRadius(point, radiusM, cellSizeDeg)) {
    for (const row of getCellRows(places, cell)) {
      const latOffset = parseInt(row, 10) / coordinateScale - point.lat;
      if (latOffset > latSpan || latOffset < -latSpan) {
        continue;
      }
      const lon = parseInt(row.slice(row.indexOf(FIELD_SEPARATOR)), 10) / coordinateScale;
      // The shorter way around, which may cross the antimeridian.
      const lonOffset = ((lon - point.lon + 540) % 360) - 180;
      const distanceM = Math.hypot(
        latOffset * METERS_PER_LAT_DEGREE,
        lonOffset * metersPerLonDegree,
      );
      if (distanceM <= radiusM) {
        nearbyPlaces.push(parsePlaceRow(row, regions, distanceM));
      }
    }
  }
  return nearbyPlaces;
}
