import { useMemo } from 'react';
import type { Table } from 'tinybase/store';
import { useTable } from 'tinybase/ui-react';
import { z } from 'zod';

import { coordinatesSchema } from '@/core/location';

import { useAppStore, type AppStore } from './app-store';
import { getSettings, updateSettings } from './settings';
import { optionalTextSchema } from './stored-text';

const TABLE_ID = 'presets';

const presetSchema = z.object({
  id: z.string(),
  name: z.string().min(1),
  addressOverride: optionalTextSchema,
  /** Never stamped, and never written to a photo's metadata. */
  note: optionalTextSchema,
  createdAt: z.iso.datetime().catch(new Date(0).toISOString()),
  sortOrder: z.int().catch(0),
  /** Where the site's first photo with a fix was taken. */
  coordinates: coordinatesSchema.nullable().catch(null),
});

export type SitePreset = z.infer<typeof presetSchema>;

/** A row without a valid name is left out, but stays in the store. */
function parsePresets(table: Table): SitePreset[] {
  return Object.entries(table)
    .flatMap(([id, row]) => presetSchema.safeParse({ ...row, id }).data ?? [])
    .sort((left, right) => left.sortOrder - right.sortOrder);
}

/** Returns all presets in ascending `sortOrder`. */
export function getPresets(store: AppStore): SitePreset[] {
  return parsePresets(store.data.getTable(TABLE_ID));
}

export function usePresets(): SitePreset[] {
  const table = useTable(TABLE_ID, useAppStore().data);
  return useMemo(() => parsePresets(table), [table]);
}

/** Returns the texts that a search for a site covers. */
export function getPresetSearchTexts(preset: SitePreset): (string | null)[] {
  return [preset.name, preset.addressOverride, preset.note];
}

/** Appends the preset and makes it the active one. */
export function addPreset(
  store: AppStore,
  { id, ...fields }: Omit<SitePreset, 'sortOrder' | 'coordinates'>,
): void {
  const sortOrder = (getPresets(store).at(-1)?.sortOrder ?? -1) + 1;
  store.data.transaction(() => {
    store.data.setRow(TABLE_ID, id, { ...fields, sortOrder });
    updateSettings(store, { activePresetId: id });
  });
}

export function updatePreset(
  store: AppStore,
  id: string,
  changes: Partial<Pick<SitePreset, 'name' | 'addressOverride' | 'note' | 'coordinates'>>,
): void {
  // A late fix can arrive after the user has deleted the preset.
  if (store.data.hasRow(TABLE_ID, id)) store.data.setPartialRow(TABLE_ID, id, changes);
}

/** Deleting the active preset selects None. */
export function deletePreset(store: AppStore, id: string): void {
  store.data.transaction(() => {
    store.data.delRow(TABLE_ID, id);
    if (getSettings(store).activePresetId === id) updateSettings(store, { activePresetId: null });
  });
}
