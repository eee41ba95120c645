import { createHouseAdService } from '@/ads/house-ad-service';
import { createGazetteer } from '@/location/gazetteer/gazetteer';
import type { Services } from '@/services/services';
import { loadStampGraphics } from '@/stamp/load-stamp-graphics';

import { appState } from './app-state';
import { DeviceCameraView } from './camera/device-camera-view';
import { clock } from './clock';
import { createDatabases } from './databases';
import { fileStorage } from './file-storage';
import { haptics } from './haptics';
import { imageConverter } from './image-converter';
import { LocaleObserver } from './locale-observer';
import { pdfPrinter } from './pdf-printer';
import { permissions } from './permissions';
import { photoLibrary } from './photo-library';
import { createPhotoPicker } from './photo-picker';
import { photoRenderer } from './photo-renderer';
import { positionSource } from './position-source';
import { createPurchaseService } from './purchase-service';
import { sharing } from './sharing';
import { streetGeocoder } from './street-geocoder';
import { createSystem } from './system';
import { wakeLock } from './wake-lock';

/** Call it once: the services hold the database and billing connections. */
export function createDeviceServices(): Services {
  return {
    ads: createHouseAdService(),
    appState,
    camera: { View: DeviceCameraView },
    clock,
    databases: createDatabases(),
    files: fileStorage,
    gazetteer: createGazetteer(),
    haptics,
    imageConverter,
    loadStampGraphics,
    locale: { Observer: LocaleObserver },
    pdfPrinter,
    permissions,
    photoLibrary,
    photoPicker: createPhotoPicker(),
    photoRenderer,
    position: positionSource,
    purchases: createPurchaseService(),
    sharing,
    streetGeocoder,
    system: createSystem(),
    wakeLock,
  };
}
