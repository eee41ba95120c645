import { Image, type ImageProps } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { Size } from '@/core/geometry';

import type { Stamp } from './create-stamp';
import { StampOverlay } from './stamp-overlay';

interface StampedImageProps {
  source: ImageProps['source'];
  stamp: Stamp;
  /** Must give the view its size. The image is cropped to cover it. */
  style: StyleProp<ViewStyle>;
  /**
   * Multiplies the size that the stamp has on a photo of this shape. For a wide view, width ÷ height
   * gives the stamp of a portrait photo of the same width.
   */
  stampScale?: number;
}

export function StampedImage({ source, stamp, style, stampScale }: StampedImageProps): ReactNode {
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });

  return (
    <View style={[styles.frame, style]} onLayout={(event) => setSize(event.nativeEvent.layout)}>
      <Image source={source} contentFit="cover" style={StyleSheet.absoluteFill} />
      <StampOverlay stamp={stamp} size={size} stampScale={stampScale} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
});
