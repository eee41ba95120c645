import { useCallback, useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Keyboard, type FlatList } from 'react-native';
import { useStore } from 'zustand';

import { RequireCapability } from '@/entitlement/require-capability';
import { MAX_BATCH_PHOTO_COUNT } from '@/photo/import/import-photos';
import { getCurrentPhotoTime } from '@/services/clock';
import { useLocale } from '@/services/locale-context';
import { useServices } from '@/services/services';
import { useSettings } from '@/store/settings';
import { MessageView } from '@/ui/message-view';
import { Screen } from '@/ui/screen';
import { ScreenHeader } from '@/ui/screen-header';
import { UnsavedEditsGuard } from '@/ui/unsaved-edits-guard';

import type { ReportEntry } from './document/report';
import { getDefaultTitle, isOldestFirst } from './draft-entries';
import { EntryList, ListSummary } from './entry-list';
import { EntryOverlay, type EntrySelection } from './entry-overlay';
import { ImportResult } from './import-result';
import { MovingFooter } from './moving-footer';
import { createReportDraft, isImportRunning } from './report-draft';
import { ReportFooter } from './report-footer';
import { ReportOptions } from './report-options';
import { useReportForm, useReportLayout } from './use-report-form';
import { useReportSharing } from './use-report-sharing';

function ReportEditor(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const { clock, haptics } = services;
  const { language } = useLocale();
  const { use24h } = useSettings();
  const layout = useReportLayout();
  const sharing = useReportSharing();
  const listRef = useRef<FlatList<ReportEntry>>(null);
  const [selection, setSelection] = useState<EntrySelection | null>(null);
  const movingIndex = selection?.mode === 'moving' ? selection.index : null;

  const [draft] = useState(() => createReportDraft(services));
  useEffect(() => draft.discardDraft, [draft]);
  // A failure names its photo by a number that an edit can change.
  useEffect(() => draft.entries.subscribe(sharing.resetSharing), [draft, sharing.resetSharing]);
  const entries = useStore(draft.entries);
  const importState = useStore(draft.importState);
  const isReordered = useMemo(() => !isOldestFirst(entries, clock), [entries, clock]);
  const hasCaption = entries.some(({ caption }) => caption !== null);

  const form = useReportForm(getDefaultTitle(entries, t('report.title')));
  const isTitleEdited = form.formState.dirtyFields.title === true;

  const moveEntry = useCallback(
    (fromIndex: number, toIndex: number) => {
      setSelection(null);
      draft.moveEntry(fromIndex, toIndex);
      haptics.playEffect('selection');
      AccessibilityInfo.announceForAccessibility(t('report.moved', { number: toIndex + 1 }));
    },
    [draft, haptics, t],
  );

  function addPhotos(): void {
    Keyboard.dismiss();
    setSelection(null);
    void draft.addPhotos();
  }

  function sortEntries(): void {
    setSelection(null);
    draft.sortEntries();
  }

  function shareReport(): void {
    Keyboard.dismiss();
    const createdAt = getCurrentPhotoTime(clock);
    void form.handleSubmit(
      (texts) => sharing.shareReport({ ...texts, ...layout, createdAt, language, use24h, entries }),
      () => listRef.current?.scrollToOffset({ offset: 0 }),
    )();
  }

  return (
    <Screen>
      <ScreenHeader title={t('report.title')} navigation="close" />
      {entries.length === 0 ? (
        <MessageView
          icon="file-document-outline"
          title={t('report.emptyTitle')}
          body={t('report.emptyBody', { maxCount: MAX_BATCH_PHOTO_COUNT })}
        />
      ) : (
        <EntryList
          ref={listRef}
          header={
            <>
              <ReportOptions control={form.control} />
              <ListSummary
                entryCount={entries.length}
                isReordered={isReordered}
                onSort={sortEntries}
              />
            </>
          }
          entries={entries}
          movingIndex={movingIndex}
          isDisabled={isImportRunning(importState) || sharing.state.status === 'creating'}
          onSelect={setSelection}
          onMove={moveEntry}
          onAddPhotos={addPhotos}
        />
      )}
      {importState.status === 'loaded' && (
        <ImportResult {...importState} onDismiss={draft.dismissImportResult} />
      )}
      {movingIndex === null ? (
        <ReportFooter
          draft={draft}
          sharing={sharing}
          onAddPhotos={addPhotos}
          onShare={shareReport}
        />
      ) : (
        <MovingFooter movingIndex={movingIndex} onCancel={() => setSelection(null)} />
      )}
      {selection !== null && (
        <EntryOverlay
          draft={draft}
          selection={selection}
          onSelect={setSelection}
          onMove={moveEntry}
        />
      )}
      {/* It asks after sharing too, because the share sheet does not report a cancellation. */}
      <UnsavedEditsGuard hasUnsavedEdits={isTitleEdited || hasCaption || isReordered} />
    </Screen>
  );
}

export function ReportScreen(): ReactNode {
  return (
    <RequireCapability capability="canCreateReport">
      <ReportEditor />
    </RequireCapability>
  );
}
