import { createStore, type StoreApi } from 'zustand/vanilla';

import { getErrorCode } from '@/core/app-error';
import { runWithTimeout } from '@/core/run-with-timeout';
import type { Ownership, PurchaseResult } from '@/services/purchase-service';
import type { Services } from '@/services/services';
import type { Unsubscribe } from '@/services/unsubscribe';
import type { AppStore } from '@/store/app-store';
import { getEntitlement, setEntitlement } from '@/store/entitlement';
import { clearDueInterstitial } from '@/store/saved-count';

export const QUERY_TIMEOUT_MS = 10_000;
/** Longer than a query, because iOS can ask the user to sign in. */
export const RESTORE_TIMEOUT_MS = 30_000;

export interface PurchaseState {
  /** True from a failed or timed-out billing call until the next response. */
  isBillingUnavailable: boolean;
  isPaymentPending: boolean;
}

export type PurchaseOutcome =
  PurchaseResult['status'] | 'declined' | 'restored' | 'nothingToRestore' | 'billingUnavailable';

/** Keeps the stored entitlement synchronized with the billing service. No method rejects. */
export interface PurchaseManager {
  state: StoreApi<PurchaseState>;
  /** Queries the ownership now and at each return to the foreground, since a refund has no event. */
  start: () => Unsubscribe;
  /** Resolves with null if the billing service is unavailable. */
  fetchDisplayPrice: () => Promise<string | null>;
  purchasePlus: () => Promise<PurchaseOutcome>;
  restorePurchase: () => Promise<PurchaseOutcome>;
}

interface PurchaseManagerDependencies {
  services: Pick<Services, 'appState' | 'clock' | 'purchases'>;
  store: AppStore;
}

export function createPurchaseManager({
  services: { appState, clock, purchases },
  store,
}: PurchaseManagerDependencies): PurchaseManager {
  const state = createStore<PurchaseState>(() => ({
    isBillingUnavailable: false,
    isPaymentPending: false,
  }));
  let grantCount = 0;

  function recordOwnership({ purchased, productId, transactionId }: Ownership): void {
    state.setState({ isBillingUnavailable: false });
    if (purchased) {
      grantCount++;
      state.setState({ isPaymentPending: false });
    }
    const entitlement = getEntitlement(store);
    // An unchanged response is not written: on a full phone, each launch would report a failed save.
    if (entitlement.isPlus === purchased && entitlement.transactionId === transactionId) return;
    const verifiedAt = new Date(clock.getNowMs()).toISOString();
    setEntitlement(store, { isPlus: purchased, productId, transactionId, verifiedAt });
    // After a refund, no ad follows the photos that were saved with Plus.
    if (!purchased) clearDueInterstitial(store);
  }

  /** Resolves with null if `request` rejects or times out. */
  async function waitForResponse<Response>(
    operationName: string,
    timeoutMs: number,
    request: Promise<Response>,
  ): Promise<Response | null> {
    const response = await runWithTimeout(operationName, timeoutMs, request).catch(() => null);
    state.setState({ isBillingUnavailable: response === null });
    return response;
  }

  /** Records the response, even after the caller's timeout. Resolves with whether Plus is owned. */
  async function syncOwnership(requestOwnership: () => Promise<Ownership>): Promise<boolean> {
    const grantCountAtRequest = grantCount;
    const ownership = await requestOwnership();
    // A response that was requested before the latest purchase must not revoke it.
    if (grantCount === grantCountAtRequest) recordOwnership(ownership);
    return getEntitlement(store).isPlus;
  }

  function queryOwnership(): void {
    void waitForResponse('queryOwned', QUERY_TIMEOUT_MS, syncOwnership(purchases.queryOwned));
  }

  function start(): Unsubscribe {
    const unsubscribeFromPurchases = purchases.subscribe(recordOwnership);
    const unsubscribeFromAppState = appState.subscribe((isInForeground) => {
      if (isInForeground) queryOwnership();
    });
    queryOwnership();
    return () => {
      unsubscribeFromPurchases();
      unsubscribeFromAppState();
    };
  }

  function fetchDisplayPrice(): Promise<string | null> {
    return waitForResponse('fetchDisplayPrice', QUERY_TIMEOUT_MS, purchases.fetchDisplayPrice());
  }

  async function purchasePlus(): Promise<PurchaseOutcome> {
    // purchase() has no timeout, because it includes the user's time in the payment sheet. The
    // price query has one, and detects an unresponsive billing service first.
    if ((await fetchDisplayPrice()) === null) return 'billingUnavailable';
    try {
      const result = await purchases.purchase();
      if (result.status === 'purchased') recordOwnership(result);
      if (result.status === 'pending') state.setState({ isPaymentPending: true });
      return result.status;
    } catch (error) {
      if (getErrorCode(error) !== 'billingUnavailable') return 'declined';
      state.setState({ isBillingUnavailable: true });
      return 'billingUnavailable';
    }
  }

  async function restorePurchase(): Promise<PurchaseOutcome> {
    const request = syncOwnership(purchases.restore);
    const isOwned = await waitForResponse('restore', RESTORE_TIMEOUT_MS, request);
    if (isOwned === null) return 'billingUnavailable';
    return isOwned ? 'restored' : 'nothingToRestore';
  }

  return { state, start, fetchDisplayPrice, purchasePlus, restorePurchase };
}
