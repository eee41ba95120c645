import { useEffect, useEffectEvent, useState } from 'react';
import { Platform } from 'react-native';

import { AppError } from '@/core/app-error';
import type { CameraFacing } from '@/services/camera';

// iOS sends no event after a flip or a restart, and a capture on a stopped session can crash.
const IOS_RESTART_DELAY_MS = 600;
// Android sends no error while another app holds the camera.
const OPEN_TIMEOUT_MS = 10_000;

interface CameraReadiness {
  isReady: boolean;
  /** The handler of `onCameraReady`: once per mount on iOS, at every open on Android. */
  markCameraOpen: () => void;
}

/** `activeFacing` is null while the camera is stopped. */
export function useCameraReadiness(
  activeFacing: CameraFacing | null,
  onError: (error: Error) => void,
): CameraReadiness {
  const [previousFacing, setPreviousFacing] = useState(activeFacing);
  const [isOpen, setIsOpen] = useState(false);
  const [isRestarting, setIsRestarting] = useState(false);
  const reportError = useEffectEvent(onError);

  if (activeFacing !== previousFacing) {
    setPreviousFacing(activeFacing);
    if (Platform.OS === 'android') setIsOpen(false);
    else setIsRestarting(true);
  }

  useEffect(() => {
    if (activeFacing === null || !isRestarting) return;
    const timer = setTimeout(() => setIsRestarting(false), IOS_RESTART_DELAY_MS);
    return () => clearTimeout(timer);
  }, [activeFacing, isRestarting]);

  useEffect(() => {
    if (activeFacing === null || isOpen) return;
    const timer = setTimeout(() => {
      reportError(new AppError('cameraFailed', `Camera did not open: facing=${activeFacing}`));
    }, OPEN_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [activeFacing, isOpen]);

  return {
    isReady: activeFacing !== null && isOpen && !isRestarting,
    markCameraOpen: () => setIsOpen(true),
  };
}
