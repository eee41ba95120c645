import { AppError } from '@/core/app-error';
import {
  PLUS_PRODUCT_ID,
  type Ownership,
  type PurchaseResult,
  type PurchaseService,
} from '@/services/purchase-service';

import type { FakePhone } from './fake-phone';

export const FAKE_DISPLAY_PRICE = '$4.99';
export const PAYMENT_SHEET_DURATION_MS = 400;

/** Simulates the billing service according to the fake phone's `store` state. */
export function createPurchaseFake(phone: FakePhone): PurchaseService {
  function getOwnership(): Ownership {
    const purchased = phone.getState().store === 'owned';
    return {
      productId: PLUS_PRODUCT_ID,
      transactionId: purchased ? 'fake-transaction' : null,
      purchased,
    };
  }

  function connect(): Promise<void> {
    const { store } = phone.getState();
    if (store === 'timeout') return new Promise(() => undefined);
    if (store === 'unreachable') {
      return Promise.reject(new AppError('billingUnavailable', `connect failed: store=${store}`));
    }
    return Promise.resolve();
  }

  async function purchase(): Promise<PurchaseResult> {
    await connect();
    await new Promise((resolve) => setTimeout(resolve, PAYMENT_SHEET_DURATION_MS));
    const { store } = phone.getState();
    if (store === 'declined')
      throw new AppError('purchaseFailed', `purchase failed: store=${store}`);
    if (store === 'cancelled' || store === 'pending') return { ...getOwnership(), status: store };
    phone.setState({ store: 'owned' });
    return { ...getOwnership(), status: 'purchased' };
  }

  return {
    queryOwned: () => connect().then(getOwnership),
    restore: () => connect().then(getOwnership),
    fetchDisplayPrice: () => connect().then(() => FAKE_DISPLAY_PRICE),
    purchase,
    subscribe: (onPurchased) =>
      phone.subscribe(({ store }, previousState) => {
        if (store === 'owned' && previousState.store === 'pending') onPurchased(getOwnership());
      }),
  };
}
