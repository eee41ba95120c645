import { useRouter } from 'expo-router';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { SaveJob } from '@/photo/queue/save-job';
import { IconButton } from '@/ui/icon-button';
import { ListRow } from '@/ui/list-row';
import { ListSection } from '@/ui/list-section';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE, usePalette } from '@/ui/theme';

import { JobImage } from './job-image';
import { formatJobTitle } from './job-title';

function describeStatus(job: SaveJob, t: TFunction): string {
  if (job.status === 'failed') return t(`errors.${job.errorCode}.title`);
  return job.status === 'recovered' ? t('unsaved.recoveredCause') : t('preview.status.saving');
}

interface UnsavedRowProps {
  job: SaveJob;
  onOpenMenu: () => void;
}

export function UnsavedRow({ job, onOpenMenu }: UnsavedRowProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const router = useRouter();
  const title = formatJobTitle(job, t);
  const control =
    job.status === 'saving' ? (
      <ActivityIndicator aria-hidden color={palette.accent} style={styles.spinner} />
    ) : (
      <IconButton
        icon="dots-horizontal"
        label={t('unsaved.actionsFor', { title })}
        onPress={onOpenMenu}
      />
    );

  return (
    <ListSection>
      <ListRow
        title={title}
        isTitleStrong
        description={describeStatus(job, t)}
        descriptionColor={job.status === 'failed' ? 'error' : 'muted'}
        leading={
          <JobImage
            job={job}
            alt=""
            style={[styles.thumbnail, { backgroundColor: palette.raised }]}
          />
        }
        control={control}
        onPress={() => router.navigate({ pathname: '/preview', params: { jobId: job.id } })}
      />
    </ListSection>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: 64,
    height: 64,
    marginVertical: SPACING.xs,
    marginLeft: -SPACING.xs,
    borderRadius: RADIUS.tile,
  },
  spinner: { width: TOUCH_TARGET_SIZE },
});
