import { getDistanceM, type Coordinates } from '@/core/location';
import { SAMPLE_SITES } from '@/stamp/create-sample-stamp';

import type { StoredSite } from './write-stored-data';

const LOCATED_SITES = Object.values(SAMPLE_SITES).map(({ siteName, coordinates }) => ({
  name: siteName,
  coordinates,
}));

const NAMED_SITES: StoredSite[] = [
  ...LOCATED_SITES.slice(0, 1),
  { name: 'Alder Street Clinic', addressOverride: '1420 SW Alder St', note: 'Gate 2' },
  { name: 'North Depot', addressOverride: '88 N Columbia Blvd' },
  ...LOCATED_SITES.slice(1),
];

/** The site at `position`, if there is one, comes first. */
export function createSampleSites(siteCount: number, position: Coordinates | null): StoredSite[] {
  const localSites = LOCATED_SITES.filter(
    ({ coordinates }) => position !== null && getDistanceM(coordinates, position) === 0,
  );
  const sites = [...new Set([...localSites, ...NAMED_SITES])];
  return Array.from(
    { length: siteCount },
    (_, index) => sites[index] ?? { name: `Lot ${index + 1}` },
  );
}
