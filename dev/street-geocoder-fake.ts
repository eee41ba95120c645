import { getDistanceM } from '@/core/location';
import type { GeocodeResult, Geocoder } from '@/services/geocoder';

import type { FakePhone } from './fake-phone';
import { runAsync } from './run-async';
import { SAMPLE_LOCATIONS } from './sample-locations';

const MAX_DISTANCE_M = 100;

/** Knows the street addresses of the sample locations, and rejects while the phone is offline. */
export function createStreetGeocoderFake(phone: FakePhone): Geocoder {
  return {
    reverse: (lat, lon) =>
      runAsync((): GeocodeResult => {
        const { network } = phone.getState();
        if (network === 'offline') throw new Error(`reverse failed: network=${network}`);
        const address = Object.values(SAMPLE_LOCATIONS).find(
          ({ coordinates }) => getDistanceM(coordinates, { lat, lon }) <= MAX_DISTANCE_M,
        )?.address;
        return address ? { status: 'OK', address } : { status: 'ZERO_RESULTS', address: null };
      }),
  };
}
