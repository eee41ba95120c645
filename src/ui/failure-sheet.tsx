import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './button';
import { FailureList } from './failure-list';
import { Footer, ScrollContent } from './screen';
import { Sheet } from './sheet';

interface FailureSheetProps extends ComponentProps<typeof FailureList> {
  title: string;
  onClose: () => void;
}

/** Names the picked files that could not be loaded. */
export function FailureSheet({ title, failures, onClose }: FailureSheetProps): ReactNode {
  const { t } = useTranslation();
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
