import { Image } from 'expo-image';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '@/services/locale-context';
import { useServices } from '@/services/services';
import { useSettings } from '@/store/settings';
import { Icon } from '@/ui/icon';
import { IconButton } from '@/ui/icon-button';
import { ListRow } from '@/ui/list-row';
import { Text } from '@/ui/text';
import { SPACING, usePalette } from '@/ui/theme';

import { getEntryDateTime, getOriginLabel } from './document/entry-text';
import type { ReportEntry } from './document/report';

const THUMBNAIL_RADIUS = 10;

function Thumbnail({ imageUri, number }: { imageUri: string; number: number }): ReactNode {
  const palette = usePalette();
  const source = useServices().files.getImageSource(imageUri);
  return (
    <View style={[styles.tile, { backgroundColor: palette.raised }]}>
      <Image source={source} cachePolicy="none" style={StyleSheet.absoluteFill} />
      <View style={[styles.number, { backgroundColor: palette.text }]}>
        <Text variant="badge" color="surface" isCentered>
          {number}
        </Text>
      </View>
    </View>
  );
}

interface EntryRowProps {
  entry: ReportEntry;
  index: number;
  /** The index of the entry for which the user is choosing a position, or null. */
  movingIndex: number | null;
  onPress: (index: number) => void;
  onOpenMenu: (index: number) => void;
}

export const EntryRow = memo(function EntryRow(props: EntryRowProps): ReactNode {
  const { entry, index, movingIndex, onPress, onOpenMenu } = props;
  const { t } = useTranslation();
  const palette = usePalette();
  const { use24h } = useSettings();
  const { language } = useLocale();
  const number = index + 1;
  const isMoving = movingIndex !== null;
  const title =
    entry.caption ?? (isMoving ? t('report.photoName', { number }) : t('report.addCaption'));
  const details = [
    getEntryDateTime(entry.info, { use24h, language }, t),
    getOriginLabel(entry.info, t),
  ].filter((line) => line !== null);
  const name = t(isMoving ? 'report.moveHere' : 'report.photoName', { number });

  return (
    <View style={index === movingIndex && { backgroundColor: palette.accentTint }}>
      <ListRow
        aria-label={[name, title, ...details].join(', ')}
        title={title}
        titleColor={entry.caption === null && !isMoving ? 'accentText' : 'text'}
        description={details.join('\n')}
        leading={<Thumbnail imageUri={entry.imageUri} number={number} />}
        trailing={index === movingIndex && <Icon name="swap-vertical" color="accentText" />}
        control={
          isMoving ? undefined : (
            <IconButton
              icon="dots-horizontal"
              color="muted"
              label={t('report.photoOptions', { number })}
              onPress={() => onOpenMenu(index)}
            />
          )
        }
        onPress={() => onPress(index)}
      />
    </View>
  );
});

export function AddPhotosRow({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <ListRow
      title={t('report.addPhotos')}
      isTitleStrong
      leading={
        <View style={[styles.tile, { backgroundColor: palette.raised }]}>
          <Icon name="plus" />
        </View>
      }
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 64,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: THUMBNAIL_RADIUS,
    overflow: 'hidden',
  },
  number: {
    position: 'absolute',
    top: 0,
    left: 0,
    minWidth: 20,
    paddingHorizontal: SPACING.xs,
    borderBottomRightRadius: THUMBNAIL_RADIUS,
  },
});
