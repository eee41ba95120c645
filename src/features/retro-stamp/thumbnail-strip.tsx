import { Image } from 'expo-image';
import { memo, useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList, StyleSheet, View } from 'react-native';

import { MAX_BATCH_PHOTO_COUNT } from '@/photo/import/import-photos';
import { useServices } from '@/services/services';
import { Icon } from '@/ui/icon';
import { RADIUS, SPACING, usePalette } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

import { isUndated, type BatchPhoto } from './batch-photo';

const TILE_SIZE = 56;
const RING_WIDTH = 2;
/** The selection ring, and a gap of the same width inside it. */
const TILE_INSET = 2 * RING_WIDTH;
const ITEM_SIZE = TILE_SIZE + 2 * TILE_INSET;

const WARNING_BADGES = {
  undated: { icon: 'clock-alert-outline', background: 'error', color: 'surface' },
  stamped: { icon: 'alert', background: 'accent', color: 'onAccent' },
} as const;

function getWarning(photo: BatchPhoto): keyof typeof WARNING_BADGES | null {
  if (isUndated(photo)) return 'undated';
  return photo.info.stampRecord === null ? null : 'stamped';
}

interface ThumbnailProps {
  photo: BatchPhoto;
  isSelected: boolean;
  onSelect: (photoNumber: number) => void;
}

const Thumbnail = memo(function Thumbnail({
  photo,
  isSelected,
  onSelect,
}: ThumbnailProps): ReactNode {
  const { t } = useTranslation();
  const { files } = useServices();
  const palette = usePalette();
  const { photoNumber, thumbnail } = photo;
  const warning = getWarning(photo);
  const badge = warning && WARNING_BADGES[warning];
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={t(`retroStamp.thumbnail.${warning ?? 'ready'}`, { photoNumber })}
      onPress={() => onSelect(photoNumber)}
      style={[styles.item, { borderColor: isSelected ? palette.text : palette.background }]}
    >
      <Image source={files.getImageSource(thumbnail.uri)} cachePolicy="none" style={styles.tile} />
      {badge !== null && (
        <View style={[styles.badge, { backgroundColor: palette[badge.background] }]}>
          <Icon name={badge.icon} size={14} color={badge.color} />
        </View>
      )}
    </Touchable>
  );
});

interface ThumbnailStripProps {
  photos: BatchPhoto[];
  selectedPhoto: BatchPhoto;
  isPicking: boolean;
  onSelect: (photoNumber: number) => void;
  onAdd: () => void;
}

export function ThumbnailStrip({
  photos,
  selectedPhoto,
  isPicking,
  onSelect,
  onAdd,
}: ThumbnailStripProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const listRef = useRef<FlatList<BatchPhoto>>(null);
  const selectedIndex = photos.indexOf(selectedPhoto);

  useEffect(() => {
    // Leaves the two previous photos visible.
    listRef.current?.scrollToOffset({ offset: Math.max(0, selectedIndex - 2) * ITEM_SIZE });
  }, [selectedIndex]);

  return (
    <View style={styles.strip}>
      <FlatList
        ref={listRef}
        horizontal
        data={photos}
        keyExtractor={({ uri }) => uri}
        getItemLayout={(_, index) => ({ index, length: ITEM_SIZE, offset: index * ITEM_SIZE })}
        renderItem={({ item }) => (
          <Thumbnail photo={item} isSelected={item === selectedPhoto} onSelect={onSelect} />
        )}
        initialNumToRender={6}
        windowSize={3}
        showsHorizontalScrollIndicator={false}
        style={styles.list}
      />
      {photos.length < MAX_BATCH_PHOTO_COUNT && (
        <Touchable
          aria-label={t('retroStamp.addPhotos')}
          aria-busy={isPicking}
          onPress={onAdd}
          style={[styles.tile, styles.addButton, { backgroundColor: palette.raised }]}
        >
          {isPicking ? <ActivityIndicator color={palette.text} /> : <Icon name="plus" />}
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', paddingHorizontal: SPACING.lg - TILE_INSET },
  list: { flexGrow: 0, flexShrink: 1 },
  item: {
    width: ITEM_SIZE,
    height: ITEM_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: RING_WIDTH,
    borderRadius: RADIUS.tile + TILE_INSET,
  },
  tile: { width: TILE_SIZE, height: TILE_SIZE, borderRadius: RADIUS.tile },
  addButton: { margin: TILE_INSET, alignItems: 'center', justifyContent: 'center' },
  badge: {
    position: 'absolute',
    top: SPACING.xs,
    right: SPACING.xs,
    padding: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
});
