import type { ReactNode } from 'react';

import { useCapabilities } from '@/entitlement/use-tier';
import { useServices } from '@/services/services';

/** Has no margins. Renders nothing with Plus. */
export function AdBanner(): ReactNode {
  const { ads } = useServices();
  return useCapabilities().hasAds ? ads.renderBanner() : null;
}
