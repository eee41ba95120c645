export const PHOTO_QUALITIES = ['high', 'standard', 'light'] as const;

export type PhotoQuality = (typeof PHOTO_QUALITIES)[number];

export interface EncodingOptions {
  /** A smaller image keeps its size. */
  maxLongEdgePx: number;
  /** 0 to 100. */
  jpegQuality: number;
}

export const ENCODING_OPTIONS: Record<PhotoQuality, EncodingOptions> = {
  high: { maxLongEdgePx: Infinity, jpegQuality: 95 },
  standard: { maxLongEdgePx: 3024, jpegQuality: 90 },
  light: { maxLongEdgePx: 2048, jpegQuality: 85 },
};
