import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useWakeLock } from '@/services/use-wake-lock';
import { Button } from '@/ui/button';
import { ErrorNotice } from '@/ui/error-notice';
import { Notice, type NoticeAction } from '@/ui/notice';
import { ProgressFooter } from '@/ui/progress-footer';
import { Footer } from '@/ui/screen';

import type { ReportFailure } from './document/create-report-pdf';
import type { ReportDraft } from './report-draft';
import type { ReportSharing } from './use-report-sharing';

interface FailureNoticeProps {
  failure: ReportFailure;
  actions: NoticeAction[];
}

function FailureNotice({ failure: { code, entryIndex }, actions }: FailureNoticeProps): ReactNode {
  const { t } = useTranslation();
  if (entryIndex === null || code === 'storageFull') {
    return <ErrorNotice code={code} actions={actions} />;
  }
  return (
    <Notice
      icon="alert-circle-outline"
      iconColor="error"
      title={t('report.photoFailedTitle', { number: entryIndex + 1 })}
      body={t('report.photoFailedBody')}
      actions={actions}
    />
  );
}

interface ReportFooterProps {
  draft: ReportDraft;
  sharing: ReportSharing;
  onAddPhotos: () => void;
  onShare: () => void;
}

export function ReportFooter({
  draft,
  sharing,
  onAddPhotos,
  onShare,
}: ReportFooterProps): ReactNode {
  const { t } = useTranslation();
  const hasEntries = useStore(draft.entries, (entries) => entries.length > 0);
  const importState = useStore(draft.importState);
  const { state, resetSharing } = sharing;
  const dismissLabel = t('common.dismiss');
  const isImporting = importState.status === 'loading' || importState.status === 'cancelling';
  useWakeLock(isImporting || state.status === 'creating');

  if (isImporting) {
    return (
      <ProgressFooter
        label={t('report.loading')}
        {...importState.progress}
        isCancelling={importState.status === 'cancelling'}
        onCancel={draft.cancelImport}
      />
    );
  }

  if (state.status === 'creating') {
    const { completedCount, totalCount } = state;
    return (
      <ProgressFooter
        label={t(completedCount < totalCount ? 'report.preparing' : 'report.printing')}
        completedCount={completedCount}
        totalCount={totalCount}
        onCancel={resetSharing}
      />
    );
  }

  return (
    <Footer>
      {importState.status === 'failed' && (
        <ErrorNotice
          code={importState.code}
          actions={[{ label: dismissLabel, onPress: draft.dismissImportResult }]}
        />
      )}
      {state.status === 'failed' && (
        <FailureNotice failure={state} actions={[{ label: dismissLabel, onPress: resetSharing }]} />
      )}
      {hasEntries ? (
        <Button
          icon={state.status === 'failed' ? 'refresh' : 'export-variant'}
          label={t(state.status === 'failed' ? 'common.retry' : 'report.sharePdf')}
          isBusy={state.status === 'sharing' || importState.status === 'picking'}
          onPress={onShare}
        />
      ) : (
        <Button
          icon="image-multiple-outline"
          label={t('report.choosePhotos')}
          isBusy={importState.status === 'picking'}
          onPress={onAddPhotos}
        />
      )}
    </Footer>
  );
}
