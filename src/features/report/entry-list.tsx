import { useCallback, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Keyboard, StyleSheet, View } from 'react-native';

import { MAX_BATCH_PHOTO_COUNT } from '@/photo/import/import-photos';
import { CardRow } from '@/ui/card-row';
import { IconButton } from '@/ui/icon-button';
import { ListRow } from '@/ui/list-row';
import { SectionTitle } from '@/ui/list-section';
import { SPACING, TOUCH_TARGET_SIZE } from '@/ui/theme';

import { getPageCount } from './document/create-report-html';
import type { ReportEntry } from './document/report';
import type { EntrySelection } from './entry-overlay';
import { AddPhotosRow, EntryRow } from './entry-row';
import { useReportLayout } from './use-report-form';

interface ListSummaryProps {
  entryCount: number;
  isReordered: boolean;
  onSort: () => void;
}

export function ListSummary({ entryCount, isReordered, onSort }: ListSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { photosPerPage } = useReportLayout();
  const summary = [
    t('report.photoCount', { count: entryCount }),
    t('report.pageCount', { count: getPageCount(entryCount, photosPerPage) }),
    t(isReordered ? 'report.customOrder' : 'report.oldestFirst'),
  ].join(' · ');
  return (
    <View style={styles.summary}>
      <View style={styles.summaryText}>
        <SectionTitle>{summary}</SectionTitle>
      </View>
      {isReordered && (
        <IconButton
          icon="sort-clock-ascending-outline"
          color="accentText"
          label={t('report.sortOldestFirst')}
          onPress={onSort}
        />
      )}
    </View>
  );
}

interface EntryListProps {
  ref: Ref<FlatList<ReportEntry>>;
  /** An element, not a component: a new component type would remount its text fields. */
  header: ReactNode;
  entries: ReportEntry[];
  movingIndex: number | null;
  isDisabled: boolean;
  onSelect: (selection: EntrySelection) => void;
  onMove: (fromIndex: number, toIndex: number) => void;
  onAddPhotos: () => void;
}

export function EntryList({
  ref,
  header,
  entries,
  movingIndex,
  isDisabled,
  onSelect,
  onMove,
  onAddPhotos,
}: EntryListProps): ReactNode {
  const { t } = useTranslation();

  const selectRow = useCallback(
    (index: number) => {
      if (movingIndex === null) onSelect({ mode: 'caption', index });
      else onMove(movingIndex, index);
    },
    [movingIndex, onSelect, onMove],
  );

  const openMenu = useCallback(
    (index: number) => {
      Keyboard.dismiss();
      onSelect({ mode: 'menu', index });
    },
    [onSelect],
  );

  return (
    <View
      aria-hidden={isDisabled}
      collapsable={false}
      style={[styles.container, isDisabled && styles.disabled]}
    >
      <FlatList
        ref={ref}
        data={entries}
        keyExtractor={({ imageUri }) => imageUri}
        renderItem={({ item, index }) => (
          <CardRow isFirst={index === 0} isLast={false}>
            <EntryRow
              entry={item}
              index={index}
              movingIndex={movingIndex}
              onPress={selectRow}
              onOpenMenu={openMenu}
            />
          </CardRow>
        )}
        ListHeaderComponent={<>{header}</>}
        ListFooterComponent={
          <CardRow isFirst={false} isLast>
            {entries.length < MAX_BATCH_PHOTO_COUNT ? (
              <AddPhotosRow onPress={onAddPhotos} />
            ) : (
              <ListRow
                title={t('report.limitReached', { maxCount: MAX_BATCH_PHOTO_COUNT })}
                titleColor="muted"
              />
            )}
          </CardRow>
        }
        windowSize={5}
        // Android would detach a focused field that scrolls out of view, which closes the keyboard.
        removeClippedSubviews={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  disabled: { opacity: 0.4, pointerEvents: 'none' },
  content: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  summary: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'flex-end',
    paddingRight: SPACING.sm,
  },
  summaryText: { flex: 1 },
});
