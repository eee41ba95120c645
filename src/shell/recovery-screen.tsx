import type { ReactNode } from 'react';

import { Button } from '@/ui/button';
import type { IconName } from '@/ui/icon';
import { MessageView } from '@/ui/message-view';
import { Footer, Screen } from '@/ui/screen';

interface RecoveryScreenProps {
  icon: IconName;
  title: string;
  body: string;
  actionLabel: string;
  onAction: () => void;
}

/** Explains why the requested screen is not shown, and offers one action. */
export function RecoveryScreen({
  actionLabel,
  onAction,
  ...message
}: RecoveryScreenProps): ReactNode {
  return (
    <Screen>
      <MessageView {...message} />
      <Footer>
        <Button label={actionLabel} onPress={onAction} />
      </Footer>
    </Screen>
  );
}
