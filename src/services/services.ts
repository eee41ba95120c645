import { createContext } from 'react';

import { useRequiredContext } from '@/core/use-required-context';
import type { StampGraphics } from '@/stamp/stamp-graphics';

import type { AdService } from './ad-service';
import type { AppStateSource } from './app-state';
import type { Camera } from './camera';
import type { Clock } from './clock';
import type { Databases } from './database';
import type { FileStorage } from './file-storage';
import type { Geocoder } from './geocoder';
import type { Haptics } from './haptics';
import type { ImageConverter } from './image-converter';
import type { LocaleSource } from './locale-source';
import type { PdfPrinter } from './pdf-printer';
import type { Permissions } from './permissions';
import type { PhotoLibrary } from './photo-library';
import type { PhotoPicker } from './photo-picker';
import type { PhotoRenderer } from './photo-renderer';
import type { PositionSource } from './position-source';
import type { PurchaseService } from './purchase-service';
import type { Sharing } from './sharing';
import type { System } from './system';
import type { WakeLock } from './wake-lock';

/** Everything that touches hardware or the OS. An entry point builds it and passes it to AppRoot. */
export interface Services {
  ads: AdService;
  appState: AppStateSource;
  camera: Camera;
  clock: Clock;
  databases: Databases;
  files: FileStorage;
  gazetteer: Geocoder;
  haptics: Haptics;
  imageConverter: ImageConverter;
  /** Loads the stamp's fonts at the first call; later calls resolve with the same object. */
  loadStampGraphics: () => Promise<StampGraphics>;
  locale: LocaleSource;
  pdfPrinter: PdfPrinter;
  permissions: Permissions;
  photoLibrary: PhotoLibrary;
  photoPicker: PhotoPicker;
  photoRenderer: PhotoRenderer;
  position: PositionSource;
  purchases: PurchaseService;
  sharing: Sharing;
  streetGeocoder: Geocoder;
  system: System;
  wakeLock: WakeLock;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}
