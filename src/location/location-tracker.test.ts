import { createLocationFixture, startLocationFixture } from '@test/create-location-fixture';

describe('location status', () => {
  it('is fix with the accuracy in whole meters', async () => {
    const { getStatus } = await startLocationFixture({ accuracyM: 7.2 });

    expect(getStatus()).toEqual({ status: 'fix', accuracyM: 8 });
  });

  it.each([
    ['searching', 14_000],
    ['none', 15_000],
  ])('is %s after %d ms of inaccurate fixes', async (status, elapsedMs) => {
    const { getStatus } = await startLocationFixture({ accuracyM: 101 });

    await jest.advanceTimersByTimeAsync(elapsedMs);

    expect(getStatus()).toEqual({ status });
  });

  it.each([
    ['fix', 60_000, 0],
    ['searching', 60_001, 0],
    ['fix', 12_500, 8],
    ['searching', 12_501, 8],
  ])('is %s %d ms after the last fix at %d m/s', async (status, elapsedMs, speedMps) => {
    const { deliverFix, getStatus } = await startLocationFixture({ position: null });
    await deliverFix({ speedMps });

    await jest.advanceTimersByTimeAsync(elapsedMs);

    expect(getStatus().status).toBe(status);
  });

  it.each([
    ['fix', 10_000],
    ['searching', 61_000],
  ])('is %s at a start %d ms after stop', async (status, elapsedMs) => {
    const { service, getStatus } = await startLocationFixture();
    service.stop();
    await jest.advanceTimersByTimeAsync(elapsedMs);

    service.start('en');

    expect(getStatus().status).toBe(status);
  });
});

describe('location access', () => {
  it.each(['undetermined', 'denied', 'approximate', 'servicesOff'] as const)(
    'reports %s without a watch',
    async (locationAccess) => {
      const { getStatus, watches } = await startLocationFixture({ locationAccess });

      expect(getStatus()).toEqual({ status: locationAccess });
      expect(watches).toHaveLength(0);
    },
  );

  it.each([
    ['fix', 'granted'],
    ['denied', 'denied'],
  ] as const)('reports %s after a request is %s', async (status, promptAnswer) => {
    const { service, getStatus } = await startLocationFixture({
      locationAccess: 'undetermined',
      promptAnswer,
    });

    await service.requestAccess();
    await jest.advanceTimersByTimeAsync(0);

    expect(getStatus().status).toBe(status);
  });

  it.each([
    ['denied', 'granted', 'fix'],
    ['granted', 'denied', 'denied'],
  ] as const)(
    'applies a change from %s to %s in Settings',
    async (oldAccess, newAccess, status) => {
      const { phone, getLiveLocation } = await startLocationFixture({ locationAccess: oldAccess });

      phone.setState({ appState: 'background', locationAccess: newAccess });
      phone.setState({ appState: 'foreground' });
      await jest.advanceTimersByTimeAsync(0);

      expect(getLiveLocation().status).toBe(status);
    },
  );

  it('detects location services that are turned on in the foreground', async () => {
    const { phone, getStatus } = await startLocationFixture({ locationAccess: 'servicesOff' });

    phone.setState({ locationAccess: 'granted' });
    await jest.advanceTimersByTimeAsync(6000);

    expect(getStatus().status).toBe('fix');
  });

  it('reads again after a failed read', async () => {
    const { permissions, startService, getStatus } = await createLocationFixture();
    jest.spyOn(permissions, 'getLocationAccess').mockRejectedValueOnce(new Error('No activity'));

    await startService();
    await jest.advanceTimersByTimeAsync(6000);

    expect(getStatus().status).toBe('fix');
  });
});
