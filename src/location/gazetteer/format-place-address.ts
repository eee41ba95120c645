/** A name is empty where the address omits that level. */
export interface PlaceNames {
  /** ISO 3166-1 alpha-3. */
  countryCode: string;
  country: string;
  region: string;
  city: string;
  district: string;
}

/** Countries whose addresses run from the largest unit to the smallest, without separators. */
const LARGEST_FIRST_COUNTRY_CODES = ['JPN', 'CHN'];

export function formatPlaceAddress(place: PlaceNames): string {
  const { countryCode, country, region, city, district } = place;
  const names = [...new Set([country, region, city, district])].filter((name) => name !== '');
  return LARGEST_FIRST_COUNTRY_CODES.includes(countryCode)
    ? names.join('')
    : names.reverse().join(', ');
}
