import { z } from 'zod';

import type { PlaceNames } from '@/location/gazetteer/format-place-address';

import { isNameRepeated } from '../place-names';
import { createFunctionSchema, loadPackageModule } from '../source-packages';
import type { Place } from '../source-types';
import { type DetailedRow, estimateRadiusM, type GeoNames } from './geonames';
import { isCapital, isLargeCity, selectTowns } from './world-towns';

const COUNTRIES_WITH_OWN_SOURCE = ['JP', 'CN', 'KR', 'US'];
/** Their addresses end with the state or province, as in "Toronto, Ontario". */
const STATE_ADDRESS_COUNTRIES = ['CA', 'AU'];
/** Each is a single city, and its places are that city's districts. */
const CITY_STATES = ['HK', 'MO', 'SG', 'MC'];
/** GeoNames still divides Taiwan into Fukien, Takao, Taipei and Taiwan. */
const OBSOLETE_REGION_COUNTRIES = ['TW'];
/** A few rows are in a script that the stamp's fonts may lack. */
const NON_LATIN_PATTERN = /[^\p{Script=Latin}\p{Script=Common}\p{Script=Inherited}]/u;

const { getCountryData } = loadPackageModule(
  'countries-list',
  z.object({ getCountryData: createFunctionSchema<(alpha2Code: string) => unknown>() }),
);
const countrySchema = z.object({ iso3: z.string(), name: z.string() });

function getPlaceNames(row: DetailedRow, region: string): PlaceNames {
  const { iso3: countryCode, name: country } = countrySchema.parse(getCountryData(row.country));
  const names = { countryCode, country, region: '', city: row.name, district: '' };

  if (CITY_STATES.includes(row.country)) {
    return {
      ...names,
      city: country,
      district: isCapital(row) ? '' : row.name,
    };
  }
  if (STATE_ADDRESS_COUNTRIES.includes(row.country) && !isNameRepeated(region, row.name)) {
    return { ...names, country: '', region };
  }
  // A large city needs no region to identify it.
  const isRegionOmitted =
    isLargeCity(row) ||
    OBSOLETE_REGION_COUNTRIES.includes(row.country) ||
    isNameRepeated(region, row.name) ||
    isNameRepeated(region, country);
  return isRegionOmitted ? names : { ...names, region };
}

export function readWorldPlaces({ detailedRows, recentRows, getAdmin1Name }: GeoNames): Place[] {
  return selectTowns(detailedRows, recentRows)
    .filter((row) => !COUNTRIES_WITH_OWN_SOURCE.includes(row.country))
    .filter((row) => !NON_LATIN_PATTERN.test(row.name))
    .map((row) => ({
      ...getPlaceNames(row, getAdmin1Name(row) ?? ''),
      lat: row.lat,
      lon: row.lon,
      radiusM: estimateRadiusM(row.population),
    }));
}
