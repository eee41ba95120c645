import type {
  SkCanvas,
  SkPaint,
  SkParagraph,
  SkParagraphBuilder,
  SkTextStyle,
} from '@shopify/react-native-skia';

import type { Size } from '@/core/geometry';
import type { Language } from '@/core/language';

import {
  FONT_WEIGHT_BOLD,
  FONT_WEIGHT_MEDIUM,
  PAINT_STYLE_STROKE,
  STROKE_JOIN_ROUND,
} from './skia-enums';
import { FONT_FAMILIES } from './stamp-fonts';
import type { SkiaApi, StampGraphics } from './stamp-graphics';

/** Text is always shaped at this font size and then scaled, so it wraps alike at any resolution. */
export const EM = 100;

const LINE_HEIGHT_RATIO = 1.32;
/** The stroke is centered on the glyph's edge, so half of it shows. */
const OUTLINE_STROKE_WIDTH = 0.11 * EM;

export interface TextBlock {
  lines: { text: string; isBold: boolean }[];
  language: Language;
  color: string;
  outlineColor: string;
  maxWidth: number;
}

export interface OutlinedText {
  size: Size;
  draw: (canvas: SkCanvas, x: number, y: number) => void;
  dispose: () => void;
}

// A builder owns the font and shaping caches, and the native one has no dispose method.
const paragraphBuilders = new WeakMap<StampGraphics, SkParagraphBuilder>();

function getEmptyParagraphBuilder(graphics: StampGraphics): SkParagraphBuilder {
  const builder =
    paragraphBuilders.get(graphics) ??
    graphics.skia.ParagraphBuilder.Make({}, graphics.fontProvider);
  paragraphBuilders.set(graphics, builder);
  builder.reset();
  return builder;
}

export function createPaint(skia: SkiaApi, color: string): SkPaint {
  const paint = skia.Paint();
  paint.setColor(skia.Color(color));
  return paint;
}

function getTextStyle(language: Language, isBold: boolean): SkTextStyle {
  return {
    fontFamilies: FONT_FAMILIES[language],
    fontSize: EM,
    fontStyle: { weight: isBold ? FONT_WEIGHT_BOLD : FONT_WEIGHT_MEDIUM },
    fontFeatures: [
      // Tabular digits keep the width constant while the clock ticks.
      { name: 'tnum', value: 1 },
      // Inter's contextual alternates would print `4x4` as `4×4`, and `->` as an arrow.
      { name: 'calt', value: 0 },
    ],
    heightMultiplier: LINE_HEIGHT_RATIO,
    halfLeading: true,
    locale: language,
  };
}

function buildParagraph(graphics: StampGraphics, block: TextBlock, paint: SkPaint): SkParagraph {
  const builder = getEmptyParagraphBuilder(graphics);
  // Without a background paint, CanvasKit's pushStyle allocates one and never frees it.
  const backgroundPaint = createPaint(graphics.skia, 'transparent');
  block.lines.forEach(({ text, isBold }, index) => {
    const isLastLine = index === block.lines.length - 1;
    builder.pushStyle(getTextStyle(block.language, isBold), paint, backgroundPaint);
    builder.addText(isLastLine ? text : `${text}\n`);
    builder.pop();
  });
  backgroundPaint.dispose();
  const paragraph = builder.build();
  paragraph.layout(block.maxWidth);
  return paragraph;
}

/** Wraps `block` at its `maxWidth`. The caller disposes the result. */
export function layOutText(graphics: StampGraphics, block: TextBlock): OutlinedText {
  const fillPaint = createPaint(graphics.skia, block.color);
  const outlinePaint = createPaint(graphics.skia, block.outlineColor);
  outlinePaint.setStyle(PAINT_STYLE_STROKE);
  outlinePaint.setStrokeJoin(STROKE_JOIN_ROUND);
  outlinePaint.setStrokeWidth(OUTLINE_STROKE_WIDTH);

  const fill = buildParagraph(graphics, block, fillPaint);
  const outline = buildParagraph(graphics, block, outlinePaint);
  fillPaint.dispose();
  outlinePaint.dispose();

  return {
    size: { width: fill.getLongestLine(), height: fill.getHeight() },
    draw: (canvas, x, y) => {
      outline.paint(canvas, x, y);
      fill.paint(canvas, x, y);
    },
    dispose: () => {
      outline.dispose();
      fill.dispose();
    },
  };
}
