import { useMemo, useState, type ReactNode, type Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { Size } from '@/core/geometry';
import { useStampOptions } from '@/entitlement/use-tier';
import type { CameraHandle } from '@/services/camera';
import { RADIUS, SPACING, usePalette } from '@/ui/theme';

import { useCameraState, useCameraStore } from './camera-context';
import { CameraFailure } from './camera-failure';
import { LiveCamera } from './live-camera';
import { LiveStamp } from './live-stamp';
import { ShutterBlackout } from './shutter-blackout';
import { StartingIndicator } from './starting-indicator';
import { getNoticeEdge } from './viewfinder-layout';
import { scaleZoom } from './zoom';

const NOTICE_MARGIN = SPACING.sm;

interface ViewfinderProps {
  cameraRef: Ref<CameraHandle>;
  size: Size;
  isVisible: boolean;
  /** Notices. They take the edge opposite the stamp, and scroll if they would reach it. */
  children: ReactNode;
}

export function Viewfinder({ cameraRef, size, isVisible, children }: ViewfinderProps): ReactNode {
  const palette = usePalette();
  const cameraStore = useCameraStore();
  const isReady = useCameraState((state) => state.isReady);
  const hasFailed = useCameraState((state) => state.hasFailed);
  const orientation = useCameraState((state) => state.orientation);
  const { position } = useStampOptions();
  const [stampHeight, setStampHeight] = useState(0);

  const pinch = useMemo(
    () =>
      Gesture.Pinch()
        .withTestId('zoom-pinch')
        .runOnJS(true)
        .onChange(({ scaleChange }) => {
          cameraStore.setState(({ zoom }) => ({ zoom: scaleZoom(zoom, scaleChange) }));
        }),
    [cameraStore],
  );

  // After a failure, the lower half holds Retry instead of a stamp.
  const noticeBounds = hasFailed
    ? { top: NOTICE_MARGIN, maxHeight: size.height / 2 }
    : {
        [getNoticeEdge(position, orientation)]: NOTICE_MARGIN,
        maxHeight: Math.max(0, size.height - stampHeight - 2 * NOTICE_MARGIN),
      };

  return (
    <GestureDetector gesture={pinch}>
      <View collapsable={false}>
        <View
          testID="viewfinder"
          style={[styles.frame, size, { backgroundColor: palette.background }]}
        >
          <LiveCamera ref={cameraRef} isVisible={isVisible} />
          {isVisible && !isReady && !hasFailed && <StartingIndicator />}
          {hasFailed ? (
            <CameraFailure />
          ) : (
            <LiveStamp size={size} isTicking={isVisible} onStampHeightChange={setStampHeight} />
          )}
          <ShutterBlackout />
        </View>
        <ScrollView
          testID="notices"
          alwaysBounceVertical={false}
          persistentScrollbar
          style={[styles.notices, noticeBounds]}
          contentContainerStyle={styles.noticeList}
        >
          {children}
        </ScrollView>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', overflow: 'hidden' },
  notices: {
    position: 'absolute',
    left: NOTICE_MARGIN,
    right: NOTICE_MARGIN,
    borderRadius: RADIUS.card,
  },
  noticeList: { gap: SPACING.sm },
});
