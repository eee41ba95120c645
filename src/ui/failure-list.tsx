import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { AppErrorCode } from '@/core/app-error';

import { IconTile } from './icon-tile';
import { ListSection } from './list-section';
import { Text } from './text';
import { RADIUS, SPACING } from './theme';

const THUMBNAIL_SIZE = 44;

interface FailedFile {
  photoNumber: number;
  fileName: string;
  errorCode: AppErrorCode;
  /** Absent for a file that could not be decoded. */
  thumbnailSource?: { uri: string };
}

function FailureRow({ photoNumber, fileName, errorCode, thumbnailSource }: FailedFile): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible style={styles.row}>
      {thumbnailSource === undefined ? (
        <IconTile icon="image-broken-variant" size={THUMBNAIL_SIZE} />
      ) : (
        <Image source={thumbnailSource} cachePolicy="none" style={styles.thumbnail} />
      )}
      <View style={styles.texts}>
        <Text numberOfLines={2}>{t('batch.photoName', { photoNumber, fileName })}</Text>
        <Text variant="captionStrong" color="error">
          {t(`errors.${errorCode}.title`)}
        </Text>
        <Text variant="caption" color="muted">
          {t(`errors.${errorCode}.body`)}
        </Text>
      </View>
    </View>
  );
}

interface FailureListProps {
  title?: string;
  failures: FailedFile[];
}

/** A card that names each failed file of a batch and its cause. */
export function FailureList({ title, failures }: FailureListProps): ReactNode {
  return (
    <ListSection title={title}>
      {failures.map((failure) => (
        <FailureRow key={failure.photoNumber} {...failure} />
      ))}
    </ListSection>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: RADIUS.tile },
  texts: { flex: 1 },
});
