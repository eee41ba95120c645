import { createStore, type StoreApi } from 'zustand/vanilla';

import type { FileStorage } from '@/services/file-storage';
import type { AppStore } from '@/store/app-store';

import { getOutputUri } from './job-files';
import { createJobRow, JOB_TABLE_ID, restoreJob } from './job-rows';
import type { SaveJob, SavingJob, SettledJob } from './save-job';
import { hasTombstone, listMarkedJobIds, recordSavedPhoto } from './saved-records';

/** Keeps the jobs in memory, and writes what the next launch needs to the app store. */
export interface JobRepository {
  /** In shutter order. */
  jobs: StoreApi<SaveJob[]>;
  getJob: (id: string) => SaveJob | null;
  /** Throws if the job has another status. */
  getSavingJob: (id: string) => SavingJob;
  getNextSequenceNumber: () => number;
  /** Replaces the job with the same id, or appends `job`. */
  setJob: (job: SaveJob) => void;
  /** Also deletes the job's files. Throws an `AppError`, and keeps the job, if that fails. */
  deleteJob: (job: SettledJob) => void;
  waitUntilSettled: (id: string) => Promise<SettledJob | null>;
}

function loadJobs(files: FileStorage, store: AppStore): SaveJob[] {
  const markedJobIds = listMarkedJobIds(files);
  return Object.entries(store.data.getTable(JOB_TABLE_ID))
    .filter(([id]) => !hasTombstone(store, id) && !markedJobIds.includes(id))
    .flatMap(([id, row]) => restoreJob(files, id, row) ?? [])
    .sort((left, right) => left.sequenceNumber - right.sequenceNumber);
}

export function findJob(jobs: SaveJob[], id: string): SaveJob | null {
  return jobs.find((job) => job.id === id) ?? null;
}

export function createJobRepository(files: FileStorage, store: AppStore): JobRepository {
  const jobs = createStore<SaveJob[]>(() => loadJobs(files, store));

  function getJob(id: string): SaveJob | null {
    return findJob(jobs.getState(), id);
  }

  function getSavingJob(id: string): SavingJob {
    const job = getJob(id);
    if (job?.status !== 'saving') {
      throw new Error(`id=${id}, status=${job?.status ?? 'absent'}, expected saving`);
    }
    return job;
  }

  function getNextSequenceNumber(): number {
    return (jobs.getState().at(-1)?.sequenceNumber ?? 0) + 1;
  }

  function setJob(job: SaveJob): void {
    if (job.status === 'saving') store.data.setRow(JOB_TABLE_ID, job.id, createJobRow(files, job));
    if (job.status === 'saved') recordSavedPhoto(store, job.id);

    const nextJobs =
      getJob(job.id) === null
        ? [...jobs.getState(), job]
        : jobs.getState().map((otherJob) => (otherJob.id === job.id ? job : otherJob));
    jobs.setState(nextJobs, true);
  }

  function deleteJob(job: SettledJob): void {
    // deleteSavedSources removes the source and the row of a saved job.
    if (job.status !== 'saved') files.deleteFile(job.sourceUri);
    files.deleteFile(getOutputUri(files, job.id));
    if (job.status !== 'saved') store.data.delRow(JOB_TABLE_ID, job.id);
    jobs.setState((previousJobs) => previousJobs.filter(({ id }) => id !== job.id), true);
  }

  function waitUntilSettled(id: string): Promise<SettledJob | null> {
    return new Promise((resolve) => {
      function resolveIfSettled(): void {
        const job = getJob(id);
        if (job?.status === 'saving') return;
        unsubscribe();
        resolve(job);
      }
      const unsubscribe = jobs.subscribe(resolveIfSettled);
      resolveIfSettled();
    });
  }

  return { jobs, getJob, getSavingJob, getNextSequenceNumber, setJob, deleteJob, waitUntilSettled };
}
