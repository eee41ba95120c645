import { Image } from 'expo-image';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/ui/icon';
import { ListRow } from '@/ui/list-row';
import { ListSection } from '@/ui/list-section';
import { RADIUS } from '@/ui/theme';

import { useHouseAd } from './house-ads';

/** The banner does not scroll, so it grows at the expense of the screen's content. */
const MAX_BANNER_FONT_SCALE = 1.2;

export function HouseBanner(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const ad = useHouseAd();
  return (
    <ListSection>
      <ListRow
        title={t(`ads.${ad.id}.title`)}
        isTitleStrong
        description={t('ads.bannerCaption')}
        maxLineCount={2}
        maxFontScale={MAX_BANNER_FONT_SCALE}
        leading={<Image source={ad.bannerImage} alt="" style={styles.image} />}
        trailing={<Icon name="chevron-right" color="muted" />}
        onPress={() => router.navigate('/plus')}
      />
    </ListSection>
  );
}

const styles = StyleSheet.create({
  image: { width: 40, height: 40, borderRadius: RADIUS.tile },
});
