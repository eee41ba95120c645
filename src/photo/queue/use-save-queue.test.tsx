import { act, renderHook } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';

import { createQueueFixture, type QueueFixture } from '@test/reliability/queue-fixture';

import { SaveQueueContext, useSaveJob, useSaveJobs } from './use-save-queue';

let app: QueueFixture;

function QueueProvider({ children }: PropsWithChildren) {
  return <SaveQueueContext value={app.queue}>{children}</SaveQueueContext>;
}

beforeEach(async () => {
  app = await createQueueFixture();
});

it('useSaveJobs follows a job until it is saved', async () => {
  const { result } = renderHook(useSaveJobs, { wrapper: QueueProvider });

  await act(() => app.processPhoto());

  expect(result.current).toMatchObject([{ status: 'saved' }]);
});

it('useSaveJob keeps its job when a later photo is saved', async () => {
  const id = await app.processPhoto();
  const { result } = renderHook(() => useSaveJob(id), { wrapper: QueueProvider });

  await act(() => app.processPhoto());

  expect(result.current).toMatchObject({ id, status: 'saved' });
});

it('useSaveJob returns null for an unknown id', () => {
  const { result } = renderHook(() => useSaveJob('unknown'), { wrapper: QueueProvider });

  expect(result.current).toBeNull();
});
