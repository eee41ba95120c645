import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { LocationStatus } from '@/location/location-status';
import { useLocationService, useLocationStatus } from '@/location/use-location';
import { useServices } from '@/services/services';
import { Notice, type NoticeAction } from '@/ui/notice';

import { LOCATION_ICONS } from '../controls/location-pill';

/** Explains the current location status, with the action that improves it if there is one. */
export function LocationNotice({ onDismiss }: { onDismiss: () => void }): ReactNode {
  const { t } = useTranslation();
  const { system } = useServices();
  const { requestAccess } = useLocationService();
  const { status } = useLocationStatus();

  const actionsByStatus: Partial<Record<LocationStatus['status'], NoticeAction>> = {
    undetermined: { label: t('location.allow'), onPress: () => void requestAccess() },
    denied: { label: t('common.openSettings'), onPress: system.openAppSettings },
    approximate: { label: t('common.openSettings'), onPress: system.openAppSettings },
    servicesOff: { label: t('common.openSettings'), onPress: system.openLocationSettings },
  };
  const action = actionsByStatus[status];
  const dismissAction = { label: t('common.dismiss'), onPress: onDismiss };

  return (
    <Notice
      icon={LOCATION_ICONS[status].name}
      iconColor={status === 'fix' ? 'success' : 'accent'}
      title={t(`location.${status}.title`)}
      body={t(`location.${status}.body`)}
      actions={action === undefined ? [] : [action, dismissAction]}
      closeAction={action === undefined ? dismissAction : undefined}
    />
  );
}
