import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RecoveryScreen } from './recovery-screen';

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <RecoveryScreen
      icon="link-variant-off"
      title={t('shell.notFoundTitle')}
      body={t('shell.notFoundBody')}
      actionLabel={t('common.backToCamera')}
      onAction={() => router.dismissTo('/')}
    />
  );
}
