import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { SaveJob } from '@/photo/queue/save-job';
import { Button } from '@/ui/button';
import { SPACING } from '@/ui/theme';

import { useShareIcon } from './use-share-icon';

interface PreviewButtonsProps {
  job: SaveJob;
  onShare: (job: SaveJob) => void;
  primaryButton: ReactNode;
}

/** Share and the primary action, side by side, or stacked if their labels do not fit. */
export function PreviewButtons({ job, onShare, primaryButton }: PreviewButtonsProps): ReactNode {
  const { t } = useTranslation();
  const shareIcon = useShareIcon();
  return (
    <View style={styles.row}>
      <Button
        variant="secondary"
        icon={shareIcon}
        label={t('common.share')}
        isDisabled={job.output === null}
        onPress={() => onShare(job)}
        style={styles.share}
      />
      <View style={styles.primary}>{primaryButton}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  share: { flexGrow: 1, maxWidth: '100%' },
  primary: { flexGrow: 4, maxWidth: '100%' },
});
