import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppStore } from '@/store/app-store';
import {
  PAPER_SIZES,
  PHOTOS_PER_PAGE_OPTIONS,
  updateReportSettings,
} from '@/store/report-settings';
import { LineField } from '@/ui/line-field';
import { ListRow } from '@/ui/list-row';
import { ListSection } from '@/ui/list-section';
import { SegmentedControl } from '@/ui/segmented-control';
import { SPACING } from '@/ui/theme';

import { REPORT_TEXT_LIMITS } from './document/report';
import { useReportLayout, type ReportForm } from './use-report-form';

function SegmentedRow<Value extends string | number>(
  props: ComponentProps<typeof SegmentedControl<Value>>,
): ReactNode {
  return <ListRow title={props.label} canControlWrap control={<SegmentedControl {...props} />} />;
}

export function ReportOptions({ control }: Pick<ReportForm, 'control'>): ReactNode {
  const { t } = useTranslation();
  const store = useAppStore();
  const layout = useReportLayout();
  return (
    <View style={styles.options}>
      <LineField
        control={control}
        name="title"
        label={t('report.titleField')}
        maxCodePointCount={REPORT_TEXT_LIMITS.title}
        multiline
        enterKeyHint="done"
        submitBehavior="blurAndSubmit"
      />
      <LineField
        control={control}
        name="author"
        label={t('report.authorField')}
        maxCodePointCount={REPORT_TEXT_LIMITS.author}
        autoCapitalize="words"
        enterKeyHint="done"
      />
      <ListSection>
        <SegmentedRow
          label={t('report.photosPerPage')}
          segments={PHOTOS_PER_PAGE_OPTIONS.map((photoCount) => ({
            value: photoCount,
            label: t('report.photosPerPageOption', { photoCount }),
            shortLabel: String(photoCount),
          }))}
          selectedValue={layout.photosPerPage}
          onSelect={(photosPerPage) => updateReportSettings(store, { photosPerPage })}
        />
        <SegmentedRow
          label={t('report.paper')}
          segments={PAPER_SIZES.map((value) => ({
            value,
            label: t(`report.paperSizes.${value}`),
          }))}
          selectedValue={layout.paperSize}
          onSelect={(paperSize) => updateReportSettings(store, { paperSize })}
        />
      </ListSection>
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: SPACING.md },
});
