import { convertToRadians, type Coordinates } from '@/core/location';

export const METERS_PER_LAT_DEGREE = 111_195;
export const ROW_SEPARATOR = '\n';

export interface GridResolution {
  cellSizeDeg: number;
  /** A stored coordinate is the integer nearest to its degrees times this. */
  coordinateScale: number;
}

/** Text rows by cell. One string per cell keeps both the Hermes compile and the load fast. */
export interface Grid extends GridResolution {
  cells: Record<string, string>;
}

export interface Cell {
  latIndex: number;
  lonIndex: number;
}

export function getMetersPerLonDegree(lat: number): number {
  return METERS_PER_LAT_DEGREE * Math.cos(convertToRadians(lat));
}

/** Indexes start at the South Pole and at the antimeridian. */
export function getCell({ lat, lon }: Coordinates, cellSizeDeg: number): Cell {
  return {
    latIndex: Math.floor((lat + 90) / cellSizeDeg),
    lonIndex: Math.floor((lon + 180) / cellSizeDeg),
  };
}

export function getCellKey({ latIndex, lonIndex }: Cell): string {
  return `${latIndex},${lonIndex}`;
}

/** Returns the cells that cover a circle, continuing across the antimeridian. */
export function getCellsInRadius(
  center: Coordinates,
  radiusM: number,
  cellSizeDeg: number,
): Cell[] {
  const latSpan = radiusM / METERS_PER_LAT_DEGREE;
  // The span is unbounded at the poles.
  const lonSpan = Math.min(radiusM / getMetersPerLonDegree(center.lat), 90);
  const first = getCell({ lat: center.lat - latSpan, lon: center.lon - lonSpan }, cellSizeDeg);
  const last = getCell({ lat: center.lat + latSpan, lon: center.lon + lonSpan }, cellSizeDeg);
  const lonCellCount = 360 / cellSizeDeg;

  const cells: Cell[] = [];
  for (let latIndex = first.latIndex; latIndex <= last.latIndex; latIndex++) {
    for (let lonIndex = first.lonIndex; lonIndex <= last.lonIndex; lonIndex++) {
      cells.push({ latIndex, lonIndex: (lonIndex + lonCellCount) % lonCellCount });
    }
  }
  return cells;
}

export function getCellRows(grid: Grid, cell: Cell): string[] {
  return grid.cells[getCellKey(cell)]?.split(ROW_SEPARATOR) ?? [];
}
