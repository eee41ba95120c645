import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from './button';
import { DoubleTapGuard } from './double-tap-guard';
import { ProgressBar } from './progress-bar';
import { Footer } from './screen';
import { Text } from './text';
import { SPACING } from './theme';
import { useAnnouncement } from './use-announcement';

interface ProgressFooterProps {
  label: string;
  completedCount: number;
  totalCount: number;
  /** True from the press on Cancel until the current item has finished. */
  isCancelling?: boolean;
  onCancel: () => void;
}

/** Replaces a screen's `Footer` while a batch runs. */
export function ProgressFooter({
  label,
  completedCount,
  totalCount,
  isCancelling = false,
  onCancel,
}: ProgressFooterProps): ReactNode {
  const { t } = useTranslation();
  const currentNumber = Math.min(completedCount + 1, totalCount);
  useAnnouncement(label);
  return (
    <Footer>
      <View style={styles.texts}>
        <Text variant="bodyStrong" style={styles.label}>
          {label}
        </Text>
        <Text color="muted" style={styles.count}>
          {t('batch.progress', { currentNumber, totalCount })}
        </Text>
      </View>
      <ProgressBar label={label} completedCount={completedCount} totalCount={totalCount} />
      <Button
        variant="secondary"
        label={t('common.cancel')}
        isBusy={isCancelling}
        onPress={onCancel}
        style={styles.button}
      />
      <DoubleTapGuard />
    </Footer>
  );
}

const styles = StyleSheet.create({
  texts: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.md },
  label: { flex: 1 },
  count: { fontVariant: ['tabular-nums'] },
  button: { marginTop: SPACING.sm },
});
