import type { Coordinates } from '@/core/location';
import { getCoordinatesKey, type AddressQuery } from '@/location/address-policy';
import type { GeocodeResult, Geocoder } from '@/services/geocoder';

export interface GeocoderFake extends Geocoder {
  requests: AddressQuery[];
  /** How later requests fail. `timeout`: they never settle. */
  failure: 'error' | 'timeout' | 'OVER_QUERY_LIMIT' | null;
  latencyMs: number;
  setAddress: (coordinates: Coordinates, address: string) => void;
}

/** Maps coordinates, rounded to 4 decimals, to fixed strings. Others get `defaultAddress`. */
export function createGeocoderFake(defaultAddress: string | null = null): GeocoderFake {
  const addresses = new Map<string, string>();

  const geocoder: GeocoderFake = {
    requests: [],
    failure: null,
    latencyMs: 0,
    setAddress: (coordinates, address) => {
      addresses.set(getCoordinatesKey(coordinates), address);
    },
    reverse: async (lat, lon, language): Promise<GeocodeResult> => {
      const { requests, failure, latencyMs } = geocoder;
      requests.push({ lat, lon, language });
      if (latencyMs > 0) await new Promise((resolve) => setTimeout(resolve, latencyMs));
      if (failure === 'timeout') return new Promise(() => undefined);
      if (failure === 'error') throw new Error(`reverse failed: lat=${lat}, lon=${lon}`);
      if (failure === 'OVER_QUERY_LIMIT') return { status: failure, address: null };
      const address = addresses.get(getCoordinatesKey({ lat, lon })) ?? defaultAddress;
      return address === null ? { status: 'ZERO_RESULTS', address } : { status: 'OK', address };
    },
  };
  return geocoder;
}
