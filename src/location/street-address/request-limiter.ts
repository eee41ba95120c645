import type { Clock } from '@/services/clock';

import { isWithinPeriod } from '../clock-skew';

/** iOS rejects requests above about 50 a minute. */
const MAX_REQUESTS_PER_WINDOW = 40;
const RATE_WINDOW_MS = 60_000;
const INITIAL_BACKOFF_MS = 5000;
const MAX_BACKOFF_MS = 120_000;

/** The rate limit and the exponential backoff of the OS geocoder. */
export interface RequestLimiter {
  isRequestAllowed: () => boolean;
  recordRequest: () => void;
  recordSuccess: () => void;
  recordFailure: () => void;
}

export function createRequestLimiter(clock: Clock): RequestLimiter {
  let requestTimesMs: number[] = [];
  let failedAtMs = 0;
  let backoffMs = 0;

  function getRecentRequestTimesMs(): number[] {
    const nowMs = clock.getNowMs();
    return requestTimesMs.filter((timeMs) => isWithinPeriod(timeMs, RATE_WINDOW_MS, nowMs));
  }

  return {
    isRequestAllowed: () =>
      !isWithinPeriod(failedAtMs, backoffMs, clock.getNowMs()) &&
      getRecentRequestTimesMs().length < MAX_REQUESTS_PER_WINDOW,
    recordRequest: () => {
      requestTimesMs = [...getRecentRequestTimesMs(), clock.getNowMs()];
    },
    recordSuccess: () => {
      backoffMs = 0;
    },
    recordFailure: () => {
      failedAtMs = clock.getNowMs();
      backoffMs = Math.min(Math.max(2 * backoffMs, INITIAL_BACKOFF_MS), MAX_BACKOFF_MS);
    },
  };
}
