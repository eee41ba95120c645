import { Image } from 'expo-image';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { countSavingJobs, findLastCameraJob, getPhotoUri } from '@/photo/queue/save-job';
import { useSaveJobs } from '@/photo/queue/use-save-queue';
import { useServices } from '@/services/services';
import { Text } from '@/ui/text';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE, usePalette } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

import { MAX_CONTROL_FONT_SCALE } from './control-layout';
import { UprightView } from './upright-view';

/** Shows the last photo and the number of photos still saving, and opens Preview. */
export function LastPhotoButton(): ReactNode {
  const { t } = useTranslation();
  const { files } = useServices();
  const router = useRouter();
  const palette = usePalette();
  const jobs = useSaveJobs();
  const job = findLastCameraJob(jobs);
  if (job === null) return null;

  const savingCount = countSavingJobs(jobs);
  const isSaving = savingCount > 0;
  return (
    <View>
      <Touchable
        aria-label={
          isSaving ? t('capture.lastPhotoSaving', { savingCount }) : t('capture.lastPhoto')
        }
        onPress={() => router.navigate({ pathname: '/preview', params: { jobId: job.id } })}
        style={[styles.button, { backgroundColor: palette.text }]}
      >
        <UprightView style={[styles.thumbnail, { backgroundColor: palette.surface }]}>
          <Image
            source={files.getImageSource(getPhotoUri(job))}
            contentFit="cover"
            // Without it, iOS decodes the full-size photo before it scales it down.
            enforceEarlyResizing
            cachePolicy="none"
            style={StyleSheet.absoluteFill}
          />
          {isSaving && (
            <ActivityIndicator
              color={palette.text}
              style={[StyleSheet.absoluteFill, { backgroundColor: palette.scrim }]}
            />
          )}
        </UprightView>
      </Touchable>
      {isSaving && (
        <UprightView style={[styles.badge, { backgroundColor: palette.accent }]}>
          <Text
            variant="badge"
            color="onAccent"
            isCentered
            aria-hidden
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          >
            {savingCount}
          </Text>
        </UprightView>
      )}
    </View>
  );
}

const BORDER_WIDTH = 2;

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    padding: BORDER_WIDTH,
    borderRadius: RADIUS.tile,
  },
  thumbnail: { flex: 1, overflow: 'hidden', borderRadius: RADIUS.tile - BORDER_WIDTH },
  badge: {
    position: 'absolute',
    top: -6,
    right: -6,
    minWidth: 20,
    paddingHorizontal: SPACING.xs,
    paddingVertical: 2,
    borderRadius: RADIUS.pill,
    pointerEvents: 'none',
  },
});
