import { createLocationResult, createStampFixture } from '@test/stamp-fixtures';

import { getStampLines } from './create-stamp';

const DATE_TIME = '2027/01/08 16:42:07';
const ADDRESS = '1100 NW 10th Ave, Portland, OR';
const COORDINATES = '45.53012, -122.68145';

describe('createStamp', () => {
  it.each([
    ['date', [DATE_TIME]],
    ['dateAddress', [DATE_TIME, ADDRESS]],
    ['dateAddressGps', [DATE_TIME, ADDRESS, COORDINATES]],
  ] as const)('prints the %s format between the site and the custom line', (format, lines) => {
    const stamp = createStampFixture({ format, siteName: 'Site B', customLine: 'Rebar' });

    expect(getStampLines(stamp)).toEqual(['Site B', ...lines, 'Rebar']);
  });

  it('prefers the address override to the geocoded address', () => {
    expect(createStampFixture({ addressOverride: 'Gate 4' }).text.address).toBe('Gate 4');
  });

  it('omits the address override from the date format', () => {
    expect(
      createStampFixture({ format: 'date', addressOverride: 'Gate 4' }).text.address,
    ).toBeNull();
  });

  it.each(['noFix', 'denied'] as const)('drops only what depends on location for %s', (status) => {
    const stamp = createStampFixture(
      { format: 'dateAddressGps', siteName: 'Site B', addressOverride: 'Gate 4' },
      { status },
    );

    expect(getStampLines(stamp)).toEqual(['Site B', DATE_TIME, 'Gate 4']);
  });

  it('keeps the coordinates when geocoding failed', () => {
    const { position } = createLocationResult();
    const stamp = createStampFixture(
      { format: 'dateAddressGps' },
      { status: 'geocodeFailed', position },
    );

    expect(getStampLines(stamp)).toEqual([DATE_TIME, COORDINATES]);
  });

  it('prints multiline text as one line', () => {
    expect(createStampFixture({ addressOverride: ' Gate 4\nDock 2 ' }).text.address).toBe(
      'Gate 4 Dock 2',
    );
  });

  it('treats blank text as absent', () => {
    const stamp = createStampFixture({ siteName: ' ', addressOverride: '', customLine: '\u200b' });

    expect(getStampLines(stamp)).toEqual([DATE_TIME, ADDRESS]);
  });

  it("uses the app's name in the stamp's language as the watermark", () => {
    expect(createStampFixture({ hasWatermark: true, language: 'ja' }).watermark).toBe(
      'タイムスタンプ現場カメラ',
    );
  });

  it.each([
    [-33.4489, -70.6693, '-33.44890, -70.66930'],
    [51.5, -0.1276, '51.50000, -0.12760'],
    [0, -0.000001, '0.00000, 0.00000'],
    [35.999996, 179.999999, '36.00000, 180.00000'],
  ])('prints the position (%f, %f) as %s', (lat, lon, expected) => {
    const stamp = createStampFixture(
      { format: 'dateAddressGps' },
      createLocationResult({ lat, lon }),
    );

    expect(stamp.text.coordinates).toBe(expected);
  });
});
