import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/services/services';
import { Button } from '@/ui/button';
import { ErrorNotice } from '@/ui/error-notice';
import { FailureList } from '@/ui/failure-list';
import { MessageView } from '@/ui/message-view';
import { Notice } from '@/ui/notice';
import { Footer } from '@/ui/screen';
import { useGoBack } from '@/ui/use-go-back';

import { isUndated } from './batch-photo';
import { canRetry, hasFailed, type SaveResult } from './batch-state';
import type { BatchProps } from './use-stamp-batch';

interface ResultProps extends BatchProps {
  result: SaveResult;
}

function ResultDetails({ state, result }: ResultProps): ReactNode {
  const { t } = useTranslation();
  const { files, system } = useServices();
  const { blockingErrorCode } = result;
  const undatedCount = state.photos.filter(isUndated).length;
  const settingsAction = { label: t('common.openSettings'), onPress: system.openAppSettings };
  const saveFailures = result.failures.map((failure) => ({
    ...failure,
    thumbnailSource: files.getImageSource(failure.thumbnailUri),
  }));
  return (
    <>
      {blockingErrorCode !== null && (
        <ErrorNotice
          code={blockingErrorCode}
          actions={blockingErrorCode === 'libraryDenied' ? [settingsAction] : []}
        />
      )}
      {undatedCount > 0 && (
        <Notice
          icon="clock-alert-outline"
          iconColor="error"
          title={t('retroStamp.undated', { count: undatedCount })}
        />
      )}
      {saveFailures.length > 0 && (
        <FailureList
          title={t('retroStamp.saveFailed', { count: saveFailures.length })}
          failures={saveFailures}
        />
      )}
      {state.loadFailures.length > 0 && (
        <FailureList
          title={t('retroStamp.loadFailed', { count: state.loadFailures.length })}
          failures={state.loadFailures}
        />
      )}
    </>
  );
}

function ResultFooter({ batch, state, result }: ResultProps): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack();
  if (state.photos.length === 0) {
    return (
      <Footer>
        <Button
          variant="secondary"
          label={t('retroStamp.stampMore')}
          onPress={batch.resumeEditing}
        />
        <Button label={t('common.backToCamera')} onPress={goBack} />
      </Footer>
    );
  }
  return (
    <Footer>
      <Button
        variant={canRetry(result) ? 'secondary' : 'primary'}
        label={t('retroStamp.reviewUnsaved', { count: state.photos.length })}
        onPress={batch.resumeEditing}
      />
      {canRetry(result) && (
        <Button label={t('common.retry')} onPress={() => void batch.savePhotos()} />
      )}
    </Footer>
  );
}

export function ResultView(props: ResultProps): ReactNode {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { state, result } = props;
  const unsavedCount = state.photos.length;
  const isComplete = unsavedCount === 0 && state.loadFailures.length === 0;

  useEffect(() => {
    haptics.playEffect(hasFailed(result) ? 'error' : 'success');
  }, [haptics, result]);

  return (
    <>
      <MessageView
        icon={isComplete ? 'check-bold' : 'alert-outline'}
        tone={isComplete ? 'accent' : 'tinted'}
        title={
          state.savedCount === 0
            ? t('retroStamp.nothingSaved')
            : t('retroStamp.saved', { count: state.savedCount })
        }
        body={
          unsavedCount === 0
            ? t('retroStamp.savedBody', { count: state.savedCount })
            : t('retroStamp.unsavedBody', { count: unsavedCount })
        }
      >
        <ResultDetails {...props} />
      </MessageView>
      <ResultFooter {...props} />
    </>
  );
}
