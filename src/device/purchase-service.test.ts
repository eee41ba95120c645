import * as expoIap from 'expo-iap';

import { createPurchaseService } from './purchase-service';

jest.mock('expo-iap', () => ({
  ErrorCode: jest.requireActual<typeof expoIap>('expo-iap').ErrorCode,
  fetchProducts: jest.fn(),
  finishTransaction: jest.fn(),
  getAvailablePurchases: jest.fn(),
  initConnection: jest.fn(),
  purchaseUpdatedListener: jest.fn(),
  requestPurchase: jest.fn(),
  restorePurchases: jest.fn(),
}));

const iap = jest.mocked(expoIap);

const PAID_PURCHASE = {
  productId: 'plus_lifetime',
  transactionId: 'T1',
  purchaseState: 'purchased',
} as expoIap.Purchase;
const PENDING_PURCHASE: expoIap.Purchase = { ...PAID_PURCHASE, purchaseState: 'pending' };
const OWNED = { productId: 'plus_lifetime', transactionId: 'T1', purchased: true };
const NOT_OWNED = { productId: 'plus_lifetime', transactionId: null, purchased: false };
const UNAVAILABLE = { code: 'billingUnavailable' };
const ACKNOWLEDGEMENT = { purchase: PAID_PURCHASE, isConsumable: false };

function createStoreError(code: string) {
  return Object.assign(new Error(code), { code });
}

function emitPurchaseUpdate(purchase: expoIap.Purchase) {
  for (const [listener] of iap.purchaseUpdatedListener.mock.calls) listener(purchase);
}

beforeEach(() => {
  jest.resetAllMocks();
  iap.initConnection.mockResolvedValue(true);
  iap.purchaseUpdatedListener.mockReturnValue({ remove: jest.fn() });
  iap.fetchProducts.mockResolvedValue([{ displayPrice: '¥600' } as expoIap.Product]);
  iap.getAvailablePurchases.mockResolvedValue([]);
  iap.finishTransaction.mockResolvedValue();
  iap.restorePurchases.mockResolvedValue();
});

describe.each(['queryOwned', 'restore'] as const)('%s', (method) => {
  it('reports a paid purchase without a product query', async () => {
    iap.getAvailablePurchases.mockResolvedValue([PAID_PURCHASE]);
    iap.fetchProducts.mockRejectedValue(createStoreError('network-error'));
    expect(await createPurchaseService()[method]()).toEqual(OWNED);
  });

  it('acknowledges a paid purchase', async () => {
    iap.getAvailablePurchases.mockResolvedValue([PAID_PURCHASE]);
    await createPurchaseService()[method]();
    expect(iap.finishTransaction).toHaveBeenCalledWith(ACKNOWLEDGEMENT);
  });

  it.each([
    ['left the list after a refund', []],
    ['is revoked', [{ ...PAID_PURCHASE, revocationDateIOS: 1 }]],
    ['is pending', [PENDING_PURCHASE]],
    ['is for another product', [{ ...PAID_PURCHASE, productId: 'other' }]],
  ])('reports not owned when the purchase %s', async (_name, purchases) => {
    iap.getAvailablePurchases.mockResolvedValue(purchases);
    expect(await createPurchaseService()[method]()).toEqual(NOT_OWNED);
  });

  it('rejects an empty list while the product query fails', async () => {
    iap.fetchProducts.mockRejectedValue(createStoreError('network-error'));
    await expect(createPurchaseService()[method]()).rejects.toMatchObject(UNAVAILABLE);
  });
});

it('does not acknowledge a purchase twice', async () => {
  iap.getAvailablePurchases.mockResolvedValue([{ ...PAID_PURCHASE, isAcknowledgedAndroid: true }]);
  await createPurchaseService().queryOwned();
  expect(iap.finishTransaction).not.toHaveBeenCalled();
});

it.each([
  ['queryOwned', 0],
  ['restore', 1],
] as const)('%s makes %i calls that can prompt for sign-in', async (method, callCount) => {
  await createPurchaseService()[method]();
  expect(iap.restorePurchases).toHaveBeenCalledTimes(callCount);
});

describe('fetchDisplayPrice', () => {
  it('returns the price as the store formats it', async () => {
    expect(await createPurchaseService().fetchDisplayPrice()).toBe('¥600');
  });

  it.each([
    ['iOS', []],
    ['Android', [{ displayPrice: '' } as expoIap.Product]],
  ])('rejects for an unavailable product on %s', async (_os, products) => {
    iap.fetchProducts.mockResolvedValue(products);
    await expect(createPurchaseService().fetchDisplayPrice()).rejects.toMatchObject(UNAVAILABLE);
  });
});

