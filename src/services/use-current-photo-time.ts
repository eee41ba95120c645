import { useEffect, useState } from 'react';

import type { PhotoTime } from '@/core/photo-time';

import { getCurrentPhotoTime } from './clock';
import { useServices } from './services';

const MS_PER_SECOND = 1000;

/** Re-renders the caller at each change of the second, while `isTicking`. */
export function useCurrentPhotoTime(isTicking: boolean): PhotoTime {
  const { clock } = useServices();
  const [time, setTime] = useState(() => getCurrentPhotoTime(clock));

  useEffect(() => {
    if (!isTicking) return;
    let timer = setTimeout(updateTime, 0);

    function updateTime(): void {
      const currentTime = getCurrentPhotoTime(clock);
      setTime(currentTime);
      timer = setTimeout(updateTime, MS_PER_SECOND - currentTime.millisecond);
    }

    return () => clearTimeout(timer);
  }, [clock, isTicking]);

  return time;
}
