import { APP_NAMES, type Language } from '@/core/language';
import { getPosition, type LocationResult } from '@/core/location';
import type { PhotoTime } from '@/core/photo-time';
import { normalizeOptionalLine } from '@/core/user-text';

import { formatCoordinates } from './format-coordinates';
import { formatDateTime } from './format-date-time';
import type { StampOptions, StampStyle } from './stamp-options';

/** A null field is not printed. */
export interface StampText {
  siteName: string | null;
  dateTime: string;
  address: string | null;
  coordinates: string | null;
  customLine: string | null;
}

export interface Stamp {
  text: StampText;
  style: StampStyle;
  /** Selects the glyph forms of Han characters. */
  language: Language;
  watermark: string | null;
}

function normalizeField(text: string | null): string | null {
  return text === null ? null : normalizeOptionalLine(text);
}

function getAddress(options: StampOptions, location: LocationResult): string | null {
  if (options.format === 'date') return null;
  const geocodedAddress = location.status === 'fix' ? location.address : null;
  return normalizeField(options.addressOverride) ?? normalizeField(geocodedAddress);
}

function getCoordinatesText(options: StampOptions, location: LocationResult): string | null {
  const position = getPosition(location);
  if (options.format !== 'dateAddressGps' || position === null) return null;
  return formatCoordinates(position);
}

export function createStamp(
  options: StampOptions,
  takenAt: PhotoTime,
  location: LocationResult,
): Stamp {
  const { position, size, color, language } = options;
  return {
    text: {
      siteName: normalizeField(options.siteName),
      dateTime: formatDateTime(takenAt.local, options),
      address: getAddress(options, location),
      coordinates: getCoordinatesText(options, location),
      customLine: normalizeField(options.customLine),
    },
    style: { position, size, color },
    language,
    watermark: options.hasWatermark ? APP_NAMES[language] : null,
  };
}

/** Returns the printed fields from top to bottom, without the watermark. */
export function getStampLines({ text }: Stamp): string[] {
  const { siteName, dateTime, address, coordinates, customLine } = text;
  return [siteName, dateTime, address, coordinates, customLine].filter((line) => line !== null);
}
