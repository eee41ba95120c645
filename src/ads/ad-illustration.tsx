import { Image } from 'expo-image';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '@/services/locale-context';
import { useCurrentPhotoTime } from '@/services/use-current-photo-time';
import { createSampleStamp } from '@/stamp/create-sample-stamp';
import { StampedImage } from '@/stamp/stamped-image';
import { RADIUS } from '@/ui/theme';

import type { HouseAd } from './house-ads';

/** At its true proportion, the stamp of so small a photo would be unreadable. */
const STAMP_SCALE = 1.8;

/** Two overlapping photos, in the largest square that fits the remaining height. */
export function AdIllustration({ ad }: { ad: HouseAd }): ReactNode {
  const { language } = useLocale();
  const takenAt = useCurrentPhotoTime(false);
  const [sideLength, setSideLength] = useState(0);
  const stamp = useMemo(
    () => createSampleStamp({ ...ad.stampOptions, language }, takenAt),
    [ad, language, takenAt],
  );

  return (
    <View
      aria-hidden
      style={styles.area}
      onLayout={({ nativeEvent: { layout } }) =>
        setSideLength(Math.min(layout.width, layout.height))
      }
    >
      <View style={[styles.square, { width: sideLength, height: sideLength }]}>
        <Image source={ad.backImage} style={[styles.photo, styles.backPhoto]} />
        <StampedImage
          source={ad.frontImage}
          stamp={stamp}
          stampScale={STAMP_SCALE}
          style={[styles.photo, styles.frontPhoto]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1, minHeight: 200, alignItems: 'center', justifyContent: 'center' },
  // Absolute, so that its size does not affect the measured area.
  square: { position: 'absolute' },
  photo: { position: 'absolute', borderRadius: RADIUS.card },
  backPhoto: {
    top: '4%',
    left: '2%',
    width: '76%',
    height: '57%',
    opacity: 0.45,
    transform: [{ rotate: '-6deg' }],
  },
  frontPhoto: {
    right: '1%',
    bottom: '2%',
    width: '90%',
    height: '67.5%',
    transform: [{ rotate: '3deg' }],
  },
});
