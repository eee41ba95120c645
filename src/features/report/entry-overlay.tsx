import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ActionSheet, type SheetAction } from '@/ui/action-sheet';
import { ConfirmDialog } from '@/ui/confirm-dialog';

import { CaptionSheet } from './caption-sheet';
import type { ReportDraft } from './report-draft';

/** What the user is doing with one entry. */
export interface EntrySelection {
  mode: 'caption' | 'menu' | 'moving' | 'removing';
  index: number;
}

interface EntryOverlayProps {
  draft: ReportDraft;
  selection: EntrySelection;
  onSelect: (selection: EntrySelection | null) => void;
  onMove: (fromIndex: number, toIndex: number) => void;
}

function EntryMenu({
  draft,
  selection: { index },
  onSelect,
  onMove,
}: EntryOverlayProps): ReactNode {
  const { t } = useTranslation();
  const entries = useStore(draft.entries);

  function requestRemoval(): void {
    const entry = entries[index];
    if (entry?.caption === null) draft.removeEntry(entry);
    else onSelect({ mode: 'removing', index });
  }

  const actions: (SheetAction | false)[] = [
    index > 0 && {
      icon: 'arrow-up',
      label: t('report.moveUp'),
      onPress: () => onMove(index, index - 1),
    },
    index < entries.length - 1 && {
      icon: 'arrow-down',
      label: t('report.moveDown'),
      onPress: () => onMove(index, index + 1),
    },
    entries.length > 2 && {
      icon: 'swap-vertical',
      label: t('report.moveTo'),
      onPress: () => onSelect({ mode: 'moving', index }),
    },
    {
      icon: 'minus-circle-outline',
      label: t('report.remove'),
      description: t('report.removeDescription'),
      isDestructive: true,
      onPress: requestRemoval,
    },
  ];
  return (
    <ActionSheet
      title={t('report.photoName', { number: index + 1 })}
      actions={actions.filter((action) => action !== false)}
      onClose={() => onSelect(null)}
    />
  );
}

export function EntryOverlay(props: EntryOverlayProps): ReactNode {
  const { draft, selection, onSelect } = props;
  const { index } = selection;
  const { t } = useTranslation();
  const entries = useStore(draft.entries);
  const entry = entries[index];
  if (entry === undefined) return null;

  switch (selection.mode) {
    case 'menu':
      return <EntryMenu {...props} />;
    case 'caption':
      return (
        <CaptionSheet
          title={t('report.captionTitle', { number: index + 1, totalCount: entries.length })}
          entry={entry}
          nextEntry={entries[index + 1]}
          onSave={(caption) => draft.setCaption(index, caption)}
          onShowNext={() => onSelect({ mode: 'caption', index: index + 1 })}
          onClose={() => onSelect(null)}
        />
      );
    case 'removing':
      return (
        <ConfirmDialog
          title={t('report.removeTitle')}
          body={t('report.removeDescription')}
          confirmLabel={t('report.remove')}
          onConfirm={() => {
            onSelect(null);
            draft.removeEntry(entry);
          }}
          onCancel={() => onSelect(null)}
        />
      );
    case 'moving':
      return null;
  }
}
