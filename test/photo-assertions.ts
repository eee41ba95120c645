import { loadNodeGraphics } from '@dev/node/load-node-graphics';
import type { SkCanvas } from '@shopify/react-native-skia';

import type { Size } from '@/core/geometry';
import { parseJpeg } from '@/photo/container/parse-jpeg';
import { inspectPhoto } from '@/photo/inspect-photo';
import { readExifTags } from '@/photo/metadata/photo-tags';
import { ALPHA_PREMULTIPLIED, COLOR_RGBA_8888 } from '@/stamp/skia-enums';
import type { StampPosition } from '@/stamp/stamp-options';

import { CORNER_COLORS, createSurface, FIXTURE_BACKGROUND } from './photo-fixtures';

const RGBA_FORMAT = { colorType: COLOR_RGBA_8888, alphaType: ALPHA_PREMULTIPLIED };
/** 40% black and 40% white over the fixture's background. */
const BACKDROP_COLORS = ['#4D4D4D', '#B3B3B3'];
/** Per channel. JPEG quantization changes a flat area by a few levels. */
const FLAT_COLOR_TOLERANCE = 12;
/** Per channel. Chroma subsampling blends a thin shape with its surroundings. */
const DETAIL_COLOR_TOLERANCE = 70;
/** A fraction of the short edge: longer than a watermark glyph, and shorter than any backdrop. */
const MIN_BACKDROP_RUN_RATIO = 0.05;
/** Antialiasing can leave this much alpha beside an edge that lies on a pixel boundary. */
const MAX_FRINGE_ALPHA = 8;

export interface DecodedPhoto {
  size: Size;
  /** RGBA. */
  pixels: ArrayLike<number>;
}

