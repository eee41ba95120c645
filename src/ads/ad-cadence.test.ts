import { isInterstitialDue } from './ad-cadence';

describe('isInterstitialDue', () => {
  it('is true for every fifth saved photo', () => {
    const savedCounts = Array.from({ length: 17 }, (_value, index) => index);

    const dueCounts = savedCounts.filter((savedCount) => isInterstitialDue(savedCount, 0));

    expect(dueCounts).toEqual([5, 10, 15]);
  });

  it('is false once the ad for this count was shown', () => {
    expect(isInterstitialDue(10, 10)).toBe(false);
  });
});
