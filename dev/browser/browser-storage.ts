import { clear, del, entries, set } from 'idb-keyval';

import { fakePhoneSchema, type FakePhoneState } from '../fake-phone';
import type { FakeDisk } from '../file-storage-fake';

const PHONE_STATE_KEY = 'fakePhone';

type FileBytes = Uint8Array<ArrayBuffer>;

/** Mirrors each change to IndexedDB, so that reloading the page acts as a restart of the app. */
class IndexedDbDisk extends Map<string, FileBytes> {
  override set(uri: string, bytes: FileBytes): this {
    void set(uri, bytes);
    return super.set(uri, bytes);
  }

  override delete(uri: string): boolean {
    void del(uri);
    return super.delete(uri);
  }
}

export async function loadDisk(): Promise<FakeDisk> {
  return new IndexedDbDisk(await entries<string, FileBytes>());
}

export async function createEmptyDisk(): Promise<FakeDisk> {
  await clear();
  return new IndexedDbDisk();
}

/** Returns null on the first visit. */
export function loadPhoneState(): FakePhoneState | null {
  const json = localStorage.getItem(PHONE_STATE_KEY);
  return json === null ? null : (fakePhoneSchema.safeParse(JSON.parse(json)).data ?? null);
}

export function savePhoneState(state: FakePhoneState): void {
  localStorage.setItem(PHONE_STATE_KEY, JSON.stringify(state));
}
