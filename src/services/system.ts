export const VENDOR_NAMES = { apple: 'Apple', google: 'Google' } as const;

export interface System {
  /** Selects the names of the map service and the app store in users' text. */
  vendor: 'apple' | 'google';
  appVersion: string;
  createUuid: () => string;
  /** Opens this app's page in system Settings. */
  openAppSettings: () => void;
  /** Opens the closest page to the location services switch that the OS allows. */
  openLocationSettings: () => void;
  /** Opens the closest page to this app's language setting that the OS allows. */
  openLanguageSettings: () => void;
}
