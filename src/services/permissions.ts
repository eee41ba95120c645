/** `undetermined`: a request shows the system prompt. `denied`: only system Settings can grant. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

export type LocationAccess = PermissionStatus | 'approximate' | 'servicesOff';

export interface Permissions {
  getCameraPermission: () => Promise<PermissionStatus>;
  requestCameraPermission: () => Promise<PermissionStatus>;
  getLocationAccess: () => Promise<LocationAccess>;
  requestLocationAccess: () => Promise<LocationAccess>;
}
