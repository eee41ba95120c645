import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RecoveryScreen } from './recovery-screen';

export function UnexpectedErrorScreen({ onReset }: { onReset: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <RecoveryScreen
      icon="alert-outline"
      title={t('errors.unexpected.title')}
      body={t('shell.errorBody')}
      actionLabel={t('common.backToCamera')}
      onAction={onReset}
    />
  );
}
