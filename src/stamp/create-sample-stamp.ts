import type { Language } from '@/core/language';
import type { Coordinates } from '@/core/location';
import type { PhotoTime } from '@/core/photo-time';

import { createStamp, type Stamp } from './create-stamp';
import { DEFAULT_STAMP_STYLE, type StampOptions } from './stamp-options';

interface SampleSite {
  siteName: string;
  address: string;
  coordinates: Coordinates;
  customLine: string;
}

/** The fictional sites of the illustrations on first launch, Settings, Plus and the ads. */
export const SAMPLE_SITES: Record<Language, SampleSite> = {
  en: {
    siteName: 'Riverside Tower B',
    address: '1100 NW 10th Ave, Portland, OR',
    coordinates: { lat: 45.53012, lon: -122.68145 },
    customLine: 'Level 4 slab, before pour',
  },
  ja: {
    siteName: '丸の内タワー B棟',
    address: '東京都千代田区丸の内1丁目',
    coordinates: { lat: 35.68123, lon: 139.76712 },
    customLine: '4階スラブ 打設前',
  },
  'zh-Hans': {
    siteName: '福田中心三期',
    address: '广东省深圳市福田区福中三路',
    coordinates: { lat: 22.54286, lon: 114.05956 },
    customLine: '四层楼板 浇筑前',
  },
  ko: {
    siteName: '판교 물류센터',
    address: '경기도 성남시 분당구 판교역로 160',
    coordinates: { lat: 37.39472, lon: 127.11118 },
    customLine: '4층 슬래브 타설 전',
  },
};

/** Creates the stamp of an illustration, located at the sample site of `options.language`. */
export function createSampleStamp(
  options: Pick<StampOptions, 'language'> & Partial<StampOptions>,
  takenAt: PhotoTime,
): Stamp {
  const { siteName, address, coordinates } = SAMPLE_SITES[options.language];
  const position = { ...coordinates, altitudeM: null, accuracyM: null, measuredAtMs: null };
  return createStamp(
    {
      ...DEFAULT_STAMP_STYLE,
      format: 'dateAddress',
      use24h: true,
      siteName,
      addressOverride: null,
      customLine: null,
      hasWatermark: false,
      ...options,
    },
    takenAt,
    { status: 'fix', position, address },
  );
}
