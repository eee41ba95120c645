import { z } from 'zod';

import type { AppStore } from './app-store';

const savedCountSchema = z.int().nonnegative().catch(0);

/** Returns the number of photos that the library has accepted. */
export function getSavedCount(store: AppStore): number {
  return savedCountSchema.parse(store.data.getValue('savedCount'));
}

export function setSavedCount(store: AppStore, savedCount: number): void {
  store.data.setValue('savedCount', savedCount);
}
