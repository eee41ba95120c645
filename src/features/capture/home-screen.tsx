import type { ReactNode } from 'react';

import { useSettings } from '@/store/settings';

import { CameraStoreProvider } from './camera/camera-context';
import { CaptureScreen } from './capture-screen';
import { CameraDeniedScreen } from './first-launch/camera-denied-screen';
import { CameraRequestScreen } from './first-launch/camera-request-screen';
import { LocationStepScreen } from './first-launch/location-step-screen';
import { useCameraPermission } from './first-launch/use-camera-permission';

/** Shows the first incomplete step of the first launch, and Capture once there is none. */
export function HomeScreen(): ReactNode {
  const { status, wasRefused, requestPermission } = useCameraPermission();
  const { hasCompletedLocationStep } = useSettings();

  if (status === null) return null;
  if (status === 'undetermined' && !wasRefused) {
    return <CameraRequestScreen onContinue={() => void requestPermission()} />;
  }
  if (status !== 'granted') {
    return (
      <CameraDeniedScreen
        canRequestAgain={status === 'undetermined'}
        onRequest={() => void requestPermission()}
      />
    );
  }
  if (!hasCompletedLocationStep) return <LocationStepScreen />;
  return (
    <CameraStoreProvider>
      <CaptureScreen />
    </CameraStoreProvider>
  );
}
