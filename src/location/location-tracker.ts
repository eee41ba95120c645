import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LocationFix } from '@/core/location';
import type { LocationAccess } from '@/services/permissions';
import type { Services } from '@/services/services';
import type { Unsubscribe } from '@/services/unsubscribe';

import { getFixExpiryMs, isFixUsable, selectFix } from './fix-policy';
import { startPositionWatch } from './position-watch';

const SEARCH_TIMEOUT_MS = 15_000;
/** Android's quick settings switch location services without the app leaving the foreground. */
const ACCESS_POLL_INTERVAL_MS = 5000;
/** At walking speed, a longer gap can change the street address. */
const MAX_WATCH_GAP_MS = 10_000;

export interface TrackerState {
  /** Null until the first read. */
  access: LocationAccess | null;
  /** A fix that meets the fix policy, or null. */
  fix: LocationFix | null;
  isWatching: boolean;
  hasSearchTimedOut: boolean;
}

export interface LocationTracker {
  state: StoreApi<TrackerState>;
  /** Tracks in the foreground until each caller has called the function that it received. */
  acquire: () => Unsubscribe;
  /** Applies the fix policy at this instant, which a late expiry timer may not have done. */
  getUsableFix: () => LocationFix | null;
  /** True if the phone may have moved after `fix`, while the watch was stopped. */
  isFixUnconfirmed: (fix: LocationFix) => boolean;
  requestAccess: () => Promise<void>;
}

export type TrackerServices = Pick<Services, 'appState' | 'clock' | 'permissions' | 'position'>;

export function createLocationTracker(services: TrackerServices): LocationTracker {
  const { appState, clock, permissions } = services;
  const state = createStore<TrackerState>(() => ({
    access: null,
    fix: null,
    isWatching: false,
    hasSearchTimedOut: false,
  }));
  let referenceCount = 0;
  let stopAccessObserver: Unsubscribe | undefined;
  let stopWatch: Unsubscribe | undefined;
  let watchStartedAtMs = 0;
  /** Fires when the fix expires or, without a fix, when the search times out. */
  let statusTimer: ReturnType<typeof setTimeout> | undefined;

  function resetStatusTimer(): void {
    clearTimeout(statusTimer);
    const { fix, isWatching } = state.getState();
    if (!isWatching) return;
    statusTimer =
      fix === null
        ? setTimeout(() => state.setState({ hasSearchTimedOut: true }), SEARCH_TIMEOUT_MS)
        : setTimeout(() => setFix(null), getFixExpiryMs(fix) + 1 - clock.getNowMs());
  }

  function setFix(fix: LocationFix | null): void {
    if (fix === state.getState().fix) return;
    state.setState({ fix, hasSearchTimedOut: false });
    resetStatusTimer();
  }

  function getUsableFix(): LocationFix | null {
    const { fix } = state.getState();
    if (fix !== null && !isFixUsable(fix, clock.getNowMs())) setFix(null);
    return state.getState().fix;
  }

  function handleFix(newFix: LocationFix): void {
    setFix(selectFix(state.getState().fix, newFix, clock.getNowMs()));
  }

  function updateWatch(): void {
    const { access, isWatching } = state.getState();
    // Approximate access gives no fix that meets the accuracy rule, so it needs no watch.
    const shouldWatch = referenceCount > 0 && appState.isInForeground() && access === 'granted';
    if (shouldWatch === isWatching) return;
    state.setState({ fix: getUsableFix(), isWatching: shouldWatch, hasSearchTimedOut: false });
    resetStatusTimer();
    if (shouldWatch) {
      watchStartedAtMs = clock.getNowMs();
      stopWatch = startPositionWatch(services, handleFix, () => void refreshAccess());
    } else {
      stopWatch?.();
    }
  }

  async function updateAccess(readAccess: () => Promise<LocationAccess>): Promise<void> {
    // After a failed read the last value stays, and the poll reads again.
    const access = await readAccess().catch(() => state.getState().access);
    if (access === state.getState().access) return;
    state.setState({ access, fix: null });
    updateWatch();
  }

  function refreshAccess(): Promise<void> {
    return updateAccess(permissions.getLocationAccess);
  }

  function startAccessObserver(): Unsubscribe {
    void refreshAccess();
    const pollTimer = setInterval(() => {
      if (state.getState().fix === null && appState.isInForeground()) void refreshAccess();
    }, ACCESS_POLL_INTERVAL_MS);
    const unsubscribe = appState.subscribe((isInForeground) => {
      updateWatch();
      if (isInForeground) void refreshAccess();
    });
    return () => {
      clearInterval(pollTimer);
      unsubscribe();
    };
  }

  function acquire(): Unsubscribe {
    referenceCount += 1;
    if (referenceCount === 1) stopAccessObserver = startAccessObserver();
    updateWatch();
    return () => {
      referenceCount -= 1;
      if (referenceCount === 0) stopAccessObserver?.();
      updateWatch();
    };
  }

  return {
    state,
    acquire,
    getUsableFix,
    isFixUnconfirmed: (fix) => watchStartedAtMs - fix.measuredAtMs > MAX_WATCH_GAP_MS,
    requestAccess: () => updateAccess(permissions.requestLocationAccess),
  };
}
