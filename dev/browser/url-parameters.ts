import { z } from 'zod';

import type { Coordinates } from '@/core/location';
import { PHOTO_QUALITIES } from '@/core/photo-quality';
import { STAMP_COLORS, STAMP_FORMATS, STAMP_POSITIONS, STAMP_SIZES } from '@/stamp/stamp-options';

import { fakePhoneSchema, type FakePhoneState } from '../fake-phone';
import { SAMPLE_LOCATIONS } from '../sample-locations';
import { createSampleSites } from '../sample-sites';
import type { StoredData } from '../write-stored-data';

const settingsParametersSchema = z
  .object({
    format: z.enum(STAMP_FORMATS),
    corner: z.enum(STAMP_POSITIONS),
    size: z.enum(STAMP_SIZES),
    color: z.enum(STAMP_COLORS),
    quality: z.enum(PHOTO_QUALITIES),
    customLine: z.string(),
    use24h: z.stringbool(),
    isStreetAddressEnabled: z.stringbool(),
    isContinuousCaptureEnabled: z.stringbool(),
  })
  .partial();

const countParametersSchema = z.object({
  siteCount: z.coerce.number().default(0),
  savedCount: z.coerce.number().default(0),
});

const PARAMETER_NAMES = [fakePhoneSchema, settingsParametersSchema, countParametersSchema].flatMap(
  (schema) => Object.keys(schema.shape),
);

export interface UrlParameters {
  phoneState: FakePhoneState;
  storedData: StoredData;
}

/** `text` is `none`, the name of a sample location, or `lat,lon`. */
function parsePosition(text: string): Partial<Coordinates> | null {
  if (text === 'none') return null;
  const [, sampleLocation] = Object.entries(SAMPLE_LOCATIONS).find(([name]) => name === text) ?? [];
  const [lat, lon] = text.split(',').map(Number);
  return sampleLocation?.coordinates ?? { lat, lon };
}

/** Converts the text of a URL parameter or a control to the value of a `FakePhoneState` field. */
export function parsePhoneValue(name: string, text: string): unknown {
  if (name === 'position') return parsePosition(text);
  return name === 'orientation' || name === 'accuracyM' ? Number(text) : text;
}

function parseParameters(entries: [string, string][]): UrlParameters {
  const phoneState = fakePhoneSchema.parse(
    Object.fromEntries(entries.map(([name, text]) => [name, parsePhoneValue(name, text)])),
  );
  const texts = Object.fromEntries(entries);
  const { corner, ...settings } = settingsParametersSchema.parse(texts);
  const { siteCount, savedCount } = countParametersSchema.parse(texts);
  return {
    phoneState,
    storedData: {
      isPlus: phoneState.store === 'owned',
      sites: createSampleSites(siteCount, phoneState.position),
      savedCount,
      settings: {
        ...settings,
        ...(corner && { position: corner }),
        hasCompletedLocationStep: phoneState.locationAccess !== 'undetermined',
      },
    },
  };
}

/** Returns null if the URL has none. Removes them, so that a reload continues with the same data. */
export function consumeUrlParameters(): UrlParameters | null {
  const url = new URL(window.location.href);
  const entries = [...url.searchParams].filter(([name]) => PARAMETER_NAMES.includes(name));
  if (entries.length === 0) return null;

  for (const [name] of entries) url.searchParams.delete(name);
  window.history.replaceState(null, '', url);
  return parseParameters(entries);
}
