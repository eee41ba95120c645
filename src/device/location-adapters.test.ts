import { Camera } from 'expo-camera';
import * as expoLocation from 'expo-location';

import { setPlatform } from '@test/set-platform';

import { permissions } from './permissions';
import { positionSource } from './position-source';
import { streetGeocoder } from './street-geocoder';

jest.mock('expo-location');

const location = jest.mocked(expoLocation);

beforeEach(() => jest.clearAllMocks());
afterEach(() => jest.restoreAllMocks());

describe('permissions', () => {
  beforeEach(() => location.hasServicesEnabledAsync.mockResolvedValue(true));

  it.each([
    [{ granted: true, canAskAgain: true }, 'granted'],
    [{ granted: false, canAskAgain: true }, 'undetermined'],
    [{ granted: false, canAskAgain: false }, 'denied'],
  ])('maps the camera response %j to %s', async (response, expected) => {
    jest.spyOn(Camera, 'requestCameraPermissionsAsync').mockResolvedValue(response as never);
    expect(await permissions.requestCameraPermission()).toBe(expected);
  });

  it.each([
    [{ granted: true, ios: { accuracy: 'full' } }, 'granted'],
    [{ granted: true, ios: { accuracy: 'reduced' } }, 'approximate'],
    [{ granted: true, android: { accuracy: 'coarse' } }, 'approximate'],
    [{ granted: false, canAskAgain: false, ios: { accuracy: 'reduced' } }, 'denied'],
  ])('maps the location response %j to %s', async (response, expected) => {
    location.getForegroundPermissionsAsync.mockResolvedValue(response as never);
    expect(await permissions.getLocationAccess()).toBe(expected);
  });

  it('reports disabled location services after a granted request', async () => {
    location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true } as never);
    location.hasServicesEnabledAsync.mockResolvedValue(false);
    expect(await permissions.requestLocationAccess()).toBe('servicesOff');
  });
});

describe('positionSource', () => {
  const COORDS = {
    latitude: 35.68,
    longitude: 139.76,
    accuracy: 8,
    altitude: 40,
    altitudeAccuracy: 3,
    speed: 1.5,
    heading: 0,
  };
  const removeWatch = jest.fn();
  const onFix = jest.fn();
  const onError = jest.fn();

  function emitLocation(coords: Partial<expoLocation.LocationObjectCoords> = {}) {
    location.watchPositionAsync.mock.lastCall?.[1]({
      coords: { ...COORDS, ...coords },
      timestamp: 1000.7,
    });
  }

  function flushPromises() {
    return new Promise((resolve) => setTimeout(resolve, 0));
  }

  beforeEach(() => location.watchPositionAsync.mockResolvedValue({ remove: removeWatch }));

  it('requests updates without a distance filter or a settings dialog', () => {
    positionSource.watchPosition(onFix, onError);
    expect(location.watchPositionAsync.mock.lastCall?.[0]).toEqual({
      accuracy: expoLocation.Accuracy.Highest,
      distanceInterval: 0,
      timeInterval: 1000,
      mayShowUserSettingsDialog: false,
    });
  });

  it('converts a location to a fix', () => {
    positionSource.watchPosition(onFix, onError);
    emitLocation();
    expect(onFix).toHaveBeenCalledWith({
      lat: 35.68,
      lon: 139.76,
      accuracyM: 8,
      altitudeM: 40,
      speedMps: 1.5,
      measuredAtMs: 1000,
    });
  });

  it.each([
    ['iOS', { altitude: 0, altitudeAccuracy: -1, speed: -1 }, { altitudeM: null, speedMps: null }],
    [
      'Android',
      { altitude: 0, altitudeAccuracy: 0, accuracy: 0 },
      { altitudeM: null, accuracyM: null },
    ],
  ])('converts the unmeasured values of %s to null', (_os, coords, expected) => {
    positionSource.watchPosition(onFix, onError);
    emitLocation(coords);
    expect(onFix.mock.calls).toMatchObject([[expected]]);
  });

  it("drops Android's altitude, which is not relative to sea level", () => {
    setPlatform('android');
    positionSource.watchPosition(onFix, onError);
    emitLocation();
    expect(onFix.mock.calls).toMatchObject([[{ altitudeM: null }]]);
  });

  it('drops a location that iOS marks as invalid', () => {
    positionSource.watchPosition(onFix, onError);
    emitLocation({ accuracy: -1 });
    expect(onFix).not.toHaveBeenCalled();
  });

  it('removes a watch that is stopped before it has started', async () => {
    positionSource.watchPosition(onFix, onError)();
    await flushPromises();
    expect(removeWatch).toHaveBeenCalled();
  });

  it('reports a watch that fails to start', async () => {
    const error = new Error('Not authorized');
    location.watchPositionAsync.mockRejectedValue(error);
    positionSource.watchPosition(onFix, onError);
    await flushPromises();
    expect(onError).toHaveBeenCalledWith(error);
  });

  it('delivers no fix after an error', () => {
    positionSource.watchPosition(onFix, onError);
    location.watchPositionAsync.mock.lastCall?.[2]?.('Denied');
    emitLocation();
    expect(onError).toHaveBeenCalledWith('Denied');
    expect(onFix).not.toHaveBeenCalled();
  });
});

describe('streetGeocoder', () => {
  it('formats an iOS result, which has no formattedAddress', async () => {
    const parts = { isoCountryCode: 'US', streetNumber: '1', street: 'Main St', city: 'Austin' };
    location.reverseGeocodeAsync.mockResolvedValue([parts as never]);
    expect(await streetGeocoder.reverse(30.2, -97.7, 'en')).toEqual({
      status: 'OK',
      address: '1 Main St, Austin',
    });
    expect(location.reverseGeocodeAsync).toHaveBeenCalledWith({ latitude: 30.2, longitude: -97.7 });
  });

  it.each([[[]], [[{ isoCountryCode: 'US' }]]])('reports ZERO_RESULTS for %j', async (results) => {
    location.reverseGeocodeAsync.mockResolvedValue(results as never);
    expect(await streetGeocoder.reverse(30, -40, 'en')).toEqual({
      status: 'ZERO_RESULTS',
      address: null,
    });
  });
});
