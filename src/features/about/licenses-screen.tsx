import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LinkRow } from '@/ui/link-row';
import { ListSection } from '@/ui/list-section';
import { Text } from '@/ui/text';
import { SPACING } from '@/ui/theme';

import { AboutPage } from './about-page';
import {
  DATA_CREDITS,
  FONT_CREDITS,
  PHOTO_CREDITS,
  SOFTWARE_CREDITS,
  type Credit,
} from './credits';
import { LibrariesSheet } from './libraries-sheet';

function renderCredit({ name, notices }: Credit): ReactNode {
  return (
    <View key={name} style={styles.credit}>
      <Text>{name}</Text>
      <Text variant="caption" color="muted" selectable>
        {notices.join('\n')}
      </Text>
    </View>
  );
}

export function LicensesScreen(): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <AboutPage title={t('licenses.title')}>
      <ListSection title={t('licenses.data')} footnote={t('licenses.dataFootnote')}>
        {DATA_CREDITS.map(renderCredit)}
      </ListSection>
      <ListSection title={t('licenses.software')}>
        {SOFTWARE_CREDITS.map(renderCredit)}
        <LinkRow title={t('licenses.libraries')} onPress={() => setIsSheetOpen(true)} />
      </ListSection>
      <ListSection title={t('licenses.fonts')}>{FONT_CREDITS.map(renderCredit)}</ListSection>
      <ListSection title={t('licenses.photos')}>{PHOTO_CREDITS.map(renderCredit)}</ListSection>
      {isSheetOpen && <LibrariesSheet onClose={() => setIsSheetOpen(false)} />}
    </AboutPage>
  );
}

const styles = StyleSheet.create({
  credit: { gap: 2, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
