import { useMemo } from 'react';
import { useRow } from 'tinybase/ui-react';
import { z } from 'zod';

import { PHOTO_QUALITIES } from '@/core/photo-quality';
import {
  DEFAULT_STAMP_STYLE,
  STAMP_COLORS,
  STAMP_FORMATS,
  STAMP_POSITIONS,
  STAMP_SIZES,
} from '@/stamp/stamp-options';

import { useAppStore, type AppStore } from './app-store';
import { optionalTextSchema } from './stored-text';

const TABLE_ID = 'settings';
const ROW_ID = 'current';

// Each catch() gives the default, and replaces an invalid stored value without affecting the others.
const settingsSchema = z.object({
  format: z.enum(STAMP_FORMATS).catch('dateAddress'),
  customLine: optionalTextSchema,
  position: z.enum(STAMP_POSITIONS).catch(DEFAULT_STAMP_STYLE.position),
  size: z.enum(STAMP_SIZES).catch(DEFAULT_STAMP_STYLE.size),
  color: z.enum(STAMP_COLORS).catch(DEFAULT_STAMP_STYLE.color),
  quality: z.enum(PHOTO_QUALITIES).catch('high'),
  use24h: z.boolean().catch(true),
  activePresetId: optionalTextSchema,
  isStreetAddressEnabled: z.boolean().catch(false),
  isContinuousCaptureEnabled: z.boolean().catch(false),
  hasCompletedLocationStep: z.boolean().catch(false),
});

/** The user's stored choices. The tier policy derives the effective ones. */
export type Settings = z.infer<typeof settingsSchema>;

export function getSettings(store: AppStore): Settings {
  return settingsSchema.parse(store.data.getRow(TABLE_ID, ROW_ID));
}

export function updateSettings(store: AppStore, changes: Partial<Settings>): void {
  store.data.setPartialRow(TABLE_ID, ROW_ID, changes);
}

export function useSettings(): Settings {
  const row = useRow(TABLE_ID, ROW_ID, useAppStore().data);
  return useMemo(() => settingsSchema.parse(row), [row]);
}
