import type { ImageProps } from 'expo-image';
import { useState, type ReactNode } from 'react';

import { useAppStore } from '@/store/app-store';
import { getSavedCount } from '@/store/saved-count';
import logoImage from '@assets/images/logo.png';
import roofImage from '@assets/images/roof.jpg';
import skylineImage from '@assets/images/skyline.jpg';
import streetImage from '@assets/images/street.jpg';

import { PhotoPair } from './photo-pair';
import { ReportPage } from './report-page';

interface HouseAd {
  /** Selects the texts `ads.<id>.title` and `ads.<id>.body`. */
  id: 'noAds' | 'retroStamp' | 'stampStyle' | 'report';
  bannerImage: ImageProps['source'];
  /** Fills a square. */
  illustration: ReactNode;
}

/** The count must not be a multiple of the interstitial interval, or some would never be shown. */
const HOUSE_ADS: [HouseAd, ...HouseAd[]] = [
  {
    id: 'noAds',
    bannerImage: logoImage,
    illustration: <PhotoPair backImage={streetImage} frontImage={skylineImage} />,
  },
  {
    id: 'retroStamp',
    bannerImage: streetImage,
    illustration: (
      <PhotoPair
        backImage={streetImage}
        frontImage={streetImage}
        stampOptions={{ siteName: null }}
      />
    ),
  },
  {
    id: 'stampStyle',
    bannerImage: skylineImage,
    illustration: (
      <PhotoPair
        backImage={skylineImage}
        frontImage={streetImage}
        stampOptions={{ format: 'dateAddressGps', position: 'bl', color: 'yellow' }}
      />
    ),
  },
  {
    id: 'report',
    bannerImage: roofImage,
    illustration: <ReportPage images={[streetImage, roofImage, skylineImage]} />,
  },
];

/** Rotates with each saved photo, and stays the same while the caller is mounted. */
export function useHouseAd(): HouseAd {
  const store = useAppStore();
  const [savedCountAtMount] = useState(() => getSavedCount(store));
  return HOUSE_ADS[savedCountAtMount % HOUSE_ADS.length] ?? HOUSE_ADS[0];
}
