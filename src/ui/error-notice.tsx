import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { AppErrorCode } from '@/core/app-error';

import { Notice, type NoticeAction } from './notice';

interface ErrorNoticeProps {
  code: AppErrorCode;
  actions?: NoticeAction[];
}

export function ErrorNotice({ code, actions }: ErrorNoticeProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Notice
      icon="alert-circle-outline"
      iconColor="error"
      title={t(`errors.${code}.title`)}
      body={t(`errors.${code}.body`)}
      actions={actions}
    />
  );
}
