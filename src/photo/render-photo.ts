import type { SkCanvas, SkData, SkImage, SkSurface } from '@shopify/react-native-skia';

import type { Size } from '@/core/geometry';
import type { RenderRequest } from '@/services/photo-renderer';
import {
  ALPHA_PREMULTIPLIED,
  BLEND_DESTINATION_OVER,
  COLOR_RGBA_8888,
  FILTER_LINEAR,
  FORMAT_JPEG,
  MIPMAP_LINEAR,
} from '@/stamp/skia-enums';
import type { SkiaApi } from '@/stamp/stamp-graphics';

// This module runs on a worklet runtime, where a call to any function that is not a worklet
// crashes. So it imports no function. Worklets are not hoisted: each precedes its callers.

const TRANSPARENT_PIXEL_PNG_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAAC0lEQVQI12NgAAIAAAUAAeImBZsAAAAASUVORK5CYII=';

function createImage(skia: SkiaApi, data: SkData): SkImage | null {
  'worklet';
  const image = skia.Image.MakeImageFromEncoded(data);
  data.dispose();
  return image;
}

/** Returns the 3×3 matrix that maps the stored pixels to the upright output. */
function getOrientationMatrix(exifOrientation: number, { width, height }: Size): number[] {
  'worklet';
  const affineRows = [
    [1, 0, 0, 0, 1, 0],
    [-1, 0, width, 0, 1, 0], // Mirror horizontally.
    [-1, 0, width, 0, -1, height], // Rotate 180°.
    [1, 0, 0, 0, -1, height], // Mirror vertically.
    [0, 1, 0, 1, 0, 0], // Transpose.
    [0, -1, width, 1, 0, 0], // Rotate 90° clockwise.
    [0, -1, width, -1, 0, height], // Transverse.
    [0, 1, 0, -1, 0, height], // Rotate 90° counterclockwise.
  ][exifOrientation - 1];
  if (affineRows === undefined) {
    throw new RangeError(`exifOrientation=${exifOrientation}, expected 1 to 8`);
  }
  return affineRows.concat(0, 0, 1);
}

/** Rotating in the draw call saves the full-size copy that the decoder's rotation allocates. */
function drawUpright(canvas: SkCanvas, image: SkImage, request: RenderRequest): void {
  'worklet';
  const { exifOrientation, outputSize } = request;
  const matrix = getOrientationMatrix(exifOrientation, outputSize);
  const swapsAxes = matrix[0] === 0;
  const scaleX = (swapsAxes ? outputSize.height : outputSize.width) / image.width();
  const scaleY = (swapsAxes ? outputSize.width : outputSize.height) / image.height();
  canvas.save();
  canvas.concat(matrix);
  if (scaleX === 1 && scaleY === 1) {
    canvas.drawImage(image, 0, 0);
  } else {
    // drawImageRectOptions ignores its mipmap argument, and aliases.
    canvas.scale(scaleX, scaleY);
    canvas.drawImageOptions(image, 0, 0, FILTER_LINEAR, MIPMAP_LINEAR);
  }
  canvas.restore();
}

/** Native Skia caches the decoded pixels of a disposed image until it decodes another image. */
function evictDecodedPixels(skia: SkiaApi, canvas: SkCanvas): void {
  'worklet';
  const image = createImage(skia, skia.Data.fromBase64(TRANSPARENT_PIXEL_PNG_BASE64));
  if (image === null) return;
  canvas.drawImage(image, 0, 0);
  image.dispose();
}

function isSpanTransparent(canvas: SkCanvas, x: number, y: number, width: number): boolean {
  'worklet';
  const imageInfo = {
    width,
    height: 1,
    colorType: COLOR_RGBA_8888,
    alphaType: ALPHA_PREMULTIPLIED,
  };
  // Unlike image.readPixels, canvas.readPixels needs no GPU context.
  const channels = canvas.readPixels(x, y, imageInfo);
  return channels === null || channels.every((channel) => channel === 0);
}

/**
 * Native Skia decodes while it draws, and reports no failure: damaged data leaves the last rows
 * transparent, and a failed allocation leaves all of them transparent.
 */
function getDecodeStatus(
  canvas: SkCanvas,
  request: RenderRequest,
): 'complete' | 'partial' | 'empty' {
  'worklet';
  const { width, height } = request.outputSize;
  if (request.hasAlpha) {
    for (let y = 0; y < height; y++) {
      if (!isSpanTransparent(canvas, 0, y, width)) return 'complete';
    }
    return 'empty';
  }
  // In every orientation, one of two opposite corners comes from the source's last row.
  const isFirstCornerMissing = isSpanTransparent(canvas, 0, 0, 1);
  const isLastCornerMissing = isSpanTransparent(canvas, width - 1, height - 1, 1);
  if (isFirstCornerMissing && isLastCornerMissing) return 'empty';
  return isFirstCornerMissing || isLastCornerMissing ? 'partial' : 'complete';
}

function encodeJpeg(surface: SkSurface, jpegQuality: number): Uint8Array {
  'worklet';
  const snapshot = surface.makeImageSnapshot();
  try {
    // Contrary to its declared type, the native method returns null on failure.
    const jpeg = snapshot.encodeToBytes(FORMAT_JPEG, jpegQuality) as Uint8Array | null;
    if (jpeg === null) throw new Error(`encodeToBytes returned null: jpegQuality=${jpegQuality}`);
    return jpeg;
  } finally {
    snapshot.dispose();
  }
}

/**
 * Decodes, rotates, scales, stamps and encodes in one pass. Returns null if the source is damaged,
 * and throws if memory runs out.
 */
export function renderPhoto(skia: SkiaApi, request: RenderRequest): Uint8Array | null {
  'worklet';
  const { width, height } = request.outputSize;
  // MakeOffscreen would allocate a GPU texture, whose maximum size a photo can exceed.
  const surface = skia.Surface.Make(width, height);
  if (surface === null) throw new Error(`Surface.Make failed: width=${width}, height=${height}`);
  try {
    const image = createImage(skia, skia.Data.fromBytes(request.sourceBytes));
    if (image === null) return null;
    const canvas = surface.getCanvas();
    try {
      drawUpright(canvas, image, request);
    } finally {
      image.dispose();
    }
    evictDecodedPixels(skia, canvas);

    const decodeStatus = getDecodeStatus(canvas, request);
    if (decodeStatus === 'partial') return null;
    if (decodeStatus === 'empty') {
      throw new Error(`Decoding produced no pixels: byteCount=${request.sourceBytes.length}`);
    }

    if (request.hasAlpha) canvas.drawColor(skia.Color('white'), BLEND_DESTINATION_OVER);
    if (request.stampPicture !== null) canvas.drawPicture(request.stampPicture);
    return encodeJpeg(surface, request.jpegQuality);
  } finally {
    surface.dispose();
  }
}
