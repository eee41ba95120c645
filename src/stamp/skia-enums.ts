import type {
  AlphaType,
  BlendMode,
  ColorType,
  FilterMode,
  FontWeight,
  ImageFormat,
  MipmapMode,
  PaintStyle,
  StrokeJoin,
} from '@shopify/react-native-skia';

// Importing Skia's enums as values would load React Native, which Node cannot run.

/** Compiles only if `digits` is the value that Skia declares for `Member`. */
function parseEnumValue<Member extends number>(digits: `${Member}`): Member {
  return Number(digits) as Member;
}

export const ALPHA_PREMULTIPLIED = parseEnumValue<AlphaType.Premul>('2');
export const BLEND_DESTINATION_OVER = parseEnumValue<BlendMode.DstOver>('4');
export const COLOR_RGBA_8888 = parseEnumValue<ColorType.RGBA_8888>('4');
export const FILTER_LINEAR = parseEnumValue<FilterMode.Linear>('1');
export const FONT_WEIGHT_BOLD = parseEnumValue<FontWeight.Bold>('700');
export const FONT_WEIGHT_MEDIUM = parseEnumValue<FontWeight.Medium>('500');
export const FORMAT_JPEG = parseEnumValue<ImageFormat.JPEG>('3');
export const MIPMAP_LINEAR = parseEnumValue<MipmapMode.Linear>('2');
export const PAINT_STYLE_STROKE = parseEnumValue<PaintStyle.Stroke>('1');
export const STROKE_JOIN_ROUND = parseEnumValue<StrokeJoin.Round>('1');
