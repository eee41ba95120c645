import { PLUS_PRODUCT_ID, type Ownership } from '@/services/purchase-service';
import { getEntitlement, setEntitlement } from '@/store/entitlement';
import { createAppStateFake } from '@dev/app-state-fake';
import { createClockFake } from '@dev/clock-fake';
import { createFakePhone, type FakePhoneState } from '@dev/fake-phone';
import { createPurchaseFake } from '@dev/purchase-fake';
import { createTestStore } from '@test/create-test-store';

import { createPurchaseManager, QUERY_TIMEOUT_MS, RESTORE_TIMEOUT_MS } from './purchase-manager';

const NOW = '2027-01-08T16:42:07.000Z';
const OWNED: Ownership = { productId: PLUS_PRODUCT_ID, transactionId: '1', purchased: true };
const NOT_OWNED: Ownership = { productId: PLUS_PRODUCT_ID, transactionId: null, purchased: false };
const FAILING_STATES = ['unreachable', 'timeout'] as const;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(NOW) });
});

async function createFixture(billingState: FakePhoneState['store'], { isPlus = false } = {}) {
  const { phone, store, reopenStore } = await createTestStore(
    createFakePhone({ store: billingState }),
  );
  setEntitlement(store, { ...getEntitlement(store), isPlus });
  const purchases = createPurchaseFake(phone);
  const services = {
    purchases,
    appState: createAppStateFake(phone),
    clock: createClockFake(phone),
  };
  const manager = createPurchaseManager({ services, store });
  return { phone, store, reopenStore, purchases, manager };
}

async function runToCompletion<Result>(operation: () => Result) {
  const result = operation();
  await jest.runAllTimersAsync();
  return result;
}

function resolveAfter<Value>(delayMs: number, value: Value) {
  return new Promise<Value>((resolve) => setTimeout(() => resolve(value), delayMs));
}

describe('ownership query', () => {
  it('persists the entitlement of a purchase that it finds at launch', async () => {
    const { manager, reopenStore } = await createFixture('owned');

    await runToCompletion(manager.start);

    expect(getEntitlement(await reopenStore())).toEqual({
      isPlus: true,
      productId: 'plus_lifetime',
      transactionId: 'fake-transaction',
      verifiedAt: NOW,
    });
  });

  it.each(FAILING_STATES)('keeps cached Plus and reports the failure: %s', async (billingState) => {
    const { manager, store } = await createFixture(billingState, { isPlus: true });

    await runToCompletion(manager.start);

    expect(getEntitlement(store).isPlus).toBe(true);
    expect(manager.state.getState().isBillingUnavailable).toBe(true);
  });

  it('revokes a refunded purchase on return to the foreground', async () => {
    const { manager, phone, store } = await createFixture('owned');
    await runToCompletion(manager.start);

    phone.setState({ appState: 'background', store: 'notOwned' });
    await runToCompletion(() => phone.setState({ appState: 'foreground' }));

    expect(getEntitlement(store).isPlus).toBe(false);
  });

  it('does not write an unchanged entitlement', async () => {
    const { manager, phone, store } = await createFixture('notOwned');
    await store.flush();
    phone.setState({ storage: 'full' });

    manager.start();
    await jest.advanceTimersByTimeAsync(0);

    expect(store.saveState.getState().saveError).toBeNull();
  });

  it('does not undo a purchase that completed while it was running', async () => {
    const { manager, purchases, store } = await createFixture('notOwned');
    purchases.queryOwned = () => resolveAfter(QUERY_TIMEOUT_MS / 2, NOT_OWNED);
    manager.start();

    await runToCompletion(manager.purchasePlus);

    expect(getEntitlement(store).isPlus).toBe(true);
  });
});

describe('purchasePlus', () => {
  it('grants Plus however long the payment sheet stays open', async () => {
    const { manager, purchases, store } = await createFixture('notOwned');
    purchases.purchase = () =>
      resolveAfter(100 * RESTORE_TIMEOUT_MS, { ...OWNED, status: 'purchased' });

    expect(await runToCompletion(manager.purchasePlus)).toBe('purchased');
    expect(getEntitlement(store).isPlus).toBe(true);
  });

  it.each([
    ['cancelled', 'cancelled'],
    ['pending', 'pending'],
    ['declined', 'declined'],
    ['unreachable', 'billingUnavailable'],
    ['timeout', 'billingUnavailable'],
  ] as const)('changes no stored data: %s', async (billingState, expectedOutcome) => {
    const { manager, store } = await createFixture(billingState);
    const expectedJson = store.data.getJson();

    expect(await runToCompletion(manager.purchasePlus)).toBe(expectedOutcome);
    expect(store.data.getJson()).toBe(expectedJson);
  });

  it('reports a connection that is lost after the price query', async () => {
    const { manager, phone } = await createFixture('notOwned');

    const outcome = manager.purchasePlus();
    phone.setState({ store: 'unreachable' });

    expect(await outcome).toBe('billingUnavailable');
    expect(manager.state.getState().isBillingUnavailable).toBe(true);
  });

  it('grants Plus when a pending payment is approved', async () => {
    const { manager, phone, store } = await createFixture('pending');
    manager.start();
    await runToCompletion(manager.purchasePlus);

    phone.setState({ store: 'owned' });

    expect(getEntitlement(store).isPlus).toBe(true);
    expect(manager.state.getState().isPaymentPending).toBe(false);
  });
});

describe('restorePurchase', () => {
  it('grants Plus if the store account owns it', async () => {
    const { manager, store } = await createFixture('owned');

    expect(await manager.restorePurchase()).toBe('restored');
    expect(getEntitlement(store).isPlus).toBe(true);
  });

  it('revokes cached Plus if the store account does not own it', async () => {
    const { manager, store } = await createFixture('notOwned', { isPlus: true });

    expect(await manager.restorePurchase()).toBe('nothingToRestore');
    expect(getEntitlement(store).isPlus).toBe(false);
  });

  it.each(FAILING_STATES)('keeps cached Plus: %s', async (billingState) => {
    const { manager, store } = await createFixture(billingState, { isPlus: true });

    expect(await runToCompletion(manager.restorePurchase)).toBe('billingUnavailable');
    expect(getEntitlement(store).isPlus).toBe(true);
  });

  it('applies a response that arrives after the timeout', async () => {
    const { manager, purchases, store } = await createFixture('owned');
    purchases.restore = () => resolveAfter(2 * RESTORE_TIMEOUT_MS, OWNED);

    await runToCompletion(manager.restorePurchase);

    expect(getEntitlement(store).isPlus).toBe(true);
    expect(manager.state.getState().isBillingUnavailable).toBe(false);
  });
});
