import type { Coordinates } from '@/core/location';

import { FIELD_SEPARATOR } from './gazetteer-data';
import {
  getCell,
  getCellRows,
  getMetersPerLonDegree,
  type Grid,
  METERS_PER_LAT_DEGREE,
} from './grid';

export type AreaFields = [label: string, ringsJson: string];

/** A closed ring as `[lon, lat, lon, lat, …]`, each vertex relative to the previous one. */
export type DeltaRing = number[];

export interface AreaMatch {
  label: string;
  /** The distance to the area's boundary: positive inside the area, negative outside. */
  signedDistanceM: number;
}

/** Returns the squared distance from the origin to the edge from (x, y) to (x + dx, y + dy). */
function getSquaredEdgeDistance(x: number, y: number, dx: number, dy: number): number {
  const projection = -(x * dx + y * dy) / (dx * dx + dy * dy);
  const fraction = Math.max(0, Math.min(1, projection));
  const nearestX = x + fraction * dx;
  const nearestY = y + fraction * dy;
  return nearestX * nearestX + nearestY * nearestY;
}

/** Works in meters on a plane centered on `point`. The even-odd rule excludes holes. */
function getSignedDistanceM(
  rings: DeltaRing[],
  point: Coordinates,
  coordinateScale: number,
): number {
  const xScale = getMetersPerLonDegree(point.lat) / coordinateScale;
  const yScale = METERS_PER_LAT_DEGREE / coordinateScale;
  const originLon = Math.round(point.lon * coordinateScale);
  const originLat = Math.round(point.lat * coordinateScale);
  let isInside = false;
  let minSquaredDistance = Infinity;

  for (const ring of rings) {
    // x and y stay integers, so that the ring closes exactly.
    let x = (ring[0] ?? 0) - originLon;
    let y = (ring[1] ?? 0) - originLat;
    for (let index = 2; index < ring.length; index += 2) {
      const dx = ring[index] ?? 0;
      const dy = ring[index + 1] ?? 0;
      const crossesXAxis = y > 0 !== y + dy > 0;
      if (crossesXAxis && x - (y * dx) / dy > 0) {
        isInside = !isInside;
      }
      const squaredDistance = getSquaredEdgeDistance(
        x * xScale,
        y * yScale,
        dx * xScale,
        dy * yScale,
      );
      if (squaredDistance < minSquaredDistance) {
        minSquaredDistance = squaredDistance;
      }
      x += dx;
      y += dy;
    }
  }
  return (isInside ? 1 : -1) * Math.sqrt(minSquaredDistance);
}

/**
 * Returns the areas that contain `point` or lie within `marginM` of it, in stored order. Areas are
 * clipped just beyond their cell plus the grid's margin, so a longer distance is a lower bound.
 */
export function findAreas(grid: Grid, point: Coordinates, marginM: number): AreaMatch[] {
  return getCellRows(grid, getCell(point, grid.cellSizeDeg))
    .map((row) => {
      const [label, ringsJson] = row.split(FIELD_SEPARATOR) as AreaFields;
      const rings = JSON.parse(ringsJson) as DeltaRing[];
      return { label, signedDistanceM: getSignedDistanceM(rings, point, grid.coordinateScale) };
    })
    .filter(({ signedDistanceM }) => signedDistanceM >= -marginM);
}
