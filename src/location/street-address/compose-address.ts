import { getUniqueParts, isHouseNumber, type AddressParts } from './address-parts';

const LARGEST_FIRST_COUNTRIES = 'CN HK JP KR MO TW'.split(' ');
const NUMBER_FIRST_COUNTRIES =
  'AE AU CA CN DZ EG FR GB GH HK IE IN JP KE KR LK LU MA MC MY NG NZ PH PK PR SA SG TH TN TW US VN ZA'.split(
    ' ',
  );
const COMMA_BEFORE_NUMBER_COUNTRIES = 'BR BY ES KZ RU UA'.split(' ');
const COUNTRIES_WITH_DISTRICT = 'BR CN HK ID IN KR MX PH TH TR TW VN ZA'.split(' ');
const COUNTRIES_WITH_REGION = 'AU BR CA CN ID IN JP KR MX MY TH TR TW US'.split(' ');

const HAN_OR_KANA = /[\u3040-\u30ff\u3400-\u9fff]/;
const HANGUL = /[\uac00-\ud7a3]/;
const KOREAN_NEIGHBORHOOD = /[동가]$/;

function isInCountries({ isoCountryCode }: AddressParts, countryCodes: string[]): boolean {
  return isoCountryCode !== null && countryCodes.includes(isoCountryCode);
}

/** Returns `name` if it is the street with a house number, which the OS puts in the local order. */
function findStreetLineInName({ name, streetNumber }: AddressParts, street: string): string | null {
  if (!name?.includes(street) || !name.includes(streetNumber ?? '')) return null;
  return isHouseNumber(name.replace(street, '').replace(',', '').trim()) ? name : null;
}

function getStreetLine(parts: AddressParts, street: string): string {
  const { streetNumber } = parts;
  const streetLine = findStreetLineInName(parts, street);
  if (streetLine !== null) return streetLine;
  if (streetNumber === null) return street;
  if (isInCountries(parts, LARGEST_FIRST_COUNTRIES)) {
    if (HANGUL.test(street)) return `${street} ${streetNumber}`;
    if (HAN_OR_KANA.test(street)) return `${street}${/\d$/.test(street) ? '-' : ''}${streetNumber}`;
  }
  if (isInCountries(parts, NUMBER_FIRST_COUNTRIES)) return `${streetNumber} ${street}`;
  const separator = isInCountries(parts, COMMA_BEFORE_NUMBER_COUNTRIES) ? ', ' : ' ';
  return `${street}${separator}${streetNumber}`;
}

function composeLargestFirst(parts: AddressParts, streetLine: string): string {
  const { region, subregion, city, district } = parts;
  // A Korean road name address has no neighborhood; a lot address has it in `streetLine`.
  const isDistrictOmitted = KOREAN_NEIGHBORHOOD.test(district ?? '');
  const names = getUniqueParts([
    region,
    subregion,
    city,
    isDistrictOmitted ? null : district,
    streetLine,
  ]);
  const segments = names.filter((name, index) => !names[index + 1]?.startsWith(name));
  const address = segments.join(' ');
  const isUnspaced = segments.every((segment) => HAN_OR_KANA.test(segment));
  return isUnspaced ? address.replace(/(\D) /g, '$1') : address;
}

function composeSmallestFirst(parts: AddressParts, streetLine: string): string {
  const city = parts.city ?? parts.subregion;
  const hasDistrict = parts.street !== null && isInCountries(parts, COUNTRIES_WITH_DISTRICT);
  const hasRegion = city === null || isInCountries(parts, COUNTRIES_WITH_REGION);
  return getUniqueParts([
    streetLine,
    hasDistrict ? parts.district : null,
    city,
    hasRegion ? parts.region : null,
  ]).join(', ');
}

/** Builds an address from the separate fields. Returns null if they have no street or house number. */
export function composeAddress(parts: AddressParts): string | null {
  // Where streets have no names, as in most of Japan, houses are numbered within the district.
  const street = parts.street ?? parts.district;
  if (street === null) return null;
  const streetLine = getStreetLine(parts, street);
  if (parts.street === null && streetLine === parts.district) return null;

  // The OS romanizes East Asian addresses for other languages, and those start with the street.
  const area = parts.city ?? parts.region ?? street;
  const isRomanized = !HAN_OR_KANA.test(area) && !HANGUL.test(area);
  return isInCountries(parts, LARGEST_FIRST_COUNTRIES) && !isRomanized
    ? composeLargestFirst(parts, streetLine)
    : composeSmallestFirst(parts, streetLine);
}
