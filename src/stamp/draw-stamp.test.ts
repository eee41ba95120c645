import { loadNodeGraphics } from '@dev/node/load-node-graphics';
import type { SkCanvas } from '@shopify/react-native-skia';
import {
  countColorPixels,
  decodePhoto,
  getDrawnRect,
  getStampCorner,
  getStampRect,
  hasColorAt,
  hasWatermark,
} from '@test/photo-assertions';
import { createJpegFixture } from '@test/photo-fixtures';
import { createStampFixture } from '@test/stamp-fixtures';

import type { Size } from '@/core/geometry';

import { drawStamp } from './draw-stamp';
import { STAMP_POSITIONS, type StampOptions } from './stamp-options';

const PORTRAIT = { width: 600, height: 800 };
const LANDSCAPE = { width: 800, height: 600 };
const LONGEST_TEXT: Partial<StampOptions> = {
  format: 'dateAddressGps',
  size: 'l',
  siteName: '現'.repeat(40),
  addressOverride: '住'.repeat(120),
  customLine: '備'.repeat(40),
};
const UNASSIGNED_CHARACTER = '\u{10fffd}';

async function createStampPainter(options: Partial<StampOptions>, size: Size, stampScale = 1) {
  const graphics = await loadNodeGraphics();
  const stamp = createStampFixture(options);
  return (canvas: SkCanvas) => drawStamp(graphics, canvas, stamp, size, stampScale);
}

async function encodeStamp(options: Partial<StampOptions>, size: Size = PORTRAIT) {
  return Buffer.from(
    await createJpegFixture({ size, draw: await createStampPainter(options, size) }),
  );
}

async function renderStamp(options: Partial<StampOptions>) {
  return decodePhoto(await encodeStamp(options));
}

async function measureStamp(options: Partial<StampOptions>, size: Size, stampScale = 1) {
  return getDrawnRect(size, await createStampPainter(options, size, stampScale));
}

async function expectInsideMargins(options: Partial<StampOptions>, size: Size, stampScale = 1) {
  const { left, top, right, bottom } = await measureStamp(options, size, stampScale);
  const marginPx = Math.floor(0.03 * stampScale * Math.min(size.width, size.height));
  expect(Math.min(left, top, size.width - right, size.height - bottom)).toBeGreaterThanOrEqual(
    marginPx,
  );
}

describe('style', () => {
  it.each(STAMP_POSITIONS)('draws in the corner %s', async (position) => {
    expect(getStampCorner(await renderStamp({ position }))).toBe(position);
  });

  it('leaves a margin of 3% of the short edge', async () => {
    expect(await measureStamp({}, LANDSCAPE)).toMatchObject({ right: 800 - 18, bottom: 600 - 18 });
  });

  it.each([
    ['s', 0.022],
    ['m', 0.03],
    ['l', 0.04],
  ] as const)('gives size %s a text height of %f of the short edge', async (size, ratio) => {
    const { top, bottom } = await measureStamp({ size, format: 'date' }, LANDSCAPE);

    const lineAndPaddingEm = 1.32 + 2 * 0.55;
    expect(Math.abs(bottom - top - lineAndPaddingEm * ratio * 600)).toBeLessThan(1.5);
  });

  it.each([
    ['white', '#FFFFFF'],
    ['yellow', '#FFD60A'],
    ['black', '#000000'],
  ] as const)('draws %s text', async (color, expected) => {
    const photo = await renderStamp({ color, size: 'l' });

    const rect = getStampRect(photo);
    const rectWithoutBar = { ...rect, left: rect.left + 30 };
    expect(countColorPixels(photo, rectWithoutBar, expected)).toBeGreaterThan(500);
  });

  it.each([
    ['white', '#4D4D4D'],
    ['yellow', '#4D4D4D'],
    ['black', '#B3B3B3'],
  ] as const)('puts a 40%% contrasting backdrop behind %s text', async (color, expected) => {
    const photo = await renderStamp({ color });

    expect(hasColorAt(photo, 500, 779, expected)).toBe(true);
  });

  it('outlines white text with a color darker than the backdrop', async () => {
    const photo = await renderStamp({ size: 'l' });

    expect(countColorPixels(photo, getStampRect(photo), '#000000')).toBeGreaterThan(2000);
  });
});

