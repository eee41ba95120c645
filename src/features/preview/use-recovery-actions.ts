import { useTranslation } from 'react-i18next';

import { canSaveWithoutStamp, type UnsavedJob } from '@/photo/queue/save-job';
import { useServices } from '@/services/services';
import type { SheetAction } from '@/ui/action-sheet';

import type { JobActions } from './use-job-actions';
import { useShareIcon } from './use-share-icon';

interface RecoveryActions {
  /** The action most likely to save the photo is first. */
  saveActions: [SheetAction, ...SheetAction[]];
  /** Null if the photo's file is missing. */
  shareAction: SheetAction | null;
}

/** Returns what Preview and the unsaved list offer for `job`. */
export function useRecoveryActions(job: UnsavedJob, actions: JobActions): RecoveryActions {
  const { t } = useTranslation();
  const { system } = useServices();
  const errorCode = job.status === 'failed' ? job.errorCode : null;

  const openSettings: SheetAction = {
    icon: 'cog-outline',
    label: t('common.openSettings'),
    onPress: system.openAppSettings,
  };
  const retry: SheetAction = {
    icon: 'refresh',
    label: t('common.retry'),
    onPress: () => actions.retrySave([job]),
  };
  const saveWithoutStamp: SheetAction = {
    icon: 'tray-arrow-down',
    label: t('unsaved.saveWithoutStamp'),
    onPress: () => actions.saveWithoutStamp([job]),
  };
  const share: SheetAction = {
    icon: useShareIcon(),
    label: job.output?.isStamped ? t('common.share') : t('unsaved.shareWithoutStamp'),
    onPress: () => actions.sharePhoto(job),
  };

  function getSaveActions(): RecoveryActions['saveActions'] {
    if (job.status === 'recovered') return [saveWithoutStamp];
    if (errorCode === 'libraryDenied') return [openSettings, retry];
    return canSaveWithoutStamp(job) ? [retry, saveWithoutStamp] : [retry];
  }

  return { saveActions: getSaveActions(), shareAction: errorCode === 'fileMissing' ? null : share };
}
