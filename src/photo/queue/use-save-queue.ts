import { createContext, useEffect } from 'react';
import { useStore } from 'zustand';

import { useRequiredContext } from '@/core/use-required-context';

import { findJob } from './job-repository';
import type { SaveJob } from './save-job';
import type { SaveQueue } from './save-queue';

export const SaveQueueContext = createContext<SaveQueue | null>(null);

export function useSaveQueue(): SaveQueue {
  return useRequiredContext(SaveQueueContext, 'SaveQueueContext');
}

/** Returns all jobs in shutter order. */
export function useSaveJobs(): SaveJob[] {
  return useStore(useSaveQueue().jobs);
}

/** Returns null for an unknown or discarded job. A saved job stays while the caller is mounted. */
export function useSaveJob(id: string): SaveJob | null {
  const queue = useSaveQueue();
  useEffect(() => queue.retainSaveJob(id), [queue, id]);
  return useStore(queue.jobs, (jobs) => findJob(jobs, id));
}
