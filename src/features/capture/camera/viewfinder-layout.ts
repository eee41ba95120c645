import type { DeviceOrientation, Size } from '@/core/geometry';
import { isTopPosition, type StampPosition } from '@/stamp/stamp-options';

const CLOCKWISE_CORNERS: StampPosition[] = ['tl', 'tr', 'br', 'bl'];

/** Returns the largest 3:4 size in whole points, because iOS crops the photo to the view's ratio. */
export function getViewfinderSize(maxSize: Size): Size {
  const unit = Math.max(0, Math.floor(Math.min(maxSize.width / 3, maxSize.height / 4)));
  return { width: 3 * unit, height: 4 * unit };
}

/** Returns the edge of the portrait screen that is opposite the rotated stamp. */
export function getNoticeEdge(
  stampPosition: StampPosition,
  orientation: DeviceOrientation,
): 'top' | 'bottom' {
  const cornerIndex = CLOCKWISE_CORNERS.indexOf(stampPosition) + orientation / 90;
  const screenCorner = CLOCKWISE_CORNERS[cornerIndex % CLOCKWISE_CORNERS.length];
  return isTopPosition(screenCorner) ? 'bottom' : 'top';
}
