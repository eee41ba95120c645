import type { DeviceOrientation } from '@/core/geometry';
import { getPosition, type LocationResult } from '@/core/location';
import type { PhotoTime } from '@/core/photo-time';
import { createStamp, getStampLines } from '@/stamp/create-stamp';

import type { SavedJob } from './save-job';

/** Describes a saved photo. It is never persisted. */
export interface CaptureRecord {
  takenAt: PhotoTime;
  lat: number | null;
  lon: number | null;
  accuracyM: number | null;
  /** The geocoded address, even if the stamp shows another one or none. */
  address: string | null;
  locationState: LocationResult['status'];
  orientation: DeviceOrientation;
  stampText: string[];
  outputAssetId: string;
  widthPx: number;
  heightPx: number;
}

/** Returns null for a photo that has no stamp or no details. */
export function getCaptureRecord({ details, output, assetId }: SavedJob): CaptureRecord | null {
  if (details === null || !output.isStamped) return null;
  const { takenAt, location, stampOptions, deviceOrientation } = details;
  const position = getPosition(location);
  return {
    takenAt,
    lat: position?.lat ?? null,
    lon: position?.lon ?? null,
    accuracyM: position?.accuracyM ?? null,
    address: location.status === 'fix' ? location.address : null,
    locationState: location.status,
    orientation: deviceOrientation,
    stampText: getStampLines(createStamp(stampOptions, takenAt, location)),
    outputAssetId: assetId,
    widthPx: output.size.width,
    heightPx: output.size.height,
  };
}
