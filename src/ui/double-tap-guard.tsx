import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useHasElapsed } from './use-has-elapsed';

const DOUBLE_TAP_TIMEOUT_MS = 300;

/**
 * Covers its earlier siblings briefly after it mounts. Otherwise the second tap of a double tap
 * would press whichever control the first tap brought under the finger, such as another site's row.
 */
export function DoubleTapGuard(): ReactNode {
  const hasElapsed = useHasElapsed(DOUBLE_TAP_TIMEOUT_MS);
  if (hasElapsed) return null;
  // A view that only has a layout is not mounted natively unless `collapsable` is false.
  return <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
