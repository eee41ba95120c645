import type { ComponentType, ReactNode } from 'react';
import type { SqlJsStatic } from 'sql.js';
import { useStore } from 'zustand';

import { AppRoot } from '@/app-root';

import type { FakeServices } from '../create-fake-services';
import { createFakePhone, type FakePhone } from '../fake-phone';
import { writeStoredData } from '../write-stored-data';
import { createEmptyDisk, loadDisk, loadPhoneState, savePhoneState } from './browser-storage';
import { ControlPanel } from './control-panel';
import { createBrowserServices } from './create-browser-services';
import type { UrlParameters } from './url-parameters';

declare global {
  /** For the browser's console and Playwright. */
  var preview: { phone: FakePhone; services: FakeServices };
}

/** With URL parameters, or on the first visit, the app starts as a new installation. */
export async function createBrowserApp(
  sqlJs: SqlJsStatic,
  parameters: UrlParameters | null,
): Promise<ComponentType> {
  const previousPhoneState = parameters === null ? loadPhoneState() : null;
  const isNewInstallation = previousPhoneState === null;
  const phone = createFakePhone();
  const disk = await (isNewInstallation ? createEmptyDisk() : loadDisk());
  const services = createBrowserServices(phone, disk, sqlJs);
  if (isNewInstallation) await writeStoredData(services.databases, parameters?.storedData ?? {});

  phone.subscribe(savePhoneState);
  phone.setState(parameters?.phoneState ?? previousPhoneState ?? {});
  globalThis.preview = { phone, services };

  // One element for all renders: each render of ExpoRoot rebuilds the routes and remounts the app.
  const app = <AppRoot services={services} />;

  return function BrowserApp(): ReactNode {
    const language = useStore(phone, (state) => state.language);
    return (
      <>
        <main className="phone" lang={language}>
          {app}
        </main>
        <ControlPanel phone={phone} services={services} />
      </>
    );
  };
}
