import type { DeviceOrientation } from '@/core/geometry';

import {
  applyOrientation,
  cycleFlashMode,
  flipCamera,
  INITIAL_CAMERA_STATE,
  type CameraState,
} from './camera-state';

function createState(overrides: Partial<CameraState>): CameraState {
  return { ...INITIAL_CAMERA_STATE, ...overrides };
}

describe('cycleFlashMode', () => {
  it.each([
    ['back', 'off', 'auto'],
    ['back', 'auto', 'on'],
    ['back', 'on', 'torch'],
    ['back', 'torch', 'off'],
    ['front', 'on', 'off'],
  ] as const)('on the %s camera goes from %s to %s', (facing, flashMode, expectedMode) => {
    expect(cycleFlashMode(createState({ facing, flashMode })).flashMode).toBe(expectedMode);
  });
});

describe('flipCamera', () => {
  it.each([
    ['back', 'front'],
    ['front', 'back'],
  ] as const)('goes from %s to %s', (facing, expectedFacing) => {
    expect(flipCamera(createState({ facing })).facing).toBe(expectedFacing);
  });

  it('resets the zoom', () => {
    expect(flipCamera(createState({ zoom: 0.4 })).zoom).toBe(0);
  });

  it('turns off the torch', () => {
    expect(flipCamera(createState({ flashMode: 'torch' })).flashMode).toBe('off');
  });

  it('keeps any other flash mode', () => {
    expect(flipCamera(createState({ flashMode: 'auto' })).flashMode).toBe('auto');
  });
});

describe('applyOrientation', () => {
  it.each<[DeviceOrientation[], number]>([
    [[90], 90],
    [[270], -90],
    [[270, 180], -180],
    [[90, 180, 270, 0], 360],
    [[90, 90], 90],
  ])('rotates the icons the shortest way through %j to %d degrees', (orientations, expected) => {
    let state = INITIAL_CAMERA_STATE;

    for (const orientation of orientations) {
      state = createState(applyOrientation(state, orientation));
    }

    expect(state.iconAngleDegrees).toBe(expected);
  });
});
