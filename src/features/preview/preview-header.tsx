import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import type { SaveJob } from '@/photo/queue/save-job';
import { Icon } from '@/ui/icon';
import { ScreenHeader } from '@/ui/screen-header';
import { usePalette } from '@/ui/theme';
import { useAnnouncement } from '@/ui/use-announcement';

function getStatusKey(job: SaveJob): 'saving' | 'saved' | 'savedWithoutStamp' | 'unsaved' {
  if (job.status === 'saved') return job.output.isStamped ? 'saved' : 'savedWithoutStamp';
  return job.status === 'saving' ? 'saving' : 'unsaved';
}

function StatusIcon({ status }: Pick<SaveJob, 'status'>): ReactNode {
  const palette = usePalette();
  if (status === 'saving') return <ActivityIndicator aria-hidden color={palette.accent} />;
  if (status === 'saved') return <Icon name="check-circle" size={20} color="success" />;
  return <Icon name="alert-circle" size={20} color="error" />;
}

interface PreviewHeaderProps {
  job: SaveJob;
  hasBackButton: boolean;
}

export function PreviewHeader({ job, hasBackButton }: PreviewHeaderProps): ReactNode {
  const { t } = useTranslation();
  const title = t(`preview.status.${getStatusKey(job)}`);
  // A failure is announced by its notice.
  useAnnouncement(job.status === 'saved' ? title : null);
  return (
    <ScreenHeader
      title={title}
      titleIcon={<StatusIcon status={job.status} />}
      navigation={hasBackButton ? 'back' : 'none'}
    />
  );
}
