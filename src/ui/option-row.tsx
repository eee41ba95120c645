import type { ReactNode } from 'react';

import { Icon, type IconName } from './icon';
import { IconTile } from './icon-tile';
import { ListRow, type ListRowProps } from './list-row';

interface OptionRowProps extends Omit<ListRowProps, 'leading' | 'trailing'> {
  isSelected: boolean;
  icon?: IconName;
  onPress: () => void;
}

/** One choice of a single-choice list. */
export function OptionRow({ isSelected, icon, ...rowProps }: OptionRowProps): ReactNode {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      leading={icon && <IconTile icon={icon} tone={isSelected ? 'tinted' : 'neutral'} />}
      trailing={isSelected && <Icon name="check" color="accentText" />}
      {...rowProps}
    />
  );
}
