import type { CameraOrientation } from 'expo-camera';
import { Accelerometer, type AccelerometerMeasurement } from 'expo-sensors';
import { useEffect, useRef, useState } from 'react';
import { Dimensions, Platform } from 'react-native';

import type { DeviceOrientation } from '@/core/geometry';
import type { CameraFacing } from '@/services/camera';

const SAMPLE_INTERVAL_MS = 50;
/** Exceeds a typical stop for Preview. After a longer gap, the last orientation expires. */
const MAX_SAMPLE_GAP_MS = 30_000;
const MIN_TABLET_EDGE_DP = 600;
const IOS_THRESHOLD_G = 0.75;
const MIN_RELIABLE_EVENT_IOS_VERSION = 17;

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

/** Applies the threshold of expo-camera on iOS. Returns null within about 49° of flat. */
function getIosOrientation({ x, y }: AccelerometerMeasurement): DeviceOrientation | null {
  if (Math.abs(x) >= IOS_THRESHOLD_G) return x < 0 ? 90 : 270;
  if (Math.abs(y) >= IOS_THRESHOLD_G) return y < 0 ? 0 : 180;
  return null;
}

/** Android has no such event. On iOS 16, a tilt can reset the camera to portrait without one. */
function hasReliableOrientationEvent(): boolean {
  return Platform.OS === 'ios' && parseInt(Platform.Version, 10) >= MIN_RELIABLE_EVENT_IOS_VERSION;
}

/** A tablet's sensor axes can be relative to landscape, so they must not rotate its photos. */
function isTablet(): boolean {
  const { width, height } = Dimensions.get('screen');
  return Math.min(width, height) >= MIN_TABLET_EDGE_DP;
}

interface CameraOrientationState {
  /** A flat phone keeps its last orientation. */
  orientation: DeviceOrientation;
  /**
   * While the phone stays flat, the camera assumes portrait: on Android after each start and flip,
   * and on iOS 16 after the tilt.
   */
  mayAssumePortrait: boolean;
  setIosOrientation: (event: { orientation: CameraOrientation }) => void;
}

/** `activeFacing` is null while the camera is stopped. */
export function useCameraOrientation(activeFacing: CameraFacing | null): CameraOrientationState {
  const [orientation, setOrientation] = useState<DeviceOrientation>(0);
  const [mayAssumePortrait, setMayAssumePortrait] = useState(false);
  const lastSampleAtMsRef = useRef(0);

  useEffect(() => {
    if (hasReliableOrientationEvent() || activeFacing === null) return;
    const getOrientation = Platform.OS === 'ios' ? getIosOrientation : getAndroidOrientation;
    Accelerometer.setUpdateInterval(SAMPLE_INTERVAL_MS);
    const subscription = Accelerometer.addListener((measurement) => {
      const sampledOrientation = getOrientation(measurement);
      const nowMs = Date.now();
      const sampleGapMs = nowMs - lastSampleAtMsRef.current;
      lastSampleAtMsRef.current = nowMs;
      setMayAssumePortrait(sampledOrientation === null && !isTablet());
      if (sampledOrientation !== null) setOrientation(sampledOrientation);
      else if (sampleGapMs > MAX_SAMPLE_GAP_MS) setOrientation(0);
    });
    return () => {
      subscription.remove();
      // A photo's aspect ratio shows that the camera lost landscape, but not that it lost 180.
      setOrientation((lastOrientation) =>
        lastOrientation === 180 || isTablet() ? 0 : lastOrientation,
      );
    };
  }, [activeFacing]);

  return {
    orientation,
    mayAssumePortrait,
    setIosOrientation: (event) => setOrientation(IOS_ORIENTATIONS[event.orientation]),
  };
}
