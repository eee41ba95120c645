import type { JobOutput } from '@/photo/queue/save-job';

import { shouldDecodeAtFullSize } from './decode-policy';

function createOutput(width: number, height: number): JobOutput {
  return { isStamped: true, uri: 'file:///1.jpg', byteCount: 1, size: { width, height } };
}

describe('shouldDecodeAtFullSize', () => {
  it('is true for a stamped 12 MP photo', () => {
    expect(shouldDecodeAtFullSize(createOutput(3024, 4032))).toBe(true);
  });

  it('is false for a 32 MP photo, which exceeds the bitmap limit of Android', () => {
    expect(shouldDecodeAtFullSize(createOutput(4896, 6528))).toBe(false);
  });

  it('is false during the render', () => {
    expect(shouldDecodeAtFullSize(null)).toBe(false);
  });
});
