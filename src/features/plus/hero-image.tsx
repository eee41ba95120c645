import { useMemo, type ReactNode } from 'react';

import { useLocale } from '@/services/locale-context';
import { useCurrentPhotoTime } from '@/services/use-current-photo-time';
import { createSampleStamp, SAMPLE_SITES } from '@/stamp/create-sample-stamp';
import { StampedImage } from '@/stamp/stamped-image';
import streetImage from '@assets/images/street.jpg';

/** The stamp has the size that it has on a portrait photo of this width. */
const REFERENCE_PHOTO_WIDTH = 390;

/** A photo with all five lines of a Plus stamp. */
export function HeroImage({ height }: { height: number }): ReactNode {
  const { language } = useLocale();
  const time = useCurrentPhotoTime(false);
  const stamp = useMemo(() => {
    const { customLine } = SAMPLE_SITES[language];
    return createSampleStamp(
      { language, customLine, format: 'dateAddressGps', color: 'yellow' },
      time,
    );
  }, [language, time]);

  return (
    <StampedImage
      source={streetImage}
      stamp={stamp}
      stampScale={REFERENCE_PHOTO_WIDTH / height}
      style={{ height }}
    />
  );
}
