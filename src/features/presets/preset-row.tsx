import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SitePreset } from '@/store/presets';
import { IconButton } from '@/ui/icon-button';
import { IconTile } from '@/ui/icon-tile';
import { ListRow } from '@/ui/list-row';
import { OptionRow } from '@/ui/option-row';
import { PlusBadge } from '@/ui/plus-badge';

interface PresetRowProps {
  preset: SitePreset;
  isActive: boolean;
  isLocked: boolean;
  onPress: () => void;
  onOpenMenu: () => void;
}

export function PresetRow({
  preset,
  isActive,
  isLocked,
  onPress,
  onOpenMenu,
}: PresetRowProps): ReactNode {
  const { t } = useTranslation();
  const { name, addressOverride, note } = preset;
  const address = addressOverride ?? t('presets.addressFromGps');
  const rowProps = {
    title: name,
    description: note === null ? address : `${address} · ${note}`,
    maxLineCount: 3,
    onPress,
    control: (
      <IconButton
        icon="dots-horizontal"
        color="muted"
        label={t('presets.openMenu', { name })}
        onPress={onOpenMenu}
      />
    ),
  };

  if (isLocked) {
    return (
      <ListRow
        {...rowProps}
        titleColor="muted"
        leading={<IconTile icon="map-marker-outline" />}
        trailing={<PlusBadge />}
      />
    );
  }
  return (
    <OptionRow
      {...rowProps}
      icon={isActive ? 'map-marker' : 'map-marker-outline'}
      isSelected={isActive}
      isTitleStrong={isActive}
    />
  );
}
