import { CameraView, type FlashMode as NativeFlashMode } from 'expo-camera';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { AppError } from '@/core/app-error';
import type { CameraFacing, CameraViewProps, CapturedPhoto, FlashMode } from '@/services/camera';

import { capturePhoto } from './capture-photo';
import { useCameraOrientation } from './use-camera-orientation';
import { useCameraReadiness } from './use-camera-readiness';

function getNativeFlashMode(flashMode: FlashMode, facing: CameraFacing): NativeFlashMode {
  if (flashMode === 'off' || flashMode === 'auto') return flashMode;
  // The front camera has no LED, so the display lights the subject.
  if (facing === 'front') return 'screen';
  return flashMode === 'on' ? 'on' : 'off';
}

export function DeviceCameraView({ ref, ...props }: CameraViewProps): ReactNode {
  const cameraRef = useRef<CameraView>(null);
  // A ref, because a second call can arrive before the next render.
  const isCapturingRef = useRef(false);
  // A flip or a stop cancels a pending capture, so both are deferred until it settles.
  const [capturingFacing, setCapturingFacing] = useState<CameraFacing | null>(null);
  const facing = capturingFacing ?? props.facing;
  const isActive = props.isActive || capturingFacing !== null;
  const activeFacing = isActive ? facing : null;

  const { isReady, markCameraOpen } = useCameraReadiness(activeFacing, props.onError);
  const reportReadiness = useEffectEvent(props.onReadyChange);
  useEffect(() => {
    reportReadiness(isReady);
  }, [isReady]);

  const { orientation, mayAssumePortrait, setIosOrientation } = useCameraOrientation(activeFacing);
  const reportOrientation = useEffectEvent(props.onOrientationChange);
  useEffect(() => {
    if (isActive) reportOrientation(orientation);
  }, [isActive, orientation]);

  async function takePhoto(): Promise<CapturedPhoto> {
    if (cameraRef.current === null || !isReady || isCapturingRef.current) {
      const state = `isReady=${String(isReady)}, isCapturing=${String(isCapturingRef.current)}`;
      throw new AppError('cameraFailed', `takePhoto failed: ${state}`);
    }
    isCapturingRef.current = true;
    setCapturingFacing(facing);
    try {
      return { uri: await capturePhoto(cameraRef.current), mayAssumePortrait };
    } finally {
      isCapturingRef.current = false;
      setCapturingFacing(null);
    }
  }
  useImperativeHandle(ref, () => ({ takePhoto }));

  // Android ignores `active`; only unmounting releases its camera.
  if (Platform.OS === 'android' && !isActive) return null;

  // The mode is applied after each start and flip: iOS does not restore the torch, and Android
  // would set `screen` on the back camera while that is still bound.
  const flashMode = isReady ? props.flashMode : 'off';
  // iOS ends the session permanently when the native view leaves its parent, which React Native
  // does to reorder siblings. With a parent of its own, the view leaves only at unmount.
  return (
    <View collapsable={false} style={StyleSheet.absoluteFill}>
      <CameraView
        ref={cameraRef}
        style={StyleSheet.absoluteFill}
        ratio="4:3"
        active={isActive}
        facing={facing}
        zoom={props.zoom}
        flash={getNativeFlashMode(flashMode, facing)}
        enableTorch={flashMode === 'torch' && facing === 'back'}
        animateShutter={false}
        responsiveOrientationWhenOrientationLocked={isActive}
        onResponsiveOrientationChanged={setIosOrientation}
        onCameraReady={markCameraOpen}
        onMountError={({ message }) => props.onError(new AppError('cameraFailed', message))}
      />
    </View>
  );
}
