import { getPurchaseMessageKey } from './purchase-message';
import { getCapabilities } from './tier-policy';

const FREE = getCapabilities({ isPlus: false });
const PLUS = getCapabilities({ isPlus: true });
const IDLE_STATE = { isBillingUnavailable: false, isPaymentPending: false };

it('has no message for a cancelled purchase', () => {
  expect(getPurchaseMessageKey(IDLE_STATE, 'cancelled', FREE)).toBeNull();
});

it('drops nothingToRestore after a purchase', () => {
  expect(getPurchaseMessageKey(IDLE_STATE, 'nothingToRestore', PLUS)).toBeNull();
});

it('drops restored after a refund', () => {
  expect(getPurchaseMessageKey(IDLE_STATE, 'restored', FREE)).toBeNull();
});

describe('while a payment is pending', () => {
  const state = { ...IDLE_STATE, isPaymentPending: true };

  it('reports that instead of nothingToRestore', () => {
    expect(getPurchaseMessageKey(state, 'nothingToRestore', FREE)).toBe('plus.pending');
  });

  it('reports that a further purchase was declined', () => {
    expect(getPurchaseMessageKey(state, 'declined', FREE)).toBe('errors.purchaseFailed');
  });
});
