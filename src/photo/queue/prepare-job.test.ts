import { setImmediate as flushMicrotasks } from 'node:timers/promises';

import type { LocationResult } from '@/core/location';
import { FIX } from '@test/reliability/captures';
import { createQueueFixture, type QueueFixture } from '@test/reliability/queue-fixture';

import { MAX_LOCATION_WAIT_MS } from './prepare-job';

let app: QueueFixture;

beforeEach(async () => {
  app = await createQueueFixture();
});

afterEach(() => {
  jest.useRealTimers();
});

async function enqueueWithPendingLocation() {
  let resolveLocation!: (location: LocationResult) => void;
  const lateLocation = new Promise<LocationResult>((resolve) => (resolveLocation = resolve));
  const id = await app.enqueuePhoto({ lateLocation });
  await flushMicrotasks();
  return { id, resolveLocation };
}

it('writes a late fix into the photo', async () => {
  const { resolveLocation } = await enqueueWithPendingLocation();

  resolveLocation(FIX);
  await app.waitUntilIdle();

  expect(app.getLibraryTexts()).toEqual([expect.stringContaining('Portland, Oregon')]);
});

it('keeps shutter order while an earlier photo waits for a fix', async () => {
  const { resolveLocation } = await enqueueWithPendingLocation();
  await app.enqueuePhoto();
  await flushMicrotasks();

  resolveLocation({ status: 'noFix' });
  await app.waitUntilIdle();

  expect(app.getLibraryIndexes()).toEqual([0, 1]);
});

it('moves a photo out of the cache while an earlier job is still running', async () => {
  const { id, resolveLocation } = await enqueueWithPendingLocation();

  const secondId = await app.enqueuePhoto();
  await flushMicrotasks();

  expect(app.listFilePaths()).toEqual([`sources/${id}.jpg`, `sources/${secondId}.jpg`]);
  resolveLocation(FIX);
});

it('persists a late fix before the job runs', async () => {
  const { resolveLocation } = await enqueueWithPendingLocation();
  const id = await app.enqueuePhoto({ lateLocation: Promise.resolve(FIX) });
  await flushMicrotasks();

  await app.relaunch();

  expect(app.getJob(id)).toMatchObject({ status: 'saved', details: { location: FIX } });
  resolveLocation(FIX);
});

it('resumes without a position if termination came before the fix', async () => {
  const { id, resolveLocation } = await enqueueWithPendingLocation();

  app.terminate();
  resolveLocation(FIX);
  await app.relaunch();

  expect(app.getJob(id)).toMatchObject({
    status: 'saved',
    details: { location: { status: 'noFix' } },
  });
});

it('omits the position from the shutter press if the late result withdraws it', async () => {
  const lateLocation = Promise.resolve<LocationResult>({ status: 'noFix' });

  const id = await app.processPhoto({ location: FIX, lateLocation });

  expect(app.getJob(id)?.details?.location).toEqual({ status: 'noFix' });
});

it('saves the photo if lateLocation rejects', async () => {
  const request = await app.writeSourceFile('camera');

  app.queue.enqueueSaveJob({ ...request, lateLocation: Promise.reject(new Error('No provider')) });
  await app.waitUntilIdle();

  expect(app.getLibraryIndexes()).toEqual([0]);
});

it('saves the photo if lateLocation never settles', async () => {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });
  await enqueueWithPendingLocation();

  jest.advanceTimersByTime(MAX_LOCATION_WAIT_MS);
  await app.waitUntilIdle();

  expect(app.getLibraryIndexes()).toEqual([0]);
});
