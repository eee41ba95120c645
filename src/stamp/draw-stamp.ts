import type { SkCanvas, SkRect } from '@shopify/react-native-skia';

import type { Size } from '@/core/geometry';

import { getStampLines, type Stamp } from './create-stamp';
import { createPaint, EM, layOutText } from './outlined-text';
import type { StampGraphics } from './stamp-graphics';
import {
  isTopPosition,
  type StampColor,
  type StampPosition,
  type StampSize,
} from './stamp-options';

// Fractions of the image's short edge.
const TEXT_HEIGHT_RATIOS: Record<StampSize, number> = { s: 0.022, m: 0.03, l: 0.04 };
const WATERMARK_HEIGHT_RATIO = 0.015;
const WATERMARK_CLEARANCE_RATIO = 0.03;
const MARGIN_RATIO = 0.03;

const PADDING = 0.55 * EM;
const TRAILING_PADDING = 0.75 * EM;
const CORNER_RADIUS = 0.45 * EM;
const BAR_WIDTH = 0.2 * EM;
const BAR_INSET = 0.14 * EM;
const TEXT_LEFT = PADDING + BAR_WIDTH + PADDING;

const DARK_BACKDROP = { backdrop: 'rgba(0,0,0,0.4)', outline: 'rgba(0,0,0,0.6)', bar: '#FFC61A' };
export const STAMP_PALETTES = {
  white: { ...DARK_BACKDROP, text: '#FFFFFF' },
  yellow: { ...DARK_BACKDROP, text: '#FFD60A' },
  black: {
    backdrop: 'rgba(255,255,255,0.4)',
    outline: 'rgba(255,255,255,0.6)',
    bar: '#000000',
    text: '#000000',
  },
} satisfies Record<StampColor, object>;

const OPPOSITE_CORNERS: Record<StampPosition, StampPosition> = {
  tl: 'br',
  tr: 'bl',
  bl: 'tr',
  br: 'tl',
};

interface DrawTarget {
  graphics: StampGraphics;
  canvas: SkCanvas;
  /** The image without its margins. */
  area: SkRect;
  /** The length to which the ratios apply. */
  referenceEdge: number;
}

/** Transforms the canvas so that content of `size`, drawn at the origin, lies in `corner`. */
function alignToCorner(target: DrawTarget, corner: StampPosition, size: Size, scale: number): void {
  const { canvas, area } = target;
  const isLeft = corner === 'tl' || corner === 'bl';
  const isTop = isTopPosition(corner);
  canvas.translate(
    area.x + (isLeft ? 0 : area.width - size.width * scale),
    area.y + (isTop ? 0 : area.height - size.height * scale),
  );
  canvas.scale(scale, scale);
}

function fillRoundedRect(target: DrawTarget, rect: SkRect, radius: number, color: string): void {
  const paint = createPaint(target.graphics.skia, color);
  target.canvas.drawRRect({ rect, rx: radius, ry: radius }, paint);
  paint.dispose();
}

/** Returns the panel's size on the image. */
function drawPanel(target: DrawTarget, stamp: Stamp): Size {
  const { graphics, canvas, area, referenceEdge } = target;
  const palette = STAMP_PALETTES[stamp.style.color];
  const nominalScale = (referenceEdge * TEXT_HEIGHT_RATIOS[stamp.style.size]) / EM;
  // Wrapping at the short edge gives the same line breaks at every aspect ratio.
  const maxWidth = Math.min(area.width, referenceEdge * (1 - 2 * MARGIN_RATIO));
  const maxHeight =
    area.height - (stamp.watermark === null ? 0 : referenceEdge * WATERMARK_CLEARANCE_RATIO);

  const text = layOutText(graphics, {
    lines: getStampLines(stamp).map((line, index) => ({
      text: line,
      isBold: index === 0 && stamp.text.siteName !== null,
    })),
    language: stamp.language,
    color: palette.text,
    outlineColor: palette.outline,
    maxWidth: Math.round(maxWidth / nominalScale - TEXT_LEFT - TRAILING_PADDING),
  });
  const size = {
    width: TEXT_LEFT + text.size.width + TRAILING_PADDING,
    height: text.size.height + 2 * PADDING,
  };
  const barTop = PADDING + BAR_INSET;
  const bar = { x: PADDING, y: barTop, width: BAR_WIDTH, height: size.height - 2 * barTop };
  // Text is never cut: a panel that is still too tall after wrapping shrinks.
  const scale = Math.min(nominalScale, maxHeight / size.height);

  canvas.save();
  alignToCorner(target, stamp.style.position, size, scale);
  fillRoundedRect(target, { x: 0, y: 0, ...size }, CORNER_RADIUS, palette.backdrop);
  fillRoundedRect(target, bar, BAR_WIDTH / 2, palette.bar);
  text.draw(canvas, TEXT_LEFT, PADDING);
  canvas.restore();
  text.dispose();
  return { width: size.width * scale, height: size.height * scale };
}

function drawWatermark(target: DrawTarget, { watermark, language, style }: Stamp): void {
  if (watermark === null) return;
  const { graphics, canvas, area, referenceEdge } = target;
  const scale = (referenceEdge * WATERMARK_HEIGHT_RATIO) / EM;
  const text = layOutText(graphics, {
    lines: [{ text: watermark, isBold: false }],
    language,
    color: STAMP_PALETTES.white.text,
    outlineColor: STAMP_PALETTES.white.outline,
    maxWidth: area.width / scale,
  });

  canvas.save();
  alignToCorner(target, OPPOSITE_CORNERS[style.position], text.size, scale);
  text.draw(canvas, 0, 0);
  canvas.restore();
  text.dispose();
}

/**
 * Draws the stamp and watermark of an upright image. The overlay, the samples and the saved photo
 * all use it. `stampScale` enlarges the stamp of a sample. Returns the stamp's extent from its
 * corner, including the margin.
 */
export function drawStamp(
  graphics: StampGraphics,
  canvas: SkCanvas,
  stamp: Stamp,
  { width, height }: Size,
  stampScale = 1,
): Size {
  const referenceEdge = Math.min(width, height) * stampScale;
  const margin = referenceEdge * MARGIN_RATIO;
  const area = { x: margin, y: margin, width: width - 2 * margin, height: height - 2 * margin };
  const target = { graphics, canvas, area, referenceEdge };
  const panelSize = drawPanel(target, stamp);
  drawWatermark(target, stamp);
  return { width: panelSize.width + margin, height: panelSize.height + margin };
}
