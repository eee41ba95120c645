import type { AreaFields, DeltaRing } from '@/location/gazetteer/find-areas';
import {
  type PlaceFields,
  RADIUS_UNIT_M,
  type RegionFields,
} from '@/location/gazetteer/find-places';
import { FIELD_SEPARATOR, type GazetteerData } from '@/location/gazetteer/gazetteer-data';
import {
  type Cell,
  getCell,
  getCellKey,
  type Grid,
  type GridResolution,
  ROW_SEPARATOR,
} from '@/location/gazetteer/grid';

import { groupByKey } from './collections';
import type { Area, Place, Ring } from './source-types';

const PLACE_RESOLUTION: GridResolution = { cellSizeDeg: 0.5, coordinateScale: 1000 };

/** The part of an area that is stored in `cell`. */
export interface AreaTile extends Area {
  cell: Cell;
}

interface GridRow {
  cell: Cell;
  fields: AreaFields | PlaceFields;
}

function createGrid(rows: GridRow[], resolution: GridResolution): Grid {
  const cells: Grid['cells'] = {};
  for (const [key, cellRows] of groupByKey(rows, ({ cell }) => getCellKey(cell))) {
    // trimEnd drops the separator of an empty last field.
    const lines = cellRows.map(({ fields }) => fields.join(FIELD_SEPARATOR).trimEnd());
    cells[key] = [...new Set(lines)].join(ROW_SEPARATOR);
  }
  return {
    cellSizeDeg: resolution.cellSizeDeg,
    coordinateScale: resolution.coordinateScale,
    cells,
  };
}

/** Closes `ring` and omits its zero-length edges. */
function encodeRing(ring: Ring, coordinateScale: number): DeltaRing {
  const deltas: DeltaRing = [];
  let previous = { x: 0, y: 0 };
  for (const [lon, lat] of [...ring, ...ring.slice(0, 1)]) {
    const x = Math.round(lon * coordinateScale);
    const y = Math.round(lat * coordinateScale);
    if (deltas.length === 0 || x !== previous.x || y !== previous.y) {
      deltas.push(x - previous.x, y - previous.y);
    }
    previous = { x, y };
  }
  return deltas;
}

export function encodeAreaTiles(tiles: AreaTile[], resolution: GridResolution): Grid {
  const rows = tiles.map(({ cell, label, rings }): GridRow => ({
    cell,
    fields: [
      label,
      JSON.stringify(rings.map((ring) => encodeRing(ring, resolution.coordinateScale))),
    ],
  }));
  return createGrid(rows, resolution);
}

export function encodePlaces(places: Place[]): Pick<GazetteerData, 'regions' | 'places'> {
  const regionIndexes = new Map<string, number>();
  const rows = places.map((place): GridRow => {
    const regionFields: RegionFields = [place.countryCode, place.country, place.region];
    const regionRow = regionFields.join(FIELD_SEPARATOR);
    const regionIndex = regionIndexes.get(regionRow) ?? regionIndexes.size;
    regionIndexes.set(regionRow, regionIndex);
    return {
      cell: getCell(place, PLACE_RESOLUTION.cellSizeDeg),
      fields: [
        String(Math.round(place.lat * PLACE_RESOLUTION.coordinateScale)),
        String(Math.round(place.lon * PLACE_RESOLUTION.coordinateScale)),
        String(Math.round(place.radiusM / RADIUS_UNIT_M)),
        String(regionIndex),
        place.city,
        place.district,
      ],
    };
  });
  return { regions: [...regionIndexes.keys()], places: createGrid(rows, PLACE_RESOLUTION) };
}
