import type { GeoPosition } from '@/core/location';
import { getCoordinatesAt } from '@test/create-fix';
import {
  AREA_ADDRESS,
  createLocationFixture,
  OTHER_STREET_ADDRESS,
  STREET_ADDRESS,
} from '@test/create-location-fixture';

import type { LocationService } from './location-service';

const ENABLED = { isStreetAddressEnabled: true };

function createPosition(distanceM = 0): GeoPosition {
  return { ...getCoordinatesAt(distanceM), accuracyM: null, altitudeM: null, measuredAtMs: null };
}

/** Resolves 100 positions that are `spacingM` apart. */
async function resolveBatch(service: LocationService, spacingM: number) {
  const results = Array.from({ length: 100 }, (_value, index) =>
    service.resolveAddress(createPosition(index * spacingM), 'en'),
  );
  await jest.runAllTimersAsync();
  return Promise.all(results);
}

describe('resolveAddress', () => {
  it.each([
    [STREET_ADDRESS, true],
    [AREA_ADDRESS, false],
  ])('returns "%s" if isStreetAddressEnabled is %s', async (address, isStreetAddressEnabled) => {
    const { service } = await createLocationFixture({ isStreetAddressEnabled });
    const position = createPosition();

    expect(await service.resolveAddress(position, 'en')).toEqual({
      status: 'fix',
      position,
      address,
    });
  });

  it('uses the gazetteer for a position less accurate than 100 m', async () => {
    const { service } = await createLocationFixture(ENABLED);

    const result = await service.resolveAddress({ ...createPosition(), accuracyM: 1400 }, 'en');

    expect(result).toMatchObject({ address: AREA_ADDRESS });
  });

  it('uses the gazetteer after a timeout of 3 s', async () => {
    const { service, streetGeocoder } = await createLocationFixture(ENABLED);
    streetGeocoder.failure = 'timeout';
    const startMs = Date.now();

    const result = service.resolveAddress(createPosition(), 'en');
    await jest.runAllTimersAsync();

    expect(await result).toMatchObject({ address: AREA_ADDRESS });
    expect(Date.now() - startMs).toBe(3000);
  });

  it('returns geocodeFailed if both geocoders fail', async () => {
    const { service, streetGeocoder, gazetteer } = await createLocationFixture(ENABLED);
    streetGeocoder.failure = 'error';
    gazetteer.failure = 'error';
    const position = createPosition();

    expect(await service.resolveAddress(position, 'en')).toEqual({
      status: 'geocodeFailed',
      position,
    });
  });

  it('waits for a pending request of the live location', async () => {
    const { service, streetGeocoder, startService } = await createLocationFixture(ENABLED);
    streetGeocoder.latencyMs = 1000;
    await startService();

    const result = service.resolveAddress(createPosition(500), 'en');
    await jest.advanceTimersByTimeAsync(999);
    expect(streetGeocoder.requests).toHaveLength(1);
    await jest.advanceTimersByTimeAsync(1001);

    expect(await result).toMatchObject({ address: OTHER_STREET_ADDRESS });
  });
});

describe('resolveAddress for 100 photos', () => {
  it('sends one request for one site', async () => {
    const { service, streetGeocoder } = await createLocationFixture(ENABLED);

    const results = await resolveBatch(service, 0.1);

    expect(streetGeocoder.requests).toHaveLength(1);
    expect(results.at(-1)).toMatchObject({ address: STREET_ADDRESS });
  });

  it('uses the gazetteer beyond 40 requests a minute', async () => {
    const { service, streetGeocoder } = await createLocationFixture(ENABLED);

    const results = await resolveBatch(service, 100);

    expect(streetGeocoder.requests).toHaveLength(40);
    expect(results.at(-1)).toMatchObject({ address: AREA_ADDRESS });
  });

  it('stops calling a slow OS geocoder after 10 s', async () => {
    const { service, streetGeocoder } = await createLocationFixture(ENABLED);
    streetGeocoder.latencyMs = 2500;

    await resolveBatch(service, 100);

    expect(streetGeocoder.requests).toHaveLength(4);
  });

  it('calls a slow OS geocoder again for the next batch', async () => {
    const { service, streetGeocoder } = await createLocationFixture(ENABLED);
    streetGeocoder.latencyMs = 2500;
    await resolveBatch(service, 100);
    await jest.advanceTimersByTimeAsync(5000);

    await resolveBatch(service, 100);

    expect(streetGeocoder.requests).toHaveLength(8);
  });
});
