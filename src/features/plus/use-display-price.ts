import { useEffect, useState } from 'react';

import { usePurchaseManager } from '@/entitlement/use-purchases';

export type PriceState =
  { status: 'loading' } | { status: 'ready'; displayPrice: string } | { status: 'failed' };

export function useDisplayPrice(): { price: PriceState; reloadPrice: () => void } {
  const { fetchDisplayPrice, state } = usePurchaseManager();
  const [price, setPrice] = useState<PriceState>({ status: 'loading' });

  useEffect(() => {
    if (price.status !== 'loading') return;
    void fetchDisplayPrice().then((displayPrice) => {
      setPrice(displayPrice === null ? { status: 'failed' } : { status: 'ready', displayPrice });
    });
  }, [fetchDisplayPrice, price.status]);

  // A later billing response removes the error message, which would leave Retry unexplained.
  useEffect(() => {
    if (price.status !== 'failed') return undefined;
    return state.subscribe(({ isBillingUnavailable }) => {
      if (!isBillingUnavailable) setPrice({ status: 'loading' });
    });
  }, [state, price.status]);

  return { price, reloadPrice: () => setPrice({ status: 'loading' }) };
}
