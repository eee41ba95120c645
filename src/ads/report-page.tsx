import { Image, type ImageProps } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '@/services/locale-context';
import { SAMPLE_SITES } from '@/stamp/create-sample-stamp';
import { Text } from '@/ui/text';
import { RADIUS, SPACING, THEMES } from '@/ui/theme';

const PAPER_PALETTE = THEMES.light.palette;
const TEXT_LINE_WIDTHS = ['90%', '60%', '75%'] as const;

/** An illustration of a photo report, with one entry for each of `images`. */
export function ReportPage({ images }: { images: ImageProps['source'][] }): ReactNode {
  const { language } = useLocale();
  return (
    <>
      <View style={[styles.page, styles.backPage]} />
      <View style={[styles.page, styles.frontPage]}>
        <Text variant="captionStrong" color="onAccent" allowFontScaling={false} numberOfLines={1}>
          {SAMPLE_SITES[language].siteName}
        </Text>
        <View style={styles.rule} />
        {images.map((image, index) => (
          <View key={index} style={styles.entry}>
            <Image source={image} style={styles.photo} />
            <View style={styles.textLines}>
              {TEXT_LINE_WIDTHS.map((width) => (
                <View key={width} style={[styles.textLine, { width }]} />
              ))}
            </View>
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  page: {
    position: 'absolute',
    top: '2%',
    width: '68%',
    height: '96%',
    borderRadius: RADIUS.tile,
    backgroundColor: PAPER_PALETTE.surface,
  },
  backPage: { left: '10%', opacity: 0.2, transform: [{ rotate: '-6deg' }] },
  frontPage: { left: '19%', gap: SPACING.sm, padding: SPACING.lg, transform: [{ rotate: '3deg' }] },
  rule: { height: 2, backgroundColor: PAPER_PALETTE.accent },
  entry: { flex: 1, flexDirection: 'row', gap: SPACING.sm },
  photo: { flex: 1, borderRadius: SPACING.xs },
  textLines: { flex: 1, gap: SPACING.sm, paddingTop: SPACING.xs },
  textLine: { height: 5, borderRadius: RADIUS.pill, backgroundColor: PAPER_PALETTE.divider },
});
