import type { JobRepository } from './job-repository';
import { isImportJob, type SaveJob, type SettledJob } from './save-job';
import { tryOperation } from './try-operation';

export interface JobEviction {
  /** Deletes the jobs that no screen can show any more, with their files. */
  evictJobs: () => void;
  /** Exempts a job from eviction until the returned function is called. */
  retainJob: (id: string) => () => void;
}

function isObsolete(job: SettledJob, laterJobs: SaveJob[]): boolean {
  if (job.status === 'saved') {
    return laterJobs.some((laterJob) => laterJob.details?.origin === job.details?.origin);
  }
  // The screen that started this import no longer exists, and the library has the original.
  return job.status === 'failed' && job.isResumed && isImportJob(job);
}

export function createJobEviction(repository: JobRepository): JobEviction {
  /** Holds an id once for each `retainJob` call. */
  const retainedIds: string[] = [];

  function evictJobs(): void {
    const jobs = repository.jobs.getState();
    for (const [index, job] of jobs.entries()) {
      if (job.status === 'saving' || retainedIds.includes(job.id)) continue;
      if (isObsolete(job, jobs.slice(index + 1))) {
        void tryOperation(() => repository.deleteJob(job));
      }
    }
  }

  function retainJob(id: string): () => void {
    retainedIds.push(id);
    return () => {
      retainedIds.splice(retainedIds.indexOf(id), 1);
      evictJobs();
    };
  }

  return { evictJobs, retainJob };
}
