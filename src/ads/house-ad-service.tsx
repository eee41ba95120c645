import type { AdService } from '@/services/ad-service';

import { HouseBanner } from './house-banner';
import { HouseInterstitial } from './house-interstitial';

/** Advertises Plus with bundled images. It makes no network request. */
export function createHouseAdService(): AdService {
  return {
    renderBanner: () => <HouseBanner />,
    showInterstitial: (presentView) =>
      new Promise((resolve) => presentView(<HouseInterstitial onFinish={resolve} />)),
  };
}
