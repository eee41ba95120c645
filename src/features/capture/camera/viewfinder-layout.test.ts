import { DEVICE_ORIENTATIONS } from '@/core/geometry';

import { getNoticeEdge, getViewfinderSize } from './viewfinder-layout';

describe('getViewfinderSize', () => {
  it('uses the full width of a tall screen', () => {
    expect(getViewfinderSize({ width: 393, height: 600 })).toEqual({ width: 393, height: 524 });
  });

  it('shrinks on a short screen', () => {
    expect(getViewfinderSize({ width: 360, height: 400 })).toEqual({ width: 300, height: 400 });
  });

  it('stays exactly 3:4 when the width is not a multiple of 3', () => {
    expect(getViewfinderSize({ width: 412.5, height: 700 })).toEqual({ width: 411, height: 548 });
  });
});

describe('getNoticeEdge', () => {
  it.each([
    ['tl', ['bottom', 'bottom', 'top', 'top']],
    ['tr', ['bottom', 'top', 'top', 'bottom']],
    ['br', ['top', 'top', 'bottom', 'bottom']],
    ['bl', ['top', 'bottom', 'bottom', 'top']],
  ] as const)('is opposite a %s stamp at 0, 90, 180 and 270 degrees', (position, expectedEdges) => {
    const edges = DEVICE_ORIENTATIONS.map((orientation) => getNoticeEdge(position, orientation));

    expect(edges).toEqual(expectedEdges);
  });
});
