import { z } from 'zod';

import { LANGUAGES } from '@/core/language';
import { coordinatesSchema, getDistanceM } from '@/core/location';
import { runWithTimeout } from '@/core/run-with-timeout';
import type { Services } from '@/services/services';
import { openPersistedStore, type PersistedStore } from '@/store/persisted-store';

import { getAddressKey, type AddressQuery } from '../address-policy';

const MAX_ENTRY_COUNT = 500;
const ENTRY_TTL_MS = 30 * 24 * 60 * 60 * 1000;
const LOAD_TIMEOUT_MS = 500;
const TABLE_ID = 'addresses';

const cacheEntrySchema = coordinatesSchema.extend({
  language: z.enum(LANGUAGES),
  address: z.string().min(1),
  fetchedAtMs: z.number(),
});

type CacheEntry = z.infer<typeof cacheEntrySchema>;

/** Street addresses by position and language. Without a readable database it works in memory. */
export interface AddressCache {
  /** Opens the database at the first call. Resolves within `LOAD_TIMEOUT_MS`, also on failure. */
  load: () => Promise<void>;
  /** Returns the address of the nearest unexpired entry within `radiusM` of `query`. */
  findAddress: (query: AddressQuery, radiusM: number) => string | null;
  addAddress: (query: AddressQuery, address: string) => void;
  close: () => void;
}

function readEntries({ data }: PersistedStore): CacheEntry[] {
  return Object.values(data.getTable(TABLE_ID)).flatMap(
    (row) => cacheEntrySchema.safeParse(row).data ?? [],
  );
}

export function createAddressCache({
  databases,
  clock,
}: Pick<Services, 'databases' | 'clock'>): AddressCache {
  let entries: CacheEntry[] = [];
  let store: PersistedStore | undefined;
  let loadPromise: Promise<void> | undefined;
  let isClosed = false;

  function getUnexpiredEntries(candidates: CacheEntry[]): CacheEntry[] {
    const nowMs = clock.getNowMs();
    return candidates.filter((entry) => Math.abs(nowMs - entry.fetchedAtMs) <= ENTRY_TTL_MS);
  }

  /** Of two `candidates` with the same key, the later one in the array stays. */
  function setEntries(candidates: CacheEntry[]): void {
    const entriesByKey = new Map(candidates.map((entry) => [getAddressKey(entry), entry]));
    entries = getUnexpiredEntries([...entriesByKey.values()])
      .sort((first, second) => first.fetchedAtMs - second.fetchedAtMs)
      .slice(-MAX_ENTRY_COUNT);
    const table = Object.fromEntries(entries.map((entry) => [getAddressKey(entry), entry]));
    // tinybase's setTable ignores an empty table.
    if (entries.length === 0) store?.data.delTable(TABLE_ID);
    else store?.data.setTable(TABLE_ID, table);
  }

  async function openStore(): Promise<void> {
    store = await openPersistedStore(databases, 'geocode-cache');
    if (isClosed) store.close();
    setEntries([...readEntries(store), ...entries]);
  }

  function load(): Promise<void> {
    // A failure costs only repeated lookups, so it is not reported.
    loadPromise ??= runWithTimeout('openStore', LOAD_TIMEOUT_MS, openStore()).catch(
      () => undefined,
    );
    return loadPromise;
  }

  function findAddress(query: AddressQuery, radiusM: number): string | null {
    let nearestAddress: string | null = null;
    let nearestDistanceM = radiusM;
    for (const entry of getUnexpiredEntries(entries)) {
      if (entry.language !== query.language) continue;
      const distanceM = getDistanceM(entry, query);
      if (distanceM > nearestDistanceM) continue;
      nearestAddress = entry.address;
      nearestDistanceM = distanceM;
    }
    return nearestAddress;
  }

  function addAddress({ lat, lon, language }: AddressQuery, address: string): void {
    setEntries([...entries, { lat, lon, language, address, fetchedAtMs: clock.getNowMs() }]);
  }

  function close(): void {
    isClosed = true;
    store?.close();
  }

  return { load, findAddress, addAddress, close };
}
