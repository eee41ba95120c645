import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { InterstitialGate } from '@/ads/interstitial-gate';
import { isUnsavedJob } from '@/photo/queue/save-job';
import { useSaveJob } from '@/photo/queue/use-save-queue';
import { MessageView } from '@/ui/message-view';
import { Footer, Screen } from '@/ui/screen';

import { BackToCameraButton } from './back-to-camera-button';
import { JobPreview } from './job-preview';

function UnavailablePreview(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <MessageView
        icon="image-off-outline"
        title={t('preview.unavailableTitle')}
        body={t('preview.unavailableBody')}
      />
      <Footer>
        <BackToCameraButton />
      </Footer>
    </Screen>
  );
}

export function PreviewScreen(): ReactNode {
  const { jobId = '' } = useLocalSearchParams<{ jobId?: string }>();
  const job = useSaveJob(jobId);
  if (job === null) return <UnavailablePreview />;
  return (
    <InterstitialGate key={job.id} isDisabled={isUnsavedJob(job)}>
      <JobPreview job={job} />
    </InterstitialGate>
  );
}
