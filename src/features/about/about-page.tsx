import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen, ScrollContent } from '@/ui/screen';
import { ScreenHeader } from '@/ui/screen-header';
import { SPACING } from '@/ui/theme';

interface AboutPageProps {
  title: string;
  children: ReactNode;
}

export function AboutPage({ title, children }: AboutPageProps): ReactNode {
  return (
    <Screen>
      <ScreenHeader title={title} />
      <ScrollContent isAtBottomEdge>
        <View style={styles.content}>{children}</View>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingBottom: SPACING.xl },
});
