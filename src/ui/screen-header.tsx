import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './icon-button';
import { MAX_TITLE_FONT_SCALE, Text } from './text';
import { ROW_HEIGHT, SPACING, TOUCH_TARGET_SIZE } from './theme';
import { useGoBack } from './use-go-back';

const NAVIGATION_ICONS = { back: 'arrow-left', close: 'close' } as const;

interface ScreenHeaderProps {
  title: string;
  /** The button that leaves the screen. */
  navigation?: 'back' | 'close' | 'none';
  titleIcon?: ReactNode;
}

export function ScreenHeader({
  title,
  navigation = 'back',
  titleIcon,
}: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        {navigation !== 'none' && (
          <IconButton
            icon={NAVIGATION_ICONS[navigation]}
            label={t(`common.${navigation}`)}
            onPress={goBack}
          />
        )}
      </View>
      <View style={styles.center}>
        {titleIcon}
        <Text
          variant="header"
          role="heading"
          isCentered
          maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </Text>
      </View>
      <View style={styles.side} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.md,
  },
  side: { width: TOUCH_TARGET_SIZE },
  center: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  title: { flexShrink: 1 },
});
