import type { LocationFix } from '@/core/location';

/** A smaller difference between a fix's timestamp and the phone's clock needs no correction. */
export const CLOCK_SKEW_TOLERANCE_MS = 5000;
const MAX_DELIVERY_JITTER_MS = 400;

type ClockSkewCorrector = (fix: LocationFix, receivedAtMs: number) => LocationFix;

/**
 * Returns a function that converts the timestamps of one watch to the phone's clock.
 *
 * A fix can carry satellite time, so on a phone whose clock is wrong every fix would seem expired
 * or in the future. One fix cannot show whether it is skewed or cached. Two fixes can: only live
 * timestamps advance at the rate of their arrival.
 */
export function createClockSkewCorrector(): ClockSkewCorrector {
  let previous: { measuredAtMs: number; offsetMs: number } | null = null;
  let skewMs = 0;

  return (fix, receivedAtMs) => {
    const { measuredAtMs } = fix;
    const offsetMs = receivedAtMs - measuredAtMs;
    const isLive =
      previous !== null &&
      measuredAtMs - previous.measuredAtMs > 2 * MAX_DELIVERY_JITTER_MS &&
      Math.abs(offsetMs - previous.offsetMs) <= MAX_DELIVERY_JITTER_MS;
    previous = { measuredAtMs, offsetMs };

    if (Math.abs(offsetMs) <= CLOCK_SKEW_TOLERANCE_MS) skewMs = 0;
    else if (isLive) skewMs = offsetMs;
    return { ...fix, measuredAtMs: measuredAtMs + skewMs };
  };
}

/** False if `startMs` is in the future, so that setting the clock back cannot extend a period. */
export function isWithinPeriod(startMs: number, durationMs: number, nowMs: number): boolean {
  return nowMs >= startMs && nowMs < startMs + durationMs;
}
