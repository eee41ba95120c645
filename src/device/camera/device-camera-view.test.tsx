import { act, render, screen } from '@testing-library/react-native';
import { CameraView, type CameraViewProps as NativeProps } from 'expo-camera';
import { Accelerometer } from 'expo-sensors';
import { createRef } from 'react';
import { Dimensions } from 'react-native';

import type { CameraHandle, CameraViewProps } from '@/services/camera';
import { setFreeDiskSpace } from '@test/set-free-disk-space';
import { setPlatform } from '@test/set-platform';

import { DeviceCameraView } from './device-camera-view';

const PICTURE = { uri: 'file:///cache/Camera/a.jpg', width: 4, height: 3, format: 'jpg' } as const;

const takePicture = jest.fn<Promise<unknown>, []>();
const sensorListeners = new Set<Parameters<typeof Accelerometer.addListener>[0]>();

function getNativeProps() {
  return screen.UNSAFE_getByType(CameraView).props as NativeProps;
}

function emitCameraReady() {
  act(() => getNativeProps().onCameraReady?.());
}

function emitGravity(x: number, y: number, z: number) {
  act(() => sensorListeners.forEach((listener) => listener({ x, y, z, timestamp: 0 })));
}

function setScreenSize(width: number, height: number) {
  jest.spyOn(Dimensions, 'get').mockReturnValue({ width, height, scale: 2, fontScale: 1 });
}

function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

function delayNextPicture(delayMs: number, uri: string = PICTURE.uri) {
  takePicture.mockImplementationOnce(
    () => new Promise((resolve) => setTimeout(() => resolve({ ...PICTURE, uri }), delayMs)),
  );
}

function renderCamera(initialProps: Partial<CameraViewProps> = {}) {
  const ref = createRef<CameraHandle>();
  const callbacks = {
    onReadyChange: jest.fn(),
    onOrientationChange: jest.fn(),
    onError: jest.fn(),
  };
  const createView = (props: Partial<CameraViewProps>) => (
    <DeviceCameraView
      ref={ref}
      isActive
      facing="back"
      flashMode="off"
      zoom={0}
      {...callbacks}
      {...initialProps}
      {...props}
    />
  );
  render(createView({}));
  /** The URI or the error of each settled `takePhoto` call. */
  const results: unknown[] = [];
  const recordResult = (result: unknown) => results.push(result);
  return {
    ...callbacks,
    results,
    setProps: (props: Partial<CameraViewProps>) => screen.rerender(createView(props)),
    takePhoto: () => act(async () => ref.current?.takePhoto()),
    startCapture: () =>
      act(async () => {
        void ref.current?.takePhoto().then(({ uri }) => recordResult(uri), recordResult);
        await jest.advanceTimersByTimeAsync(0);
      }),
  };
}

function renderReadyCamera(props: Partial<CameraViewProps> = {}) {
  const camera = renderCamera(props);
  emitCameraReady();
  return camera;
}

beforeEach(() => {
  jest.useFakeTimers();
  setScreenSize(390, 844);
  takePicture.mockReset().mockResolvedValue(PICTURE);
  jest.spyOn(CameraView.prototype, 'render').mockReturnValue(<></>);
  jest.spyOn(CameraView.prototype, 'takePictureAsync').mockImplementation(takePicture as never);
  jest.spyOn(Accelerometer, 'setUpdateInterval').mockReturnValue();
  jest.spyOn(Accelerometer, 'addListener').mockImplementation((listener) => {
    sensorListeners.add(listener);
    return { remove: () => sensorListeners.delete(listener) };
  });
});

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

