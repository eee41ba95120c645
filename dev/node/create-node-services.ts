import initSqlJs from 'sql.js';

import type { StampPhotoServices } from '@/photo/stamp-photo';
import type { Geocoder } from '@/services/geocoder';
import type { Services } from '@/services/services';

import { createAppStateFake } from '../app-state-fake';
import { createClockFake } from '../clock-fake';
import { createDatabasesFake } from '../databases-fake';
import type { FakePhone } from '../fake-phone';
import { createPermissionsFake } from '../permissions-fake';
import { createPhotoLibraryFake, type PhotoLibraryFake } from '../photo-library-fake';
import { createPhotoPickerFake, type SelectFiles } from '../photo-picker-fake';
import { createPositionFake } from '../position-fake';
import { createStreetGeocoderFake } from '../street-geocoder-fake';
import { createSystemFake } from '../system-fake';
import { createNodePhotoServices } from './create-node-photo-services';

export interface NodeEnvironment {
  gazetteer: Geocoder;
  selectFiles: SelectFiles;
}

export type NodeServices = StampPhotoServices &
  Pick<Services, 'appState' | 'clock' | 'databases' | 'photoPicker' | 'system'> &
  Pick<Services, 'gazetteer' | 'permissions' | 'position' | 'streetGeocoder'> & {
    photoLibrary: PhotoLibraryFake;
  };

/** Creates the fakes that importing, locating and saving need. None of them loads React Native. */
export async function createNodeServices(
  phone: FakePhone,
  { gazetteer, selectFiles }: NodeEnvironment,
): Promise<NodeServices> {
  const clock = createClockFake(phone);
  const photoServices = await createNodePhotoServices();
  return {
    ...photoServices,
    appState: createAppStateFake(phone),
    clock,
    databases: createDatabasesFake(phone, await initSqlJs()),
    gazetteer,
    permissions: createPermissionsFake(phone),
    photoLibrary: createPhotoLibraryFake(phone, photoServices.files),
    photoPicker: createPhotoPickerFake(phone, photoServices.files, selectFiles),
    position: createPositionFake(phone, clock),
    streetGeocoder: createStreetGeocoderFake(phone),
    system: createSystemFake(phone),
  };
}
