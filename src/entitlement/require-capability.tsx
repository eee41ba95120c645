import { Redirect, useRoute } from 'expo-router';
import type { ReactNode } from 'react';

import { useCapabilities } from './use-tier';

interface RequireCapabilityProps {
  capability: 'canRetroStamp' | 'canCreateReport' | 'canUseCustomLine';
  children: ReactNode;
}

/** Replaces a locked route with the Plus screen, which opens the `next` route after a purchase. */
export function RequireCapability({ capability, children }: RequireCapabilityProps): ReactNode {
  const route = useRoute();
  const capabilities = useCapabilities();
  if (capabilities[capability]) return children;
  return <Redirect href={{ pathname: '/plus', params: { next: route.name } }} />;
}
