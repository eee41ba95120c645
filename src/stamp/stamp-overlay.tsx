import { SkiaPictureView, type SkPicture } from '@shopify/react-native-skia';
import { type ReactNode, useContext, useEffect, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DeviceOrientation, Size } from '@/core/geometry';

import { getStampLines, type Stamp } from './create-stamp';
import { drawStamp } from './draw-stamp';
import { recordPicture } from './record-picture';
import type { StampGraphics } from './stamp-graphics';
import { StampGraphicsContext } from './stamp-graphics-context';

interface StampOverlayProps {
  stamp: Stamp;
  /** The size of the image that the overlay covers, from the parent's top left corner. */
  size: Size;
  orientation?: DeviceOrientation;
  /** Multiplies the size that the stamp has on a photo of this shape. */
  stampScale?: number;
  /** Reports the stamp's extent from the top or bottom edge of the view, including its margin. */
  onStampHeightChange?: (stampHeight: number) => void;
}

interface Recording {
  picture: SkPicture | null;
  stampHeight: number;
}

function recordOverlay(
  graphics: StampGraphics | null,
  stamp: Stamp,
  { width, height }: Size,
  orientation: DeviceOrientation,
  stampScale: number,
): Recording {
  if (graphics === null || width <= 0 || height <= 0) return { picture: null, stampHeight: 0 };
  const isSideways = orientation === 90 || orientation === 270;
  const uprightSize = isSideways ? { width: height, height: width } : { width, height };
  let stampHeight = 0;
  const picture = recordPicture(graphics.skia, { width, height }, (canvas) => {
    canvas.rotate(orientation, width / 2, height / 2);
    canvas.translate((width - uprightSize.width) / 2, (height - uprightSize.height) / 2);
    const extent = drawStamp(graphics, canvas, stamp, uprightSize, stampScale);
    stampHeight = isSideways ? extent.width : extent.height;
  });
  return { picture, stampHeight };
}

/**
 * Disposes each picture once the view has received its successor. The native view holds its own
 * reference while it draws. The last picture is left to the garbage collector, because React also
 * runs effect cleanups for a view that it shows again.
 */
function useDisposeWhenReplaced(picture: SkPicture | null): void {
  const shownPicture = useRef(picture);
  useEffect(() => {
    if (shownPicture.current !== picture) shownPicture.current?.dispose();
    shownPicture.current = picture;
  }, [picture]);
}

export function StampOverlay({
  stamp,
  size: { width, height },
  orientation = 0,
  stampScale = 1,
  onStampHeightChange,
}: StampOverlayProps): ReactNode {
  const graphics = useContext(StampGraphicsContext);

  const { picture, stampHeight } = useMemo(
    () => recordOverlay(graphics, stamp, { width, height }, orientation, stampScale),
    [graphics, stamp, width, height, orientation, stampScale],
  );
  useDisposeWhenReplaced(picture);
  useEffect(() => {
    onStampHeightChange?.(stampHeight);
  }, [onStampHeightChange, stampHeight]);

  return (
    <View
      accessible
      accessibilityRole="image"
      accessibilityLabel={getStampLines(stamp).join(', ')}
      testID="stamp-overlay"
      style={[styles.overlay, { width, height }]}
    >
      {picture !== null && (
        <SkiaPictureView picture={picture} testID="stamp-picture" style={{ width, height }} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
