import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PhotoFailure } from '@/photo/import/import-photos';
import { FailureSheet } from '@/ui/failure-sheet';
import { Toast } from '@/ui/toast';

interface ImportResultProps {
  failures: PhotoFailure[];
  duplicateCount: number;
  onDismiss: () => void;
}

/** Accounts for each picked photo that was not added. */
export function ImportResult({
  failures,
  duplicateCount,
  onDismiss,
}: ImportResultProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {duplicateCount > 0 && (
        <Toast tone="info" message={t('report.duplicates', { count: duplicateCount })} />
      )}
      {failures.length > 0 && (
        <FailureSheet
          title={t('report.unreadable', { count: failures.length })}
          failures={failures}
          onClose={onDismiss}
        />
      )}
    </>
  );
}
