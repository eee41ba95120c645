import { useState, type RefObject } from 'react';

import { getErrorCode, type AppErrorCode } from '@/core/app-error';
import { useActivePreset, useEffectiveSettings, useStampOptions } from '@/entitlement/use-tier';
import { useLocationService } from '@/location/use-location';
import type { PhotoDetails } from '@/photo/photo-details';
import { useSaveQueue } from '@/photo/queue/use-save-queue';
import type { CameraHandle } from '@/services/camera';
import { getCurrentPhotoTime } from '@/services/clock';
import { useServices } from '@/services/services';
import { useAppStore } from '@/store/app-store';

import { useCameraStore } from './camera/camera-context';
import { getLandscapeRotationDegrees, isCameraAvailable } from './camera/camera-state';
import { initializeSitePosition } from './wrong-site/site-position';

interface Shutter {
  /** Does nothing during an exposure. Never rejects. */
  takePhoto: () => Promise<void>;
  /** The reason that the last press gave no photo. */
  errorCode: AppErrorCode | null;
  dismissError: () => void;
}

export function useShutter(
  cameraRef: RefObject<CameraHandle | null>,
  onEnqueue: (jobId: string) => Promise<void>,
): Shutter {
  const { clock, haptics } = useServices();
  const store = useAppStore();
  const cameraStore = useCameraStore();
  const saveQueue = useSaveQueue();
  const { captureLocation } = useLocationService();
  const stampOptions = useStampOptions();
  const activePreset = useActivePreset();
  const { quality } = useEffectiveSettings();
  const [errorCode, setErrorCode] = useState<AppErrorCode | null>(null);

  async function takePhoto(): Promise<void> {
    const camera = cameraRef.current;
    const cameraState = cameraStore.getState();
    if (camera === null || !isCameraAvailable(cameraState) || cameraState.isExposing) return;

    // The stamp describes the instant of the press, so everything is read before the first await.
    const takenAt = getCurrentPhotoTime(clock);
    const shutterLocation = captureLocation();
    const { location, lateLocation } = shutterLocation;
    const details: PhotoDetails = {
      origin: 'camera',
      takenAt,
      isDateEdited: false,
      location,
      stampOptions,
      quality,
      deviceOrientation: cameraState.orientation,
    };
    cameraStore.setState({ isExposing: true });
    setErrorCode(null);
    haptics.playEffect('shutter');

    try {
      const { uri: sourceUri, mayAssumePortrait } = await camera.takePhoto();
      if (mayAssumePortrait)
        details.landscapeRotationDegrees = getLandscapeRotationDegrees(cameraState);
      const jobId = saveQueue.enqueueSaveJob({ sourceUri, details, lateLocation });
      if (activePreset?.coordinates === null) {
        void initializeSitePosition(store, activePreset.id, shutterLocation);
      }
      void onEnqueue(jobId);
    } catch (error) {
      haptics.playEffect('error');
      setErrorCode(getErrorCode(error));
    } finally {
      cameraStore.setState({ isExposing: false });
    }
  }

  return { takePhoto, errorCode, dismissError: () => setErrorCode(null) };
}
