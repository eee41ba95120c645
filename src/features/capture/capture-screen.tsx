import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Size } from '@/core/geometry';
import { useLocationWatch } from '@/location/use-location';
import type { CameraHandle } from '@/services/camera';
import { usePalette } from '@/ui/theme';
import { Toast } from '@/ui/toast';

import { Viewfinder } from './camera/viewfinder';
import { getViewfinderSize } from './camera/viewfinder-layout';
import { MIN_SHUTTER_BAR_HEIGHT, SITE_BAR_HEIGHT } from './controls/control-layout';
import { ShutterBar } from './controls/shutter-bar';
import { SiteBar } from './controls/site-bar';
import { TopBar } from './controls/top-bar';
import { ExposureErrorNotice } from './notices/exposure-error-notice';
import { LocationNotice } from './notices/location-notice';
import { UnsavedPhotosButton } from './notices/unsaved-photos-button';
import { useLocationNotice } from './notices/use-location-notice';
import { useSaveResult } from './notices/use-save-result';
import { useIsCaptureVisible } from './use-is-capture-visible';
import { useShutter } from './use-shutter';
import { WrongSitePrompt } from './wrong-site/wrong-site-prompt';

export function CaptureScreen(): ReactNode {
  const insets = useSafeAreaInsets();
  const backgroundColor = usePalette().cameraBackground;
  const cameraRef = useRef<CameraHandle>(null);
  const { showSaveResult, toast } = useSaveResult();
  const { takePhoto, errorCode, dismissError } = useShutter(cameraRef, showSaveResult);
  const locationNotice = useLocationNotice();
  const isVisible = useIsCaptureVisible();
  useLocationWatch(isVisible);

  const [bodySize, setBodySize] = useState<Size>({ width: 0, height: 0 });
  const viewfinderSize = getViewfinderSize({
    width: bodySize.width,
    height: bodySize.height - SITE_BAR_HEIGHT - MIN_SHUTTER_BAR_HEIGHT,
  });

  // Not a `Screen`, which would shrink the viewfinder for the keyboard of a sheet.
  return (
    <View
      style={[
        styles.fill,
        { backgroundColor, paddingTop: insets.top, paddingBottom: insets.bottom },
      ]}
    >
      <TopBar onLocationPress={locationNotice.toggleNotice} />
      <View style={styles.fill} onLayout={({ nativeEvent }) => setBodySize(nativeEvent.layout)}>
        <Viewfinder cameraRef={cameraRef} size={viewfinderSize} isVisible={isVisible}>
          <UnsavedPhotosButton />
          {errorCode !== null && <ExposureErrorNotice code={errorCode} onDismiss={dismissError} />}
          <WrongSitePrompt />
          {locationNotice.isOpen && <LocationNotice onDismiss={locationNotice.toggleNotice} />}
          {toast !== null && <Toast key={toast.jobId} tone={toast.tone} message={toast.message} />}
        </Viewfinder>
        <SiteBar />
        <ShutterBar onShutterPress={() => void takePhoto()} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
