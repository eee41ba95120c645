import {
  Accuracy,
  watchPositionAsync,
  type LocationObject,
  type LocationObjectCoords,
  type LocationOptions,
} from 'expo-location';
import { Platform } from 'react-native';

import type { LocationFix } from '@/core/location';
import type { PositionSource } from '@/services/position-source';

const WATCH_OPTIONS: LocationOptions = {
  accuracy: Accuracy.Highest,
  // Android's default distance filter stops updates while the phone is stationary.
  distanceInterval: 0,
  timeInterval: 1000,
  mayShowUserSettingsDialog: false,
};

/**
 * EXIF's GPSAltitude is relative to sea level. Android reports the height above the WGS 84
 * ellipsoid, which differs from it by up to 100 m, so its photos get no altitude.
 */
function getSeaLevelAltitudeM({ altitude, altitudeAccuracy }: LocationObjectCoords): number | null {
  if (Platform.OS === 'android') return null;
  return altitudeAccuracy !== null && altitudeAccuracy > 0 ? altitude : null;
}

/** For a value that was not measured, iOS reports a negative accuracy or speed, and Android 0. */
function convertToFix({ coords, timestamp }: LocationObject): LocationFix | null {
  const { latitude, longitude, accuracy, speed } = coords;
  if (accuracy !== null && accuracy < 0) return null;
  return {
    lat: latitude,
    lon: longitude,
    accuracyM: accuracy === 0 ? null : accuracy,
    altitudeM: getSeaLevelAltitudeM(coords),
    speedMps: speed !== null && speed >= 0 ? speed : null,
    measuredAtMs: Math.floor(timestamp),
  };
}

export const positionSource: PositionSource = {
  watchPosition: (onFix, onError) => {
    let isStopped = false;

    function reportFix(location: LocationObject): void {
      const fix = convertToFix(location);
      if (!isStopped && fix !== null) onFix(fix);
    }

    function reportError(error: unknown): void {
      if (isStopped) return;
      stopWatch();
      onError(error);
    }

    function stopWatch(): void {
      isStopped = true;
      void pendingSubscription.then((subscription) => subscription?.remove());
    }

    const pendingSubscription = watchPositionAsync(WATCH_OPTIONS, reportFix, reportError).catch(
      reportError,
    );
    return stopWatch;
  },
};
