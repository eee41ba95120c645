import { zodResolver } from '@hookform/resolvers/zod';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { createOptionalLineSchema } from '@/core/line-schema';
import { useServices } from '@/services/services';
import { Button } from '@/ui/button';
import { LineField } from '@/ui/line-field';
import { Footer } from '@/ui/screen';
import { Sheet } from '@/ui/sheet';
import { SPACING } from '@/ui/theme';

import { REPORT_TEXT_LIMITS, type ReportEntry } from './document/report';

const captionFormSchema = z.object({
  caption: createOptionalLineSchema(REPORT_TEXT_LIMITS.caption),
});

interface CaptionSheetProps {
  title: string;
  entry: ReportEntry;
  nextEntry: ReportEntry | undefined;
  onSave: (caption: string | null) => void;
  /** The sheet stays mounted, so that the keyboard stays open from photo to photo. */
  onShowNext: () => void;
  onClose: () => void;
}

export function CaptionSheet(props: CaptionSheetProps): ReactNode {
  const { title, entry, nextEntry, onSave, onShowNext, onClose } = props;
  const { t } = useTranslation();
  const { files } = useServices();
  const { control, handleSubmit, reset, formState } = useForm({
    resolver: zodResolver(captionFormSchema),
    mode: 'onChange',
    defaultValues: { caption: entry.caption ?? '' },
  });

  const saveAndClose = handleSubmit(({ caption }) => {
    onSave(caption);
    onClose();
  });

  const saveAndShowNext = handleSubmit(({ caption }) => {
    onSave(caption);
    reset({ caption: nextEntry?.caption ?? '' });
    onShowNext();
  });

  return (
    <Sheet title={title} hasUnsavedEdits={formState.isDirty} onClose={onClose}>
      <Image
        source={files.getImageSource(entry.imageUri)}
        cachePolicy="none"
        contentFit="contain"
        style={styles.photo}
      />
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.field}>
        <LineField
          control={control}
          name="caption"
          label={t('report.captionField')}
          placeholder={t('report.captionPlaceholder')}
          maxCodePointCount={REPORT_TEXT_LIMITS.caption}
          autoFocus
          multiline
          enterKeyHint="done"
          submitBehavior="submit"
          onSubmitEditing={() => void saveAndClose()}
        />
      </ScrollView>
      <Footer>
        <View style={styles.buttons}>
          {nextEntry !== undefined && (
            <Button
              variant="secondary"
              label={t('report.nextPhoto')}
              onPress={() => void saveAndShowNext()}
              style={styles.button}
            />
          )}
          <Button
            label={t('common.done')}
            onPress={() => void saveAndClose()}
            style={styles.button}
          />
        </View>
      </Footer>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // Above the keyboard, the photo gives up its height before the field has to scroll.
  photo: { height: 260, flexShrink: 1000, marginHorizontal: SPACING.lg },
  field: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
  buttons: { flexDirection: 'row', gap: SPACING.md },
  button: { flex: 1 },
});
