import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';

import { useServices } from '@/services/services';
import type { StampGraphics } from '@/stamp/stamp-graphics';
import { StampGraphicsContext } from '@/stamp/stamp-graphics-context';

const RETRY_DELAY_MS = 3000;

/** Loads the stamp's fonts without delaying `children`, and retries until it succeeds. */
export function StampGraphicsProvider({ children }: PropsWithChildren): ReactNode {
  const { loadStampGraphics } = useServices();
  const [graphics, setGraphics] = useState<StampGraphics | null>(null);
  const [failureCount, setFailureCount] = useState(0);

  useEffect(() => {
    const timer = setTimeout(
      () => void loadStampGraphics().then(setGraphics, () => setFailureCount(failureCount + 1)),
      failureCount === 0 ? 0 : RETRY_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [loadStampGraphics, failureCount]);

  return <StampGraphicsContext value={graphics}>{children}</StampGraphicsContext>;
}
