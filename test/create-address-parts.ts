import type { AddressParts } from '@/location/street-address/address-parts';

export function createAddressParts(parts: Partial<AddressParts>): AddressParts {
  return {
    isoCountryCode: null,
    country: null,
    postalCode: null,
    region: null,
    subregion: null,
    city: null,
    district: null,
    street: null,
    streetNumber: null,
    name: null,
    formattedAddress: null,
    ...parts,
  };
}
