import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import type { SaveJob } from '@/photo/queue/save-job';
import { useServices } from '@/services/services';
import { ErrorNotice } from '@/ui/error-notice';
import { Text } from '@/ui/text';
import { SPACING } from '@/ui/theme';

import { UnsavedRow } from './unsaved-row';

/** Explains the causes that the user resolves outside the app, once for all photos. */
function ListHeader({ jobs }: { jobs: SaveJob[] }): ReactNode {
  const { t } = useTranslation();
  const { system } = useServices();
  const errorCodes = jobs.filter((job) => job.status === 'failed').map((job) => job.errorCode);
  return (
    <View style={styles.header}>
      <Text variant="detail" color="muted" style={styles.introduction}>
        {t('unsaved.introduction')}
      </Text>
      {errorCodes.includes('libraryDenied') && (
        <ErrorNotice
          code="libraryDenied"
          actions={[{ label: t('common.openSettings'), onPress: system.openAppSettings }]}
        />
      )}
      {errorCodes.includes('storageFull') && <ErrorNotice code="storageFull" />}
    </View>
  );
}

interface UnsavedListProps {
  jobs: SaveJob[];
  onOpenMenu: (jobId: string) => void;
}

export function UnsavedList({ jobs, onOpenMenu }: UnsavedListProps): ReactNode {
  return (
    <FlatList
      data={jobs}
      renderItem={({ item }) => <UnsavedRow job={item} onOpenMenu={() => onOpenMenu(item.id)} />}
      ListHeaderComponent={<ListHeader jobs={jobs} />}
      // Each row reads a photo of several megabytes, so few are rendered outside the viewport.
      windowSize={3}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  header: { gap: SPACING.md, paddingBottom: SPACING.sm },
  introduction: { paddingHorizontal: SPACING.xs },
});
