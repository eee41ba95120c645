import { updateSettings } from '@/store/settings';
import { createFix, getCoordinatesAt, ORIGIN } from '@test/create-fix';
import {
  AREA_ADDRESS,
  createLocationFixture,
  OTHER_STREET_ADDRESS,
  startLocationFixture,
  STREET_ADDRESS,
} from '@test/create-location-fixture';

const ENABLED = { isStreetAddressEnabled: true };

describe('street address', () => {
  it.each([
    [STREET_ADDRESS, 30],
    [`Near ${STREET_ADDRESS}`, 31],
  ])('is "%s" at an accuracy of %d m', async (address, accuracyM) => {
    const { service } = await startLocationFixture({ ...ENABLED, accuracyM });

    expect(service.captureLocation()).toMatchObject({ location: { address }, lateLocation: null });
  });

  it.each([
    [STREET_ADDRESS, 29],
    [AREA_ADDRESS, 31],
  ])('is "%s" offline, %d m from the lookup', async (address, distanceM) => {
    const { phone, streetGeocoder, getLiveLocation } = await startLocationFixture(ENABLED);
    streetGeocoder.failure = 'error';

    phone.setState({ position: getCoordinatesAt(distanceM) });
    await jest.advanceTimersByTimeAsync(5000);

    expect(getLiveLocation()).toMatchObject({ address });
  });

  it('changes at the next lot', async () => {
    const { phone, getLiveLocation } = await startLocationFixture(ENABLED);

    phone.setState({ position: getCoordinatesAt(20) });
    await jest.advanceTimersByTimeAsync(3000);

    expect(getLiveLocation()).toMatchObject({ address: OTHER_STREET_ADDRESS });
  });

  it('is not attached to a phone that moved during the request', async () => {
    const { phone, streetGeocoder, startService, getLiveLocation } =
      await createLocationFixture(ENABLED);
    streetGeocoder.latencyMs = 2000;
    await startService();

    phone.setState({ position: getCoordinatesAt(50) });
    await jest.advanceTimersByTimeAsync(2500);

    expect(getLiveLocation()).toMatchObject({ address: AREA_ADDRESS });
  });

  it('is used if it arrives after the timeout', async () => {
    const { streetGeocoder, startService, getLiveLocation } = await createLocationFixture(ENABLED);
    streetGeocoder.latencyMs = 4500;
    await startService();

    await jest.advanceTimersByTimeAsync(5000);

    expect(getLiveLocation()).toMatchObject({ address: STREET_ADDRESS });
  });

  it('is not read from the cache once the option is off', async () => {
    const { store, getLiveLocation } = await startLocationFixture(ENABLED);

    updateSettings(store, { isStreetAddressEnabled: false });

    expect(getLiveLocation()).toMatchObject({ address: AREA_ADDRESS });
  });

  it('is looked up again in a new language', async () => {
    const { service, streetGeocoder, getLiveLocation } = await startLocationFixture(ENABLED);
    const address = '1100 NW 10th Ave, ポートランド, OR';
    streetGeocoder.setAddress(ORIGIN, address);

    service.start('ja');
    await jest.advanceTimersByTimeAsync(3000);

    expect(getLiveLocation()).toMatchObject({ address });
  });
});

describe('OS geocoder', () => {
  it('is never called with the option off', async () => {
    const { streetGeocoder } = await startLocationFixture();

    await jest.advanceTimersByTimeAsync(10_000);

    expect(streetGeocoder.requests).toEqual([]);
  });

  it.each([
    [10, 5],
    [25, 40],
  ])('is not called again %d m away at an accuracy of %d m', async (distanceM, accuracyM) => {
    const { phone, streetGeocoder } = await startLocationFixture({ ...ENABLED, accuracyM });

    phone.setState({ position: getCoordinatesAt(distanceM) });
    await jest.advanceTimersByTimeAsync(20_000);

    expect(streetGeocoder.requests).toHaveLength(1);
  });

  it('is not called again where it found no address', async () => {
    const { streetGeocoder, startService } = await createLocationFixture(ENABLED);
    const reverse = jest.spyOn(streetGeocoder, 'reverse');
    reverse.mockResolvedValue({ status: 'ZERO_RESULTS', address: null });
    await startService();

    await jest.advanceTimersByTimeAsync(20_000);

    expect(reverse).toHaveBeenCalledTimes(1);
  });

  it('is not called for each fix of a moving phone', async () => {
    const { phone, streetGeocoder } = await startLocationFixture(ENABLED);

    phone.setState({ position: getCoordinatesAt(50) });
    await jest.advanceTimersByTimeAsync(2000);

    expect(streetGeocoder.requests).toHaveLength(1);
  });

  it('is not called at the speed of a vehicle', async () => {
    const { streetGeocoder, deliverFix } = await startLocationFixture({
      ...ENABLED,
      position: null,
    });

    await deliverFix({ speedMps: 14 });

    expect(streetGeocoder.requests).toEqual([]);
  });

  it('is not called while a timed-out request is pending', async () => {
    const { phone, streetGeocoder, startService } = await createLocationFixture(ENABLED);
    streetGeocoder.failure = 'timeout';
    await startService();

    phone.setState({ position: getCoordinatesAt(200) });
    await jest.advanceTimersByTimeAsync(30_000);

    expect(streetGeocoder.requests).toHaveLength(1);
  });

  it.each(['error', 'OVER_QUERY_LIMIT'] as const)(
    'is retried with backoff after %s',
    async (failure) => {
      const { streetGeocoder, startService } = await createLocationFixture(ENABLED);
      streetGeocoder.failure = failure;
      await startService();

      await jest.advanceTimersByTimeAsync(60_000);

      // At 0, 5, 15 and 35 s.
      expect(streetGeocoder.requests).toHaveLength(4);
    },
  );

  it('is retried with the initial backoff after a success', async () => {
    const { phone, streetGeocoder, startService } = await createLocationFixture(ENABLED);
    streetGeocoder.failure = 'error';
    await startService();
    streetGeocoder.failure = null;
    await jest.advanceTimersByTimeAsync(10_000);

    streetGeocoder.failure = 'error';
    phone.setState({ position: getCoordinatesAt(200) });
    await jest.advanceTimersByTimeAsync(7000);

    // At 0, 5, 11 and 16 s.
    expect(streetGeocoder.requests).toHaveLength(4);
  });

  it('is not called in the background', async () => {
    const { service, streetGeocoder } = await createLocationFixture({
      ...ENABLED,
      appState: 'background',
    });

    await service.resolveAddress(createFix(), 'en');

    expect(streetGeocoder.requests).toEqual([]);
  });

  it('is not called during the exposure', async () => {
    const { service, streetGeocoder, deliverFix } = await startLocationFixture({
      ...ENABLED,
      position: null,
    });

    service.captureLocation();
    await deliverFix();

    expect(streetGeocoder.requests).toEqual([]);
  });

  it('is called only after a save has finished', async () => {
    const { save, streetGeocoder, deliverFix } = await startLocationFixture({
      ...ENABLED,
      position: null,
    });
    save.isInProgress = true;
    await deliverFix();
    await jest.advanceTimersByTimeAsync(10_000);
    expect(streetGeocoder.requests).toHaveLength(0);

    save.isInProgress = false;
    await jest.advanceTimersByTimeAsync(1000);

    expect(streetGeocoder.requests).toHaveLength(1);
  });
});
