import { useMemo, type ReactNode } from 'react';

import type { Size } from '@/core/geometry';
import { useStampOptions } from '@/entitlement/use-tier';
import { useLiveLocation } from '@/location/use-location';
import { useCurrentPhotoTime } from '@/services/use-current-photo-time';
import { createStamp } from '@/stamp/create-stamp';
import { StampOverlay } from '@/stamp/stamp-overlay';

import { useCameraState } from './camera-context';

interface LiveStampProps {
  size: Size;
  isTicking: boolean;
  onStampHeightChange: (stampHeight: number) => void;
}

/** The stamp of a photo taken now. It is the only component that the clock re-renders. */
export function LiveStamp({ isTicking, ...overlayProps }: LiveStampProps): ReactNode {
  const options = useStampOptions();
  const time = useCurrentPhotoTime(isTicking);
  const location = useLiveLocation();
  const orientation = useCameraState((state) => state.orientation);
  const stamp = useMemo(() => createStamp(options, time, location), [options, time, location]);
  return <StampOverlay stamp={stamp} orientation={orientation} {...overlayProps} />;
}
