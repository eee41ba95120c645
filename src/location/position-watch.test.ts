import { createFix } from '@test/create-fix';
import { createLocationFixture, startLocationFixture } from '@test/create-location-fixture';

describe('position watch', () => {
  it('leaves no watch and no timer after stop', async () => {
    const { service, getActiveWatchCount } = await startLocationFixture();

    service.stop();

    expect(getActiveWatchCount()).toBe(0);
    expect(jest.getTimerCount()).toBe(0);
  });

  it('stops in the background', async () => {
    const { phone, getActiveWatchCount } = await startLocationFixture();

    phone.setState({ appState: 'background' });

    expect(getActiveWatchCount()).toBe(0);
  });

  it('starts on return to the foreground', async () => {
    const { phone, getActiveWatchCount } = await startLocationFixture({ appState: 'background' });

    phone.setState({ appState: 'foreground' });

    expect(getActiveWatchCount()).toBe(1);
  });

  it('does not restart while fixes arrive', async () => {
    const { watches } = await startLocationFixture();

    await jest.advanceTimersByTimeAsync(130_000);

    expect(watches).toHaveLength(1);
  });

  it('replaces the watch after an error', async () => {
    const { watches, getActiveWatchCount } = await startLocationFixture({ position: null });

    watches[0]?.onError(new Error('Location unavailable'));
    await jest.advanceTimersByTimeAsync(2000);

    expect(watches).toHaveLength(2);
    expect(getActiveWatchCount()).toBe(1);
  });

  it('keeps a fix for 20 minutes on a phone that delivers one fix per watch', async () => {
    const { position, service, startService } = await createLocationFixture();
    position.watchPosition = (onFix) => {
      const timer = setTimeout(() => onFix(createFix()), 0);
      return () => clearTimeout(timer);
    };
    await startService();
    const statuses = new Set([service.liveLocation.getState().status]);
    service.liveLocation.subscribe(({ status }) => statuses.add(status));

    jest.advanceTimersByTime(20 * 60_000);

    expect([...statuses]).toEqual(['fix']);
    expect(service.captureLocation().location.status).toBe('fix');
  });

  it('does not restart for the old cached fix that starts a watch', async () => {
    const { watches, deliverFix } = await startLocationFixture({ position: null });

    await deliverFix({ measuredAtMs: Date.now() - 45_000 });
    await jest.advanceTimersByTimeAsync(60_000);

    expect(watches).toHaveLength(1);
  });

  it('gets a fix on a phone whose clock is 5 minutes fast', async () => {
    const { deliverFix, getStatus } = await startLocationFixture({ position: null });

    await deliverFix({ measuredAtMs: Date.now() - 300_000 });
    await jest.advanceTimersByTimeAsync(1000);
    await deliverFix({ measuredAtMs: Date.now() - 300_000 });

    expect(getStatus().status).toBe('fix');
  });
});
