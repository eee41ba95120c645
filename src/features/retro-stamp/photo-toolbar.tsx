import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isTopPosition, type StampPosition } from '@/stamp/stamp-options';
import { IconButton } from '@/ui/icon-button';
import { Text } from '@/ui/text';
import { RADIUS, SPACING, usePalette } from '@/ui/theme';

import type { BatchPhoto } from './batch-photo';

interface PhotoToolbarProps {
  photo: BatchPhoto;
  stampPosition: StampPosition;
  onRemove: () => void;
}

/**
 * Lies over the preview, on the edge opposite the stamp. Needs the dark theme. Its backgrounds are
 * opaque, because they span both the photo and the black bars beside it.
 */
export function PhotoToolbar({ photo, stampPosition, onRemove }: PhotoToolbarProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { photoNumber, fileName } = photo;
  const isStampAtTop = isTopPosition(stampPosition);
  return (
    <View style={[styles.toolbar, isStampAtTop ? styles.atBottom : styles.atTop]}>
      <View style={[styles.chip, { backgroundColor: palette.raised }]}>
        <Text variant="captionStrong" numberOfLines={1}>
          {t('batch.photoName', { photoNumber, fileName })}
        </Text>
      </View>
      <IconButton
        icon="image-remove-outline"
        background="raised"
        label={t('retroStamp.removePhoto')}
        onPress={onRemove}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.lg,
  },
  atTop: { top: SPACING.sm },
  atBottom: { bottom: SPACING.sm },
  chip: {
    flexShrink: 1,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
});