describe.each(['ios', 'android'] as const)('on %s', (os) => {
  beforeEach(() => setPlatform(os));

  it('resolves with the URI of the photo', async () => {
    const camera = renderReadyCamera();
    await camera.startCapture();
    expect(camera.results).toEqual([PICTURE.uri]);
  });

  it('requests an unprocessed photo with its EXIF', async () => {
    await renderReadyCamera().startCapture();
    expect(takePicture).toHaveBeenCalledWith({ quality: 1, exif: true, skipProcessing: true });
  });

  it('rejects a capture before the camera is ready', async () => {
    const camera = renderCamera();
    await camera.startCapture();
    expect(camera.results).toMatchObject([{ code: 'cameraFailed' }]);
  });

  it('rejects a concurrent capture and completes the first', async () => {
    delayNextPicture(1000);
    const camera = renderReadyCamera();
    await camera.startCapture();
    await camera.startCapture();
    await advanceTime(1000);
    expect(camera.results).toMatchObject([{ code: 'cameraFailed' }, PICTURE.uri]);
  });

  it('times out a capture, and does not return its late photo for the next one', async () => {
    delayNextPicture(21_000, 'file:///cache/Camera/late.jpg');
    delayNextPicture(2000);
    const camera = renderReadyCamera();
    await camera.startCapture();
    await advanceTime(20_000);
    await camera.startCapture();
    await advanceTime(2000);
    expect(camera.results).toMatchObject([{ code: 'cameraFailed' }, PICTURE.uri]);
  });

  it('reports full storage when the result has no URI and no space is free', async () => {
    takePicture.mockResolvedValue({ width: 4, height: 3 });
    setFreeDiskSpace(0);
    const camera = renderReadyCamera();
    await camera.startCapture();
    expect(camera.results).toMatchObject([{ code: 'storageFull' }]);
  });

  it('defers a stop and a flip during a capture', async () => {
    delayNextPicture(1000);
    const camera = renderReadyCamera();
    await camera.startCapture();
    camera.setProps({ isActive: false, facing: 'front' });
    expect(getNativeProps()).toMatchObject({ active: true, facing: 'back' });
  });

  it('is not ready while inactive', () => {
    const camera = renderReadyCamera();
    camera.setProps({ isActive: false });
    expect(camera.onReadyChange.mock.calls).toEqual([[false], [true], [false]]);
  });

  it('reports a mount error', () => {
    const camera = renderCamera();
    getNativeProps().onMountError?.({ message: 'Camera is in use' });
    expect(camera.onError.mock.calls).toMatchObject([[{ code: 'cameraFailed' }]]);
  });

  it('reports a camera that never opens', async () => {
    const camera = renderCamera();
    await advanceTime(10_000);
    expect(camera.onError.mock.calls).toMatchObject([[{ code: 'cameraFailed' }]]);
  });

  it.each([
    ['back', 'auto', 'auto', false],
    ['back', 'on', 'on', false],
    ['back', 'torch', 'off', true],
    ['front', 'off', 'off', false],
    ['front', 'on', 'screen', false],
    ['front', 'torch', 'screen', false],
  ] as const)(
    'maps facing=%s flashMode=%s to flash=%s',
    (facing, flashMode, flash, enableTorch) => {
      renderReadyCamera({ facing, flashMode });
      expect(getNativeProps()).toMatchObject({ flash, enableTorch });
    },
  );
});

describe('on iOS only', () => {
  beforeEach(() => setPlatform('ios', '17.0'));

  it('stops the session and the sensor without unmounting', () => {
    renderReadyCamera().setProps({ isActive: false });
    expect(getNativeProps()).toMatchObject({
      active: false,
      responsiveOrientationWhenOrientationLocked: false,
    });
  });

  it('becomes ready again a delay after a flip, without a native event', async () => {
    const camera = renderReadyCamera();
    camera.setProps({ facing: 'front' });
    await advanceTime(599);
    expect(camera.onReadyChange).toHaveBeenLastCalledWith(false);
    await advanceTime(1);
    expect(camera.onReadyChange).toHaveBeenLastCalledWith(true);
  });

  it('switches the torch on again after a restart', async () => {
    const camera = renderReadyCamera({ flashMode: 'torch' });
    camera.setProps({ isActive: false });
    camera.setProps({ isActive: true });
    expect(getNativeProps().enableTorch).toBe(false);
    await advanceTime(600);
    expect(getNativeProps().enableTorch).toBe(true);
  });

  it.each([
    ['landscapeLeft', 90],
    ['portraitUpsideDown', 180],
    ['landscapeRight', 270],
  ] as const)('rotation lock: reports %s as %i', (orientation, expected) => {
    const camera = renderReadyCamera();
    act(() => getNativeProps().onResponsiveOrientationChanged?.({ orientation }));
    expect(getNativeProps().responsiveOrientationWhenOrientationLocked).toBe(true);
    expect(camera.onOrientationChange).toHaveBeenLastCalledWith(expected);
  });

  it('keeps the accelerometer off, because the camera reports its orientation', () => {
    renderReadyCamera();
    expect(sensorListeners.size).toBe(0);
  });
});

