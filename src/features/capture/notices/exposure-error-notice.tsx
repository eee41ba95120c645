import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { AppErrorCode } from '@/core/app-error';
import { Notice } from '@/ui/notice';

interface ExposureErrorNoticeProps {
  code: AppErrorCode;
  onDismiss: () => void;
}

/** Leads with the missing photo, because the user must take it again. */
export function ExposureErrorNotice({ code, onDismiss }: ExposureErrorNoticeProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Notice
      icon="alert-circle-outline"
      iconColor="error"
      title={t('capture.photoNotTaken')}
      body={t('capture.photoNotTakenBody', {
        cause: t(`errors.${code}.title`),
        advice: t(`errors.${code}.body`),
      })}
      closeAction={{ label: t('common.dismiss'), onPress: onDismiss }}
    />
  );
}
