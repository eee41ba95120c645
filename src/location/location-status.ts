import type { LocationAccess } from '@/services/permissions';

import { getAccuracyM } from './fix-policy';
import type { TrackerState } from './location-tracker';

/** The content of the status pill. `undetermined`: the user has not been asked for access. */
export type LocationStatus =
  | { status: 'fix'; accuracyM: number }
  | { status: 'searching' | 'none' | Exclude<LocationAccess, 'granted'> };

export function getLocationStatus({
  access,
  fix,
  hasSearchTimedOut,
}: TrackerState): LocationStatus {
  if (access !== null && access !== 'granted') return { status: access };
  if (fix !== null) return { status: 'fix', accuracyM: Math.ceil(getAccuracyM(fix)) };
  return { status: hasSearchTimedOut ? 'none' : 'searching' };
}
