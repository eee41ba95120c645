import { createPersistentPurchaseFake } from './persistent-purchase-fake';
import { PAYMENT_SHEET_DURATION_MS } from './purchase-fake';

function createStorage() {
  const values = new Map<string, string>();
  return {
    getItemSync: (key: string) => values.get(key) ?? null,
    setItemSync: (key: string, value: string) => values.set(key, value),
  };
}

it('owns nothing at first launch', async () => {
  const purchases = createPersistentPurchaseFake(createStorage());

  expect(await purchases.queryOwned()).toMatchObject({ purchased: false });
});

it('still owns a purchase after a restart', async () => {
  jest.useFakeTimers();
  const storage = createStorage();
  void createPersistentPurchaseFake(storage).purchase();
  await jest.advanceTimersByTimeAsync(PAYMENT_SHEET_DURATION_MS);

  const purchases = createPersistentPurchaseFake(storage);

  expect(await purchases.queryOwned()).toMatchObject({ purchased: true });
});