// The iOS 16 camera returns to portrait without an event, and the Android camera sends none.
describe('accelerometer', () => {
  it.each([
    ['android', 35, 0.6, 0.8, 0],
    ['android', 35, 0.8, 0.6, 90],
    ['android', 35, 0, -1, 180],
    ['android', 35, -1, 0, 270],
    ['ios', '16.7.10', 0, -0.75, 0],
    ['ios', '16.7.10', -0.75, 0, 90],
    ['ios', '16.7.10', 0, 0.75, 180],
    ['ios', '16.7.10', 0.75, 0, 270],
  ] as const)(
    'rotation lock on %s %s: reports gravity x=%d y=%d as %i',
    (os, version, x, y, expected) => {
      setPlatform(os, version);
      const camera = renderReadyCamera();
      emitGravity(-x, -y, 0);
      emitGravity(x, y, 0);
      expect(camera.onOrientationChange).toHaveBeenLastCalledWith(expected);
    },
  );

  it.each([
    { os: 'android', version: 35, landscapeX: 1, flat: { x: 0.05, y: 0.08, z: -0.99 } },
    { os: 'ios', version: '16.7.10', landscapeX: -1, flat: { x: 0, y: -0.7, z: -0.71 } },
  ] as const)(
    'phone pointed at the floor on $os $version: stays landscape',
    ({ os, version, landscapeX, flat }) => {
      setPlatform(os, version);
      const camera = renderReadyCamera();
      emitGravity(landscapeX, 0, 0);
      emitGravity(flat.x, flat.y, flat.z);
      expect(camera.onOrientationChange).toHaveBeenLastCalledWith(90);
    },
  );
});

describe.each([
  ['android', 35],
  ['ios', '16.7.10'],
] as const)('a photo on %s %s', (os, version) => {
  beforeEach(() => setPlatform(os, version));

  it('may assume portrait while the phone is flat', async () => {
    const camera = renderReadyCamera();
    emitGravity(1, 0, 0);
    emitGravity(0.05, 0.08, -0.99);
    expect(await camera.takePhoto()).toMatchObject({ mayAssumePortrait: true });
  });

  it('does not assume portrait after the phone is raised', async () => {
    const camera = renderReadyCamera();
    emitGravity(0.05, 0.08, -0.99);
    emitGravity(1, 0, 0);
    expect(await camera.takePhoto()).toMatchObject({ mayAssumePortrait: false });
  });
});

describe('on Android only', () => {
  beforeEach(() => setPlatform('android'));

  it('releases the camera and the sensor while inactive', () => {
    renderReadyCamera().setProps({ isActive: false });
    expect(screen.UNSAFE_queryByType(CameraView)).toBeNull();
    expect(sensorListeners.size).toBe(0);
  });

  it('waits for the native event after a flip', async () => {
    const camera = renderReadyCamera();
    camera.setProps({ facing: 'front' });
    await advanceTime(5000);
    expect(camera.onReadyChange).toHaveBeenLastCalledWith(false);
    emitCameraReady();
    expect(camera.onReadyChange).toHaveBeenLastCalledWith(true);
  });

  it('withholds the screen flash until the front camera is open', () => {
    renderReadyCamera({ flashMode: 'on' }).setProps({ facing: 'front' });
    expect(getNativeProps().flash).toBe('off');
  });

  it.each([
    [30_000, 90],
    [30_001, 0],
  ])('after a stop of %i ms in landscape, reports a flat phone as %i', async (stopMs, expected) => {
    const camera = renderReadyCamera();
    emitGravity(1, 0, 0);
    camera.setProps({ isActive: false });
    await advanceTime(stopMs);
    camera.setProps({});
    emitGravity(0.05, 0.08, -0.99);
    expect(camera.onOrientationChange).toHaveBeenLastCalledWith(expected);
  });

  it("keeps the camera's rotation on a flat tablet", async () => {
    setScreenSize(600, 960);
    const camera = renderReadyCamera();
    emitGravity(1, 0, 0);
    emitGravity(0.05, 0.08, -0.99);
    expect(await camera.takePhoto()).toMatchObject({ mayAssumePortrait: false });
  });

  describe.each([{ facing: 'front' }, { isActive: false }] as const)(
    'after a rebind (%j) while flat',
    (props) => {
      function rebindCamera(gravityX: number, gravityY: number) {
        const camera = renderReadyCamera();
        emitGravity(gravityX, gravityY, 0);
        camera.setProps(props);
        camera.setProps({});
        emitGravity(0.05, 0.08, -0.99);
        return camera;
      }

      it('stays landscape', () => {
        expect(rebindCamera(1, 0).onOrientationChange).toHaveBeenLastCalledWith(90);
      });

      it('changes from landscape to portrait on a tablet, as the camera does', () => {
        setScreenSize(600, 960);
        expect(rebindCamera(1, 0).onOrientationChange).toHaveBeenLastCalledWith(0);
      });

      it('changes from upside down to portrait, as the camera does', () => {
        expect(rebindCamera(0, -1).onOrientationChange).toHaveBeenLastCalledWith(0);
      });
    },
  );
});
