import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/ui/button';

export function BackToCameraButton(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Button icon="camera" label={t('common.backToCamera')} onPress={() => router.dismissTo('/')} />
  );
}
