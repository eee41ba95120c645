import { createElement, type ReactNode } from 'react';
import { Button, Text, View } from 'react-native';

import type { AdService } from '@/services/ad-service';

export const PLACEHOLDER_BANNER_TEXT = 'Placeholder banner ad';
export const PLACEHOLDER_INTERSTITIAL_TEXT = 'Placeholder full-screen ad';

function renderInterstitial(onClose: () => void): ReactNode {
  return createElement(
    View,
    { style: { flex: 1 } },
    createElement(Text, null, PLACEHOLDER_INTERSTITIAL_TEXT),
    createElement(Button, { title: 'Close', onPress: onClose }),
  );
}

export function createAdFake(): AdService {
  return {
    renderBanner: () => createElement(Text, null, PLACEHOLDER_BANNER_TEXT),
    showInterstitial: (presentView) =>
      new Promise((resolve) => presentView(renderInterstitial(() => resolve('closed')))),
  };
}

/** Every ad fails to load. */
export function createFailingAdFake(): AdService {
  return {
    renderBanner: () => null,
    showInterstitial: () => Promise.reject(new Error('showInterstitial failed: no ad is loaded')),
  };
}
