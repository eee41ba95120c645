import { createFix } from '@test/create-fix';

import { createClockSkewCorrector, isWithinPeriod } from './clock-skew';

/** Returns the corrected age of the last delivery. */
function getLastAgeMs(deliveries: [measuredAtMs: number, receivedAtMs: number][]) {
  const correctClockSkew = createClockSkewCorrector();
  const agesMs = deliveries.map(
    ([measuredAtMs, receivedAtMs]) =>
      receivedAtMs - correctClockSkew(createFix({ measuredAtMs }), receivedAtMs).measuredAtMs,
  );
  return agesMs.at(-1);
}

describe('createClockSkewCorrector', () => {
  it.each([300_000, -300_000])('corrects live fixes that are skewed by %d ms', (skewMs) => {
    expect(
      getLastAgeMs([
        [0, skewMs],
        [1000, skewMs + 1050],
      ]),
    ).toBe(0);
  });

  it('keeps the age of a cached fix that is delivered twice', () => {
    expect(
      getLastAgeMs([
        [0, 300_000],
        [0, 300_100],
      ]),
    ).toBe(300_100);
  });

  it('keeps the age of queued fixes that arrive together', () => {
    expect(
      getLastAgeMs([
        [0, 300_000],
        [1000, 300_000],
      ]),
    ).toBe(299_000);
  });

  it('stops correcting when the clock is set right', () => {
    expect(
      getLastAgeMs([
        [0, 300_000],
        [1000, 301_000],
        [2000, 2100],
      ]),
    ).toBe(100);
  });
});

describe('isWithinPeriod', () => {
  it('ends a period when the clock is set back', () => {
    expect(isWithinPeriod(60_000, 5000, 0)).toBe(false);
  });
});
