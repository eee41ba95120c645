import type { TFunction } from 'i18next';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import type { UnsavedJob } from '@/photo/queue/save-job';
import { useServices } from '@/services/services';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { Footer } from '@/ui/screen';
import { SPACING } from '@/ui/theme';

import { PreviewButtons } from './preview-buttons';
import type { JobActions } from './use-job-actions';
import { useRecoveryActions } from './use-recovery-actions';

function describeFailure(job: UnsavedJob, t: TFunction): { title: string; body: string } {
  if (job.status === 'recovered') {
    return { title: t('unsaved.recoveredTitle'), body: t('unsaved.recoveredBody') };
  }
  const advice = t(`errors.${job.errorCode}.body`);
  return {
    title: t(`errors.${job.errorCode}.title`),
    body: job.errorCode === 'fileMissing' ? advice : t('preview.keptInApp', { advice }),
  };
}

interface SaveFailurePanelProps {
  job: UnsavedJob;
  isRetrying: boolean;
  actions: JobActions;
}

/** The lower part of Preview while the photo is unsaved: the cause, and the ways to resolve it. */
export function SaveFailurePanel({ job, isRetrying, actions }: SaveFailurePanelProps): ReactNode {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { saveActions, shareAction } = useRecoveryActions(job, actions);
  const [primaryAction, ...noticeActions] = saveActions;
  // The Share button is disabled until the output exists.
  if (job.output === null && shareAction !== null) noticeActions.push(shareAction);

  useEffect(() => {
    haptics.playEffect('error');
  }, [haptics]);

  return (
    <>
      <ScrollView alwaysBounceVertical={false} style={styles.noticeArea}>
        <Notice
          icon="alert-circle-outline"
          iconColor="error"
          {...describeFailure(job, t)}
          actions={noticeActions}
        />
      </ScrollView>
      <Footer>
        <PreviewButtons
          job={job}
          onShare={actions.sharePhoto}
          primaryButton={<Button {...primaryAction} isBusy={isRetrying} />}
        />
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({
  // With large text the notice scrolls, and the photo and the buttons stay visible.
  noticeArea: { flexGrow: 0, marginTop: SPACING.md, marginHorizontal: SPACING.lg },
});
