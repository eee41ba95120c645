import { useEffect, useState } from 'react';

import type { PermissionStatus } from '@/services/permissions';
import { useServices } from '@/services/services';
import { useIsInForeground } from '@/services/use-is-in-foreground';

interface CameraPermission {
  /** Null until the first read. */
  status: PermissionStatus | null;
  /** After a first refusal on Android, `status` is still `undetermined`. */
  wasRefused: boolean;
  requestPermission: () => Promise<void>;
}

/** Reads the permission at launch and at each return from system Settings, without a prompt. */
export function useCameraPermission(): CameraPermission {
  const { permissions } = useServices();
  const isInForeground = useIsInForeground();
  const [status, setStatus] = useState<PermissionStatus | null>(null);
  const [wasRefused, setWasRefused] = useState(false);

  useEffect(() => {
    if (!isInForeground) return;
    permissions
      .getCameraPermission()
      .then(setStatus, () => setStatus((lastStatus) => lastStatus ?? 'undetermined'));
  }, [permissions, isInForeground]);

  async function requestPermission(): Promise<void> {
    // A failed request counts as a refusal, whose screen offers another request and Settings.
    const newStatus = await permissions
      .requestCameraPermission()
      .catch((): PermissionStatus => 'undetermined');
    setStatus(newStatus);
    setWasRefused(newStatus !== 'granted');
  }

  return { status, wasRefused, requestPermission };
}
