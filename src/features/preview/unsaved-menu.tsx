import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { UnsavedJob } from '@/photo/queue/save-job';
import { ActionSheet, type SheetAction } from '@/ui/action-sheet';

import { formatJobTitle } from './job-title';
import type { JobActions } from './use-job-actions';
import { useRecoveryActions } from './use-recovery-actions';

interface UnsavedMenuProps {
  job: UnsavedJob;
  actions: JobActions;
  onRequestDiscard: () => void;
  onClose: () => void;
}

export function UnsavedMenu({
  job,
  actions,
  onRequestDiscard,
  onClose,
}: UnsavedMenuProps): ReactNode {
  const { t } = useTranslation();
  const { saveActions, shareAction } = useRecoveryActions(job, actions);
  const discardAction: SheetAction = {
    icon: 'trash-can-outline',
    label: t('unsaved.discardPhoto'),
    isDestructive: true,
    onPress: onRequestDiscard,
  };
  return (
    <ActionSheet
      title={formatJobTitle(job, t)}
      actions={[...saveActions, shareAction, discardAction].filter((action) => action !== null)}
      onClose={onClose}
    />
  );
}
