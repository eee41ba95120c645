import { useEffect, useImperativeHandle, type ComponentType, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { AppError } from '@/core/app-error';
import type { Camera, CameraViewProps, CapturedPhoto } from '@/services/camera';
import type { FileStorage } from '@/services/file-storage';

import type { FakePhone } from './fake-phone';

export type CameraSettings = Pick<CameraViewProps, 'facing' | 'flashMode' | 'zoom'>;

/** What the fake camera sees. */
export interface ImageSensor {
  LiveImage: ComponentType<CameraSettings>;
  captureJpeg: (settings: CameraSettings) => Promise<Uint8Array>;
}

export interface CameraFake extends Camera {
  /** Returns null while the camera is stopped. */
  getActiveSettings: () => CameraSettings | null;
}

export function createCameraFake(
  phone: FakePhone,
  files: FileStorage,
  sensor: ImageSensor,
): CameraFake {
  let activeSettings: CameraSettings | null = null;

  async function takePhoto(): Promise<CapturedPhoto> {
    const { camera, tilt } = phone.getState();
    if (camera !== 'working' || activeSettings === null) {
      const isActive = String(activeSettings !== null);
      throw new AppError(
        'cameraFailed',
        `takePhoto failed: camera=${camera}, isActive=${isActive}`,
      );
    }
    const uri = files.getUri('camera', `${crypto.randomUUID()}.jpg`);
    await files.writeBytes(uri, await sensor.captureJpeg(activeSettings));
    return { uri, mayAssumePortrait: tilt === 'flat' };
  }

  function View(props: CameraViewProps): ReactNode {
    const { ref, isActive, facing, flashMode, zoom } = props;
    const { onReadyChange, onOrientationChange, onError } = props;
    const { camera, orientation } = useStore(phone);
    const hasStarted = camera === 'working' || camera === 'captureFails';

    useImperativeHandle(ref, () => ({ takePhoto }));

    useEffect(() => {
      if (!isActive) return;
      activeSettings = { facing, flashMode, zoom };
      return () => {
        activeSettings = null;
      };
    }, [isActive, facing, flashMode, zoom]);

    useEffect(() => onReadyChange(isActive && hasStarted), [isActive, hasStarted, onReadyChange]);

    useEffect(() => {
      if (isActive) onOrientationChange(orientation);
    }, [isActive, orientation, onOrientationChange]);

    useEffect(() => {
      if (camera === 'startFails') onError(new Error(`Camera start failed: camera=${camera}`));
    }, [camera, onError]);

    return hasStarted && <sensor.LiveImage facing={facing} flashMode={flashMode} zoom={zoom} />;
  }

  return { View, getActiveSettings: () => activeSettings };
}
