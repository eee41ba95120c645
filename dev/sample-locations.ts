import type { Coordinates } from '@/core/location';
import { SAMPLE_SITES } from '@/stamp/create-sample-stamp';

interface SampleLocation {
  coordinates: Coordinates;
  /** The answer of the street geocoder fake. */
  address: string | null;
}

export const SAMPLE_LOCATIONS = {
  portland: SAMPLE_SITES.en,
  tokyo: SAMPLE_SITES.ja,
  shenzhen: SAMPLE_SITES['zh-Hans'],
  seongnam: SAMPLE_SITES.ko,
  santiago: {
    coordinates: { lat: -33.4489, lon: -70.6693 },
    address: 'Avenida España 30, Santiago',
  },
  atSea: { coordinates: { lat: 30, lon: -40 }, address: null },
} satisfies Record<string, SampleLocation>;
