import type { ReactNode } from 'react';

import { Icon, type IconName } from './icon';
import { IconTile } from './icon-tile';
import { ListRow, type ListRowProps } from './list-row';

interface LinkRowProps extends Omit<ListRowProps, 'leading' | 'trailing'> {
  icon?: IconName;
  onPress: () => void;
}

/** A row that opens a screen or a sheet. */
export function LinkRow({ icon, ...rowProps }: LinkRowProps): ReactNode {
  return (
    <ListRow
      leading={icon && <IconTile icon={icon} />}
      trailing={<Icon name="chevron-right" color="muted" />}
      {...rowProps}
    />
  );
}
