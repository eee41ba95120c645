import type { Store } from 'tinybase/store';
import { z } from 'zod';
import { createStore as createObservable, useStore, type StoreApi } from 'zustand';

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

const observablePresetsByStore = new WeakMap<Store, StoreApi<SitePreset[]>>();

/** Parses a row only when it changes. tinybase's `useTable` copies the table at every render. */
function createObservablePresets(data: Store): StoreApi<SitePreset[]> {
  const presetsById = new Map<string, SitePreset>();

  /** A row without a valid name is left out, but stays in the store. */
  function readRow(id: string): void {
    const preset = presetSchema.safeParse({ ...data.getRow(TABLE_ID, id), id }).data;
    if (preset === undefined) presetsById.delete(id);
    else presetsById.set(id, preset);
  }

  function getSortedPresets(): SitePreset[] {
    return [...presetsById.values()].sort((left, right) => left.sortOrder - right.sortOrder);
  }

  data.getRowIds(TABLE_ID).forEach(readRow);
  const presets = createObservable(getSortedPresets);
  data.addRowListener(TABLE_ID, null, (_data, _tableId, id) => {
    readRow(id);
    presets.setState(getSortedPresets(), true);
  });
  return presets;
}

function getObservablePresets({ data }: AppStore): StoreApi<SitePreset[]> {
  const presets = observablePresetsByStore.get(data) ?? createObservablePresets(data);
  observablePresetsByStore.set(data, presets);
  return presets;
}

/** Returns all presets in ascending `sortOrder`. Call it outside a transaction. */
export function getPresets(store: AppStore): SitePreset[] {
  return getObservablePresets(store).getState();
}

export function usePresets(): SitePreset[] {
  return useStore(getObservablePresets(useAppStore()));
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
