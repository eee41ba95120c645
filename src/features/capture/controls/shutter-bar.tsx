import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCapabilities } from '@/entitlement/use-tier';
import { ROW_HEIGHT, SPACING } from '@/ui/theme';

import { useCameraState, useCameraStore } from '../camera/camera-context';
import { flipCamera } from '../camera/camera-state';
import { ControlButton } from './control-button';
import { PlusFeatureButton } from './plus-feature-button';
import { ShutterButton } from './shutter-button';

export function ShutterBar({ onShutterPress }: { onShutterPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const { canRetroStamp } = useCapabilities();
  const cameraStore = useCameraStore();
  const facing = useCameraState((state) => state.facing);
  return (
    <View style={styles.bar}>
      <PlusFeatureButton
        routeName="retro-stamp"
        icon="image-plus-outline"
        label={t('capture.retroStamp')}
        size={ROW_HEIGHT}
        isLocked={!canRetroStamp}
      />
      <ShutterButton onPress={onShutterPress} />
      <ControlButton
        icon="camera-flip-outline"
        label={t(`capture.flipFrom.${facing}`)}
        size={ROW_HEIGHT}
        onPress={() => cameraStore.setState(flipCamera)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.xxl,
  },
});