describe('purchase', () => {
  beforeEach(() => iap.requestPurchase.mockResolvedValue(PAID_PURCHASE));

  it('requests the one-time product from both stores', async () => {
    await createPurchaseService().purchase();
    expect(iap.requestPurchase).toHaveBeenCalledWith({
      type: 'in-app',
      request: { apple: { sku: 'plus_lifetime' }, google: { skus: ['plus_lifetime'] } },
    });
  });

  it.each([
    ['a paid iOS response', PAID_PURCHASE, { ...OWNED, status: 'purchased' }],
    ['a paid Android response', [PAID_PURCHASE], { ...OWNED, status: 'purchased' }],
    ['a pending Android response', [PENDING_PURCHASE], { ...NOT_OWNED, status: 'pending' }],
  ])('maps %s', async (_name, response, expected) => {
    iap.requestPurchase.mockResolvedValue(response);
    expect(await createPurchaseService().purchase()).toEqual(expected);
  });

  it('succeeds when the acknowledgement fails', async () => {
    iap.finishTransaction.mockRejectedValue(createStoreError('service-error'));
    expect(await createPurchaseService().purchase()).toMatchObject(OWNED);
    expect(iap.finishTransaction).toHaveBeenCalledWith(ACKNOWLEDGEMENT);
  });

  it.each([
    ['user-cancelled', 'cancelled'],
    ['deferred-payment', 'pending'],
  ])('maps the error %s to the status %s', async (code, status) => {
    iap.requestPurchase.mockRejectedValue(createStoreError(code));
    expect(await createPurchaseService().purchase()).toEqual({ ...NOT_OWNED, status });
  });

  it('returns the existing purchase when the product is already owned', async () => {
    iap.requestPurchase.mockRejectedValue(createStoreError('already-owned'));
    iap.getAvailablePurchases.mockResolvedValue([PAID_PURCHASE]);
    expect(await createPurchaseService().purchase()).toEqual({ ...OWNED, status: 'purchased' });
  });

  it.each([
    ['network-error', 'billingUnavailable'],
    ['purchase-error', 'purchaseFailed'],
  ])('maps the error %s to the code %s', async (storeCode, code) => {
    iap.requestPurchase.mockRejectedValue(createStoreError(storeCode));
    await expect(createPurchaseService().purchase()).rejects.toMatchObject({ code });
  });
});

describe('subscribe', () => {
  it.each([
    ['reports an approved payment', PAID_PURCHASE, [[OWNED]]],
    ['ignores a pending payment', PENDING_PURCHASE, []],
  ])('%s', async (_name, purchase, expectedCalls) => {
    const service = createPurchaseService();
    const onPurchased = jest.fn();
    service.subscribe(onPurchased);
    await service.queryOwned();
    emitPurchaseUpdate(purchase);
    expect(onPurchased.mock.calls).toEqual(expectedCalls);
  });

  it('acknowledges an approved payment without a subscriber', async () => {
    await createPurchaseService().queryOwned();
    emitPurchaseUpdate(PAID_PURCHASE);
    expect(iap.finishTransaction).toHaveBeenCalledWith(ACKNOWLEDGEMENT);
  });
});

describe('connection', () => {
  it('is shared by concurrent calls', async () => {
    const service = createPurchaseService();
    await Promise.all([service.queryOwned(), service.fetchDisplayPrice()]);
    expect(iap.initConnection).toHaveBeenCalledTimes(1);
  });

  it('is opened again, with the same listener, after a failure', async () => {
    iap.getAvailablePurchases.mockRejectedValueOnce(createStoreError('service-disconnected'));
    const service = createPurchaseService();
    await expect(service.queryOwned()).rejects.toMatchObject(UNAVAILABLE);
    await service.queryOwned();
    expect(iap.initConnection).toHaveBeenCalledTimes(2);
    expect(iap.purchaseUpdatedListener).toHaveBeenCalledTimes(1);
  });

  it('is unavailable without the native module', async () => {
    iap.purchaseUpdatedListener.mockImplementation(() => {
      throw new Error('Cannot find native module');
    });
    await expect(createPurchaseService().purchase()).rejects.toMatchObject(UNAVAILABLE);
  });
});
