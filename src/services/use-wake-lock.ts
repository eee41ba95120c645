import { useEffect } from 'react';

import { useServices } from './services';

/** Prevents the screen's auto-lock, which stops the camera and suspends the app, while `isHeld`. */
export function useWakeLock(isHeld: boolean): void {
  const { wakeLock } = useServices();
  useEffect(() => {
    if (!isHeld) return;
    return wakeLock.acquire();
  }, [wakeLock, isHeld]);
}
