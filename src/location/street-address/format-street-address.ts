import { isHouseNumber, normalizeAddressParts, type AddressParts } from './address-parts';
import { cleanFormattedAddress } from './clean-formatted-address';
import { composeAddress } from './compose-address';

function isStreetLevel(parts: AddressParts): boolean {
  const { name, country, postalCode, region, subregion, city, district } = parts;
  if (parts.street !== null || parts.streetNumber !== null) return true;
  if (name === null || [country, postalCode, region, subregion, city, district].includes(name)) {
    return false;
  }
  // A rural Chinese address ends with the village, which only `name` holds.
  return isHouseNumber(name) || parts.isoCountryCode === 'CN';
}

/**
 * Returns one line in the country's own order, without the country and the postal code. Returns
 * null if `parts` names only an area, which the gazetteer does too.
 */
export function formatStreetAddress(parts: AddressParts): string | null {
  const normalizedParts = normalizeAddressParts(parts);
  const { formattedAddress } = normalizedParts;
  if (formattedAddress === null) return composeAddress(normalizedParts);
  // Android's separate fields lack British post towns, Japanese block numbers and some Korean roads.
  if (!isStreetLevel(normalizedParts)) return null;
  const address = cleanFormattedAddress(formattedAddress, normalizedParts);
  return address === '' ? null : address;
}
