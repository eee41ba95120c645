import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCapabilities, useEffectiveSettings } from '@/entitlement/use-tier';
import { useServices } from '@/services/services';
import { VENDOR_NAMES } from '@/services/system';
import { ListSection } from '@/ui/list-section';
import { SwitchRow } from '@/ui/switch-row';

import { LockedRow } from './locked-row';
import { useChangeSettings } from './use-change-settings';

export function CameraSection(): ReactNode {
  const { t } = useTranslation();
  const { system } = useServices();
  const { canKeepShooting } = useCapabilities();
  const settings = useEffectiveSettings();
  const changeSettings = useChangeSettings();
  const keepShootingTexts = {
    title: t('settings.keepShooting'),
    description: t('settings.keepShootingDescription'),
  };

  return (
    <ListSection title={t('settings.camera')} footnote={t('settings.streetAddressFootnote')}>
      {canKeepShooting ? (
        <SwitchRow
          {...keepShootingTexts}
          isOn={settings.isContinuousCaptureEnabled}
          onChange={(isOn) => changeSettings({ isContinuousCaptureEnabled: isOn })}
        />
      ) : (
        <LockedRow {...keepShootingTexts} />
      )}
      <SwitchRow
        title={t('settings.streetAddress')}
        description={t('settings.streetAddressDescription', {
          vendor: VENDOR_NAMES[system.vendor],
        })}
        isOn={settings.isStreetAddressEnabled}
        onChange={(isOn) => changeSettings({ isStreetAddressEnabled: isOn })}
      />
    </ListSection>
  );
}
