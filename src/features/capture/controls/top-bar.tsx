import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCapabilities } from '@/entitlement/use-tier';
import type { FlashMode } from '@/services/camera';
import { useServices } from '@/services/services';
import type { IconName } from '@/ui/icon';
import { ROW_HEIGHT, SPACING, TOUCH_TARGET_SIZE } from '@/ui/theme';

import { useCameraState, useCameraStore } from '../camera/camera-context';
import { cycleFlashMode } from '../camera/camera-state';
import { ControlButton } from './control-button';
import { LocationPill } from './location-pill';
import { PlusFeatureButton } from './plus-feature-button';

const FLASH_ICONS: Record<FlashMode, IconName> = {
  off: 'flash-off',
  auto: 'flash-auto',
  on: 'flash',
  torch: 'flashlight',
};

function FlashButton(): ReactNode {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const cameraStore = useCameraStore();
  const flashMode = useCameraState((state) => state.flashMode);

  function selectNextMode(): void {
    haptics.playEffect('selection');
    cameraStore.setState(cycleFlashMode);
  }

  return (
    <ControlButton
      icon={FLASH_ICONS[flashMode]}
      label={t(`capture.flash.${flashMode}`)}
      hasBackground={false}
      isHighlighted={flashMode !== 'off'}
      onPress={selectNextMode}
    />
  );
}

export function TopBar({ onLocationPress }: { onLocationPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { canCreateReport } = useCapabilities();
  return (
    <View style={styles.bar}>
      <View style={styles.leading}>
        <FlashButton />
      </View>
      <LocationPill onPress={onLocationPress} />
      <View style={styles.trailing}>
        <PlusFeatureButton
          routeName="report"
          icon="file-document-outline"
          label={t('capture.report')}
          hasBackground={false}
          isLocked={!canCreateReport}
        />
        <ControlButton
          icon="cog-outline"
          label={t('capture.settings')}
          hasBackground={false}
          onPress={() => router.navigate('/settings')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    height: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.sm,
  },
  leading: { flex: 1, minWidth: TOUCH_TARGET_SIZE, flexDirection: 'row' },
  trailing: {
    flex: 1,
    minWidth: 2 * TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    justifyContent: 'flex-end',
  },
});
