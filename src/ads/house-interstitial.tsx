import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { InterstitialOutcome } from '@/services/ad-service';
import { Button } from '@/ui/button';
import { Footer, Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { RADIUS, SPACING, usePalette } from '@/ui/theme';
import { useAnnouncement } from '@/ui/use-announcement';

import { FittedSquare } from './fitted-square';
import { useHouseAd } from './house-ads';

interface HouseInterstitialProps {
  onFinish: (outcome: InterstitialOutcome) => void;
}

export function HouseInterstitial({ onFinish }: HouseInterstitialProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const ad = useHouseAd();
  const title = t(`ads.${ad.id}.title`);
  useAnnouncement(`${t('ads.label')}\n${title}`);

  return (
    <Screen>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <View style={[styles.label, { backgroundColor: palette.surface }]}>
          <Text variant="captionStrong">{t('ads.label')}</Text>
        </View>
        <FittedSquare>{ad.illustration}</FittedSquare>
        <View style={styles.texts}>
          <Text variant="title" role="heading">
            {title}
          </Text>
          <Text color="muted">{t(`ads.${ad.id}.body`)}</Text>
        </View>
      </ScrollView>
      <Footer>
        <Button label={t('ads.seePlus')} onPress={() => onFinish('plusRequested')} />
        {/* Last, where "Back to camera" was, so that a double tap closes the ad. */}
        <Button variant="secondary" label={t('common.close')} onPress={() => onFinish('closed')} />
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.lg, padding: SPACING.lg },
  label: {
    alignSelf: 'flex-start',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
  texts: { gap: SPACING.sm, paddingHorizontal: SPACING.sm },
});