describe('watermark', () => {
  it.each([
    ['br', 'tl'],
    ['bl', 'tr'],
    ['tr', 'bl'],
    ['tl', 'br'],
  ] as const)('is opposite a stamp at %s', async (position, expectedCorner) => {
    const photo = await renderStamp({ position, hasWatermark: true });

    expect(hasWatermark(photo, expectedCorner)).toBe(true);
  });

  it('has a text height of 1.5% of the short edge', async () => {
    const options = { hasWatermark: true, language: 'zh-Hans' } as const;
    const draw = await createStampPainter(options, { width: 3000, height: 2000 });

    const { left, right } = await getDrawnRect({ width: 400, height: 200 }, draw);

    // Each of the seven ideographs is as wide as the text height.
    expect((right - left) / 7).toBeCloseTo(0.015 * 2000, 0);
  });

  it('is absent when hasWatermark is false', async () => {
    expect(hasWatermark(await renderStamp({}), 'tl')).toBe(false);
  });

  it('is not covered by a stamp that fills the height', async () => {
    const options = { ...LONGEST_TEXT, addressOverride: '住'.repeat(500), hasWatermark: true };

    const { top } = getStampRect(await renderStamp(options));

    const watermarkBottom = 600 * (0.03 + 0.015 * 1.32);
    expect(top).toBeGreaterThan(watermarkBottom);
  });
});

describe('wrapping', () => {
  describe.each([PORTRAIT, LANDSCAPE])('on $width×$height', (size) => {
    it.each(STAMP_POSITIONS)(
      'keeps the longest text inside the margins at %s',
      async (position) => {
        await expectInsideMargins({ ...LONGEST_TEXT, position }, size);
      },
    );
  });

  it('wraps the longest text to 12 lines without shrinking it', async () => {
    const { top, bottom } = await measureStamp(LONGEST_TEXT, LANDSCAPE);

    const heightEm = (bottom - top) / (0.04 * 600);
    expect((heightEm - 2 * 0.55) / 1.32).toBeCloseTo(12, 0);
  });

  it('breaks a word that is wider than the image', async () => {
    await expectInsideMargins({ size: 'l', addressOverride: 'W'.repeat(120) }, PORTRAIT);
  });

  it.each([
    { width: 3000, height: 200 },
    { width: 200, height: 3000 },
    { width: 100, height: 78 },
  ])('keeps the longest text inside the margins of $width×$height', async (size) => {
    await expectInsideMargins(LONGEST_TEXT, size);
  });

  it('shrinks an enlarged sample that would overflow its card', async () => {
    await expectInsideMargins(LONGEST_TEXT, { width: 358, height: 150 }, 358 / 150);
  });

  it.each([
    ['CJK', LONGEST_TEXT],
    ['Latin', { addressOverride: '1100 Northwest Tenth Avenue, Building 14, '.repeat(3) }],
  ])('gives wrapped %s text the same rectangle on the screen and the photo', async (_, options) => {
    const screenRect = await measureStamp(options, { width: 393, height: 524 });
    const photoRect = await measureStamp(options, { width: 3024, height: 4032 });

    expect(screenRect.left / 393).toBeCloseTo(photoRect.left / 3024, 2);
    expect(screenRect.top / 524).toBeCloseTo(photoRect.top / 4032, 2);
    expect(screenRect.right / 393).toBeCloseTo(photoRect.right / 3024, 2);
    expect(screenRect.bottom / 524).toBeCloseTo(photoRect.bottom / 4032, 2);
  });
});

describe('glyphs', () => {
  const size = { width: 300, height: 300 };

  it.each(Array.from('髙﨑𠮷现场똠방①㈱Łóź'))('draws %s in an English stamp', async (character) => {
    const glyph = await encodeStamp({ siteName: character }, size);
    const missingGlyph = await encodeStamp({ siteName: UNASSIGNED_CHARACTER }, size);

    expect(glyph.equals(missingGlyph)).toBe(false);
  });

  it('draws all missing glyphs alike, which the comparison above relies on', async () => {
    const first = await encodeStamp({ siteName: UNASSIGNED_CHARACTER }, size);
    const second = await encodeStamp({ siteName: '\u{2a6d5}' }, size);

    expect(first.equals(second)).toBe(true);
  });

  it('selects Han glyph forms by language', async () => {
    const japanese = await encodeStamp({ customLine: '直', language: 'ja' }, size);
    const chinese = await encodeStamp({ customLine: '直', language: 'zh-Hans' }, size);

    expect(japanese.equals(chinese)).toBe(false);
  });

  it('does not replace a typed x between digits with a multiplication sign', async () => {
    const typed = await encodeStamp({ customLine: '4x4' }, size);
    const replaced = await encodeStamp({ customLine: '4×4' }, size);

    expect(typed.equals(replaced)).toBe(false);
  });
});
