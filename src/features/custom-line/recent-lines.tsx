import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppStore } from '@/store/app-store';
import { removeRecentCustomLine } from '@/store/recent-custom-lines';
import { IconButton } from '@/ui/icon-button';
import { ListSection } from '@/ui/list-section';
import { OptionRow } from '@/ui/option-row';

interface RecentLinesProps {
  lines: string[];
  activeLine: string | null;
  onSelect: (line: string) => void;
}

export function RecentLines({ lines, activeLine, onSelect }: RecentLinesProps): ReactNode {
  const { t } = useTranslation();
  const store = useAppStore();
  return (
    <ListSection title={t('customLine.recent')}>
      {lines.map((line) => (
        <OptionRow
          key={line}
          title={line}
          isSelected={line === activeLine}
          isTitleStrong={line === activeLine}
          onPress={() => onSelect(line)}
          control={
            // On the active line, the button would seem to remove it from the stamp.
            line === activeLine ? undefined : (
              <IconButton
                icon="trash-can-outline"
                color="muted"
                label={t('customLine.removeRecent', { line })}
                onPress={() => removeRecentCustomLine(store, line)}
              />
            )
          }
        />
      ))}
    </ListSection>
  );
}
