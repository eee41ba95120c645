import { createFix, getCoordinatesAt } from '@test/create-fix';

import { isFixUsable, selectFix } from './fix-policy';

const NOW_MS = 1_800_000_000_000;

describe('isFixUsable', () => {
  it.each([
    ['aged 60 s', { measuredAtMs: NOW_MS - 60_000 }],
    ['with an accuracy of 100 m', { accuracyM: 100 }],
    ['aged 10 s at 10 m/s', { measuredAtMs: NOW_MS - 10_000, speedMps: 10 }],
    ['aged 50 s with a negative speed', { measuredAtMs: NOW_MS - 50_000, speedMps: -1 }],
    ['aged 50 s without a speed', { measuredAtMs: NOW_MS - 50_000, speedMps: null }],
    ['2 s ahead of the clock', { measuredAtMs: NOW_MS + 2000 }],
  ])('accepts a fix %s', (_name, values) => {
    expect(isFixUsable(createFix({ measuredAtMs: NOW_MS, ...values }), NOW_MS)).toBe(true);
  });

  it.each([
    ['aged 61 s', { measuredAtMs: NOW_MS - 61_000 }],
    ['with an accuracy of 101 m', { accuracyM: 101 }],
    ['aged 40 s at 8 m/s', { measuredAtMs: NOW_MS - 40_000, speedMps: 8 }],
    ['without an accuracy', { accuracyM: null }],
    ['with an accuracy of 0', { accuracyM: 0 }],
    ['with a negative accuracy', { accuracyM: -1 }],
    ['an hour ahead of the clock', { measuredAtMs: NOW_MS + 3_600_000 }],
  ])('rejects a fix %s', (_name, values) => {
    expect(isFixUsable(createFix({ measuredAtMs: NOW_MS, ...values }), NOW_MS)).toBe(false);
  });
});

describe('selectFix with a current fix aged 10 s and accurate to 5 m', () => {
  const currentFix = createFix({ measuredAtMs: NOW_MS - 10_000 });

  it.each([
    ['much less accurate and nearby', { accuracyM: 65, ...getCoordinatesAt(20) }],
    ['unusable and consistent with it', { accuracyM: 500, ...getCoordinatesAt(300) }],
    ['invalid', { accuracyM: -1, ...getCoordinatesAt(9000) }],
    ['older', { measuredAtMs: NOW_MS - 20_000, accuracyM: 3 }],
  ])('keeps it if the new fix is %s', (_name, values) => {
    const newFix = createFix({ measuredAtMs: NOW_MS, ...values });

    expect(selectFix(currentFix, newFix, NOW_MS)).toBe(currentFix);
  });

  it.each([
    ['slightly less accurate', { accuracyM: 10 }],
    ['less accurate and 40 m away', { accuracyM: 65, ...getCoordinatesAt(40) }],
    ['less accurate and fast', { accuracyM: 65, speedMps: 8 }],
  ])('replaces it if the new fix is %s', (_name, values) => {
    const newFix = createFix({ measuredAtMs: NOW_MS, ...values });

    expect(selectFix(currentFix, newFix, NOW_MS)).toBe(newFix);
  });

  it.each([
    ['distance', getCoordinatesAt(400)],
    ['speed', { speedMps: 15 }],
  ])('discards it if the %s of an unusable fix shows movement', (_name, values) => {
    const newFix = createFix({ measuredAtMs: NOW_MS, accuracyM: 150, ...values });

    expect(selectFix(currentFix, newFix, NOW_MS)).toBeNull();
  });
});
