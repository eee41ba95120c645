import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListDivider } from './list-section';
import { RADIUS, usePalette } from './theme';

interface CardRowProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** Makes the rows of a virtualized list look like one `ListSection`. */
export function CardRow({ isFirst, isLast, children }: CardRowProps): ReactNode {
  const backgroundColor = usePalette().surface;
  return (
    <View style={[{ backgroundColor }, isFirst && styles.firstRow, isLast && styles.lastRow]}>
      {!isFirst && <ListDivider />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  firstRow: {
    overflow: 'hidden',
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  lastRow: {
    overflow: 'hidden',
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
});
