import type { TFunction } from 'i18next';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { fitContainer, ResumableZoom, type ResumableZoomRefType } from 'react-native-zoom-toolkit';

import type { Size } from '@/core/geometry';
import type { SaveJob } from '@/photo/queue/save-job';
import { createStamp, getStampLines } from '@/stamp/create-stamp';

import { shouldDecodeAtFullSize } from './decode-policy';
import { JobImage } from './job-image';

/** About one pixel of a 12 MP photo for each screen pixel. A double tap zooms to this scale. */
const MAX_ZOOM_SCALE = 3;

function describePhoto({ output, details }: SaveJob, t: TFunction): string {
  if (!output?.isStamped) return t('preview.unstampedPhoto');
  if (details === null) return t('unsaved.recoveredTitle');
  const stamp = createStamp(details.stampOptions, details.takenAt, details.location);
  return t('preview.stampedPhoto', { stampText: getStampLines(stamp).join(', ') });
}

/** Fills its parent. It shows the camera's file until the output exists. */
export function ZoomablePhoto({ job }: { job: SaveJob }): ReactNode {
  const { t } = useTranslation();
  const zoom = useRef<ResumableZoomRefType>(null);
  const [isZoomed, setIsZoomed] = useState(false);
  const [areaSize, setAreaSize] = useState<Size>({ width: 0, height: 0 });
  const { output } = job;
  const { width, height } = output?.isStamped
    ? fitContainer(output.size.width / output.size.height, areaSize)
    : areaSize;
  const isAwaitingOutput = job.status === 'saving' && output === null;

  return (
    <View
      accessible
      role="img"
      aria-label={describePhoto(job, t)}
      style={styles.area}
      onLayout={(event) => setAreaSize(event.nativeEvent.layout)}
    >
      <ResumableZoom
        ref={zoom}
        maxScale={MAX_ZOOM_SCALE}
        extendGestures
        // Otherwise the pan gesture competes with the swipe that leaves the screen.
        panEnabled={isZoomed}
        onGestureEnd={() => setIsZoomed((zoom.current?.getState().scale ?? 1) > 1)}
      >
        <JobImage
          job={job}
          contentFit="contain"
          isFullSize={shouldDecodeAtFullSize(output)}
          style={[{ width, height }, isAwaitingOutput && styles.dimmed]}
        />
      </ResumableZoom>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, overflow: 'hidden' },
  dimmed: { opacity: 0.55 },
});
