import initSqlJs from 'sql.js';

import { openAppStore, type AppStore } from '@/store/app-store';
import { createDatabasesFake } from '@dev/databases-fake';
import { createFakePhone } from '@dev/fake-phone';

const openStores: AppStore[] = [];

afterEach(() => {
  for (const store of openStores.splice(0)) store.close();
});

/** Opens an app store on an empty SQLite database. */
export async function createTestStore(phone = createFakePhone()) {
  const databases = createDatabasesFake(phone, await initSqlJs());

  /** Opens the same database again, as the next launch does. */
  async function reopenStore() {
    const store = await openAppStore(databases);
    openStores.push(store);
    await store.requestSave();
    return store;
  }

  return { phone, databases, store: await reopenStore(), reopenStore };
}
