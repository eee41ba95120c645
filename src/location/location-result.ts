import { shallow } from 'zustand/vanilla/shallow';

import { getPosition, type GeoPosition, type LocationResult } from '@/core/location';
import type { LocationAccess } from '@/services/permissions';

export function createLocationResult(
  { lat, lon, altitudeM, accuracyM, measuredAtMs }: GeoPosition,
  address: string | null,
): LocationResult {
  const position = { lat, lon, altitudeM, accuracyM, measuredAtMs };
  return address === null
    ? { status: 'geocodeFailed', position }
    : { status: 'fix', position, address };
}

export function createResultWithoutFix(access: LocationAccess | null): LocationResult {
  return { status: access === 'denied' || access === 'undetermined' ? 'denied' : 'noFix' };
}

function getStampValues(location: LocationResult): unknown[] {
  const position = getPosition(location);
  const address = location.status === 'fix' ? location.address : null;
  return [location.status, address, position?.lat, position?.lon];
}

/** Ignores the time, accuracy and altitude, which change with each fix and are not on the stamp. */
export function isSameLocation(first: LocationResult, second: LocationResult): boolean {
  return shallow(getStampValues(first), getStampValues(second));
}
