import { useNavigation, useRouter } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactNode } from 'react';

import { useCapabilities } from '@/entitlement/use-tier';
import { useServices } from '@/services/services';
import { useAppStore } from '@/store/app-store';
import {
  clearDueInterstitial,
  useSavedCount,
  useSavedCountAtLastInterstitial,
} from '@/store/saved-count';

import { isInterstitialDue } from './ad-cadence';

interface InterstitialGateProps {
  /** While true, the route is left without an ad, and a due one stays due. */
  isDisabled: boolean;
  children: ReactNode;
}

/**
 * Shows a due interstitial when the route is left by a button, a swipe or Android Back. The ad
 * replaces the route's content, so Capture stays covered and its camera stopped until the ad closes.
 *
 * The route must keep iOS's default swipe, which react-native-screens cancels as it begins. With
 * `fullScreenGestureEnabled` or `animationMatchesGesture`, the swipe would reveal Capture first.
 */
export function InterstitialGate({ isDisabled, children }: InterstitialGateProps): ReactNode {
  const { ads } = useServices();
  const { hasAds } = useCapabilities();
  const store = useAppStore();
  const navigation = useNavigation();
  const router = useRouter();
  const [adView, setAdView] = useState<ReactNode>(null);
  const isDue = isInterstitialDue(useSavedCount(), useSavedCountAtLastInterstitial());

  async function showAdThenLeave(leaveAction: NavigationAction): Promise<void> {
    // This also ends the prevention, so a swipe or Android Back closes the ad.
    clearDueInterstitial(store);
    const outcome = await ads.showInterstitial(setAdView).catch(() => 'loadFailed' as const);
    if (!navigation.isFocused()) return;
    if (outcome === 'plusRequested') router.replace('/plus');
    else navigation.dispatch(leaveAction);
  }

  usePreventRemove(hasAds && isDue && !isDisabled, ({ data }) => {
    void showAdThenLeave(data.action);
  });

  return adView ?? children;
}
