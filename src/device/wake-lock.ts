import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { WakeLock } from '@/services/wake-lock';

export const wakeLock: WakeLock = {
  acquire: () => {
    // The screen stays on until every tag is deactivated.
    const tag = randomUUID();
    // Both calls reject on Android without an activity, when there is no window to keep on.
    activateKeepAwakeAsync(tag).catch(() => undefined);
    return () => {
      deactivateKeepAwake(tag).catch(() => undefined);
    };
  },
};
