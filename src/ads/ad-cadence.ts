const PHOTOS_PER_INTERSTITIAL = 5;

/** A missed interstitial is not shown after a later photo. */
export function isInterstitialDue(
  savedCount: number,
  savedCountAtLastInterstitial: number,
): boolean {
  return savedCount % PHOTOS_PER_INTERSTITIAL === 0 && savedCount !== savedCountAtLastInterstitial;
}
