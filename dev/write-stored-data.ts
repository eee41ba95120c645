import type { Databases } from '@/services/database';
import { openAppStore } from '@/store/app-store';
import { getEntitlement, setEntitlement } from '@/store/entitlement';
import { addPreset, updatePreset, type SitePreset } from '@/store/presets';
import { clearDueInterstitial, setSavedCount } from '@/store/saved-count';
import { updateSettings, type Settings } from '@/store/settings';

export type StoredSite = Pick<SitePreset, 'name'> &
  Partial<Pick<SitePreset, 'addressOverride' | 'note' | 'coordinates'>>;

export interface StoredData {
  isPlus?: boolean;
  settings?: Partial<Settings>;
  /** Their ids are `site-1`, `site-2` and so on. The first is active unless `settings` differs. */
  sites?: StoredSite[];
  savedCount?: number;
}

/** Writes what earlier use of the app would have stored. Call it before the app launches. */
export async function writeStoredData(databases: Databases, data: StoredData): Promise<void> {
  const { isPlus = false, settings, sites = [], savedCount = 0 } = data;
  const store = await openAppStore(databases);
  sites.forEach(({ name, addressOverride = null, note = null, coordinates = null }, index) => {
    const id = `site-${index + 1}`;
    addPreset(store, { id, name, addressOverride, note, createdAt: new Date().toISOString() });
    updatePreset(store, id, { coordinates });
  });
  updateSettings(store, {
    activePresetId: sites.length > 0 ? 'site-1' : null,
    hasCompletedLocationStep: true,
    ...settings,
  });
  setSavedCount(store, savedCount);
  clearDueInterstitial(store);
  setEntitlement(store, { ...getEntitlement(store), isPlus });
  await store.flush();
  store.close();
}
