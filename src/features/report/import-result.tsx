import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PhotoFailure } from '@/photo/import/import-photos';
import { FailureSheet } from '@/ui/failure-sheet';
import { SPACING } from '@/ui/theme';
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
        <View style={styles.toast}>
          <Toast tone="info" message={t('report.duplicates', { count: duplicateCount })} />
        </View>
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

const styles = StyleSheet.create({
  toast: { paddingHorizontal: SPACING.lg },
});