/** In pixels. `right` and `bottom` are exclusive. */
export interface PixelRect {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** Decodes the stored pixels of a JPEG, ignoring its Orientation and color profile. */
export async function decodePhoto(jpeg: Uint8Array): Promise<DecodedPhoto> {
  const { skia } = await loadNodeGraphics();
  const { pixelBytes, storedSize } = parseJpeg(jpeg);
  const image = skia.Image.MakeImageFromEncoded(skia.Data.fromBytes(pixelBytes));
  const pixels = image?.readPixels(0, 0, { ...storedSize, ...RGBA_FORMAT });
  image?.dispose();
  if (!pixels) throw new Error(`Decoding failed: byteCount=${jpeg.length}`);
  return { size: storedSize, pixels };
}

/** Returns what `inspectPhoto` reads, and the raw EXIF tags by exifreader's names. */
export async function readPhotoMetadata(bytes: Uint8Array) {
  const files = {
    getByteCount: () => bytes.length,
    readBytes: () => Promise.resolve(new Uint8Array(bytes)),
  };
  return { ...(await inspectPhoto(files, 'photo')), exif: readExifTags(bytes) };
}

/** `color` is `#RRGGBB`. */
function createColorMatcher({ size, pixels }: DecodedPhoto, color: string, tolerance: number) {
  const { abs } = Math;
  const channels = [1, 3, 5].map((index) => parseInt(color.slice(index, index + 2), 16));
  return (x: number, y: number) => {
    const offset = 4 * (y * size.width + x);
    return channels.every(
      (value, index) => abs((pixels[offset + index] ?? 0) - value) <= tolerance,
    );
  };
}

export function hasColorAt(photo: DecodedPhoto, x: number, y: number, color: string): boolean {
  return createColorMatcher(photo, color, FLAT_COLOR_TOLERANCE)(x, y);
}

function countPixels(rect: PixelRect, isMatch: (x: number, y: number) => boolean): number {
  let pixelCount = 0;
  for (let y = rect.top; y < rect.bottom; y++) {
    for (let x = rect.left; x < rect.right; x++) {
      if (isMatch(x, y)) pixelCount += 1;
    }
  }
  return pixelCount;
}

/** Counts the pixels in `rect` that are close to `color`, such as the text color `#FFD60A`. */
export function countColorPixels(photo: DecodedPhoto, rect: PixelRect, color: string): number {
  return countPixels(rect, createColorMatcher(photo, color, DETAIL_COLOR_TOLERANCE));
}

/** Equals `CORNER_COLORS` if the fixture is upright and not mirrored. */
export function getCornerColors(photo: DecodedPhoto) {
  const findColor = (x: number, y: number) =>
    Object.values(CORNER_COLORS).find((color) =>
      createColorMatcher(photo, color, DETAIL_COLOR_TOLERANCE)(x, y),
    );
  const right = photo.size.width - 1;
  const bottom = photo.size.height - 1;
  return {
    tl: findColor(0, 0),
    tr: findColor(right, 0),
    bl: findColor(0, bottom),
    br: findColor(right, bottom),
  };
}

/** Returns the bounds of all horizontal runs of matching pixels. Throws if there is none. */
function getRunBounds(
  { width, height }: Size,
  minRunLength: number,
  isMatch: (x: number, y: number) => boolean,
): PixelRect {
  const rect = { left: width, top: height, right: 0, bottom: 0 };
  for (let y = 0; y < height; y++) {
    let runStart = 0;
    for (let x = 0; x <= width; x++) {
      if (x < width && isMatch(x, y)) continue;
      if (x - runStart >= minRunLength) {
        rect.left = Math.min(rect.left, runStart);
        rect.top = Math.min(rect.top, y);
        rect.right = Math.max(rect.right, x);
        rect.bottom = y + 1;
      }
      runStart = x + 1;
    }
  }
  if (rect.right === 0) throw new Error(`No stamp found: width=${width}, height=${height}`);
  return rect;
}

/** Returns the bounds of the stamp's backdrop on a stamped fixture. Throws if there is none. */
export function getStampRect(photo: DecodedPhoto): PixelRect {
  const minRunLength = Math.min(photo.size.width, photo.size.height) * MIN_BACKDROP_RUN_RATIO;
  const matchers = BACKDROP_COLORS.map((color) =>
    createColorMatcher(photo, color, FLAT_COLOR_TOLERANCE),
  );
  return getRunBounds(photo.size, minRunLength, (x, y) =>
    matchers.some((isMatch) => isMatch(x, y)),
  );
}

/** Returns the bounds of every pixel that `draw` touches. Throws if it touches none. */
export async function getDrawnRect(size: Size, draw: (canvas: SkCanvas) => void) {
  const surface = await createSurface(size);
  const canvas = surface.getCanvas();
  draw(canvas);
  const pixels = canvas.readPixels(0, 0, { ...size, ...RGBA_FORMAT }) ?? [];
  surface.dispose();
  return getRunBounds(
    size,
    1,
    (x, y) => (pixels[4 * (y * size.width + x) + 3] ?? 0) > MAX_FRINGE_ALPHA,
  );
}

export function getStampCorner(photo: DecodedPhoto): StampPosition {
  const { left, top, right, bottom } = getStampRect(photo);
  const row = top < photo.size.height - bottom ? 't' : 'b';
  const column = left < photo.size.width - right ? 'l' : 'r';
  return `${row}${column}`;
}

/** Tells whether anything is drawn where a watermark in `corner` of a fixture starts. */
export function hasWatermark(photo: DecodedPhoto, corner: StampPosition): boolean {
  const { width, height } = photo.size;
  const convertToPx = (ratio: number) => Math.round(Math.min(width, height) * ratio);
  const [margin, rectWidth, rectHeight] = [convertToPx(0.03), convertToPx(0.1), convertToPx(0.02)];
  const left = corner.endsWith('l') ? margin : width - margin - rectWidth;
  const top = corner.startsWith('t') ? margin : height - margin - rectHeight;
  const rect = { left, top, right: left + rectWidth, bottom: top + rectHeight };
  const isBackground = createColorMatcher(photo, FIXTURE_BACKGROUND, FLAT_COLOR_TOLERANCE);
  return countPixels(rect, isBackground) < 0.9 * rectWidth * rectHeight;
}
