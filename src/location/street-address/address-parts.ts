import { normalizeOptionalLine } from '@/core/user-text';

/** One result of the OS geocoder: a CLPlacemark on iOS, an Address on Android. */
export interface AddressParts {
  isoCountryCode: string | null;
  country: string | null;
  postalCode: string | null;
  region: string | null;
  subregion: string | null;
  city: string | null;
  district: string | null;
  street: string | null;
  streetNumber: string | null;
  /** A street line, a house number, a point of interest, an area, a postal code or a plus code. */
  name: string | null;
  /** Android only: the address lines, joined with commas. */
  formattedAddress: string | null;
}

const FULL_WIDTH_ASCII = /[\uff01-\uff5e]/g;
const HYPHEN_VARIANTS = /[\u2010\u2011\u2212]/g;
/** Google returns a plus code or "Unnamed Road" where it knows no street. */
const STREET_PLACEHOLDERS = /\b[2-9CFGHJMPQRVWX]{4,8}\+[2-9CFGHJMPQRVWX]{2,3}\b|Unnamed Road/g;
const HOUSE_NUMBER = /^(?:No\.? ?)?\d[\d\-–/ 丁目番地号號弄]*(?:[a-z]|bis|ter)?$/i;

function normalizePart(part: string | null): string | null {
  return normalizeOptionalLine(
    (part ?? '')
      .replace(FULL_WIDTH_ASCII, (character) => character.normalize('NFKC'))
      .replace(HYPHEN_VARIANTS, '-')
      .replace(STREET_PLACEHOLDERS, ''),
  );
}

/** Converts digits and hyphens to ASCII, removes placeholders, and replaces blank parts with null. */
export function normalizeAddressParts(parts: AddressParts): AddressParts {
  return {
    isoCountryCode: normalizePart(parts.isoCountryCode),
    country: normalizePart(parts.country),
    postalCode: normalizePart(parts.postalCode),
    region: normalizePart(parts.region),
    subregion: normalizePart(parts.subregion),
    city: normalizePart(parts.city),
    district: normalizePart(parts.district),
    street: normalizePart(parts.street),
    streetNumber: normalizePart(parts.streetNumber),
    name: normalizePart(parts.name),
    formattedAddress: normalizePart(parts.formattedAddress),
  };
}

export function isHouseNumber(text: string): boolean {
  return HOUSE_NUMBER.test(text);
}

/** Returns the first occurrence of each part that is neither null nor empty. */
export function getUniqueParts(parts: (string | null)[]): string[] {
  return [...new Set(parts)].filter((part): part is string => part !== null && part !== '');
}
