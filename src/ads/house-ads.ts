import type { ImageProps } from 'expo-image';
import { useState } from 'react';

import type { StampOptions } from '@/stamp/stamp-options';
import { useAppStore } from '@/store/app-store';
import { getSavedCount } from '@/store/saved-count';
import logoImage from '@assets/images/logo.png';
import roofImage from '@assets/images/roof.jpg';
import skylineImage from '@assets/images/skyline.jpg';
import streetImage from '@assets/images/street.jpg';

export interface HouseAd {
  /** Selects the texts `ads.<id>.title` and `ads.<id>.body`. */
  id: 'noAds' | 'retroStamp' | 'stampStyle' | 'report';
  bannerImage: ImageProps['source'];
  backImage: ImageProps['source'];
  frontImage: ImageProps['source'];
  /** The stamp on `frontImage`, where it differs from the sample stamp. */
  stampOptions: Partial<StampOptions>;
}

/** The count must not be a multiple of the interstitial interval, or some would never be shown. */
const HOUSE_ADS: [HouseAd, ...HouseAd[]] = [
  {
    id: 'noAds',
    bannerImage: logoImage,
    backImage: streetImage,
    frontImage: roofImage,
    stampOptions: {},
  },
  {
    id: 'retroStamp',
    bannerImage: streetImage,
    backImage: streetImage,
    frontImage: streetImage,
    stampOptions: { siteName: null },
  },
  {
    id: 'stampStyle',
    bannerImage: skylineImage,
    backImage: roofImage,
    frontImage: skylineImage,
    stampOptions: { format: 'dateAddressGps', position: 'bl', color: 'yellow' },
  },
  {
    id: 'report',
    bannerImage: roofImage,
    backImage: skylineImage,
    frontImage: streetImage,
    stampOptions: {},
  },
];

/** Rotates with each saved photo, and stays the same while the caller is mounted. */
export function useHouseAd(): HouseAd {
  const store = useAppStore();
  const [savedCountAtMount] = useState(() => getSavedCount(store));
  return HOUSE_ADS[savedCountAtMount % HOUSE_ADS.length] ?? HOUSE_ADS[0];
}
