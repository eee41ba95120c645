import type { Grid } from './grid';

export const FIELD_SEPARATOR = '\t';

/** The content of assets/places.json. docs/data-sources.md describes the rows. */
export interface GazetteerData {
  /** Region rows, which place rows refer to by index. */
  regions: string[];
  places: Grid;
  /** Countries with their territorial waters. In each cell, a smaller country comes first. */
  countries: Grid;
  /** South Korea's cities, counties and districts, each labeled with its full address. */
  koreanDistricts: Grid;
  seas: Grid;
}

/** Covers the error of the stored borders. This close to one, the country is unknown. */
export const BORDER_MARGIN_M = 60;

/** Piers, bridges and recently reclaimed land lie up to this far beyond the stored coastline. */
export const COAST_MARGIN_M = 1500;
