import { z } from 'zod';

import { LANGUAGES } from '@/core/language';

export const STAMP_FORMATS = ['date', 'dateAddress', 'dateAddressGps'] as const;
export const STAMP_POSITIONS = ['tl', 'tr', 'bl', 'br'] as const;
export const STAMP_SIZES = ['s', 'm', 'l'] as const;
export const STAMP_COLORS = ['white', 'black', 'yellow'] as const;

export type StampFormat = (typeof STAMP_FORMATS)[number];
export type StampPosition = (typeof STAMP_POSITIONS)[number];
export type StampSize = (typeof STAMP_SIZES)[number];
export type StampColor = (typeof STAMP_COLORS)[number];

export interface StampStyle {
  position: StampPosition;
  size: StampSize;
  color: StampColor;
}

export const DEFAULT_STAMP_STYLE: StampStyle = { position: 'br', size: 'm', color: 'white' };

export const stampOptionsSchema = z.object({
  format: z.enum(STAMP_FORMATS),
  position: z.enum(STAMP_POSITIONS),
  size: z.enum(STAMP_SIZES),
  color: z.enum(STAMP_COLORS),
  use24h: z.boolean(),
  language: z.enum(LANGUAGES),
  siteName: z.string().nullable(),
  /** Printed instead of the geocoded address. */
  addressOverride: z.string().nullable(),
  customLine: z.string().nullable(),
  hasWatermark: z.boolean(),
});

/** Everything that determines a stamp, except the time and the location. */
export type StampOptions = z.infer<typeof stampOptionsSchema>;

export function isTopPosition(position: StampPosition | undefined): boolean {
  return position === 'tl' || position === 'tr';
}
