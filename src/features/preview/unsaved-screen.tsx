import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getUnsavedJobs, isImportJob } from '@/photo/queue/save-job';
import { useSaveJobs } from '@/photo/queue/use-save-queue';
import { ConfirmDialog } from '@/ui/confirm-dialog';
import { MessageView } from '@/ui/message-view';
import { Footer, Screen } from '@/ui/screen';
import { ScreenHeader } from '@/ui/screen-header';
import { SPACING } from '@/ui/theme';

import { BackToCameraButton } from './back-to-camera-button';
import { SaveAllButton } from './save-all-button';
import { UnsavedList } from './unsaved-list';
import { UnsavedMenu } from './unsaved-menu';
import { useJobActions } from './use-job-actions';

export function UnsavedScreen(): ReactNode {
  const { t } = useTranslation();
  const { actions, resultToast } = useJobActions();
  const [menuJobId, setMenuJobId] = useState<string | null>(null);
  const [discardJobId, setDiscardJobId] = useState<string | null>(null);
  // A photo stays listed during a retry, until the library has it.
  const jobs = useSaveJobs().filter((job) => job.status !== 'saved' && !isImportJob(job));
  const menuJob = getUnsavedJobs(jobs).find((job) => job.id === menuJobId);
  const jobToDiscard = getUnsavedJobs(jobs).find((job) => job.id === discardJobId);
  const isEmpty = jobs.length === 0;

  return (
    <Screen>
      <ScreenHeader title={t('unsaved.title')} />
      <View style={styles.content}>
        {isEmpty ? (
          <MessageView icon="check" title={t('unsaved.emptyTitle')} body={t('unsaved.emptyBody')} />
        ) : (
          <UnsavedList jobs={jobs} onOpenMenu={setMenuJobId} />
        )}
        <View style={styles.toast}>{resultToast}</View>
      </View>
      <Footer>
        {isEmpty ? <BackToCameraButton /> : <SaveAllButton jobs={jobs} actions={actions} />}
      </Footer>
      {menuJob && (
        <UnsavedMenu
          job={menuJob}
          actions={actions}
          onRequestDiscard={() => setDiscardJobId(menuJob.id)}
          onClose={() => setMenuJobId(null)}
        />
      )}
      {jobToDiscard && (
        <ConfirmDialog
          title={t('unsaved.discardTitle')}
          body={t('unsaved.discardBody')}
          confirmLabel={t('common.discard')}
          onConfirm={() => {
            setDiscardJobId(null);
            actions.discardPhoto(jobToDiscard);
          }}
          onCancel={() => setDiscardJobId(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  toast: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    bottom: SPACING.xs,
    pointerEvents: 'none',
  },
});
