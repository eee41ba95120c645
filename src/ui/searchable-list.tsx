import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { createTextFilter } from '@/core/text-search';

import { CardRow } from './card-row';
import { SearchField } from './search-field';
import { Text } from './text';
import { RADIUS, ROW_HEIGHT, SPACING } from './theme';
import { useAnnouncement } from './use-announcement';

/** A shorter list fits on the screen. */
export const MIN_SEARCHABLE_ITEM_COUNT = 8;
const VISIBLE_ROW_COUNT = 9;

function NoMatchesMessage(): ReactNode {
  const message = useTranslation().t('fields.noMatches');
  useAnnouncement(message);
  return (
    <Text color="muted" isCentered style={styles.noMatches}>
      {message}
    </Text>
  );
}

interface SearchableListProps<Item> {
  items: Item[];
  /** Must keep its identity between renders, as a module's function does. */
  getSearchTexts: (item: Item) => (string | null)[];
  searchLabel: string;
  renderRow: (item: Item) => ReactNode;
  /** The card's first row, such as None. Hidden during a search. */
  leadingRow?: ReactNode;
  /** Scrolls with the list, below the card. */
  footer?: ReactNode;
}

/** A virtualized card of rows for a `Sheet`, with a search field once it is long. */
export function SearchableList<Item extends { id: string }>({
  items,
  getSearchTexts,
  searchLabel,
  renderRow,
  leadingRow,
  footer,
}: SearchableListProps<Item>): ReactNode {
  const [query, setQuery] = useState('');
  const filterItems = useMemo(
    () => createTextFilter(items, getSearchTexts),
    [items, getSearchTexts],
  );
  const matches = useMemo(() => filterItems(query), [filterItems, query]);
  const isSearching = query !== '';
  const isSearchable = isSearching || items.length >= MIN_SEARCHABLE_ITEM_COUNT;
  const hasLeadingRow = leadingRow !== undefined && !isSearching;

  return (
    <View style={[styles.container, isSearchable && styles.searchableContainer]}>
      {isSearchable && <SearchField label={searchLabel} query={query} onChangeQuery={setQuery} />}
      <FlatList
        data={matches}
        renderItem={({ item, index }) => (
          <CardRow isFirst={index === 0 && !hasLeadingRow} isLast={index === matches.length - 1}>
            {renderRow(item)}
          </CardRow>
        )}
        ListHeaderComponent={
          hasLeadingRow ? (
            <CardRow isFirst isLast={matches.length === 0}>
              {leadingRow}
            </CardRow>
          ) : null
        }
        ListEmptyComponent={isSearching ? <NoMatchesMessage /> : null}
        ListFooterComponent={<>{footer}</>}
        initialNumToRender={VISIBLE_ROW_COUNT}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        style={styles.list}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexShrink: 1,
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  // A constant height keeps the search field in position while the number of matches changes.
  searchableContainer: { height: VISIBLE_ROW_COUNT * ROW_HEIGHT },
  list: { borderRadius: RADIUS.card },
  noMatches: { padding: SPACING.xl },
});
