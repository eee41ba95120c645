import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { Text } from './text';
import { RADIUS, SPACING, usePalette } from './theme';

export function SectionTitle({ children }: { children: string }): ReactNode {
  return (
    <Text variant="captionStrong" color="muted" role="heading" style={styles.title}>
      {children}
    </Text>
  );
}

export function ListDivider(): ReactNode {
  return <Divider style={styles.divider} />;
}

interface ListSectionProps {
  title?: string;
  footnote?: string;
  children: ReactNode;
}

/** A card with a divider between its direct children. */
export function ListSection({ title, footnote, children }: ListSectionProps): ReactNode {
  const palette = usePalette();
  return (
    <View>
      {title !== undefined && <SectionTitle>{title}</SectionTitle>}
      <View style={[styles.card, { backgroundColor: palette.surface }]}>
        {Children.map(Children.toArray(children), (row, index) => (
          <>
            {index > 0 && <ListDivider />}
            {row}
          </>
        ))}
      </View>
      {footnote !== undefined && (
        <Text variant="caption" color="muted" style={styles.footnote}>
          {footnote}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  card: { borderRadius: RADIUS.card, overflow: 'hidden' },
  divider: { marginLeft: SPACING.lg },
  footnote: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
});
