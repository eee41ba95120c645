import type { SqlJsStatic } from 'sql.js';

import type { Services } from '@/services/services';
import type { SkiaApi } from '@/stamp/stamp-graphics';

import { createAppStateFake } from './app-state-fake';
import { createCameraFake, type CameraFake, type ImageSensor } from './camera-fake';
import { createClockFake } from './clock-fake';
import { createDatabasesFake } from './databases-fake';
import type { FakePhone } from './fake-phone';
import { createFileStorageFake, type FakeDisk, type FileStorageFake } from './file-storage-fake';
import { createImageConverterFake } from './image-converter-fake';
import { createLocaleFake } from './locale-fake';
import { createPdfPrinterFake } from './pdf-printer-fake';
import { createPermissionsFake } from './permissions-fake';
import { createPhotoLibraryFake, type PhotoLibraryFake } from './photo-library-fake';
import { createPhotoPickerFake, type SelectFiles } from './photo-picker-fake';
import { createInlinePhotoRenderer } from './photo-renderer-inline';
import { createPositionFake, type PositionFake } from './position-fake';
import { createPurchaseFake } from './purchase-fake';
import { createSharingFake, type SharingFake } from './sharing-fake';
import { createStreetGeocoderFake } from './street-geocoder-fake';
import { createSystemFake, type SystemFake } from './system-fake';
import { createWakeLockFake, type WakeLockFake } from './wake-lock-fake';

/** The parts in which the browser preview and the tests differ. */
interface FakeEnvironment extends Pick<
  Services,
  'ads' | 'gazetteer' | 'haptics' | 'loadStampGraphics'
> {
  disk?: FakeDisk;
  sensor: ImageSensor;
  selectFiles: SelectFiles;
  skia: SkiaApi;
  sqlJs: SqlJsStatic;
}

export interface FakeServices extends Services {
  camera: CameraFake;
  files: FileStorageFake;
  photoLibrary: PhotoLibraryFake;
  position: PositionFake;
  sharing: SharingFake;
  system: SystemFake;
  wakeLock: WakeLockFake;
}

export function createFakeServices(phone: FakePhone, environment: FakeEnvironment): FakeServices {
  const { disk, sensor, selectFiles, skia, sqlJs, ...givenServices } = environment;
  const clock = createClockFake(phone);
  const files = createFileStorageFake(phone, disk);
  return {
    ...givenServices,
    appState: createAppStateFake(phone),
    camera: createCameraFake(phone, files, sensor),
    clock,
    databases: createDatabasesFake(phone, sqlJs, disk),
    files,
    imageConverter: createImageConverterFake({ skia, files }),
    locale: createLocaleFake(phone),
    pdfPrinter: createPdfPrinterFake(files),
    permissions: createPermissionsFake(phone),
    photoLibrary: createPhotoLibraryFake(phone, files),
    photoPicker: createPhotoPickerFake(phone, files, selectFiles),
    photoRenderer: createInlinePhotoRenderer(skia),
    position: createPositionFake(phone, clock),
    purchases: createPurchaseFake(phone),
    sharing: createSharingFake(files),
    streetGeocoder: createStreetGeocoderFake(phone),
    system: createSystemFake(phone),
    wakeLock: createWakeLockFake(),
  };
}
