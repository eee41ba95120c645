import { getUniqueParts, type AddressParts } from './address-parts';

/** Google abbreviates these countries in the address, but not in `country`. */
const COUNTRY_ABBREVIATIONS = ['USA', 'UK', 'UAE', 'EE. UU.', 'EUA'];
const POSTAL_CODE_LABELS = /〒|邮政编码:|郵政編碼:/g;
const SEGMENT_SEPARATOR = /[,、،]/;
const OUTER_SEPARATORS = /^[\s,、،-]+|[\s,、،-]+$/g;
const REGEXP_SYNTAX = /[\\^$.*+?()[\]{}|]/g;
const JAPANESE_BUILDING_NAME = /(\d[番地号]*) \D.*$/;

function trimSeparators(text: string): string {
  return text.replace(OUTER_SEPARATORS, '').replace(/ +/g, ' ');
}

function removePostalCode(address: string, postalCode: string | null): string {
  if (postalCode === null) return address;
  // A house number can equal the postal code. It comes first, or has the suffix 号 or 號.
  const escapedCode = postalCode.replace(REGEXP_SYNTAX, '\\$&');
  const lastOccurrence = new RegExp(`^(.*\\D)?${escapedCode}(?:-\\d+)?(?![\\d号號])`);
  return trimSeparators(address.replace(lastOccurrence, '$1').replace(POSTAL_CODE_LABELS, ''));
}

/** The country is at one end only, so a street such as "Canada Place" keeps its name. */
function removeCountry(address: string, country: string | null): string {
  const countryNames = getUniqueParts([country, ...COUNTRY_ABBREVIATIONS]);
  const suffix = countryNames.find((countryName) => address.endsWith(countryName));
  if (suffix !== undefined) return address.slice(0, -suffix.length);
  return country !== null && address.startsWith(country) ? address.slice(country.length) : address;
}

/** The business or building that the geocoder names is often a neighbor of the site. */
function removePointsOfInterest(segments: string[], parts: AddressParts): string[] {
  const { isoCountryCode, region, city, street, name } = parts;
  const [firstSegment = '', ...otherSegments] = segments;
  const isWholeAddress = [region, city].every((area) => area && firstSegment.includes(area));
  // The geocoders of Chinese phones append up to ten nearby places as further address lines.
  if (isoCountryCode === 'CN' && isWholeAddress) return [firstSegment];
  if (isoCountryCode === 'JP' && isWholeAddress) {
    return [firstSegment.replace(JAPANESE_BUILDING_NAME, '$1')];
  }
  if (street === null || name !== firstSegment || name === street || /\d/.test(name)) {
    return segments;
  }
  // `name` may be the street itself in another spelling, such as "Oak St" for "Oak Street".
  const [streetPrefix = street] = street.split(' ');
  const hasStreetSegment = otherSegments.some((segment) => segment.includes(`${streetPrefix} `));
  return hasStreetSegment ? otherSegments : segments;
}

/** Reduces Android's `formattedAddress`, which is in the country's own order, to the stamp's parts. */
export function cleanFormattedAddress(formattedAddress: string, parts: AddressParts): string {
  const address = removeCountry(
    removePostalCode(formattedAddress, parts.postalCode),
    parts.country,
  );
  const segments = getUniqueParts(address.split(SEGMENT_SEPARATOR).map(trimSeparators));
  return removePointsOfInterest(segments, parts).join(', ');
}
