import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';

import { MAX_BATCH_PHOTO_COUNT } from '@/photo/import/import-photos';
import { DiscardDialog } from '@/ui/discard-dialog';
import { ErrorNotice } from '@/ui/error-notice';
import { Notice } from '@/ui/notice';
import { SPACING, THEMES, usePalette } from '@/ui/theme';

import { hasUniqueText, isUndated, type BatchPhoto } from './batch-photo';
import { FieldEditor, type EditableField } from './field-editor';
import { PhotoNotices } from './photo-notices';
import { PhotoPreview } from './photo-preview';
import { PhotoToolbar } from './photo-toolbar';
import { PickerSourceSheet } from './picker-source-sheet';
import { SaveFooter } from './save-footer';
import { StampFields } from './stamp-fields';
import { ThumbnailStrip } from './thumbnail-strip';
import type { BatchProps } from './use-stamp-batch';

interface EditingViewProps extends BatchProps {
  /** The selected photo. */
  photo: BatchPhoto;
}

export function EditingView({ batch, state, photo }: EditingViewProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const [editedField, setEditedField] = useState<EditableField | null>(null);
  const [isSourceSheetOpen, setIsSourceSheetOpen] = useState(false);
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const { photos, pickerErrorCode } = state;
  const isPicking = state.activity.status === 'picking';
  const isLimitReached = state.isPickerLimitReached || photos.length >= MAX_BATCH_PHOTO_COUNT;

  function editField(field: EditableField): void {
    // The picker may still be downloading, and the progress that follows would close the editor.
    if (!isPicking) setEditedField(field);
  }

  function editMissingDate(): void {
    const undatedPhoto = [photo, ...photos].find(isUndated) ?? photo;
    batch.selectPhoto(undatedPhoto.photoNumber);
    editField('localDateTime');
  }

  function removePhoto(): void {
    setIsConfirmingRemoval(false);
    batch.removePhoto(photo.photoNumber);
  }

  function requestRemoval(): void {
    if (hasUniqueText(photo, photos)) setIsConfirmingRemoval(true);
    else removePhoto();
  }

  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>
        <View>
          <PhotoPreview
            photo={photo}
            settings={batch.settings}
            style={[styles.preview, { backgroundColor: palette.cameraBackground }]}
          />
          <ThemeProvider theme={THEMES.dark}>
            <PhotoToolbar
              photo={photo}
              stampPosition={batch.settings.stampOptions.position}
              onRemove={requestRemoval}
            />
          </ThemeProvider>
        </View>
        <ThumbnailStrip
          photos={photos}
          selectedPhoto={photo}
          isPicking={isPicking}
          onSelect={batch.selectPhoto}
          onAdd={() => setIsSourceSheetOpen(true)}
        />
        <View style={styles.cards}>
          {pickerErrorCode !== null && <ErrorNotice code={pickerErrorCode} />}
          {isLimitReached && (
            <Notice
              icon="information-outline"
              title={t('retroStamp.limit', { maxCount: MAX_BATCH_PHOTO_COUNT })}
              body={t('retroStamp.limitBody')}
            />
          )}
          <PhotoNotices batch={batch} photo={photo} onTypeAddress={() => editField('address')} />
          <StampFields photo={photo} settings={batch.settings} onEdit={editField} />
        </View>
      </ScrollView>
      <SaveFooter batch={batch} state={state} onEnterDate={editMissingDate} />
      {editedField !== null && (
        <FieldEditor
          batch={batch}
          photo={photo}
          photoCount={photos.length}
          field={editedField}
          onClose={() => setEditedField(null)}
        />
      )}
      {isSourceSheetOpen && (
        <PickerSourceSheet
          onSelect={(source) => void batch.addPhotos(source)}
          onClose={() => setIsSourceSheetOpen(false)}
        />
      )}
      {isConfirmingRemoval && (
        <DiscardDialog
          onDiscard={removePhoto}
          onKeepEditing={() => setIsConfirmingRemoval(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm },
  preview: { width: '100%', aspectRatio: 4 / 3 },
  cards: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
});
