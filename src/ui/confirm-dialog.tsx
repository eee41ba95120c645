import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Button } from './button';
import { DoubleTapGuard } from './double-tap-guard';
import { Overlay } from './overlay';
import { Text } from './text';
import { RADIUS, SPACING, usePalette } from './theme';
import { useAnnouncement } from './use-announcement';

interface ConfirmDialogProps {
  title: string;
  body: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before a destructive action. */
export function ConfirmDialog({
  title,
  body,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  useAnnouncement(title);

  return (
    <Overlay onClose={onCancel}>
      <SafeAreaView pointerEvents="box-none" style={styles.container}>
        <View style={[styles.dialog, { backgroundColor: palette.surface }]}>
          <ScrollView contentContainerStyle={styles.texts}>
            <Text variant="sheetTitle" role="heading">
              {title}
            </Text>
            <Text color="muted">{body}</Text>
          </ScrollView>
          <Button variant="destructive" label={confirmLabel} onPress={onConfirm} />
          <Button
            variant="secondary"
            label={cancelLabel ?? t('common.cancel')}
            onPress={onCancel}
          />
        </View>
      </SafeAreaView>
      <DoubleTapGuard />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'center', padding: SPACING.xl },
  dialog: { flexShrink: 1, gap: SPACING.sm, padding: SPACING.xl, borderRadius: RADIUS.sheet },
  texts: { gap: SPACING.sm, paddingBottom: SPACING.lg },
});
