import type { LocationFix } from '@/core/location';
import { SAMPLE_LOCATIONS } from '@dev/sample-locations';

const METERS_PER_LATITUDE_DEGREE = 111_195;

/** The fake phone's default position. */
export const ORIGIN = SAMPLE_LOCATIONS.portland.coordinates;

/** Returns the coordinates `distanceM` north of `ORIGIN`. */
export function getCoordinatesAt(distanceM: number) {
  return { lat: ORIGIN.lat + distanceM / METERS_PER_LATITUDE_DEGREE, lon: ORIGIN.lon };
}

/** Returns a new, accurate fix of a stationary phone at `ORIGIN`. */
export function createFix(overrides: Partial<LocationFix> = {}): LocationFix {
  return {
    ...ORIGIN,
    accuracyM: 5,
    altitudeM: 12,
    speedMps: 0,
    measuredAtMs: Date.now(),
    ...overrides,
  };
}
