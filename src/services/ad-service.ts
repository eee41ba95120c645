import type { ReactNode } from 'react';

export interface AdService {
  renderBanner: () => ReactNode;
  /** Resolves when the user has closed the ad. Rejects if the ad fails to load. */
  showInterstitial: () => Promise<void>;
}
