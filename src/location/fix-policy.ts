import { getDistanceM, type LocationFix } from '@/core/location';

import { CLOCK_SKEW_TOLERANCE_MS } from './clock-skew';

export const MAX_FIX_ACCURACY_M = 100;
const MAX_FIX_AGE_MS = 60_000;
const MAX_TRAVEL_M = 100;
/** A more accurate fix is retained only while newer fixes stay within this distance of it. */
const MAX_RETAINED_DISTANCE_M = 30;
/** A person may have started to walk since a fix that reported no speed. */
const WALKING_SPEED_MPS = 1;

/** iOS reports an invalid fix with a negative accuracy, and Android an unknown accuracy as 0. */
export function getAccuracyM({ accuracyM }: LocationFix): number {
  return accuracyM !== null && accuracyM > 0 ? accuracyM : Infinity;
}

/** iOS reports an unknown speed as -1. */
export function getSpeedMps({ speedMps }: LocationFix): number {
  return Math.max(speedMps ?? 0, 0);
}

/** Returns the last instant at which `fix` meets the age and speed rules. */
export function getFixExpiryMs(fix: LocationFix): number {
  const maxTravelTimeMs = (MAX_TRAVEL_M / getSpeedMps(fix)) * 1000;
  return fix.measuredAtMs + Math.min(MAX_FIX_AGE_MS, maxTravelTimeMs);
}

export function isFixUsable(fix: LocationFix, nowMs: number): boolean {
  return (
    getAccuracyM(fix) <= MAX_FIX_ACCURACY_M &&
    nowMs >= fix.measuredAtMs - CLOCK_SKEW_TOLERANCE_MS &&
    nowMs <= getFixExpiryMs(fix)
  );
}

function estimateTravelM(olderFix: LocationFix, newerFix: LocationFix): number {
  const speedMps = Math.max(getSpeedMps(olderFix), getSpeedMps(newerFix), WALKING_SPEED_MPS);
  return (speedMps * (newerFix.measuredAtMs - olderFix.measuredAtMs)) / 1000;
}

/** Returns the usable fix that describes the phone's position best, or null if neither does. */
export function selectFix(
  currentFix: LocationFix | null,
  newFix: LocationFix,
  nowMs: number,
): LocationFix | null {
  const isNewFixUsable = isFixUsable(newFix, nowMs);
  if (currentFix === null || !isFixUsable(currentFix, nowMs)) return isNewFixUsable ? newFix : null;
  if (newFix.measuredAtMs < currentFix.measuredAtMs) return currentFix;

  const distanceM = getDistanceM(currentFix, newFix);
  const travelM = estimateTravelM(currentFix, newFix);
  if (!isNewFixUsable) {
    // A fix that is too inaccurate for a stamp can still show that the phone has moved.
    const hasMoved = distanceM > getAccuracyM(newFix) || travelM > MAX_TRAVEL_M;
    return hasMoved ? null : currentFix;
  }
  const isSamePosition = distanceM <= Math.min(getAccuracyM(newFix), MAX_RETAINED_DISTANCE_M);
  const isStillMoreAccurate = getAccuracyM(currentFix) + travelM < getAccuracyM(newFix);
  return isSamePosition && isStillMoreAccurate ? currentFix : newFix;
}
