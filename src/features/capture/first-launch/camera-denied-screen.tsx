import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/services/services';
import { Button } from '@/ui/button';
import { MessageView } from '@/ui/message-view';
import { Footer, Screen } from '@/ui/screen';

import { UnsavedPhotosButton } from '../notices/unsaved-photos-button';

interface CameraDeniedScreenProps {
  /** True while the OS would show its prompt again. */
  canRequestAgain: boolean;
  onRequest: () => void;
}

export function CameraDeniedScreen({
  canRequestAgain,
  onRequest,
}: CameraDeniedScreenProps): ReactNode {
  const { t } = useTranslation();
  const { system } = useServices();
  return (
    <Screen>
      <MessageView
        icon="camera-off-outline"
        title={t('firstLaunch.deniedTitle')}
        body={t('firstLaunch.deniedBody')}
      />
      <Footer>
        <UnsavedPhotosButton />
        {canRequestAgain && (
          <Button variant="secondary" label={t('firstLaunch.askAgain')} onPress={onRequest} />
        )}
        <Button label={t('common.openSettings')} onPress={system.openAppSettings} />
      </Footer>
    </Screen>
  );
}
