import { Camera, type PermissionResponse } from 'expo-camera';
import {
  getForegroundPermissionsAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

import type { LocationAccess, Permissions, PermissionStatus } from '@/services/permissions';

function getPermissionStatus({ granted, canAskAgain }: PermissionResponse): PermissionStatus {
  if (granted) return 'granted';
  // After a first refusal, Android reports `denied` but still shows its prompt.
  return canAskAgain ? 'undetermined' : 'denied';
}

async function getLocationAccess(): Promise<LocationAccess> {
  // With location services off, iOS reports the app's permission as denied.
  if (!(await hasServicesEnabledAsync())) return 'servicesOff';
  const response = await getForegroundPermissionsAsync();
  const isApproximate =
    response.ios?.accuracy === 'reduced' || response.android?.accuracy === 'coarse';
  return response.granted && isApproximate ? 'approximate' : getPermissionStatus(response);
}

export const permissions: Permissions = {
  getCameraPermission: () => Camera.getCameraPermissionsAsync().then(getPermissionStatus),
  requestCameraPermission: () => Camera.requestCameraPermissionsAsync().then(getPermissionStatus),
  getLocationAccess,
  requestLocationAccess: () => requestForegroundPermissionsAsync().then(getLocationAccess),
};
