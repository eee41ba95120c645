import { useState, type ReactNode } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/ui/icon-button';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { ROW_HEIGHT, SPACING, usePalette } from '@/ui/theme';
import { useGoBack } from '@/ui/use-go-back';

import { BenefitList } from './benefit-list';
import { HeroImage } from './hero-image';
import { PurchaseFooter } from './purchase-footer';

/** Below the status bar. */
const HERO_HEIGHT = 192;
/** Beyond this scroll offset the stamp nears the status bar, which then needs a background. */
const OPAQUE_BAR_OFFSET = 64;

function Headline(): ReactNode {
  const { t } = useTranslation();
  const accent = (
    <Text variant="title" color="accentText">
      Plus
    </Text>
  );
  return (
    <View style={styles.headline}>
      <Text variant="title" role="heading">
        <Trans i18nKey="plus.title" components={{ accent }} />
      </Text>
      <Text color="muted">{t('plus.subtitle')}</Text>
    </View>
  );
}

export function PlusOffer(): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const goBack = useGoBack();
  const [isBarOpaque, setIsBarOpaque] = useState(false);

  return (
    <Screen hasTopInset={false}>
      <View
        style={[
          styles.topBar,
          { height: insets.top + ROW_HEIGHT },
          isBarOpaque && { backgroundColor: palette.background },
        ]}
      >
        <IconButton icon="close" label={t('common.close')} background="scrim" onPress={goBack} />
      </View>
      <ScrollView
        bounces={false}
        indicatorStyle="white"
        persistentScrollbar
        scrollEventThrottle={16}
        onScroll={(event) => setIsBarOpaque(event.nativeEvent.contentOffset.y > OPAQUE_BAR_OFFSET)}
        style={styles.scrollView}
      >
        <HeroImage height={insets.top + HERO_HEIGHT} />
        <View style={styles.content}>
          <Headline />
          <BenefitList />
        </View>
      </ScrollView>
      <PurchaseFooter />
    </Screen>
  );
}

const styles = StyleSheet.create({
  topBar: {
    position: 'absolute',
    zIndex: 1,
    top: 0,
    left: 0,
    right: 0,
    justifyContent: 'flex-end',
    paddingLeft: SPACING.md,
    paddingBottom: SPACING.xs,
    pointerEvents: 'box-none',
  },
  scrollView: { flex: 1 },
  content: { paddingHorizontal: SPACING.sm },
  headline: { gap: 2, padding: SPACING.lg, paddingBottom: SPACING.sm },
});
