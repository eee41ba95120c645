import { openPersistedStore } from '@/store/persisted-store';
import { getCoordinatesAt } from '@test/create-fix';
import {
  createLocationFixture,
  startLocationFixture,
  STREET_ADDRESS,
} from '@test/create-location-fixture';

import type { AddressQuery } from '../address-policy';
import { createAddressCache } from './address-cache';

const DAY_MS = 86_400_000;

function createQuery(distanceM = 0): AddressQuery {
  return { ...getCoordinatesAt(distanceM), language: 'en' };
}

async function createCacheFixture() {
  const { databases, clock } = await createLocationFixture();
  const cache = createAddressCache({ databases, clock });

  async function openCacheStore() {
    await jest.advanceTimersByTimeAsync(0);
    return openPersistedStore(databases, 'geocode-cache');
  }

  return { cache, openCacheStore };
}

describe('createAddressCache', () => {
  it('keys a row by the coordinates at 4 decimals and the language', async () => {
    const { cache, openCacheStore } = await createCacheFixture();
    await cache.load();

    cache.addAddress(createQuery(), STREET_ADDRESS);

    expect((await openCacheStore()).data.getRowIds('addresses')).toEqual(['45.5301,-122.6814,en']);
  });

  it('returns the nearest entry', async () => {
    const { cache } = await createCacheFixture();
    cache.addAddress(createQuery(0), '1 Oak St');
    cache.addAddress(createQuery(20), '3 Oak St');
    cache.addAddress(createQuery(40), '5 Oak St');

    expect(cache.findAddress(createQuery(22), 30)).toBe('3 Oak St');
  });

  it.each([
    [STREET_ADDRESS, 30 * DAY_MS],
    [null, 30 * DAY_MS + 1],
  ])('returns %s after %d ms', async (expected, ageMs) => {
    const { cache } = await createCacheFixture();
    cache.addAddress(createQuery(), STREET_ADDRESS);

    jest.setSystemTime(Date.now() + ageMs);

    expect(cache.findAddress(createQuery(), 30)).toBe(expected);
  });

  it('evicts only the oldest of 501 entries', async () => {
    const { cache } = await createCacheFixture();

    for (let index = 0; index < 501; index += 1) {
      cache.addAddress(createQuery(index * 100), `${index} Oak St`);
    }

    expect(cache.findAddress(createQuery(0), 30)).toBeNull();
    expect(cache.findAddress(createQuery(100), 30)).toBe('1 Oak St');
  });

  it.each([
    ['an expired', { ...createQuery(), address: STREET_ADDRESS, fetchedAtMs: 0 }],
    ['an invalid', { address: 7 }],
  ])('deletes %s row at load', async (_name, row) => {
    const { cache, openCacheStore } = await createCacheFixture();
    const store = await openCacheStore();
    store.data.setRow('addresses', 'key', row);
    await store.flush();

    await cache.load();

    expect((await openCacheStore()).data.getTables()).toEqual({});
  });
});

describe('address cache of the location service', () => {
  it('answers after a relaunch without the OS geocoder', async () => {
    const { service, streetGeocoder, createService } = await startLocationFixture({
      isStreetAddressEnabled: true,
    });
    service.close();

    const nextService = createService();
    nextService.start('en');
    await jest.advanceTimersByTimeAsync(0);

    expect(nextService.captureLocation().location).toMatchObject({ address: STREET_ADDRESS });
    expect(streetGeocoder.requests).toHaveLength(1);
  });

  it('does not block lookups if it is unreadable', async () => {
    const { phone, startService, getLiveLocation } = await createLocationFixture({
      isStreetAddressEnabled: true,
    });
    phone.setState({ database: 'unreadable' });

    await startService();

    expect(getLiveLocation()).toMatchObject({ address: STREET_ADDRESS });
  });

  it('does not block lookups if it never opens', async () => {
    const { databases, startService, getLiveLocation } = await createLocationFixture({
      isStreetAddressEnabled: true,
    });
    databases.executeSql = () => new Promise(() => undefined);

    await startService();
    await jest.advanceTimersByTimeAsync(500);

    expect(getLiveLocation()).toMatchObject({ address: STREET_ADDRESS });
  });
});
