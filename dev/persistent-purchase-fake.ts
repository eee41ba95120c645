import type { PurchaseService } from '@/services/purchase-service';

import { createFakePhone } from './fake-phone';
import { createPurchaseFake } from './purchase-fake';

const STORAGE_KEY = 'fakeStoreState';

interface KeyValueStorage {
  getItemSync: (key: string) => string | null;
  setItemSync: (key: string, value: string) => void;
}

/** Keeps the purchase in `storage`. Otherwise the next launch's query would read it as refunded. */
export function createPersistentPurchaseFake(storage: KeyValueStorage): PurchaseService {
  const isOwned = storage.getItemSync(STORAGE_KEY) === 'owned';
  const phone = createFakePhone({ store: isOwned ? 'owned' : 'notOwned' });
  phone.subscribe(({ store }) => storage.setItemSync(STORAGE_KEY, store));
  return createPurchaseFake(phone);
}
