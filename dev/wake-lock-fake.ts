import type { WakeLock } from '@/services/wake-lock';

export interface WakeLockFake extends WakeLock {
  isHeld: () => boolean;
}

export function createWakeLockFake(): WakeLockFake {
  let referenceCount = 0;
  return {
    acquire: () => {
      referenceCount += 1;
      return () => {
        referenceCount -= 1;
      };
    },
    isHeld: () => referenceCount > 0,
  };
}
