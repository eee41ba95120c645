import { useRef, useState, type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode } from '@/core/app-error';
import { getPhotoUri, type SaveJob, type SettledJob } from '@/photo/queue/save-job';
import { useSaveQueue } from '@/photo/queue/use-save-queue';
import { useServices } from '@/services/services';
import { Toast } from '@/ui/toast';

type ActionResult = ComponentProps<typeof Toast>;

export interface JobActions {
  retrySave: (jobs: SaveJob[]) => void;
  saveWithoutStamp: (jobs: SaveJob[]) => void;
  sharePhoto: (job: SaveJob) => void;
  discardPhoto: (job: SaveJob) => void;
}

/** Returns the user's actions on save jobs, and a toast with the result of the last one. */
export function useJobActions(): { actions: JobActions; resultToast: ReactNode } {
  const { t } = useTranslation();
  const { haptics, sharing } = useServices();
  const queue = useSaveQueue();
  const [result, setResult] = useState<(ActionResult & { id: number }) | null>(null);
  const isSharing = useRef(false);

  function reportResult(tone: ActionResult['tone'], message: string): void {
    if (tone !== 'info') haptics.playEffect(tone);
    setResult((previousResult) => ({ tone, message, id: (previousResult?.id ?? 0) + 1 }));
  }

  function reportError(error: unknown): void {
    reportResult('error', t(`errors.${getErrorCode(error)}.title`));
  }

  async function reportSaves(saves: Promise<SettledJob | null>[]): Promise<void> {
    const jobs = await Promise.all(saves);
    const failedCount = jobs.filter((job) => job?.status === 'failed').length;
    if (failedCount > 0) reportResult('error', t('unsaved.stillUnsaved', { count: failedCount }));
    else reportResult('success', t('unsaved.saved', { count: jobs.length }));
  }

  async function sharePhoto(job: SaveJob): Promise<void> {
    // Android rejects a second request while the share sheet is open.
    if (isSharing.current) return;
    isSharing.current = true;
    const releaseJob = queue.retainSaveJob(job.id);
    await sharing.shareFile(getPhotoUri(job), 'jpeg').catch(reportError);
    releaseJob();
    isSharing.current = false;
  }

  async function discardPhoto(job: SaveJob): Promise<void> {
    await queue.discardSaveJob(job.id);
    reportResult('info', t('unsaved.discarded'));
  }

  return {
    actions: {
      retrySave: (jobs) => void reportSaves(jobs.map(({ id }) => queue.retrySaveJob(id))),
      saveWithoutStamp: (jobs) =>
        void reportSaves(jobs.map(({ id }) => queue.saveWithoutStamp(id))),
      sharePhoto: (job) => void sharePhoto(job),
      discardPhoto: (job) => void discardPhoto(job).catch(reportError),
    },
    resultToast: result && <Toast key={result.id} tone={result.tone} message={result.message} />,
  };
}
