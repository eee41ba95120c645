import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { DEVICE_ORIENTATIONS } from '@/core/geometry';
import { coordinatesSchema } from '@/core/location';

import { SAMPLE_LOCATIONS } from './sample-locations';

export const fakePhoneSchema = z.object({
  orientation: z.literal(DEVICE_ORIENTATIONS).default(0),
  /** While `flat`, the camera delivers portrait photos in every `orientation`. */
  tilt: z.enum(['upright', 'flat']).default('upright'),
  scene: z.enum(['roof', 'street', 'skyline']).default('street'),
  camera: z.enum(['working', 'starting', 'startFails', 'captureFails']).default('working'),
  cameraPermission: z.enum(['granted', 'undetermined', 'denied']).default('granted'),
  locationAccess: z
    .enum(['granted', 'undetermined', 'denied', 'approximate', 'servicesOff'])
    .default('granted'),
  libraryAccess: z.enum(['granted', 'denied']).default('granted'),
  /** The user's answer to a system permission prompt. */
  promptAnswer: z.enum(['granted', 'denied']).default('granted'),
  /** Null if the phone receives no fix. */
  position: coordinatesSchema.nullable().default(SAMPLE_LOCATIONS.portland.coordinates),
  accuracyM: z.number().default(5),
  network: z.enum(['online', 'offline']).default('online'),
  /** `libraryFull`: the app's own files still fit, but the library's copy does not. */
  storage: z.enum(['available', 'full', 'libraryFull']).default('available'),
  database: z.enum(['working', 'unreadable', 'readOnly']).default('working'),
  /** `cancelled`, `pending` and `declined` are the outcome of the next purchase. */
  store: z
    .enum(['notOwned', 'owned', 'cancelled', 'pending', 'declined', 'unreachable', 'timeout'])
    .default('notOwned'),
  /** In the browser, whether the photo picker asks for files or returns the saved photos. */
  picker: z.enum(['computer', 'savedPhotos']).default('computer'),
  /** A BCP 47 tag. */
  language: z.string().default('en-US'),
  timeZone: z.string().default('America/Los_Angeles'),
  vendor: z.enum(['apple', 'google']).default('apple'),
  appState: z.enum(['foreground', 'background']).default('foreground'),
});

export type FakePhoneState = z.infer<typeof fakePhoneSchema>;

/** The state that the fakes read. The control panel and tests change it with `setState`. */
export type FakePhone = StoreApi<FakePhoneState>;

export function createFakePhone(initialState: Partial<FakePhoneState> = {}): FakePhone {
  return createStore(() => fakePhoneSchema.parse(initialState));
}
