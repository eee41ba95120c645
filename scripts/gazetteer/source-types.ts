import type { Coordinates } from '@/core/location';
import type { PlaceNames } from '@/location/gazetteer/format-place-address';

export interface Place extends PlaceNames, Coordinates {
  /** The estimated extent of the place around its point. */
  radiusM: number;
}

type Position = [lon: number, lat: number];

export type Ring = Position[];

export interface Area {
  label: string;
  /** Outer rings and holes, in any order. */
  rings: Ring[];
}
