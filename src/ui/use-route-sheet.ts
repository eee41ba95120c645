import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { TRANSITION_DURATION_MS } from './theme';
import { useGoBack } from './use-go-back';

interface RouteSheet {
  isOpen: boolean;
  closeSheet: () => void;
}

/** For a route that is a `Sheet`: leaves the route after the sheet's exit animation. */
export function useRouteSheet(): RouteSheet {
  const goBack = useGoBack();
  const [isOpen, setIsOpen] = useState(true);

  // Only a focused route can be left. If another covers this one, the timer starts on return.
  useFocusEffect(
    useCallback(() => {
      if (isOpen) return;
      const timer = setTimeout(goBack, TRANSITION_DURATION_MS);
      return () => clearTimeout(timer);
    }, [isOpen, goBack]),
  );

  return { isOpen, closeSheet: useCallback(() => setIsOpen(false), []) };
}
