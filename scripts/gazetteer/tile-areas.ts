import {
  type Cell,
  getMetersPerLonDegree,
  type GridResolution,
  METERS_PER_LAT_DEGREE,
} from '@/location/gazetteer/grid';

import type { AreaTile } from './encode-rows';
import { createFunctionSchema, loadPackageModule } from './source-packages';
import type { Area, Ring } from './source-types';

/** No place lies closer to a pole, where a padding in degrees of longitude is unbounded. */
const MAX_PLACE_LAT = 82;
const MIN_ANTIMERIDIAN_LON = 179.999;

type Bounds = [west: number, south: number, east: number, north: number];

interface Vertex {
  x: number;
  y: number;
}

export interface TileOptions extends GridResolution {
  /** The maximum distance between a boundary and its simplified form. */
  toleranceM: number;
  /** How far a tile extends beyond its cell, so that a lookup never takes a clip edge for a boundary. */
  paddingM: number;
}

const simplify = loadPackageModule(
  'simplify-js',
  createFunctionSchema<(line: Vertex[], tolerance: number, isHighQuality: boolean) => Vertex[]>(),
);
const { polygon: clipRing } = loadPackageModule(
  'lineclip',
  createFunctionSchema<{ polygon: (ring: Ring, bounds: Bounds) => Ring }>(),
);

/** An islet smaller than the tolerance keeps a tighter one, instead of collapsing to a line. */
function simplifyRing(ring: Ring, toleranceM: number): Ring {
  const vertices = ring.map(([x, y]) => ({ x, y }));
  const simplified = simplify(vertices, toleranceM / METERS_PER_LAT_DEGREE, true);
  const isCollapsed = simplified.length < 4;
  return isCollapsed && toleranceM > 1
    ? simplifyRing(ring, toleranceM / 2)
    : simplified.map(({ x, y }) => [x, y]);
}

/** The sources cut polygons at ±180°. This moves each cut outward, beyond the padding. */
function extendAcrossAntimeridian(ring: Ring): Ring {
  return ring.flatMap(([lon, lat], index): Ring => {
    const [nextLon, nextLat] = ring[index + 1] ?? [0, 0];
    const isCut =
      Math.min(lon, nextLon) > MIN_ANTIMERIDIAN_LON ||
      Math.max(lon, nextLon) < -MIN_ANTIMERIDIAN_LON;
    const outerLon = lon + Math.sign(lon);
    return isCut
      ? [
          [lon, lat],
          [outerLon, lat],
          [outerLon, nextLat],
        ]
      : [[lon, lat]];
  });
}

function getPaddedBounds(cells: Cell[], { cellSizeDeg, paddingM }: TileOptions): Bounds {
  const lats = [...new Set(cells.map(({ latIndex }) => latIndex * cellSizeDeg - 90))];
  const lons = [...new Set(cells.map(({ lonIndex }) => lonIndex * cellSizeDeg - 180))];
  const south = Math.min(...lats);
  const north = Math.max(...lats) + cellSizeDeg;
  const highestLat = Math.min(Math.max(-south, north), MAX_PLACE_LAT);
  const latPadding = paddingM / METERS_PER_LAT_DEGREE;
  const lonPadding = paddingM / getMetersPerLonDegree(highestLat);
  return [
    Math.min(...lons) - lonPadding,
    south - latPadding,
    Math.max(...lons) + cellSizeDeg + lonPadding,
    north + latPadding,
  ];
}

/** Bisects `cells`, because clipping a whole coastline once per cell would take hours. */
function clipToCells(area: Area, cells: Cell[], options: TileOptions): AreaTile[] {
  const bounds = getPaddedBounds(cells, options);
  const rings = area.rings
    .map((ring) => clipRing(ring, bounds))
    .filter((ring) => getRingArea(ring) > 0);
  if (rings.length === 0) {
    return [];
  }
  const clippedArea = { label: area.label, rings };
  if (cells.length === 1) {
    return cells.map((cell) => ({ ...clippedArea, cell }));
  }
  const middleIndex = Math.floor(cells.length / 2);
  return [
    ...clipToCells(clippedArea, cells.slice(0, middleIndex), options),
    ...clipToCells(clippedArea, cells.slice(middleIndex), options),
  ];
}

/** Returns square degrees (shoelace formula), rounded so that a degenerate ring gives 0. */
export function getRingArea(ring: Ring): number {
  const doubledArea = ring.reduce((sum, [lon, lat], index) => {
    const [nextLon, nextLat] = ring[(index + 1) % ring.length] ?? [lon, lat];
    return sum + (nextLon - lon) * (nextLat + lat);
  }, 0);
  return Number(Math.abs(doubledArea / 2).toFixed(10));
}

/** Simplifies `areas` and clips them to each of `cells`. Tiles keep the order of `areas`. */
export function tileAreas(areas: Area[], cells: Cell[], options: TileOptions): AreaTile[] {
  const sortedCells = [...cells].sort(
    (first, second) => first.latIndex - second.latIndex || first.lonIndex - second.lonIndex,
  );
  return areas.flatMap(({ label, rings }) => {
    const simplifiedRings = rings.map((ring) =>
      extendAcrossAntimeridian(simplifyRing(ring, options.toleranceM)),
    );
    return clipToCells({ label, rings: simplifiedRings }, sortedCells, options);
  });
}
