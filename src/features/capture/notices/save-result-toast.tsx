import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SavedJob, SettledJob } from '@/photo/queue/save-job';
import { getStampDegradation } from '@/photo/stamp-degradation';
import { Toast } from '@/ui/toast';
import { useAnnouncement } from '@/ui/use-announcement';

/** A complete stamp needs no toast: the thumbnail shows the photo. */
function SavedToast({ job: { details } }: { job: SavedJob }): ReactNode {
  const { t } = useTranslation();
  useAnnouncement(t('capture.saved'));
  const degradation = details && getStampDegradation(details);
  return degradation && <Toast tone="info" message={t(`preview.degraded.${degradation}`)} />;
}

/** Reports a failed save or a degraded stamp of a photo that the user does not see on Preview. */
export function SaveResultToast({ job }: { job: SettledJob }): ReactNode {
  const { t } = useTranslation();
  if (job.status === 'failed') {
    return <Toast tone="error" message={t(`errors.${job.errorCode}.title`)} />;
  }
  return job.status === 'saved' && <SavedToast job={job} />;
}
