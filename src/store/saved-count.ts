import { useValue } from 'tinybase/ui-react';
import { z } from 'zod';

import { useAppStore, type AppStore } from './app-store';

const SAVED_COUNT_ID = 'savedCount';
const LAST_INTERSTITIAL_ID = 'savedCountAtLastInterstitial';

const countSchema = z.int().nonnegative().catch(0);

/** Returns the number of photos that the library has accepted. */
export function getSavedCount(store: AppStore): number {
  return countSchema.parse(store.data.getValue(SAVED_COUNT_ID));
}

export function setSavedCount(store: AppStore, savedCount: number): void {
  store.data.setValue(SAVED_COUNT_ID, savedCount);
}

export function useSavedCount(): number {
  return countSchema.parse(useValue(SAVED_COUNT_ID, useAppStore().data));
}

/** Returns `savedCount` as it was at the last call of `clearDueInterstitial`, or 0. */
export function useSavedCountAtLastInterstitial(): number {
  return countSchema.parse(useValue(LAST_INTERSTITIAL_ID, useAppStore().data));
}

/** Records that no interstitial is due for the photos that were saved so far. */
export function clearDueInterstitial(store: AppStore): void {
  store.data.setValue(LAST_INTERSTITIAL_ID, getSavedCount(store));
}
