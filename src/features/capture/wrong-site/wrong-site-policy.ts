import { getDistanceM, type Coordinates } from '@/core/location';
import type { SitePreset } from '@/store/presets';
import type { SiteVisit } from '@/store/site-visit';

export const SITE_RADIUS_M = 500;
/** Longer than a working day and shorter than the time until the next one starts. */
const MAX_VISIT_DURATION_MS = 12 * 60 * 60 * 1000;

/** False for a preset that has no position yet. */
export function isAwayFromSite({ coordinates }: SitePreset, position: Coordinates): boolean {
  return coordinates !== null && getDistanceM(coordinates, position) > SITE_RADIUS_M;
}

/** Returns the nearest preset within `SITE_RADIUS_M`. */
export function findNearbyPreset(presets: SitePreset[], position: Coordinates): SitePreset | null {
  const [nearest] = presets
    .map((preset) => ({
      preset,
      distanceM: preset.coordinates ? getDistanceM(preset.coordinates, position) : Infinity,
    }))
    .filter(({ distanceM }) => distanceM <= SITE_RADIUS_M)
    .sort((left, right) => left.distanceM - right.distanceM);
  return nearest?.preset ?? null;
}

export function hasVisitEnded(visit: SiteVisit, position: Coordinates, nowMs: number): boolean {
  return (
    getDistanceM(visit.coordinates, position) > SITE_RADIUS_M ||
    Math.abs(nowMs - visit.startedAtMs) > MAX_VISIT_DURATION_MS
  );
}

/** Adds the answer for `presetId` to the current visit. The first answer starts a visit. */
export function addAnswer(
  currentVisit: SiteVisit | null,
  presetId: string,
  position: Coordinates,
  nowMs: number,
): SiteVisit {
  const visit = currentVisit ?? {
    coordinates: position,
    startedAtMs: nowMs,
    answeredPresetIds: [],
  };
  return { ...visit, answeredPresetIds: [...visit.answeredPresetIds, presetId] };
}
