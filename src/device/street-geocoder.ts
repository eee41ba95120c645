import { reverseGeocodeAsync } from 'expo-location';

import { formatStreetAddress } from '@/location/street-address/format-street-address';
import type { Geocoder } from '@/services/geocoder';

/** The OS geocoder has no language option: it answers in the app's locale. */
export const streetGeocoder: Geocoder = {
  reverse: async (lat, lon) => {
    const [parts] = await reverseGeocodeAsync({ latitude: lat, longitude: lon });
    const address = parts === undefined ? null : formatStreetAddress(parts);
    return address === null ? { status: 'ZERO_RESULTS', address } : { status: 'OK', address };
  },
};
