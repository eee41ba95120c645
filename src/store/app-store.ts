import { createContext } from 'react';

import { AppError } from '@/core/app-error';
import { useRequiredContext } from '@/core/use-required-context';
import type { Databases } from '@/services/database';

import { openPersistedStore, type PersistedStore } from './persisted-store';

const SCHEMA_VERSION = 1;

/** Holds the settings, site presets, entitlement and save jobs. See docs/storage.md. */
export type AppStore = PersistedStore;

/** Rejects with `databaseUnreadable`, and leaves the database unchanged, if it cannot be read whole. */
export async function openAppStore(databases: Databases): Promise<AppStore> {
  const store = await openPersistedStore(databases, 'app');
  const storedVersion = store.data.getValue('schemaVersion');
  if (typeof storedVersion === 'number' && storedVersion > SCHEMA_VERSION) {
    store.close();
    throw new AppError(
      'databaseUnreadable',
      `schemaVersion=${storedVersion}, expected at most ${SCHEMA_VERSION}`,
    );
  }
  store.data.setValue('schemaVersion', SCHEMA_VERSION);
  return store;
}

export const AppStoreContext = createContext<AppStore | null>(null);

export function useAppStore(): AppStore {
  return useRequiredContext(AppStoreContext, 'AppStoreContext');
}
