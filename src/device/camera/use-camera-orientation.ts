import type { CameraOrientation } from 'expo-camera';
import { Accelerometer, type AccelerometerMeasurement } from 'expo-sensors';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

import type { DeviceOrientation } from '@/core/geometry';
import type { CameraFacing } from '@/services/camera';
import type { Unsubscribe } from '@/services/unsubscribe';

const SAMPLE_INTERVAL_MS = 50;

const IOS_ORIENTATIONS: Record<CameraOrientation, DeviceOrientation> = {
  portrait: 0,
  landscapeLeft: 90,
  portraitUpsideDown: 180,
  landscapeRight: 270,
};

/**
 * Applies the thresholds of Android's OrientationEventListener, which rotates the photo. Any added
 * hysteresis would let the overlay differ from the photo. Returns null while the phone is flat.
 */
function getAndroidOrientation({ x, y, z }: AccelerometerMeasurement): DeviceOrientation | null {
  if (4 * (x ** 2 + y ** 2) < z ** 2) return null;
  if (Math.abs(x) > Math.abs(y)) return x > 0 ? 90 : 270;
  return y > 0 ? 0 : 180;
}

function watchAndroidOrientation(onSample: (orientation: DeviceOrientation) => void): Unsubscribe {
  let orientation: DeviceOrientation = 0;
  Accelerometer.setUpdateInterval(SAMPLE_INTERVAL_MS);
  const subscription = Accelerometer.addListener((measurement) => {
    orientation = getAndroidOrientation(measurement) ?? orientation;
    onSample(orientation);
  });
  return () => subscription.remove();
}

interface CameraOrientationState {
  /** The orientation that expo-camera will give the next photo. */
  orientation: DeviceOrientation;
  setIosOrientation: (event: { orientation: CameraOrientation }) => void;
}

/** `activeFacing` is null while the camera is stopped. */
export function useCameraOrientation(activeFacing: CameraFacing | null): CameraOrientationState {
  const [orientation, setOrientation] = useState<DeviceOrientation>(0);

  // Each start and flip rebinds the Android camera, which then takes portrait photos for as long as
  // the phone stays flat. Restarting the watch gives the overlay the same orientation.
  useEffect(() => {
    if (Platform.OS !== 'android' || activeFacing === null) return;
    return watchAndroidOrientation(setOrientation);
  }, [activeFacing]);

  return {
    orientation,
    setIosOrientation: (event) => setOrientation(IOS_ORIENTATIONS[event.orientation]),
  };
}
