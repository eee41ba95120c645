import type { ReactNode } from 'react';

export type InterstitialOutcome = 'closed' | 'plusRequested';

export interface AdService {
  /** Returns null if the ad fails to load. */
  renderBanner: () => ReactNode;
  /**
   * Passes the full-screen view to `presentView`, and resolves when the user presses one of its
   * buttons. Rejects if the ad fails to load.
   */
  showInterstitial: (presentView: (view: ReactNode) => void) => Promise<InterstitialOutcome>;
}
