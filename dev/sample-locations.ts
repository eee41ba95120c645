import type { Coordinates } from '@/core/location';

interface SampleLocation {
  coordinates: Coordinates;
  /** The answer of the street geocoder fake. */
  streetAddress: string | null;
}

export const SAMPLE_LOCATIONS = {
  portland: {
    coordinates: { lat: 45.53012, lon: -122.68145 },
    streetAddress: '1100 NW 10th Ave, Portland, OR',
  },
  tokyo: {
    coordinates: { lat: 35.68123, lon: 139.76712 },
    streetAddress: '東京都千代田区丸の内1丁目',
  },
  shenzhen: {
    coordinates: { lat: 22.54286, lon: 114.05956 },
    streetAddress: '广东省深圳市福田区福中三路',
  },
  seongnam: {
    coordinates: { lat: 37.39472, lon: 127.11118 },
    streetAddress: '경기도 성남시 분당구 판교역로 160',
  },
  santiago: {
    coordinates: { lat: -33.4489, lon: -70.6693 },
    streetAddress: 'Avenida España 30, Santiago',
  },
  atSea: { coordinates: { lat: 30, lon: -40 }, streetAddress: null },
} satisfies Record<string, SampleLocation>;
