import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PhotoFailure } from '@/photo/import/import-photos';
import { useServices } from '@/services/services';
import { Button } from '@/ui/button';
import { FailureList } from '@/ui/failure-list';
import { Footer, ScrollContent } from '@/ui/screen';
import { Sheet } from '@/ui/sheet';
import { useAnnouncement } from '@/ui/use-announcement';

interface LoadErrorsSheetProps {
  failures: PhotoFailure[];
  onClose: () => void;
}

export function LoadErrorsSheet({ failures, onClose }: LoadErrorsSheetProps): ReactNode {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const title = t('retroStamp.loadFailed', { count: failures.length });
  useAnnouncement(title);
  useEffect(() => {
    haptics.playEffect('error');
  }, [haptics]);

  return (
    <Sheet title={title} onClose={onClose}>
      <ScrollContent>
        <FailureList failures={failures} />
      </ScrollContent>
      <Footer>
        <Button label={t('common.continue')} onPress={onClose} />
      </Footer>
    </Sheet>
  );
}
