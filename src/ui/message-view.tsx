import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { IconName } from './icon';
import { IconTile, type IconTileTone } from './icon-tile';
import { Text } from './text';
import { SPACING } from './theme';
import { useAnnouncement } from './use-announcement';

interface MessageViewProps {
  icon: IconName;
  tone?: IconTileTone;
  title: string;
  body: string;
  children?: ReactNode;
}

/** Fills a screen with a centered icon and text: an empty state, an explainer or a result. */
export function MessageView({
  icon,
  tone = 'tinted',
  title,
  body,
  children,
}: MessageViewProps): ReactNode {
  useAnnouncement(title);
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <View style={styles.message}>
        <IconTile icon={icon} tone={tone} size={96} />
        <Text variant="title" role="heading" isCentered style={styles.title}>
          {title}
        </Text>
        <Text color="muted" isCentered>
          {body}
        </Text>
      </View>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg },
  message: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xl,
  },
  title: { marginTop: SPACING.md },
});
