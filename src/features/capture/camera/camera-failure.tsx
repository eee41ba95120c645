import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/ui/button';
import { IconTile } from '@/ui/icon-tile';
import { Text } from '@/ui/text';
import { SPACING } from '@/ui/theme';
import { useAnnouncement } from '@/ui/use-announcement';

import { useCameraStore } from './camera-context';
import { clearFailure } from './camera-state';

export function CameraFailure(): ReactNode {
  const { t } = useTranslation();
  const cameraStore = useCameraStore();
  const title = t('errors.cameraFailed.title');
  useAnnouncement(title);

  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      <IconTile icon="camera-off-outline" tone="tinted" size={64} />
      <Text variant="sheetTitle" role="heading" isCentered>
        {title}
      </Text>
      <Text color="muted" isCentered>
        {t('errors.cameraFailed.body')}
      </Text>
      <Button
        label={t('common.retry')}
        onPress={() => cameraStore.setState(clearFailure)}
        style={styles.button}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.xl,
  },
  button: { minWidth: 176, marginTop: SPACING.md },
});
