import { useNavigation } from 'expo-router';
import { CommonActions } from 'expo-router/react-navigation';
import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { useEffectiveSettings } from '@/entitlement/use-tier';
import type { FailedJob, SavedJob } from '@/photo/queue/save-job';
import { useSaveQueue } from '@/photo/queue/use-save-queue';
import { getStampDegradation } from '@/photo/stamp-degradation';
import { useServices } from '@/services/services';
import type { Toast } from '@/ui/toast';

type SaveToast = ComponentProps<typeof Toast> & { jobId: string };

interface SaveResult {
  /** Opens Preview, or else reports the job on Capture once it settles. */
  showSaveResult: (jobId: string) => Promise<void>;
  toast: SaveToast | null;
}

export function useSaveResult(): SaveResult {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const navigation = useNavigation();
  const saveQueue = useSaveQueue();
  const { isContinuousCaptureEnabled } = useEffectiveSettings();
  const [toast, setToast] = useState<SaveToast | null>(null);

  function reportFailedJob({ id: jobId, errorCode }: FailedJob): void {
    haptics.playEffect('error');
    setToast({ jobId, tone: 'error', message: t(`errors.${errorCode}.title`) });
  }

  function reportSavedJob({ id: jobId, details }: SavedJob): void {
    const degradation = details && getStampDegradation(details);
    if (degradation !== null) {
      setToast({ jobId, tone: 'info', message: t(`preview.degraded.${degradation}`) });
    } else if (isContinuousCaptureEnabled) {
      // The thumbnail shows the success, so the toast of an earlier photo stays.
      AccessibilityInfo.announceForAccessibility(t('capture.saved'));
    } else {
      setToast({ jobId, tone: 'success', message: t('capture.saved') });
    }
  }

  async function showSaveResult(jobId: string): Promise<void> {
    // Preview must not interrupt a screen that the user opened during the exposure.
    const shouldOpenPreview = !isContinuousCaptureEnabled && navigation.isFocused();
    // Unlike `router.navigate`, `dispatch` changes the focus before the job can settle.
    if (shouldOpenPreview) navigation.dispatch(CommonActions.navigate('preview', { jobId }));
    const job = await saveQueue.waitForSaveJob(jobId);
    // Preview reports the result, unless the user has already left it.
    if (shouldOpenPreview && !navigation.isFocused()) return;
    if (job?.status === 'failed') reportFailedJob(job);
    if (job?.status === 'saved') reportSavedJob(job);
  }

  return { showSaveResult, toast };
}
