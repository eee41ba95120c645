import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { ControlButton, type ControlButtonProps } from './control-button';

interface PlusFeatureButtonProps extends Omit<ControlButtonProps, 'onPress'> {
  routeName: 'custom-line' | 'retro-stamp' | 'report';
  isLocked: boolean;
}

/** Opens its route or, while locked, the Plus screen, which opens the route after a purchase. */
export function PlusFeatureButton({
  routeName,
  ...buttonProps
}: PlusFeatureButtonProps): ReactNode {
  const router = useRouter();
  const href = buttonProps.isLocked ? `/plus?next=${routeName}` : `/${routeName}`;
  return <ControlButton {...buttonProps} onPress={() => router.navigate(href)} />;
}
