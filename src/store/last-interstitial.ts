import { useValue } from 'tinybase/ui-react';
import { z } from 'zod';

import { useAppStore, type AppStore } from './app-store';

const VALUE_ID = 'savedCountAtLastInterstitial';

const countSchema = z.int().nonnegative().catch(0);

/** Returns 0 before the first interstitial. */
export function useSavedCountAtLastInterstitial(): number {
  return countSchema.parse(useValue(VALUE_ID, useAppStore().data));
}

export function setSavedCountAtLastInterstitial(store: AppStore, savedCount: number): void {
  store.data.setValue(VALUE_ID, savedCount);
}
