import { loadNodeGraphics } from '@dev/node/load-node-graphics';
import type { SkCanvas } from '@shopify/react-native-skia';

import type { Size } from '@/core/geometry';
import type { Coordinates } from '@/core/location';
import { encodeUint16, encodeUtf8 } from '@/photo/container/bytes';
import {
  createSegment,
  type JpegSegment,
  replaceAppSegments,
  SEGMENT_TYPES,
  splitJpeg,
} from '@/photo/container/jpeg-segments';
import { EXIF_TAGS, GPS_TAGS, IMAGE_TAGS } from '@/photo/metadata/exif-tag-ids';
import {
  encodeRationals,
  encodeShort,
  encodeText,
  encodeTiff,
  type TiffDirectories,
  type TiffField,
} from '@/photo/metadata/tiff-encoder';
import { createPaint } from '@/stamp/outlined-text';
import { FORMAT_JPEG } from '@/stamp/skia-enums';
import { STAMP_POSITIONS } from '@/stamp/stamp-options';

export const FIXTURE_BACKGROUND = '#808080';
/** The color of the marker in each corner of the upright image. */
export const CORNER_COLORS = { tl: '#FF0000', tr: '#00FF00', bl: '#0000FF', br: '#FF00FF' };

/** A fraction of the short edge, less than the stamp's margin. */
const MARKER_RATIO = 0.02;
const BASELINE_FRAME_MARKER = 0xc0;
/** For each EXIF Orientation, the upright corners that are stored at tl, tr, bl and br. */
const STORED_CORNERS = [
  ['tl', 'tr', 'bl', 'br'],
  ['tr', 'tl', 'br', 'bl'],
  ['br', 'bl', 'tr', 'tl'],
  ['bl', 'br', 'tl', 'tr'],
  ['tl', 'bl', 'tr', 'br'],
  ['tr', 'br', 'tl', 'bl'],
  ['br', 'tr', 'bl', 'tl'],
  ['bl', 'tl', 'br', 'tr'],
] as const;

export interface JpegFixtureOptions {
  /** The stored size, before `exifOrientation` applies. */
  size?: Size;
  exifOrientation?: number;
  /** Written to EXIF instead of `exifOrientation`, to simulate a camera that writes an incorrect tag. */
  taggedOrientation?: number;
  /** Written as given, such as `2026:01:08 16:42:07`. */
  dateTimeOriginal?: string;
  /** Written as given, such as `+09:00`. */
  utcOffset?: string;
  position?: Coordinates;
  /** Further EXIF fields. */
  fields?: Partial<TiffDirectories>;
  /** XMP properties by qualified name, such as `xmp:CreateDate`. */
  xmp?: Record<string, string>;
  /** Draws over the background. */
  draw?: (canvas: SkCanvas) => void;
}

function createGpsFields({ lat, lon }: Coordinates): TiffField[] {
  const encodeDegrees = (degrees: number) =>
    encodeRationals([Math.round(Math.abs(degrees) * 1e7), 1e7], [0, 1], [0, 1]);
  return [
    [GPS_TAGS.latitudeRef, encodeText(lat < 0 ? 'S' : 'N')],
    [GPS_TAGS.longitudeRef, encodeText(lon < 0 ? 'W' : 'E')],
    [GPS_TAGS.latitude, encodeDegrees(lat)],
    [GPS_TAGS.longitude, encodeDegrees(lon)],
  ];
}

function createExifFixture(options: JpegFixtureOptions): JpegSegment {
  const { exifOrientation = 1, dateTimeOriginal = null, utcOffset = null, position } = options;
  const { image = [], exif = [], gps = [] } = options.fields ?? {};
  const tiff = encodeTiff({
    image: [
      [IMAGE_TAGS.orientation, encodeShort(options.taggedOrientation ?? exifOrientation)],
      ...image,
    ],
    exif: [
      [EXIF_TAGS.colorSpace, encodeShort(1)],
      [EXIF_TAGS.dateTimeOriginal, encodeText(dateTimeOriginal)],
      [EXIF_TAGS.offsetTimeOriginal, encodeText(utcOffset)],
      ...exif,
    ],
    gps: [...(position === undefined ? [] : createGpsFields(position)), ...gps],
  });
  return createSegment(SEGMENT_TYPES.exif, tiff);
}

export function createXmpPacket(properties: Record<string, string>): string {
  const attributes = Object.entries(properties).map(([name, value]) => `${name}="${value}"`);
  return `<x:xmpmeta xmlns:x="adobe:ns:meta/">
    <rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#">
      <rdf:Description xmlns:xmp="http://ns.adobe.com/xap/1.0/"
        xmlns:exif="http://ns.adobe.com/exif/1.0/"
        xmlns:photoshop="http://ns.adobe.com/photoshop/1.0/" ${attributes.join(' ')}/>
    </rdf:RDF>
  </x:xmpmeta>`;
}

/** Creates a transparent surface, which the caller disposes. */
export async function createSurface({ width, height }: Size) {
  const { skia } = await loadNodeGraphics();
  const surface = skia.Surface.Make(width, height);
  if (surface === null) throw new Error(`Surface.Make failed: width=${width}, height=${height}`);
  return surface;
}

/** Generates a gray JPEG with a marker in each corner. It uses no timer. */
export async function createJpegFixture(options: JpegFixtureOptions = {}) {
  const { size: { width, height } = { width: 640, height: 480 }, exifOrientation = 1 } = options;
  const { skia } = await loadNodeGraphics();
  const surface = await createSurface({ width, height });
  const canvas = surface.getCanvas();
  canvas.clear(skia.Color(FIXTURE_BACKGROUND));
  const markerPx = Math.floor(Math.min(width, height) * MARKER_RATIO);
  (STORED_CORNERS[exifOrientation - 1] ?? STAMP_POSITIONS).forEach((corner, index) => {
    const x = index % 2 === 0 ? 0 : width - markerPx;
    const y = index < 2 ? 0 : height - markerPx;
    const paint = createPaint(skia, CORNER_COLORS[corner]);
    canvas.drawRect({ x, y, width: markerPx, height: markerPx }, paint);
    paint.dispose();
  });
  options.draw?.(canvas);

  const image = surface.makeImageSnapshot();
  const jpeg = image.encodeToBytes(FORMAT_JPEG, 95);
  image.dispose();
  surface.dispose();

  const segments = [createExifFixture(options)];
  if (options.xmp !== undefined) {
    segments.push(createSegment(SEGMENT_TYPES.xmp, encodeUtf8(createXmpPacket(options.xmp))));
  }
  return replaceAppSegments(jpeg, segments);
}

/** Generates a small JPEG whose header claims `size`, for checks that precede decoding. */
export async function createJpegClaimingSize({ width, height }: Size) {
  const jpeg = await createJpegFixture({ size: { width: 16, height: 16 } });
  const frame = splitJpeg(jpeg).segments.find(({ marker }) => marker === BASELINE_FRAME_MARKER);
  frame?.payload.set([...encodeUint16(height), ...encodeUint16(width)], 1);
  return jpeg;
}
