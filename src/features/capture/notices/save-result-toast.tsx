import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useEffectiveSettings } from '@/entitlement/use-tier';
import type { SavedJob, SettledJob } from '@/photo/queue/save-job';
import { getStampDegradation } from '@/photo/stamp-degradation';
import { Toast } from '@/ui/toast';
import { useAnnouncement } from '@/ui/use-announcement';

function SavedToast({ job: { details } }: { job: SavedJob }): ReactNode {
  const { t } = useTranslation();
  // Read once, so that a later change of the setting does not report this photo again.
  const [isContinuousCaptureEnabled] = useState(useEffectiveSettings().isContinuousCaptureEnabled);
  // In continuous mode the thumbnail replaces the success toast, but it is not announced.
  useAnnouncement(isContinuousCaptureEnabled ? t('capture.saved') : null);

  const degradation = details && getStampDegradation(details);
  if (degradation !== null)
    return <Toast tone="info" message={t(`preview.degraded.${degradation}`)} />;
  return !isContinuousCaptureEnabled && <Toast tone="success" message={t('capture.saved')} />;
}

/** Reports a failed save or a degraded stamp of a photo that the user does not see on Preview. */
export function SaveResultToast({ job }: { job: SettledJob }): ReactNode {
  const { t } = useTranslation();
  if (job.status === 'failed') {
    return <Toast tone="error" message={t(`errors.${job.errorCode}.title`)} />;
  }
  return job.status === 'saved' && <SavedToast job={job} />;
}
