import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { countSavingJobs, type SaveJob } from '@/photo/queue/save-job';
import { Button } from '@/ui/button';

import type { JobActions } from './use-job-actions';

interface SaveAllButtonProps {
  jobs: SaveJob[];
  actions: JobActions;
}

/** Omits stamps only when none of `jobs` can be stamped. */
export function SaveAllButton({ jobs, actions }: SaveAllButtonProps): ReactNode {
  const { t } = useTranslation();
  const hasSeveralJobs = jobs.length > 1;

  if (jobs.every((job) => job.status === 'recovered')) {
    return (
      <Button
        icon="tray-arrow-down"
        label={hasSeveralJobs ? t('unsaved.saveAllWithoutStamp') : t('unsaved.saveWithoutStamp')}
        onPress={() => actions.saveWithoutStamp(jobs)}
      />
    );
  }

  const isSaving = countSavingJobs(jobs) > 0;
  const retryLabel = hasSeveralJobs ? t('unsaved.retryAll') : t('common.retry');
  return (
    <Button
      icon="refresh"
      label={isSaving ? t('preview.status.saving') : retryLabel}
      isBusy={isSaving}
      onPress={() => actions.retrySave(jobs.filter((job) => job.status === 'failed'))}
    />
  );
}
