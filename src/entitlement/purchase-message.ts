import type { PurchaseOutcome, PurchaseState } from './purchase-manager';
import type { Capabilities } from './tier-policy';

/** Each key has a `title` and a `body` in src/i18n/messages. */
export type PurchaseMessageKey =
  | 'errors.billingUnavailable'
  | 'errors.purchaseFailed'
  | 'plus.pending'
  | 'plus.restored'
  | 'plus.nothingToRestore';

/** Ignores a `lastOutcome` that a later purchase, refund or response has made obsolete. */
export function getPurchaseMessageKey(
  state: PurchaseState,
  lastOutcome: PurchaseOutcome | null,
  { canUpgrade }: Capabilities,
): PurchaseMessageKey | null {
  if (state.isBillingUnavailable) return 'errors.billingUnavailable';
  if (!canUpgrade) return lastOutcome === 'restored' ? 'plus.restored' : null;
  if (lastOutcome === 'declined') return 'errors.purchaseFailed';
  if (state.isPaymentPending) return 'plus.pending';
  return lastOutcome === 'nothingToRestore' ? 'plus.nothingToRestore' : null;
}
