import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, type ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PixelRatio, StyleSheet, View } from 'react-native';

import { useServices } from '@/services/services';
import { Button } from '@/ui/button';
import { Footer, ScrollContent } from '@/ui/screen';
import { Sheet } from '@/ui/sheet';
import { MAX_FONT_SCALE, Text } from '@/ui/text';
import { TextField, type TextFieldHandle } from '@/ui/text-field';
import { SPACING } from '@/ui/theme';

import { getTakenAt, isUndated, type BatchPhoto } from './batch-photo';
import {
  createDateTimeSchema,
  createDateTimeTexts,
  DATE_TIME_ISSUES,
  FIELD_NAMES,
  getDigitCount,
  getLatestDateTime,
  MIN_YEAR,
  type DateTimeFieldName,
} from './date-time-schema';

const DATE_FIELD_NAMES = FIELD_NAMES.slice(0, 3);
const TIME_FIELD_NAMES = FIELD_NAMES.slice(3);
/** At the default text size. With larger text, a row of fields wraps. */
const MIN_FIELD_WIDTH = 72;

interface DateTimeSheetProps {
  photo: BatchPhoto;
  /** Null restores the photo's own date. */
  onSubmit: (localDateTime: string | null) => void;
  onClose: () => void;
}

export function DateTimeSheet({ photo, onSubmit, onClose }: DateTimeSheetProps): ReactNode {
  const { t } = useTranslation();
  const { clock } = useServices();
  const fieldHandles = useRef<Partial<Record<DateTimeFieldName, TextFieldHandle | null>>>({});
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(createDateTimeSchema(getLatestDateTime(clock, photo.info.takenAt))),
    defaultValues: createDateTimeTexts(getTakenAt(photo)?.local ?? null),
  });
  const submitForm = handleSubmit(({ localDateTime }) => onSubmit(localDateTime));
  const canRestoreDate = photo.info.takenAt !== null && photo.edits.localDateTime !== null;
  const minFieldWidth = MIN_FIELD_WIDTH * Math.min(PixelRatio.getFontScale(), MAX_FONT_SCALE);

  function getErrorText(message: string | undefined): string | undefined {
    const issue = DATE_TIME_ISSUES.find((candidate) => candidate === message);
    return issue && t(`retroStamp.dateErrors.${issue}`, { minYear: MIN_YEAR });
  }

  /** The iOS number pad has no Next key. */
  function focusNextIfComplete(name: DateTimeFieldName, text: string): void {
    const nextName = FIELD_NAMES[FIELD_NAMES.indexOf(name) + 1];
    if (nextName === undefined || text.length !== getDigitCount(name)) return;
    // The form's setFocus uses a timer, which the next digit can precede.
    fieldHandles.current[nextName]?.focus();
  }

  function renderField(name: DateTimeFieldName): ReactNode {
    return (
      <View key={name} style={[styles.field, { minWidth: minFieldWidth }]}>
        <Controller
          control={control}
          name={name}
          // A change of one field can resolve the error of another.
          rules={{ deps: [...FIELD_NAMES] }}
          render={({ field, fieldState }) => (
            <TextField
              ref={(handle) => {
                field.ref(handle);
                fieldHandles.current[name] = handle;
              }}
              label={t(`retroStamp.dateFields.${name}`)}
              value={field.value}
              errorText={getErrorText(fieldState.error?.message)}
              placeholder={name === 'second' ? '00' : undefined}
              keyboardType="number-pad"
              selectTextOnFocus={!isUndated(photo)}
              onChangeText={(text) => {
                field.onChange(text);
                focusNextIfComplete(name, text);
              }}
            />
          )}
        />
      </View>
    );
  }

  return (
    <Sheet title={t('retroStamp.dateTime')} hasUnsavedEdits={formState.isDirty} onClose={onClose}>
      <ScrollContent>
        <View style={styles.row}>{DATE_FIELD_NAMES.map(renderField)}</View>
        <View style={styles.row}>{TIME_FIELD_NAMES.map(renderField)}</View>
        <Text variant="caption" color="muted" style={styles.hint}>
          {t('retroStamp.dateHint')}
        </Text>
        {canRestoreDate && (
          <Button
            variant="plain"
            icon="restore"
            label={t('retroStamp.restoreDate')}
            onPress={() => onSubmit(null)}
          />
        )}
      </ScrollContent>
      <Footer>
        <Button label={t('common.done')} onPress={() => void submitForm()} />
      </Footer>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  field: { flex: 1 },
  hint: { paddingHorizontal: SPACING.lg },
});
