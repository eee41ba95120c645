import type { ReactNode } from 'react';

import { RequireCapability } from '@/entitlement/require-capability';
import { useRouteSheet } from '@/ui/use-route-sheet';

import { CustomLineSheet } from './custom-line-sheet';

export function CustomLineScreen(): ReactNode {
  const { isOpen, closeSheet } = useRouteSheet();
  return (
    <RequireCapability capability="canUseCustomLine">
      {isOpen && <CustomLineSheet onClose={closeSheet} />}
    </RequireCapability>
  );
}
