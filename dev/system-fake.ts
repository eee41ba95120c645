import type { System } from '@/services/system';

import packageJson from '../package.json';
import type { FakePhone } from './fake-phone';

export interface SystemFake extends System {
  /** The pages of system Settings that the app opened, oldest first. */
  openedSettingsPages: ('app' | 'location' | 'language')[];
}

export function createSystemFake(phone: FakePhone): SystemFake {
  const openedSettingsPages: SystemFake['openedSettingsPages'] = [];
  return {
    get vendor() {
      return phone.getState().vendor;
    },
    appVersion: packageJson.version,
    createUuid: () => crypto.randomUUID(),
    openAppSettings: () => openedSettingsPages.push('app'),
    openLocationSettings: () => openedSettingsPages.push('location'),
    openLanguageSettings: () => openedSettingsPages.push('language'),
    openedSettingsPages,
  };
}
