import { useIsFocused } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useLocale } from '@/services/locale-context';
import { useCurrentPhotoTime } from '@/services/use-current-photo-time';
import { createSampleStamp } from '@/stamp/create-sample-stamp';
import { StampedImage } from '@/stamp/stamped-image';
import { Button } from '@/ui/button';
import { Footer, Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { SPACING } from '@/ui/theme';
import streetImage from '@assets/images/street.jpg';

function SamplePhoto(): ReactNode {
  const { language } = useLocale();
  const time = useCurrentPhotoTime(useIsFocused());
  const stamp = useMemo(() => createSampleStamp({ language, size: 'l' }, time), [language, time]);
  return <StampedImage source={streetImage} stamp={stamp} style={styles.photo} />;
}

export function CameraRequestScreen({ onContinue }: { onContinue: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <SamplePhoto />
        <View style={styles.texts}>
          <Text variant="title" role="heading">
            {t('firstLaunch.cameraTitle')}
          </Text>
          <Text color="muted">{t('firstLaunch.cameraBody')}</Text>
        </View>
      </ScrollView>
      <Footer>
        <Text variant="caption" color="muted" isCentered>
          {t('firstLaunch.privacyNote')}
        </Text>
        <Button label={t('common.continue')} onPress={onContinue} />
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.xl, padding: SPACING.lg },
  photo: { flexGrow: 1, minHeight: 220, borderRadius: SPACING.xl },
  texts: { gap: SPACING.md, paddingHorizontal: SPACING.sm },
});
