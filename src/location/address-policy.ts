import type { Language } from '@/core/language';
import type { Coordinates } from '@/core/location';

export const GEOCODER_TIMEOUT_MS = 3000;
/** An address is valid within this distance of the coordinates for which it was looked up. */
export const ADDRESS_RADIUS_M = 30;

const KEY_DECIMAL_COUNT = 4;

export interface AddressQuery extends Coordinates {
  language: Language;
}

/** Returns the rounded coordinates, such as `35.6812,139.7671`: a cell of about 11 m. */
export function getCoordinatesKey({ lat, lon }: Coordinates): string {
  return `${lat.toFixed(KEY_DECIMAL_COUNT)},${lon.toFixed(KEY_DECIMAL_COUNT)}`;
}

export function getAddressKey(query: AddressQuery): string {
  return `${getCoordinatesKey(query)},${query.language}`;
}
