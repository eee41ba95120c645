import type { DeviceOrientation } from '@/core/geometry';
import type { CameraFacing, FlashMode } from '@/services/camera';

export interface CameraState {
  facing: CameraFacing;
  flashMode: FlashMode;
  /** 0 to 1. */
  zoom: number;
  orientation: DeviceOrientation;
  /** Equals `orientation` modulo 360, and changes by at most 180 at a time. */
  iconAngleDegrees: number;
  isReady: boolean;
  hasFailed: boolean;
  /** True from the shutter press until the camera delivers the photo or fails. */
  isExposing: boolean;
}

type CameraUpdate = Partial<CameraState>;

export const INITIAL_CAMERA_STATE: CameraState = {
  facing: 'back',
  flashMode: 'off',
  zoom: 0,
  orientation: 0,
  iconAngleDegrees: 0,
  isReady: false,
  hasFailed: false,
  isExposing: false,
};

/** The front camera has no LED for a torch. */
const FLASH_MODES: Record<CameraFacing, FlashMode[]> = {
  back: ['off', 'auto', 'on', 'torch'],
  front: ['off', 'auto', 'on'],
};

export function isCameraAvailable({ isReady, hasFailed }: CameraState): boolean {
  return isReady && !hasFailed;
}

/** Remounts a failed camera view, which then reports its readiness again. */
export function clearFailure({ hasFailed }: CameraState): CameraUpdate {
  return hasFailed ? { hasFailed: false, isReady: false } : {};
}

export function cycleFlashMode({ facing, flashMode }: CameraState): CameraUpdate {
  const modes = FLASH_MODES[facing];
  return { flashMode: modes[modes.indexOf(flashMode) + 1] ?? 'off' };
}

export function turnOffTorch({ flashMode }: CameraState): CameraUpdate {
  return { flashMode: flashMode === 'torch' ? 'off' : flashMode };
}

export function flipCamera(state: CameraState): CameraUpdate {
  return { ...turnOffTorch(state), facing: state.facing === 'back' ? 'front' : 'back', zoom: 0 };
}

export function applyOrientation(state: CameraState, orientation: DeviceOrientation): CameraUpdate {
  const clockwiseDegrees = (orientation - state.orientation + 360) % 360;
  const shortestDegrees = clockwiseDegrees > 180 ? clockwiseDegrees - 360 : clockwiseDegrees;
  return { orientation, iconAngleDegrees: state.iconAngleDegrees + shortestDegrees };
}

/**
 * Returns the clockwise angle that makes a photo upright if the camera assumed portrait, or
 * undefined unless the phone is in landscape.
 */
export function getLandscapeRotationDegrees({
  orientation,
  facing,
}: CameraState): 90 | 270 | undefined {
  // The front camera's optical axis is reversed, which inverts the rotation.
  if (orientation === 90) return facing === 'back' ? 270 : 90;
  if (orientation === 270) return facing === 'back' ? 90 : 270;
  return undefined;
}
