import { useIsFocused } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useEffectiveSettings, useStampOptions } from '@/entitlement/use-tier';
import { useCurrentPhotoTime } from '@/services/use-current-photo-time';
import { useIsInForeground } from '@/services/use-is-in-foreground';
import { createSampleStamp } from '@/stamp/create-sample-stamp';
import { StampedImage } from '@/stamp/stamped-image';
import { RADIUS, SPACING } from '@/ui/theme';
import streetImage from '@assets/images/street.jpg';

/** Fits five lines at size l. `drawStamp` shrinks a stamp whose wrapped text is taller. */
const ASPECT_RATIO = 2.4;

/** Shows the stamp of the current settings, as large as on a portrait photo of this width. */
export function StampSample(): ReactNode {
  const { t } = useTranslation();
  const options = useStampOptions();
  const { isStreetAddressEnabled } = useEffectiveSettings();
  const isFocused = useIsFocused();
  const isInForeground = useIsInForeground();
  const time = useCurrentPhotoTime(isFocused && isInForeground);

  // Without an override, createSampleStamp prints a street address.
  const areaAddress = isStreetAddressEnabled ? null : t('settings.sampleAreaAddress');
  const addressOverride = options.addressOverride ?? areaAddress;
  const stamp = useMemo(
    () => createSampleStamp({ ...options, addressOverride }, time),
    [options, addressOverride, time],
  );

  return (
    <View style={styles.container}>
      <StampedImage
        source={streetImage}
        stamp={stamp}
        stampScale={ASPECT_RATIO}
        style={styles.image}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  image: { aspectRatio: ASPECT_RATIO, borderRadius: RADIUS.card },
});
