import { getDistanceM } from '@/core/location';
import { getCell, getCellKey, getCellsInRadius } from '@/location/gazetteer/grid';

import { groupByKey } from '../collections';
import { type DetailedRow, estimateRadiusM, type GeoNamesRow } from './geonames';

const MIN_LARGE_CITY_POPULATION = 100_000;
const CITY_CORE_RADIUS_FRACTION = 0.3;
const NEIGHBORHOOD_POPULATION_RATIO = 10;
const MIN_ADDED_TOWN_GAP_M = 10_000;
const INDEX_CELL_SIZE_DEG = 0.5;

export function isCapital(row: DetailedRow): boolean {
  return row.featureCode === 'PPLC';
}

export function isLargeCity(row: DetailedRow): boolean {
  return row.population >= MIN_LARGE_CITY_POPULATION;
}

/** Returns a function that finds the `cities` of a row's country whose radius includes the row. */
function createNearbyCityFinder(
  cities: DetailedRow[],
  getRadiusM: (city: DetailedRow) => number,
): (row: GeoNamesRow) => DetailedRow[] {
  const entries = cities.flatMap((city) =>
    getCellsInRadius(city, getRadiusM(city), INDEX_CELL_SIZE_DEG).map((cell) => ({ cell, city })),
  );
  const entriesByCell = groupByKey(entries, ({ cell }) => getCellKey(cell));
  return (row) =>
    (entriesByCell.get(getCellKey(getCell(row, INDEX_CELL_SIZE_DEG))) ?? [])
      .map(({ city }) => city)
      .filter(
        (city) => city.country === row.country && getDistanceM(city, row) <= getRadiusM(city),
      );
}

/** GeoNames lists many neighborhoods as towns. They lie in the core of a much larger city. */
function removeNeighborhoods(rows: DetailedRow[]): DetailedRow[] {
  const findEnclosingCities = createNearbyCityFinder(
    rows.filter(isLargeCity),
    (city) => estimateRadiusM(city.population) * CITY_CORE_RADIUS_FRACTION,
  );
  return rows.filter(
    (row) =>
      isCapital(row) ||
      findEnclosingCities(row).every(
        (city) => city.population < row.population * NEIGHBORHOOD_POPULATION_RATIO,
      ),
  );
}

/** Returns the rows of the recent extract that lie too far from every known city to be part of it. */
function findAddedTowns(knownRows: DetailedRow[], recentRows: GeoNamesRow[]): DetailedRow[] {
  const findNearbyCities = createNearbyCityFinder(
    knownRows,
    (city) => estimateRadiusM(city.population) + MIN_ADDED_TOWN_GAP_M,
  );
  return recentRows
    .filter((row) => findNearbyCities(row).length === 0)
    .map((row) => ({ ...row, alternateNames: [], featureCode: '', population: 0 }));
}

/** Applies renamings, such as Port Elizabeth to Gqeberha. The extracts share no ID, only points. */
function updateNames(rows: DetailedRow[], recentRows: GeoNamesRow[]): DetailedRow[] {
  const getPointKey = ({ lat, lon }: GeoNamesRow): string => `${lat},${lon}`;
  const recentRowsByPoint = groupByKey(recentRows, getPointKey);
  return [...groupByKey(rows, getPointKey)].flatMap(([pointKey, pointRows]) => {
    const [recentRow, ...otherRecentRows] = recentRowsByPoint.get(pointKey) ?? [];
    if (recentRow === undefined || otherRecentRows.length > 0 || pointRows.length > 1) {
      return pointRows;
    }
    return pointRows.map((row) => ({ ...row, name: recentRow.name }));
  });
}

/** Merges the two GeoNames extracts into one list of cities, towns and villages. */
export function selectTowns(detailedRows: DetailedRow[], recentRows: GeoNamesRow[]): DetailedRow[] {
  return [
    ...removeNeighborhoods(updateNames(detailedRows, recentRows)),
    ...findAddedTowns(detailedRows, recentRows),
  ];
}
