import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/ui/icon-tile';
import { ListRow } from '@/ui/list-row';

const BENEFITS = [
  { name: 'noAds', icon: 'cancel' },
  { name: 'sites', icon: 'map-marker-multiple' },
  { name: 'stamp', icon: 'crosshairs-gps' },
  { name: 'retroStamp', icon: 'image-plus' },
  { name: 'keepShooting', icon: 'camera-burst' },
  { name: 'report', icon: 'file-document' },
] as const;

export function BenefitList(): ReactNode {
  const { t } = useTranslation();
  return BENEFITS.map(({ name, icon }) => (
    <ListRow
      key={name}
      title={t(`plus.benefits.${name}.title`)}
      description={t(`plus.benefits.${name}.body`)}
      isTitleStrong
      leading={<IconTile icon={icon} tone="tinted" />}
    />
  ));
}
