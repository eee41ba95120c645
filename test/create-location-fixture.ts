import type { LocationFix } from '@/core/location';
import { createLocationService, type LocationService } from '@/location/location-service';
import { getLocationStatus } from '@/location/location-status';
import type { PositionSource } from '@/services/position-source';
import { updateSettings } from '@/store/settings';
import { createAppStateFake } from '@dev/app-state-fake';
import { createClockFake } from '@dev/clock-fake';
import { createFakePhone, type FakePhoneState } from '@dev/fake-phone';
import { createPermissionsFake } from '@dev/permissions-fake';
import { createPositionFake } from '@dev/position-fake';

import { createFix, ORIGIN } from './create-fix';
import { createTestStore } from './create-test-store';
import { createGeocoderFake } from './geocoder-fake';

/** The gazetteer's answer everywhere. */
export const AREA_ADDRESS = 'Portland, Oregon';
/** The street geocoder's answer at `ORIGIN`. */
export const STREET_ADDRESS = '1100 NW 10th Ave, Portland, OR';
/** The street geocoder's answer elsewhere. */
export const OTHER_STREET_ADDRESS = '1200 NW 10th Ave, Portland, OR';

const openServices: LocationService[] = [];

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
});

afterEach(() => {
  for (const service of openServices.splice(0)) service.close();
  jest.useRealTimers();
});

/** Creates a location service on the fakes. Importing this module turns on Jest's fake timers. */
export async function createLocationFixture({
  isStreetAddressEnabled = false,
  ...phoneState
}: Partial<FakePhoneState> & { isStreetAddressEnabled?: boolean } = {}) {
  const { phone, databases, store } = await createTestStore(createFakePhone(phoneState));
  updateSettings(store, { isStreetAddressEnabled });
  await store.flush();
  const clock = createClockFake(phone);
  const positionFake = createPositionFake(phone, clock);
  const watches: { onFix: (fix: LocationFix) => void; onError: (error: unknown) => void }[] = [];
  const position: PositionSource = {
    watchPosition: (onFix, onError) => {
      watches.push({ onFix, onError });
      return positionFake.watchPosition(onFix, onError);
    },
  };
  const services = {
    appState: createAppStateFake(phone),
    clock,
    databases,
    gazetteer: createGeocoderFake(AREA_ADDRESS),
    permissions: createPermissionsFake(phone),
    position,
    streetGeocoder: createGeocoderFake(OTHER_STREET_ADDRESS),
  };
  services.streetGeocoder.setAddress(ORIGIN, STREET_ADDRESS);
  const save = { isInProgress: false };

  /** Creates another service on the same databases, as the next launch does. */
  function createService() {
    const service = createLocationService({
      services,
      store,
      isSaveInProgress: () => save.isInProgress,
    });
    openServices.push(service);
    return service;
  }

  const service = createService();
  return {
    ...services,
    phone,
    store,
    save,
    service,
    watches,
    createService,
    getActiveWatchCount: positionFake.getActiveWatchCount,
    getStatus: () => getLocationStatus(service.trackerState.getState()),
    getLiveLocation: () => service.liveLocation.getState(),
    startService: async () => {
      service.start('en');
      await jest.advanceTimersByTimeAsync(0);
    },
    /** For a fake phone with `position: null`, which delivers no fixes of its own. */
    deliverFix: async (overrides: Partial<LocationFix> = {}) => {
      watches.at(-1)?.onFix(createFix(overrides));
      await jest.advanceTimersByTimeAsync(0);
    },
  };
}

export async function startLocationFixture(options?: Parameters<typeof createLocationFixture>[0]) {
  const fixture = await createLocationFixture(options);
  await fixture.startService();
  return fixture;
}
