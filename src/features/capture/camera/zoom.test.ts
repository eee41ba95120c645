import { getNextZoomStep, scaleZoom } from './zoom';

describe('getNextZoomStep', () => {
  it.each([
    [0, 0.2],
    [0.2, 0.3],
    [0.35, 0.4],
    [0.4, 0],
    [1, 0],
  ])('goes from %d to %d', (zoom, expectedZoom) => {
    expect(getNextZoomStep(zoom)).toBe(expectedZoom);
  });
});

describe('scaleZoom', () => {
  it('returns to the same zoom when a pinch is reversed', () => {
    expect(scaleZoom(scaleZoom(0.2, 2), 0.5)).toBeCloseTo(0.2);
  });

  it.each([0, Infinity, NaN])('ignores a pinchScale of %d', (pinchScale) => {
    expect(scaleZoom(0.2, pinchScale)).toBe(0.2);
  });

  it('stays within 0 and 1', () => {
    expect([scaleZoom(0.1, 0.01), scaleZoom(0.9, 100)]).toEqual([0, 1]);
  });
});
