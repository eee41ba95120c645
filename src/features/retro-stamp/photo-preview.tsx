import { Image } from 'expo-image';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { Size } from '@/core/geometry';
import { useServices } from '@/services/services';
import { createStamp } from '@/stamp/create-stamp';
import { StampOverlay } from '@/stamp/stamp-overlay';

import { createPhotoDetails, type BatchPhoto, type BatchSettings } from './batch-photo';

interface PhotoPreviewProps {
  photo: BatchPhoto;
  settings: BatchSettings;
  /** Must give the view its size. The whole photo is fitted inside. */
  style: StyleProp<ViewStyle>;
}

/** Shows the stamp that saving would print. An undated photo has none yet. */
export function PhotoPreview({ photo, settings, style }: PhotoPreviewProps): ReactNode {
  const { files } = useServices();
  const [frameSize, setFrameSize] = useState<Size>({ width: 0, height: 0 });
  const { width, height } = photo.info.size;
  const scale = Math.min(frameSize.width / width, frameSize.height / height);
  const size = { width: width * scale, height: height * scale };
  const stamp = useMemo(() => {
    const details = createPhotoDetails(photo, settings);
    return details && createStamp(details.stampOptions, details.takenAt, details.location);
  }, [photo, settings]);

  return (
    <View
      style={[styles.frame, style]}
      onLayout={(event) => setFrameSize(event.nativeEvent.layout)}
    >
      <View style={size}>
        <Image
          source={files.getImageSource(photo.thumbnail.uri)}
          // A new key clears the previous photo, which must not appear under this photo's stamp.
          recyclingKey={photo.uri}
          // The disk cache would keep a copy after the batch has deleted its files.
          cachePolicy="none"
          style={StyleSheet.absoluteFill}
        />
        {stamp !== null && <StampOverlay stamp={stamp} size={size} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
