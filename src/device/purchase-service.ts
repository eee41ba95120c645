import {
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
  type Purchase,
} from 'expo-iap';

import { AppError } from '@/core/app-error';
import {
  PLUS_PRODUCT_ID,
  type Ownership,
  type PurchaseResult,
  type PurchaseService,
} from '@/services/purchase-service';

const NOT_OWNED: Ownership = { productId: PLUS_PRODUCT_ID, transactionId: null, purchased: false };

const CONNECTION_ERROR_CODES: unknown[] = [
  ErrorCode.ConnectionClosed,
  ErrorCode.InitConnection,
  ErrorCode.NetworkError,
  ErrorCode.NotPrepared,
  ErrorCode.ServiceDisconnected,
  ErrorCode.ServiceError,
  ErrorCode.ServiceTimeout,
];

function isPaidPlusPurchase(purchase: Purchase): boolean {
  const isRefunded = 'revocationDateIOS' in purchase && Boolean(purchase.revocationDateIOS);
  return (
    purchase.productId === PLUS_PRODUCT_ID && purchase.purchaseState === 'purchased' && !isRefunded
  );
}

/** Acknowledges the paid Plus purchase in `purchases`, if there is one, and returns the ownership. */
function processPurchases(purchases: Purchase[]): Ownership {
  const purchase = purchases.find(isPaidPlusPurchase);
  if (purchase === undefined) return NOT_OWNED;
  if (!('isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid)) {
    // Google refunds a purchase that is not acknowledged within 3 days. The user has paid, so a
    // failure does not withhold Plus: the next query tries again.
    finishTransaction({ purchase, isConsumable: false }).catch(() => undefined);
  }
  const transactionId = purchase.transactionId ?? null;
  return { productId: PLUS_PRODUCT_ID, transactionId, purchased: true };
}

async function fetchDisplayPrice(): Promise<string> {
  const products = await fetchProducts({ skus: [PLUS_PRODUCT_ID], type: 'in-app' });
  // For a product that it cannot fetch, iOS returns no entry, and Android one without a price.
  const displayPrice = products?.[0]?.displayPrice;
  if (!displayPrice) throw new Error(`Product has no price: productId=${PLUS_PRODUCT_ID}`);
  return displayPrice;
}

async function queryOwnership(): Promise<Ownership> {
  const ownership = processPurchases(await getAvailablePurchases());
  if (ownership.purchased) return ownership;
  // Offline, the list can be empty without an error. It counts only after a product query succeeded.
  await fetchDisplayPrice();
  return processPurchases(await getAvailablePurchases());
}

function processPurchaseResponse(purchases: Purchase[]): PurchaseResult {
  const ownership = processPurchases(purchases);
  if (ownership.purchased) return { ...ownership, status: 'purchased' };
  if (purchases.some((purchase) => purchase.purchaseState === 'pending')) {
    return { ...NOT_OWNED, status: 'pending' };
  }
  throw new AppError('purchaseFailed', `No paid purchase: purchaseCount=${purchases.length}`);
}

async function processPurchaseError(cause: unknown): Promise<PurchaseResult> {
  const code = cause instanceof Error && 'code' in cause ? cause.code : null;
  switch (code) {
    case ErrorCode.UserCancelled:
      return { ...NOT_OWNED, status: 'cancelled' };
    case ErrorCode.DeferredPayment:
    case ErrorCode.Pending:
      return { ...NOT_OWNED, status: 'pending' };
    case ErrorCode.AlreadyOwned:
    case ErrorCode.DuplicatePurchase:
      return processPurchaseResponse(await getAvailablePurchases());
    default:
      throw new AppError(
        CONNECTION_ERROR_CODES.includes(code) ? 'billingUnavailable' : 'purchaseFailed',
        `requestPurchase failed: code=${String(code)}`,
        { cause },
      );
  }
}

function purchasePlus(): Promise<PurchaseResult> {
  const request = { apple: { sku: PLUS_PRODUCT_ID }, google: { skus: [PLUS_PRODUCT_ID] } };
  return requestPurchase({ type: 'in-app', request }).then(
    // iOS resolves with one purchase, and Android with an array.
    (response) => processPurchaseResponse([response ?? []].flat()),
    processPurchaseError,
  );
}

export function createPurchaseService(): PurchaseService {
  const subscribers = new Set<(ownership: Ownership) => void>();
  let nativeListener: ReturnType<typeof purchaseUpdatedListener> | null = null;
  let connection: Promise<void> | null = null;

  function notifySubscribers(purchase: Purchase): void {
    const ownership = processPurchases([purchase]);
    if (ownership.purchased) subscribers.forEach((onPurchased) => onPurchased(ownership));
  }

  async function openConnection(): Promise<void> {
    // The listener comes first, because connecting delivers unfinished transactions.
    nativeListener ??= purchaseUpdatedListener(notifySubscribers);
    if (!(await initConnection())) throw new Error('initConnection returned false');
  }

  async function runWithConnection<Result>(operation: () => Promise<Result>): Promise<Result> {
    try {
      connection ??= openConnection();
      await connection;
      return await operation();
    } catch (cause) {
      connection = null;
      if (cause instanceof AppError) throw cause;
      throw new AppError('billingUnavailable', `Billing call failed: ${String(cause)}`, { cause });
    }
  }

  return {
    queryOwned: () => runWithConnection(queryOwnership),
    purchase: () => runWithConnection(purchasePlus),
    restore: () => runWithConnection(() => restorePurchases().then(queryOwnership)),
    fetchDisplayPrice: () => runWithConnection(fetchDisplayPrice),
    subscribe: (onPurchased) => {
      subscribers.add(onPurchased);
      return () => subscribers.delete(onPurchased);
    },
  };
}
