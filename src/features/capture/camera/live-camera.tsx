import { useEffect, useMemo, type ReactNode, type Ref } from 'react';
import { useStore } from 'zustand';

import type { DeviceOrientation } from '@/core/geometry';
import type { CameraHandle } from '@/services/camera';
import { useServices } from '@/services/services';
import { useWakeLock } from '@/services/use-wake-lock';

import { useCameraStore } from './camera-context';
import { applyOrientation, clearFailure, turnOffTorch } from './camera-state';

interface LiveCameraProps {
  ref: Ref<CameraHandle>;
  isVisible: boolean;
}

/** Connects the camera view to the camera store. */
export function LiveCamera({ ref, isVisible }: LiveCameraProps): ReactNode {
  const { camera } = useServices();
  const cameraStore = useCameraStore();
  const { facing, flashMode, zoom, isExposing, hasFailed } = useStore(cameraStore);
  // Stopping or unmounting the camera cancels an exposure.
  const isActive = isVisible || isExposing;
  const isMounted = !hasFailed || isExposing;
  useWakeLock(isActive && isMounted);

  const eventHandlers = useMemo(
    () => ({
      onReadyChange: (isReady: boolean) => cameraStore.setState({ isReady }),
      onOrientationChange: (orientation: DeviceOrientation) =>
        cameraStore.setState((state) => applyOrientation(state, orientation)),
      onError: () => cameraStore.setState({ hasFailed: true }),
    }),
    [cameraStore],
  );

  useEffect(() => {
    if (isActive) return;
    cameraStore.setState(turnOffTorch);
    // By the time the user returns, another app may have released the camera.
    return () => cameraStore.setState(clearFailure);
  }, [cameraStore, isActive]);

  if (!isMounted) return null;
  return (
    <camera.View
      ref={ref}
      isActive={isActive}
      facing={facing}
      flashMode={flashMode}
      zoom={zoom}
      {...eventHandlers}
    />
  );
}
