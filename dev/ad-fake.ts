import type { AdService } from '@/services/ad-service';

export function createAdFake(): AdService {
  return { renderBanner: () => null, showInterstitial: () => Promise.resolve() };
}
