import { getCoordinatesAt, ORIGIN } from '@test/create-fix';
import {
  AREA_ADDRESS,
  createLocationFixture,
  startLocationFixture,
} from '@test/create-location-fixture';

describe('captureLocation', () => {
  it('returns the fix and its address without a wait', async () => {
    const { service } = await startLocationFixture();
    await jest.advanceTimersByTimeAsync(3000);

    const position = { ...ORIGIN, accuracyM: 5, altitudeM: 12, measuredAtMs: Date.now() };
    expect(service.captureLocation()).toEqual({
      location: { status: 'fix', position, address: AREA_ADDRESS },
      lateLocation: null,
    });
  });

  it('returns the location that the overlay shows', async () => {
    const { service, getLiveLocation } = await startLocationFixture({
      isStreetAddressEnabled: true,
    });
    const expected = getLiveLocation();

    expect(service.captureLocation().location).toEqual(expected);
  });

  it.each([
    ['denied', 'denied'],
    ['denied', 'undetermined'],
    ['noFix', 'approximate'],
    ['noFix', 'servicesOff'],
  ] as const)('returns %s without a wait if access is %s', async (status, locationAccess) => {
    const { service } = await startLocationFixture({ locationAccess });

    expect(service.captureLocation()).toEqual({ location: { status }, lateLocation: null });
  });

  it('rejects a fix that expired before its timer ran', async () => {
    const { service } = await startLocationFixture();

    jest.setSystemTime(Date.now() + 61_000);

    expect(service.captureLocation().location).toEqual({ status: 'noFix' });
  });

  it.each(['error', 'timeout', 'OVER_QUERY_LIMIT'] as const)(
    'returns geocodeFailed with the position after the gazetteer failure %s',
    async (failure) => {
      const { service, gazetteer, startService } = await createLocationFixture();
      gazetteer.failure = failure;
      await startService();
      await jest.advanceTimersByTimeAsync(3000);

      expect(service.captureLocation()).toMatchObject({
        location: { status: 'geocodeFailed', position: ORIGIN },
        lateLocation: null,
      });
    },
  );
});

describe('live location', () => {
  it('drops the address of a moved phone before the next one is known', async () => {
    const { phone, gazetteer, getLiveLocation } = await startLocationFixture();
    gazetteer.latencyMs = 2000;

    phone.setState({ position: getCoordinatesAt(500) });
    await jest.advanceTimersByTimeAsync(1000);

    expect(getLiveLocation().status).toBe('geocodeFailed');
  });

  it('recovers from a gazetteer failure without movement', async () => {
    const { gazetteer, startService, getLiveLocation } = await createLocationFixture();
    gazetteer.failure = 'error';
    await startService();

    gazetteer.failure = null;
    await jest.advanceTimersByTimeAsync(5000);

    expect(getLiveLocation()).toMatchObject({ address: AREA_ADDRESS });
  });

  it('calls the gazetteer once for a stationary phone', async () => {
    const { gazetteer } = await startLocationFixture();

    await jest.advanceTimersByTimeAsync(20_000);

    expect(gazetteer.requests).toHaveLength(1);
  });
});
