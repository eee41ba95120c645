import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListSection } from '@/ui/list-section';
import { SwitchRow } from '@/ui/switch-row';

interface ApplyToAllSwitchProps {
  photoCount: number;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function ApplyToAllSwitch({ photoCount, ...switchProps }: ApplyToAllSwitchProps): ReactNode {
  const { t } = useTranslation();
  if (photoCount < 2) return null;
  return (
    <ListSection>
      <SwitchRow title={t('retroStamp.applyToAll', { photoCount })} {...switchProps} />
    </ListSection>
  );
}
