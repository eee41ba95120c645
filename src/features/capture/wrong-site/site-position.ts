import { getPosition, type Coordinates, type LocationResult } from '@/core/location';
import type { ShutterLocation } from '@/location/live-location';
import type { AppStore } from '@/store/app-store';
import { getPresets, updatePreset } from '@/store/presets';

export function getCoordinates(location: LocationResult): Coordinates | null {
  const position = getPosition(location);
  return position && { lat: position.lat, lon: position.lon };
}

/** Gives a preset that has no position that of its photo, including a fix that arrives late. */
export async function initializeSitePosition(
  store: AppStore,
  presetId: string,
  { location, lateLocation }: ShutterLocation,
): Promise<void> {
  const coordinates = getCoordinates((await lateLocation) ?? location);
  const preset = getPresets(store).find(({ id }) => id === presetId);
  if (coordinates !== null && preset?.coordinates === null) {
    updatePreset(store, presetId, { coordinates });
  }
}
