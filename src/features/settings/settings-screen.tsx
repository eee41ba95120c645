import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import { AdBanner } from '@/ads/ad-banner';
import { APP_NAMES } from '@/core/language';
import { useCapabilities } from '@/entitlement/use-tier';
import { useLocale } from '@/services/locale-context';
import { useServices } from '@/services/services';
import { Footer, Screen, ScrollContent } from '@/ui/screen';
import { ScreenHeader } from '@/ui/screen-header';
import { Text } from '@/ui/text';
import { SPACING } from '@/ui/theme';

import { CameraSection } from './camera-section';
import { DateFormatSection } from './date-format-section';
import { FormatSection } from './format-section';
import { GeneralSection } from './general-section';
import { PlusSection } from './plus-section';
import { QualitySection } from './quality-section';
import { StampSample } from './stamp-sample';
import { StyleSection } from './style-section';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { language } = useLocale();
  const { system } = useServices();
  const { hasAds } = useCapabilities();

  return (
    <Screen>
      <ScreenHeader title={t('settings.title')} />
      <StampSample />
      <ScrollContent isAtBottomEdge={!hasAds}>
        <FormatSection />
        <StyleSection />
        <DateFormatSection />
        <QualitySection />
        <CameraSection />
        <PlusSection />
        <GeneralSection />
        <Text variant="caption" color="muted" isCentered style={styles.version}>
          {`${APP_NAMES[language]}\n${t('settings.version', { version: system.appVersion })}`}
        </Text>
      </ScrollContent>
      {hasAds && (
        <>
          <Divider />
          <Footer>
            <AdBanner />
          </Footer>
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  version: { paddingTop: SPACING.sm, paddingBottom: SPACING.lg },
});
