import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/services/services';
import { RADIUS, SPACING, usePalette } from '@/ui/theme';

import { useCameraState, useCameraStore } from '../camera/camera-context';
import { getNextZoomStep, ZOOM_STEPS } from '../camera/zoom';
import { ControlButton } from './control-button';

/** The one-handed alternative to the pinch. Each press zooms one step; the last press resets. */
export function ZoomButton(): ReactNode {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const palette = usePalette();
  const cameraStore = useCameraStore();
  const zoom = useCameraState((state) => state.zoom);
  const nextZoom = getNextZoomStep(zoom);

  function selectNextStep(): void {
    haptics.playEffect('selection');
    cameraStore.setState({ zoom: nextZoom });
  }

  return (
    <ControlButton
      icon={nextZoom > zoom ? 'magnify-plus-outline' : 'magnify-minus-outline'}
      label={t(nextZoom > zoom ? 'capture.zoomIn' : 'capture.resetZoom')}
      isHighlighted={zoom > 0}
      onPress={selectNextStep}
    >
      {zoom > 0 && (
        <View style={styles.dots}>
          {ZOOM_STEPS.map((step) => (
            <View
              key={step}
              style={[
                styles.dot,
                { backgroundColor: zoom >= step ? palette.accent : palette.switchTrack },
              ]}
            />
          ))}
        </View>
      )}
    </ControlButton>
  );
}

const styles = StyleSheet.create({
  dots: { flexDirection: 'row', justifyContent: 'space-evenly', marginTop: 1 },
  dot: { width: SPACING.xs, height: SPACING.xs, borderRadius: RADIUS.pill },
});
