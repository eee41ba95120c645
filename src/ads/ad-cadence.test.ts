import { isInterstitialDue } from './ad-cadence';

/** Returns the counts at which an ad is shown if Preview is left at each of `savedCounts`. */
function getCountsWithAd(savedCounts: number[]) {
  const countsWithAd: number[] = [];
  for (const savedCount of savedCounts) {
    if (isInterstitialDue(savedCount, countsWithAd.at(-1) ?? 0)) countsWithAd.push(savedCount);
  }
  return countsWithAd;
}

it('is due at every fifth saved photo', () => {
  const savedCounts = Array.from({ length: 17 }, (_value, index) => index);

  expect(getCountsWithAd(savedCounts)).toEqual([5, 10, 15]);
});

it('is due once for one count', () => {
  expect(getCountsWithAd([5, 5])).toEqual([5]);
});

it('stays due after a missed photo, without shifting the cadence', () => {
  expect(getCountsWithAd([4, 6, 7, 10])).toEqual([6, 10]);
});

it('is due once after several were missed', () => {
  expect(getCountsWithAd([4, 21, 22])).toEqual([21]);
});
