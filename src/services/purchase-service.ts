import type { Unsubscribe } from './unsubscribe';

export const PLUS_PRODUCT_ID = 'plus_lifetime';

export interface Ownership {
  productId: string;
  transactionId: string | null;
  purchased: boolean;
}

export interface PurchaseResult extends Ownership {
  status: 'purchased' | 'pending' | 'cancelled';
}

/**
 * Calls reject with `billingUnavailable` or `purchaseFailed`. `queryOwned` and `restore` report
 * `purchased: false` only if the store was reached.
 */
export interface PurchaseService {
  queryOwned: () => Promise<Ownership>;
  purchase: () => Promise<PurchaseResult>;
  restore: () => Promise<Ownership>;
  /** Resolves with the price as the store formats it, such as `$4.99`. */
  fetchDisplayPrice: () => Promise<string>;
  /** Reports a purchase that completes outside `purchase`, such as an approved pending payment. */
  subscribe: (onPurchased: (ownership: Ownership) => void) => Unsubscribe;
}
