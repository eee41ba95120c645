import { z } from 'zod';

const EARTH_RADIUS_M = 6_371_000;

export const coordinatesSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});

/** WGS 84 degrees. */
export type Coordinates = z.infer<typeof coordinatesSchema>;

const geoPositionSchema = coordinatesSchema.extend({
  altitudeM: z.number().nullable(),
  accuracyM: z.number().nullable(),
  measuredAtMs: z.number().nullable(),
});

/** The content of a photo's GPS tags, from a fix or from an imported photo. */
export type GeoPosition = z.infer<typeof geoPositionSchema>;

/** A position that the phone measured. */
export interface LocationFix extends GeoPosition {
  measuredAtMs: number;
  speedMps: number | null;
}

export const locationResultSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('fix'), position: geoPositionSchema, address: z.string() }),
  z.object({ status: z.literal('geocodeFailed'), position: geoPositionSchema }),
  z.object({ status: z.literal('noFix') }),
  z.object({ status: z.literal('denied') }),
]);

export type LocationResult = z.infer<typeof locationResultSchema>;

export function getPosition(location: LocationResult): GeoPosition | null {
  return 'position' in location ? location.position : null;
}

export function convertToRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Returns the great-circle distance (haversine formula). */
export function getDistanceM(from: Coordinates, to: Coordinates): number {
  const latitudeTerm = Math.sin(convertToRadians(to.lat - from.lat) / 2) ** 2;
  const longitudeTerm =
    Math.cos(convertToRadians(from.lat)) *
    Math.cos(convertToRadians(to.lat)) *
    Math.sin(convertToRadians(to.lon - from.lon) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(latitudeTerm + longitudeTerm)));
}
