import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { AppErrorCode } from '@/core/app-error';
import { Notice } from '@/ui/notice';

import { WrongSitePrompt } from '../wrong-site/wrong-site-prompt';
import { LocationNotice } from './location-notice';
import type { LocationNoticeState } from './use-location-notice';

interface CaptureNoticeProps {
  /** The reason that the last shutter press gave no photo. */
  errorCode: AppErrorCode | null;
  onDismissError: () => void;
  locationNotice: LocationNoticeState;
}

/** Shows only the most urgent notice, so that most of the viewfinder stays visible. */
export function CaptureNotice({
  errorCode,
  onDismissError,
  locationNotice,
}: CaptureNoticeProps): ReactNode {
  const { t } = useTranslation();
  if (errorCode !== null) {
    return (
      <Notice
        icon="alert-circle-outline"
        iconColor="error"
        title={t('capture.photoNotTaken')}
        body={`${t(`errors.${errorCode}.title`)}\n${t(`errors.${errorCode}.body`)}`}
        actions={[{ label: t('common.dismiss'), onPress: onDismissError }]}
      />
    );
  }
  if (locationNotice.isOpen) return <LocationNotice onDismiss={locationNotice.toggleNotice} />;
  return <WrongSitePrompt />;
}
