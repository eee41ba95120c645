import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice, type NoticeAction } from '@/ui/notice';

import { useWrongSite } from './use-wrong-site';
import { SITE_RADIUS_M } from './wrong-site-policy';

export function WrongSitePrompt(): ReactNode {
  const { t } = useTranslation();
  const wrongSite = useWrongSite();
  if (wrongSite === null) return null;

  const { activePreset, nearbyPreset, selectPreset, moveSiteHere } = wrongSite;
  const actions: NoticeAction[] = [
    { label: t('capture.wrongSite.selectNone'), onPress: () => selectPreset(null) },
    { label: t('capture.wrongSite.moveSite'), onPress: moveSiteHere },
  ];
  if (nearbyPreset !== null) {
    actions.unshift({
      label: t('capture.wrongSite.switchSite', { name: nearbyPreset.name }),
      onPress: () => selectPreset(nearbyPreset.id),
    });
  }

  return (
    <Notice
      icon="map-marker-alert-outline"
      title={t('capture.wrongSite.title', { name: activePreset.name })}
      body={t('capture.wrongSite.body', { distanceM: SITE_RADIUS_M })}
      actions={actions}
      closeAction={{
        label: t('capture.wrongSite.notNow'),
        onPress: () => selectPreset(activePreset.id),
      }}
    />
  );
}
