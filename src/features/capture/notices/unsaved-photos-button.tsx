import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getUnsavedJobs } from '@/photo/queue/save-job';
import { useSaveJobs } from '@/photo/queue/use-save-queue';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { SPACING, TOUCH_TARGET_SIZE, usePalette } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

/** Stays for as long as a photo exists only in this app. */
export function UnsavedPhotosButton(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const palette = usePalette();
  const unsavedCount = getUnsavedJobs(useSaveJobs()).length;
  if (unsavedCount === 0) return null;

  return (
    <Touchable
      onPress={() => router.navigate('/unsaved')}
      style={[styles.button, { backgroundColor: palette.error }]}
    >
      <Icon name="alert-circle" size={22} color="onAccent" />
      <Text variant="bodyStrong" color="onAccent" style={styles.label}>
        {t('capture.unsaved', { count: unsavedCount })}
      </Text>
      <Icon name="chevron-right" size={22} color="onAccent" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET_SIZE,
    maxWidth: '100%',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: TOUCH_TARGET_SIZE / 2,
  },
  label: { flexShrink: 1 },
});
