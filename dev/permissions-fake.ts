import type { Permissions } from '@/services/permissions';

import type { FakePhone } from './fake-phone';
import { runAsync } from './run-async';

export function createPermissionsFake(phone: FakePhone): Permissions {
  return {
    getCameraPermission: () => runAsync(() => phone.getState().cameraPermission),
    getLocationAccess: () => runAsync(() => phone.getState().locationAccess),
    requestCameraPermission: () =>
      runAsync(() => {
        const { cameraPermission, promptAnswer } = phone.getState();
        if (cameraPermission === 'undetermined') phone.setState({ cameraPermission: promptAnswer });
        return phone.getState().cameraPermission;
      }),
    requestLocationAccess: () =>
      runAsync(() => {
        const { locationAccess, promptAnswer } = phone.getState();
        if (locationAccess === 'undetermined') phone.setState({ locationAccess: promptAnswer });
        return phone.getState().locationAccess;
      }),
  };
}
