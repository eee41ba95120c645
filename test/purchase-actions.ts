import { PAYMENT_SHEET_DURATION_MS } from '@dev/purchase-fake';

import { advanceTime, pressButton } from './user-actions';

/** Presses Buy on the Plus screen, and waits for the fake payment sheet to close. */
export async function pressBuy() {
  await pressButton(/Buy Plus/);
  await advanceTime(PAYMENT_SHEET_DURATION_MS);
}

/** Completes a purchase on the Plus screen, and leaves its confirmation. */
export async function buyPlus() {
  await pressBuy();
  await pressButton('Continue');
}
