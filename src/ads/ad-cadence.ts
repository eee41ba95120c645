const PHOTOS_PER_INTERSTITIAL = 5;

/**
 * An interstitial is due from each multiple of `PHOTOS_PER_INTERSTITIAL` until it is shown, because
 * a photo can reach the library after its Preview has closed. Missed ones do not accumulate.
 */
export function isInterstitialDue(
  savedCount: number,
  savedCountAtLastInterstitial: number,
): boolean {
  const latestMultiple = savedCount - (savedCount % PHOTOS_PER_INTERSTITIAL);
  return latestMultiple > savedCountAtLastInterstitial;
}
