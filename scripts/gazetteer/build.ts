// Generates assets/places.json from the pinned source packages. The output is deterministic.
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import type { Coordinates } from '@/core/location';
import {
  BORDER_MARGIN_M,
  COAST_MARGIN_M,
  type GazetteerData,
} from '@/location/gazetteer/gazetteer-data';
import { getCellKey, getCellsInRadius, type Grid } from '@/location/gazetteer/grid';
import { getSearchRadiusM } from '@/location/gazetteer/match-place';

import { encodeAreaTiles, encodePlaces } from './encode-rows';
import type { Area } from './source-types';
import { readCountries, readSeas } from './sources/boundaries';
import { readChinaPlaces } from './sources/china';
import { readGeoNames } from './sources/geonames';
import { readJapanPlaces } from './sources/japan';
import { readKoreanDistricts } from './sources/korea';
import { readUnitedStatesPlaces } from './sources/united-states';
import { readWorldPlaces } from './sources/world';
import { tileAreas, type TileOptions } from './tile-areas';

const OUTPUT_PATH = path.join(__dirname, '../../assets/places.json');

const COUNTRY_TILES = {
  cellSizeDeg: 1,
  coordinateScale: 10_000,
  toleranceM: 40,
  paddingM: BORDER_MARGIN_M + 100,
};
const KOREA_TILES = {
  cellSizeDeg: 0.25,
  coordinateScale: 10_000,
  toleranceM: 20,
  paddingM: COAST_MARGIN_M + 100,
};
const SEA_TILES = {
  cellSizeDeg: 1,
  coordinateScale: 500,
  toleranceM: 400,
  paddingM: COAST_MARGIN_M + 100,
};

interface Circle {
  center: Coordinates;
  radiusM: number;
}

/** South Korea, which has districts instead of places, with its outlying islands. */
const KOREA_COVERAGE: Circle = { center: { lat: 36, lon: 128 }, radiusM: 400_000 };

/** Stores only the cells that `coverage` touches; a lookup in any other has no result anyway. */
function buildAreaGrid(areas: Area[], coverage: Circle[], options: TileOptions): Grid {
  const cells = coverage.flatMap(({ center, radiusM }) =>
    getCellsInRadius(center, radiusM, options.cellSizeDeg),
  );
  const cellsByKey = new Map(cells.map((cell) => [getCellKey(cell), cell]));
  return encodeAreaTiles(tileAreas(areas, [...cellsByKey.values()], options), options);
}

function buildGazetteerData(): GazetteerData {
  const geoNames = readGeoNames();
  const places = [
    ...readJapanPlaces(geoNames),
    ...readChinaPlaces(geoNames),
    ...readUnitedStatesPlaces(geoNames),
    ...readWorldPlaces(geoNames),
  ];
  const coverage = [
    ...places.map((place) => ({ center: place, radiusM: getSearchRadiusM(place.countryCode) })),
    KOREA_COVERAGE,
  ];

  return {
    ...encodePlaces(places),
    countries: buildAreaGrid(readCountries(), coverage, COUNTRY_TILES),
    koreanDistricts: buildAreaGrid(readKoreanDistricts(), [KOREA_COVERAGE], KOREA_TILES),
    seas: buildAreaGrid(readSeas(), coverage, SEA_TILES),
  };
}

// One cell per line keeps the diff of a rebuild small.
writeFileSync(OUTPUT_PATH, `${JSON.stringify(buildGazetteerData(), null, 1)}\n`);
console.log(`Wrote ${path.relative(process.cwd(), OUTPUT_PATH)}`);
