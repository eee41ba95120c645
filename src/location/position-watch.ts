import type { LocationFix } from '@/core/location';
import type { Services } from '@/services/services';
import type { Unsubscribe } from '@/services/unsubscribe';

import { createClockSkewCorrector } from './clock-skew';

/** iOS pauses the updates of a stationary phone; a new watch measures again. */
const RESTART_FIX_AGE_MS = 30_000;
/** Longer than the cold start of a satellite receiver, which a restart could interrupt. */
const RESTART_WITHOUT_FIX_MS = 120_000;
const RESTART_AFTER_ERROR_MS = 2000;

/** Watches the position, and restarts the watch whenever it fails or stops delivering fixes. */
export function startPositionWatch(
  { position, clock }: Pick<Services, 'position' | 'clock'>,
  onFix: (fix: LocationFix) => void,
  onError: () => void,
): Unsubscribe {
  const correctClockSkew = createClockSkewCorrector();
  let unsubscribe: Unsubscribe | undefined;
  let restartTimer: ReturnType<typeof setTimeout> | undefined;

  function scheduleRestart(delayMs: number): void {
    clearTimeout(restartTimer);
    restartTimer = setTimeout(restartWatch, delayMs);
  }

  function handleFix(receivedFix: LocationFix): void {
    const nowMs = clock.getNowMs();
    const fix = correctClockSkew(receivedFix, nowMs);
    const ageMs = Math.max(nowMs - fix.measuredAtMs, 0);
    // A new watch starts with the OS's cached fix, whose age must not cause another restart.
    if (ageMs < RESTART_FIX_AGE_MS) scheduleRestart(RESTART_FIX_AGE_MS - ageMs);
    onFix(fix);
  }

  function handleError(): void {
    scheduleRestart(RESTART_AFTER_ERROR_MS);
    onError();
  }

  function restartWatch(): void {
    unsubscribe?.();
    scheduleRestart(RESTART_WITHOUT_FIX_MS);
    unsubscribe = position.watchPosition(handleFix, handleError);
  }

  restartWatch();
  return () => {
    clearTimeout(restartTimer);
    unsubscribe?.();
  };
}
