import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform } from 'react-native';

import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { Footer } from '@/ui/screen';

interface MovingFooterProps {
  movingIndex: number;
  /** Also called for Android Back. */
  onCancel: () => void;
}

export function MovingFooter({ movingIndex, onCancel }: MovingFooterProps): ReactNode {
  const { t } = useTranslation();

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onCancel();
      return true;
    });
    return () => subscription.remove();
  }, [onCancel]);

  return (
    <Footer>
      <Notice
        icon="swap-vertical"
        title={t('report.movingTitle', { number: movingIndex + 1 })}
        body={t('report.movingBody')}
      />
      <Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />
    </Footer>
  );
}
