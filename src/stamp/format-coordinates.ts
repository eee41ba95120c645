import type { Coordinates } from '@/core/location';

const DECIMAL_COUNT = 5;

function formatDegrees(degrees: number): string {
  // toFixed keeps the sign of a value that rounds to zero, but not the sign of -0 itself.
  return Number(degrees.toFixed(DECIMAL_COUNT)).toFixed(DECIMAL_COUNT);
}

export function formatCoordinates({ lat, lon }: Coordinates): string {
  return `${formatDegrees(lat)}, ${formatDegrees(lon)}`;
}
