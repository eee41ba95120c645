import { Image, type ImageProps } from 'expo-image';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useLocale } from '@/services/locale-context';
import { useCurrentPhotoTime } from '@/services/use-current-photo-time';
import { createSampleStamp } from '@/stamp/create-sample-stamp';
import type { StampOptions } from '@/stamp/stamp-options';
import { StampedImage } from '@/stamp/stamped-image';
import { RADIUS } from '@/ui/theme';

/** At its true proportion, the stamp of so small a photo would be unreadable. */
const STAMP_SCALE = 1.8;

interface PhotoPairProps {
  backImage: ImageProps['source'];
  frontImage: ImageProps['source'];
  /** The options in which the front photo's stamp differs from the sample stamp. */
  stampOptions?: Partial<StampOptions>;
}

/** An illustration of a stamped photo on top of an unstamped one. */
export function PhotoPair({ backImage, frontImage, stampOptions }: PhotoPairProps): ReactNode {
  const { language } = useLocale();
  const takenAt = useCurrentPhotoTime(false);
  const stamp = useMemo(
    () => createSampleStamp({ ...stampOptions, language }, takenAt),
    [stampOptions, language, takenAt],
  );

  return (
    <>
      <Image source={backImage} style={[styles.photo, styles.backPhoto]} />
      <StampedImage
        source={frontImage}
        stamp={stamp}
        stampScale={STAMP_SCALE}
        style={[styles.photo, styles.frontPhoto]}
      />
    </>
  );
}

const styles = StyleSheet.create({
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
