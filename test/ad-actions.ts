import { screen } from 'expo-router/testing-library';

import { PLACEHOLDER_INTERSTITIAL_TEXT } from '@dev/ad-fake';

import { pressButton } from './user-actions';

/** Also searches the screens beneath the visible one. */
export function queryInterstitial() {
  return screen.queryByText(PLACEHOLDER_INTERSTITIAL_TEXT, { includeHiddenElements: true });
}

export async function takePhotoAndLeavePreview() {
  await pressButton('Shutter');
  await pressButton('Back to camera');
}
