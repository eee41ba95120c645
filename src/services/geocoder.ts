import type { Language } from '@/core/language';

export type GeocodeResult =
  | { status: 'OK'; address: string }
  | { status: 'ZERO_RESULTS' | 'OVER_QUERY_LIMIT'; address: null };

export interface Geocoder {
  /** May reject or never settle; the caller applies the timeout. */
  reverse: (lat: number, lon: number, language: Language) => Promise<GeocodeResult>;
}
