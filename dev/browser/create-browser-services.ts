import { Skia } from '@shopify/react-native-skia';
import type { SqlJsStatic } from 'sql.js';

import { createHouseAdService } from '@/ads/house-ad-service';
import { createGazetteer } from '@/location/gazetteer/gazetteer';
import { loadStampGraphics } from '@/stamp/load-stamp-graphics';

import { createFakeServices, type FakeServices } from '../create-fake-services';
import type { FakePhone } from '../fake-phone';
import type { FakeDisk } from '../file-storage-fake';
import { getObjectUrl } from './object-url';
import { createSceneSensor } from './scene-sensor';
import { selectComputerFiles } from './select-computer-files';

/** Rendering blocks the page's only thread, so the saving state is painted first. */
const RENDER_DELAY_MS = 300;

export function createBrowserServices(
  phone: FakePhone,
  disk: FakeDisk,
  sqlJs: SqlJsStatic,
): FakeServices {
  const services: FakeServices = createFakeServices(phone, {
    ads: createHouseAdService(),
    gazetteer: createGazetteer(),
    haptics: { playEffect: () => undefined },
    loadStampGraphics,
    disk,
    sensor: createSceneSensor(phone),
    selectFiles: () =>
      phone.getState().picker === 'computer'
        ? selectComputerFiles()
        : Promise.resolve(services.photoLibrary.photos.getState()),
    skia: Skia,
    sqlJs,
  });

  function getImageSource(uri: string): { uri: string } {
    const bytes = disk.get(uri);
    return { uri: bytes === undefined ? '' : getObjectUrl(bytes, 'image/jpeg') };
  }

  return {
    ...services,
    files: { ...services.files, getImageSource },
    photoRenderer: {
      executeRender: async (request) => {
        await new Promise((resolve) => setTimeout(resolve, RENDER_DELAY_MS));
        return services.photoRenderer.executeRender(request);
      },
    },
  };
}
