import type { ComponentType, Ref } from 'react';

import type { DeviceOrientation } from '@/core/geometry';

export type CameraFacing = 'back' | 'front';
export type FlashMode = 'off' | 'auto' | 'on' | 'torch';

export interface CapturedPhoto {
  /** An unmirrored JPEG in the cache, which the caller owns. */
  uri: string;
  /**
   * If false, the JPEG's EXIF Orientation makes it upright. If true, the phone was flat, and the
   * camera may have assumed portrait instead of the last reported orientation.
   */
  mayAssumePortrait: boolean;
}

export interface CameraHandle {
  /** Rejects with `cameraFailed` or `storageFull`. */
  takePhoto: () => Promise<CapturedPhoto>;
}

export interface CameraViewProps {
  ref: Ref<CameraHandle>;
  /** False stops the camera and the orientation sensor. Keep it true until `takePhoto` settles. */
  isActive: boolean;
  facing: CameraFacing;
  flashMode: FlashMode;
  /** 0 (no zoom) to 1 (the camera's maximum). The resulting factor is unknown. */
  zoom: number;
  /** `takePhoto` may be called only while the last reported value is true. */
  onReadyChange: (isReady: boolean) => void;
  /** A flat phone keeps its last orientation. */
  onOrientationChange: (orientation: DeviceOrientation) => void;
  /** The camera could not start. Remount the view to try again. */
  onError: (error: Error) => void;
}

export interface Camera {
  /** Fills its parent, which must be 3:4. Mount it only after the camera permission is granted. */
  View: ComponentType<CameraViewProps>;
}
