import type { SitePreset } from '@/store/presets';
import { getCoordinatesAt, ORIGIN } from '@test/create-fix';

import { addAnswer, findNearbyPreset, hasVisitEnded, isAwayFromSite } from './wrong-site-policy';

const HOUR_MS = 3_600_000;

function createPresetAt(distanceM: number | null): SitePreset {
  return {
    id: `site-${String(distanceM)}`,
    name: 'Site',
    addressOverride: null,
    note: null,
    createdAt: '2027-01-08T00:00:00Z',
    sortOrder: 0,
    coordinates: distanceM === null ? null : getCoordinatesAt(distanceM),
  };
}

describe('isAwayFromSite', () => {
  it.each([
    [499, false],
    [501, true],
    [null, false],
  ])('at a distance of %s m is %s', (distanceM, expected) => {
    expect(isAwayFromSite(createPresetAt(distanceM), ORIGIN)).toBe(expected);
  });
});

describe('findNearbyPreset', () => {
  it('returns the nearest of several nearby presets', () => {
    const presets = [400, 50, 200].map(createPresetAt);

    expect(findNearbyPreset(presets, ORIGIN)?.id).toBe('site-50');
  });

  it('ignores distant presets and those without a position', () => {
    expect(findNearbyPreset([501, null].map(createPresetAt), ORIGIN)).toBeNull();
  });
});

describe('visit', () => {
  const visit = addAnswer(null, 'first', ORIGIN, 0);

  it.each([
    { distanceM: 499, hourCount: 11, expected: false },
    { distanceM: 501, hourCount: 0, expected: true },
    { distanceM: 0, hourCount: 13, expected: true },
  ])('has ended $distanceM m away after $hourCount h: $expected', (testCase) => {
    const position = getCoordinatesAt(testCase.distanceM);

    expect(hasVisitEnded(visit, position, testCase.hourCount * HOUR_MS)).toBe(testCase.expected);
  });

  it('keeps its start when the user answers for another site', () => {
    expect(addAnswer(visit, 'second', getCoordinatesAt(300), HOUR_MS)).toEqual({
      coordinates: ORIGIN,
      startedAtMs: 0,
      answeredPresetIds: ['first', 'second'],
    });
  });
});
