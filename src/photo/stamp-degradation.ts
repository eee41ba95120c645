import type { LocationResult } from '@/core/location';
import { createStamp } from '@/stamp/create-stamp';

import type { PhotoDetails } from './photo-details';

/** The cause of an incomplete stamp. Its user text is `preview.degraded.<cause>`. */
export type StampDegradation = Exclude<LocationResult['status'], 'fix'>;

/** Returns null if the stamp has every line that its format includes. */
export function getStampDegradation({
  stampOptions,
  takenAt,
  location,
}: PhotoDetails): StampDegradation | null {
  if (location.status === 'fix') return null;
  const { address, coordinates } = createStamp(stampOptions, takenAt, location).text;
  const lacksAddress = stampOptions.format !== 'date' && address === null;
  const lacksCoordinates = stampOptions.format === 'dateAddressGps' && coordinates === null;
  return lacksAddress || lacksCoordinates ? location.status : null;
}
