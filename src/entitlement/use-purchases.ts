import { createContext, useState } from 'react';
import { useStore } from 'zustand';

import { useRequiredContext } from '@/core/use-required-context';
import type { HapticEffect } from '@/services/haptics';
import { useServices } from '@/services/services';

import type { PurchaseManager, PurchaseOutcome } from './purchase-manager';
import { getPurchaseMessageKey, type PurchaseMessageKey } from './purchase-message';
import { useCapabilities } from './use-tier';

const OUTCOME_EFFECTS: Partial<Record<PurchaseOutcome, HapticEffect>> = {
  purchased: 'success',
  restored: 'success',
  declined: 'error',
  billingUnavailable: 'error',
};

export const PurchaseManagerContext = createContext<PurchaseManager | null>(null);

export function usePurchaseManager(): PurchaseManager {
  return useRequiredContext(PurchaseManagerContext, 'PurchaseManagerContext');
}

type PurchaseAction = 'purchasePlus' | 'restorePurchase';

interface PurchaseActions {
  runningAction: PurchaseAction | null;
  /** Null while an action is running. */
  messageKey: PurchaseMessageKey | null;
  purchasePlus: () => void;
  restorePurchase: () => void;
}

/** Runs one action at a time. Its outcome belongs to the calling screen and ends with it. */
export function usePurchaseActions(): PurchaseActions {
  const { haptics } = useServices();
  const manager = usePurchaseManager();
  const state = useStore(manager.state);
  const capabilities = useCapabilities();
  const [runningAction, setRunningAction] = useState<PurchaseAction | null>(null);
  const [lastOutcome, setLastOutcome] = useState<PurchaseOutcome | null>(null);

  async function runAction(action: PurchaseAction): Promise<void> {
    if (runningAction !== null) return;
    setRunningAction(action);
    const outcome = await manager[action]();
    setLastOutcome(outcome);
    setRunningAction(null);
    const effect = OUTCOME_EFFECTS[outcome];
    if (effect !== undefined) haptics.playEffect(effect);
  }

  return {
    runningAction,
    messageKey:
      runningAction === null ? getPurchaseMessageKey(state, lastOutcome, capabilities) : null,
    purchasePlus: () => void runAction('purchasePlus'),
    restorePurchase: () => void runAction('restorePurchase'),
  };
}
