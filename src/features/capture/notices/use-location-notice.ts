import { useEffect, useState } from 'react';

import { useLocationAccess } from '@/location/use-location';
import { useAppStore } from '@/store/app-store';
import {
  dismissLocationNotice,
  resetLocationNotice,
  useIsLocationNoticeDismissed,
} from '@/store/dismissed-location-notice';

interface LocationNoticeState {
  isOpen: boolean;
  toggleNotice: () => void;
}

/**
 * While access is restricted, the notice is open until the user dismisses it, also across launches.
 * With full access, it opens only on request.
 */
export function useLocationNotice(): LocationNoticeState {
  const store = useAppStore();
  const access = useLocationAccess();
  const isDismissed = useIsLocationNoticeDismissed(access);
  const [isRequested, setIsRequested] = useState(false);

  useEffect(() => {
    if (access === 'granted') resetLocationNotice(store);
  }, [access, store]);

  const isRestricted = access !== null && access !== 'granted';
  const isOpen = isRestricted ? !isDismissed : isRequested;

  function openNotice(): void {
    if (isRestricted) resetLocationNotice(store);
    else setIsRequested(true);
  }

  function closeNotice(): void {
    if (isRestricted) dismissLocationNotice(store, access);
    setIsRequested(false);
  }

  return { isOpen, toggleNotice: isOpen ? closeNotice : openNotice };
}
