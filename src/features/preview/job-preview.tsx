import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AdBanner } from '@/ads/ad-banner';
import { isUnsavedJob, type SaveJob, type UnsavedJob } from '@/photo/queue/save-job';
import { getStampDegradation } from '@/photo/stamp-degradation';
import { isTopPosition } from '@/stamp/stamp-options';
import { Footer, Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { SPACING } from '@/ui/theme';
import { Toast } from '@/ui/toast';

import { BackToCameraButton } from './back-to-camera-button';
import { formatPhotoCaption } from './photo-caption';
import { PreviewButtons } from './preview-buttons';
import { PreviewHeader } from './preview-header';
import { SaveFailurePanel } from './save-failure-panel';
import { useJobActions } from './use-job-actions';
import { ZoomablePhoto } from './zoomable-photo';

/** Keeps the last failure during a retry, so that no other button appears under the user's finger. */
function useLastFailure(job: SaveJob): UnsavedJob | null {
  const [lastFailure, setLastFailure] = useState<UnsavedJob | null>(null);
  if (isUnsavedJob(job) && job !== lastFailure) setLastFailure(job);
  return job.status === 'saved' ? null : lastFailure;
}

export function JobPreview({ job }: { job: SaveJob }): ReactNode {
  const { t } = useTranslation();
  const { actions, resultToast } = useJobActions();
  const failure = useLastFailure(job);
  const { details, output } = job;
  // A late fix can complete the details until the output exists.
  const degradation = details !== null && output?.isStamped ? getStampDegradation(details) : null;
  const isStampAtTop = isTopPosition(details?.stampOptions.position);

  return (
    <Screen background="cameraBackground">
      <PreviewHeader job={job} hasBackButton={failure !== null} />
      <View style={[styles.photoArea, failure !== null && styles.photoAreaAboveNotice]}>
        <ZoomablePhoto job={job} />
        <View style={[styles.toasts, isStampAtTop ? styles.bottomEdge : styles.topEdge]}>
          {degradation !== null && (
            <Toast tone="info" message={t(`preview.degraded.${degradation}`)} />
          )}
          {resultToast}
        </View>
      </View>
      <Text variant="caption" color="muted" isCentered style={styles.caption}>
        {formatPhotoCaption(job, t)}
      </Text>
      {failure === null ? (
        <Footer>
          <AdBanner />
          <PreviewButtons
            job={job}
            onShare={actions.sharePhoto}
            primaryButton={<BackToCameraButton />}
          />
        </Footer>
      ) : (
        <SaveFailurePanel job={failure} isRetrying={job.status === 'saving'} actions={actions} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  photoArea: { flex: 1 },
  // The notice can shrink and scroll. Without it, a minimum would push the buttons off the screen.
  photoAreaAboveNotice: { minHeight: 160 },
  toasts: {
    position: 'absolute',
    left: SPACING.sm,
    right: SPACING.sm,
    gap: SPACING.sm,
    pointerEvents: 'none',
  },
  topEdge: { top: SPACING.xl },
  bottomEdge: { bottom: SPACING.xl },
  caption: { marginTop: SPACING.md, marginHorizontal: SPACING.lg },
});
