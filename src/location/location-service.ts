import type { StoreApi } from 'zustand/vanilla';

import type { Language } from '@/core/language';
import type { LocationResult } from '@/core/location';
import type { Services } from '@/services/services';
import type { Unsubscribe } from '@/services/unsubscribe';
import type { AppStore } from '@/store/app-store';
import { getSettings, type Settings } from '@/store/settings';

import { createAddressResolver, type AddressResolver } from './address-resolver';
import { isWithinPeriod } from './clock-skew';
import { createLiveLocation, type ShutterLocation } from './live-location';
import { createLocationTracker, type TrackerServices, type TrackerState } from './location-tracker';
import {
  createStreetAddresses,
  type StreetAddressServices,
} from './street-address/street-addresses';

/** Covers the exposure, during which no save job exists yet. */
const SHUTTER_PAUSE_MS = 3000;

interface LocationServiceOptions {
  services: TrackerServices & StreetAddressServices & Pick<Services, 'gazetteer'>;
  store: AppStore;
  isSaveInProgress: () => boolean;
}

export interface LocationService {
  trackerState: StoreApi<TrackerState>;
  /** Between `start` and `stop`, the location that a shutter press would stamp. */
  liveLocation: StoreApi<LocationResult>;
  /** Watches the position and looks up its address in `language`. Shows no permission prompt. */
  start: (language: Language) => void;
  stop: () => void;
  /** Shows the system prompt if the OS allows it, and updates `trackerState`. Never rejects. */
  requestAccess: () => Promise<void>;
  /** Call it in the shutter handler, before the first `await`. */
  captureLocation: () => ShutterLocation;
  /** Finds the address of an imported photo. Calls may overlap. Never rejects. */
  resolveAddress: AddressResolver;
  /** Stops the watch and the cache's automatic saves. */
  close: () => void;
}

/** Starts no timer and opens no database, so it does not delay the launch. */
export function createLocationService(options: LocationServiceOptions): LocationService {
  const { services, store, isSaveInProgress } = options;
  const { appState, clock } = services;
  let shutterPressedAtMs = -Infinity;
  let stopUpdates: Unsubscribe | null = null;

  const streetAddresses = createStreetAddresses({
    services,
    isEnabled: () => getSettings(store).isStreetAddressEnabled,
    // Android's geocoder rejects in the background, and blocks the thread that a save needs.
    isPaused: () =>
      !appState.isInForeground() ||
      isWithinPeriod(shutterPressedAtMs, SHUTTER_PAUSE_MS, clock.getNowMs()) ||
      isSaveInProgress(),
  });
  const tracker = createLocationTracker(services);
  const liveLocation = createLiveLocation(services, tracker, streetAddresses);

  function start(language: Language): void {
    stop();
    const stopLiveLocation = liveLocation.start(language);
    const settingName: keyof Settings = 'isStreetAddressEnabled';
    const listenerId = store.data.addCellListener(null, null, settingName, liveLocation.update);
    stopUpdates = () => {
      store.data.delListener(listenerId);
      stopLiveLocation();
    };
  }

  function stop(): void {
    stopUpdates?.();
    stopUpdates = null;
  }

  function captureLocation(): ShutterLocation {
    shutterPressedAtMs = clock.getNowMs();
    return liveLocation.captureLocation();
  }

  function close(): void {
    stop();
    streetAddresses.close();
  }

  return {
    trackerState: tracker.state,
    liveLocation: liveLocation.state,
    start,
    stop,
    requestAccess: tracker.requestAccess,
    captureLocation,
    resolveAddress: createAddressResolver(services, streetAddresses),
    close,
  };
}
