import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { RequireCapability } from '@/entitlement/require-capability';
import { useServices } from '@/services/services';
import { useWakeLock } from '@/services/use-wake-lock';
import { FailureSheet } from '@/ui/failure-sheet';
import { MessageView } from '@/ui/message-view';
import { ProgressFooter } from '@/ui/progress-footer';
import { Screen } from '@/ui/screen';
import { ScreenHeader } from '@/ui/screen-header';
import { UnsavedEditsGuard } from '@/ui/unsaved-edits-guard';

import { getSelectedPhoto, hasUnsavedWork } from './batch-state';
import { EditingView } from './editing-view';
import { EmptyView } from './empty-view';
import { PhotoPreview } from './photo-preview';
import { ResultView } from './result-view';
import { useStampBatch, type BatchProps } from './use-stamp-batch';

function BatchContent({ batch, state }: BatchProps): ReactNode {
  const { t } = useTranslation();
  const { activity, isCancelling } = state;
  const photo = getSelectedPhoto(state);
  const cancelProps = { isCancelling, onCancel: batch.cancelOperation };
  useWakeLock(activity.status === 'loading' || activity.status === 'saving');

  switch (activity.status) {
    case 'editing':
    case 'picking':
      if (photo === null) return <EmptyView batch={batch} state={state} />;
      return <EditingView batch={batch} state={state} photo={photo} />;
    case 'loading':
      return (
        <>
          <MessageView
            icon="image-search-outline"
            title={t('retroStamp.loadingTitle')}
            body={t('retroStamp.loadingBody')}
          />
          <ProgressFooter label={t('retroStamp.loading')} {...activity.progress} {...cancelProps} />
        </>
      );
    case 'saving':
      return (
        <>
          <View style={styles.fill}>
            {photo && <PhotoPreview photo={photo} settings={batch.settings} style={styles.fill} />}
          </View>
          <ProgressFooter label={t('retroStamp.saving')} {...activity.progress} {...cancelProps} />
        </>
      );
    case 'finished':
      return <ResultView batch={batch} state={state} result={activity.result} />;
  }
}

function BatchScreen(): ReactNode {
  const { t } = useTranslation();
  const batch = useStampBatch();
  const state = useStore(batch.state);
  const { haptics } = useServices();
  const failureCount = state.newLoadFailures.length;

  useEffect(() => {
    if (failureCount > 0) haptics.playEffect('error');
  }, [haptics, failureCount]);

  return (
    <Screen>
      <ScreenHeader title={t('retroStamp.title')} navigation="close" />
      <BatchContent batch={batch} state={state} />
      {failureCount > 0 && (
        <FailureSheet
          title={t('retroStamp.loadFailed', { count: failureCount })}
          failures={state.newLoadFailures}
          onClose={batch.dismissLoadFailures}
        />
      )}
      <UnsavedEditsGuard hasUnsavedEdits={hasUnsavedWork(state)} />
    </Screen>
  );
}

export function RetroStampScreen(): ReactNode {
  return (
    <RequireCapability capability="canRetroStamp">
      <BatchScreen />
    </RequireCapability>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
