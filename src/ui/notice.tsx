import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './icon';
import { IconButton } from './icon-button';
import { Text } from './text';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE, usePalette, type ColorName } from './theme';
import { Touchable } from './touchable';
import { useAnnouncement } from './use-announcement';

export interface NoticeAction {
  label: string;
  onPress: () => void;
}

interface NoticeProps {
  icon: IconName;
  iconColor?: ColorName;
  title: string;
  body?: string;
  /** The first action is emphasized. */
  actions?: NoticeAction[];
  /** Shown as a close button in the top corner. */
  closeAction?: NoticeAction;
}

/** An inline card that explains a state. Screen readers announce it when it appears. */
export function Notice({
  icon,
  iconColor = 'accentText',
  title,
  body,
  actions = [],
  closeAction,
}: NoticeProps): ReactNode {
  const palette = usePalette();
  useAnnouncement(body === undefined ? title : `${title}\n${body}`);
  return (
    <View style={[styles.card, { backgroundColor: palette.surface }]}>
      <Icon name={icon} color={iconColor} />
      <View style={styles.content}>
        <Text variant="bodyStrong">{title}</Text>
        {body !== undefined && (
          <Text variant="detail" color="muted">
            {body}
          </Text>
        )}
        {actions.length > 0 && (
          <View style={styles.actions}>
            {actions.map(({ label, onPress }, index) => (
              <Touchable key={label} onPress={onPress} style={styles.action}>
                <Text variant="bodyStrong" color={index === 0 ? 'accentText' : 'muted'}>
                  {label}
                </Text>
              </Touchable>
            ))}
          </View>
        )}
      </View>
      {closeAction && (
        <View style={styles.close}>
          <IconButton icon="close" color="muted" {...closeAction} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: SPACING.md, padding: SPACING.lg, borderRadius: RADIUS.card },
  content: { flex: 1, gap: 2 },
  close: { margin: -SPACING.md },
  // The negative margins align the labels with the text while each keeps a full-size target.
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: -SPACING.md,
    marginBottom: -SPACING.md,
  },
  action: {
    minHeight: TOUCH_TARGET_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.tile,
  },
});
