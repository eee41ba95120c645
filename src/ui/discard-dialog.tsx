import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from './confirm-dialog';

interface DiscardDialogProps {
  onDiscard: () => void;
  onKeepEditing: () => void;
}

export function DiscardDialog({ onDiscard, onKeepEditing }: DiscardDialogProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      title={t('common.discardTitle')}
      body={t('common.discardBody')}
      confirmLabel={t('common.discard')}
      cancelLabel={t('common.keepEditing')}
      onConfirm={onDiscard}
      onCancel={onKeepEditing}
    />
  );
}
