import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCapabilities, useEffectiveSettings } from '@/entitlement/use-tier';
import { STAMP_POSITIONS, STAMP_SIZES } from '@/stamp/stamp-options';
import { ListRow } from '@/ui/list-row';
import { ListSection } from '@/ui/list-section';
import { SegmentedControl } from '@/ui/segmented-control';

import { ColorPicker } from './color-picker';
import { CornerIcon } from './corner-icon';
import { LockedRow } from './locked-row';
import { useChangeSettings } from './use-change-settings';

export function StyleSection(): ReactNode {
  const { t } = useTranslation();
  const { canStyleStamp } = useCapabilities();
  const settings = useEffectiveSettings();
  const changeSettings = useChangeSettings();

  if (!canStyleStamp) {
    return (
      <ListSection title={t('settings.style')}>
        <LockedRow
          title={t('settings.position')}
          description={t(`settings.positions.${settings.position}`)}
        />
        <LockedRow title={t('settings.size')} description={t(`settings.sizes.${settings.size}`)} />
        <LockedRow
          title={t('settings.color')}
          description={t(`settings.colors.${settings.color}`)}
        />
      </ListSection>
    );
  }

  const positionControl = (
    <SegmentedControl
      label={t('settings.position')}
      segments={STAMP_POSITIONS.map((position) => ({
        value: position,
        label: t(`settings.positions.${position}`),
        renderIcon: (color) => <CornerIcon corner={position} color={color} />,
      }))}
      selectedValue={settings.position}
      onSelect={(position) => changeSettings({ position })}
    />
  );
  const sizeControl = (
    <SegmentedControl
      label={t('settings.size')}
      segments={STAMP_SIZES.map((size) => ({
        value: size,
        label: t(`settings.sizes.${size}`),
        shortLabel: t(`settings.shortSizes.${size}`),
      }))}
      selectedValue={settings.size}
      onSelect={(size) => changeSettings({ size })}
    />
  );
  const colorControl = (
    <ColorPicker selectedColor={settings.color} onSelect={(color) => changeSettings({ color })} />
  );

  return (
    <ListSection title={t('settings.style')}>
      <ListRow title={t('settings.position')} control={positionControl} canControlWrap />
      <ListRow title={t('settings.size')} control={sizeControl} canControlWrap />
      <ListRow title={t('settings.color')} control={colorControl} canControlWrap />
    </ListSection>
  );
}
