import { createFix, getCoordinatesAt, ORIGIN } from '@test/create-fix';
import {
  AREA_ADDRESS,
  createLocationFixture,
  startLocationFixture,
  STREET_ADDRESS,
} from '@test/create-location-fixture';

describe('lateLocation', () => {
  it('is noFix at 1.5 s if no fix arrives', async () => {
    const { service } = await startLocationFixture({ position: null });
    const pressedAtMs = Date.now();

    const { lateLocation } = service.captureLocation();
    const outcome = lateLocation?.then(({ status }) => [status, Date.now() - pressedAtMs]);
    await jest.advanceTimersByTimeAsync(5000);

    expect(await outcome).toEqual(['noFix', 1500]);
  });

  it('leaves a fix after the timeout for the next photo', async () => {
    const { service, deliverFix } = await startLocationFixture({ position: null });
    service.captureLocation();
    await jest.advanceTimersByTimeAsync(2000);

    await deliverFix();

    expect(service.captureLocation().location.status).toBe('fix');
  });

  it('has a fix that arrives after Capture has stopped the watch', async () => {
    const { service, phone } = await startLocationFixture({ position: null });

    const { lateLocation } = service.captureLocation();
    service.stop();
    phone.setState({ position: ORIGIN });
    await jest.advanceTimersByTimeAsync(1500);

    expect(await lateLocation).toMatchObject({ position: ORIGIN, address: AREA_ADDRESS });
  });

  it('releases the watch when it settles', async () => {
    const { service, getActiveWatchCount } = await startLocationFixture({ position: null });

    service.captureLocation();
    service.stop();
    await jest.advanceTimersByTimeAsync(1500);

    expect(getActiveWatchCount()).toBe(0);
  });

  it('has a fix if the press precedes the first read of the access', async () => {
    const { service } = await createLocationFixture();
    service.start('en');

    const { lateLocation } = service.captureLocation();
    await jest.advanceTimersByTimeAsync(1500);

    expect(await lateLocation).toMatchObject({ status: 'fix' });
  });

  it('ignores an inaccurate fix', async () => {
    const { service } = await startLocationFixture({ accuracyM: 101 });

    const { lateLocation } = service.captureLocation();
    await jest.advanceTimersByTimeAsync(1500);

    expect(await lateLocation).toEqual({ status: 'noFix' });
  });

  it('never has a fix measured 10 minutes after the shutter', async () => {
    const { service, deliverFix } = await startLocationFixture({ position: null });

    const { lateLocation } = service.captureLocation();
    jest.setSystemTime(Date.now() + 600_000);
    await deliverFix();

    expect(await lateLocation).toEqual({ status: 'noFix' });
  });

  it('gives each of two presses its own deadline', async () => {
    const { service, deliverFix } = await startLocationFixture({ position: null });
    const firstPress = service.captureLocation();
    await jest.advanceTimersByTimeAsync(1000);
    const secondPress = service.captureLocation();
    await jest.advanceTimersByTimeAsync(1000);

    await deliverFix();

    expect(await firstPress.lateLocation).toEqual({ status: 'noFix' });
    expect(await secondPress.lateLocation).toMatchObject({ status: 'fix' });
  });

  it('takes the street address of a late fix from the cache', async () => {
    const { service, deliverFix } = await startLocationFixture({
      position: null,
      isStreetAddressEnabled: true,
    });
    await service.resolveAddress(createFix(), 'en');

    const { lateLocation } = service.captureLocation();
    await deliverFix();

    expect(await lateLocation).toMatchObject({ address: STREET_ADDRESS });
  });

  it.each([
    ['fix', 1200],
    ['geocodeFailed', 2000],
  ])(
    'is %s at the position of the press if the gazetteer takes %d ms',
    async (status, latencyMs) => {
      const { service, phone, gazetteer, startService } = await createLocationFixture();
      gazetteer.latencyMs = latencyMs;
      await startService();

      const { lateLocation } = service.captureLocation();
      phone.setState({ position: getCoordinatesAt(20) });
      await jest.advanceTimersByTimeAsync(1500);

      expect(await lateLocation).toMatchObject({ status, position: ORIGIN });
    },
  );
});

describe('lateLocation of a press before a restarted watch has a fix', () => {
  async function restartWatchAfter(stoppedDurationMs: number) {
    const fixture = await startLocationFixture({ position: null });
    await fixture.deliverFix();
    fixture.service.stop();
    await jest.advanceTimersByTimeAsync(stoppedDurationMs);
    await fixture.startService();
    return fixture;
  }

  it('has the position to which the phone moved while the watch was stopped', async () => {
    const { service, deliverFix } = await restartWatchAfter(45_000);

    const { lateLocation } = service.captureLocation();
    await deliverFix(getCoordinatesAt(200));

    expect(await lateLocation).toMatchObject({ position: getCoordinatesAt(200) });
  });

  it('does not settle on a second delivery of the earlier fix', async () => {
    const { service, deliverFix } = await restartWatchAfter(45_000);

    const { lateLocation } = service.captureLocation();
    await deliverFix({ measuredAtMs: Date.now() - 45_000 });
    await deliverFix(getCoordinatesAt(200));

    expect(await lateLocation).toMatchObject({ position: getCoordinatesAt(200) });
  });

  it('has the earlier fix if no newer one arrives', async () => {
    const { service } = await restartWatchAfter(45_000);

    const { lateLocation } = service.captureLocation();
    await jest.advanceTimersByTimeAsync(1500);

    expect(await lateLocation).toMatchObject({ position: ORIGIN, address: AREA_ADDRESS });
  });

  it('is noFix if an inaccurate fix shows that the phone has moved', async () => {
    const { service, deliverFix } = await restartWatchAfter(45_000);

    const { lateLocation } = service.captureLocation();
    await deliverFix({ ...getCoordinatesAt(600), accuracyM: 150 });
    await jest.advanceTimersByTimeAsync(1500);

    expect(await lateLocation).toEqual({ status: 'noFix' });
  });

  it('is null if the watch was stopped for only 10 s', async () => {
    const { service } = await restartWatchAfter(10_000);

    expect(service.captureLocation().lateLocation).toBeNull();
  });
});
