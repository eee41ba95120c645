/**
 * The values of the zoom button. The factor is max^zoom on iOS and max × zoom on Android, and the
 * camera does not report max, so these values have no factor label.
 */
export const ZOOM_STEPS = [0.2, 0.3, 0.4];

/** The pinch scale that spans the whole zoom range. */
const FULL_RANGE_PINCH_SCALE = 20;

/** Returns 0 after the last step. */
export function getNextZoomStep(zoom: number): number {
  return ZOOM_STEPS.find((step) => step > zoom) ?? 0;
}

export function scaleZoom(zoom: number, pinchScale: number): number {
  const zoomChange = Math.log(pinchScale) / Math.log(FULL_RANGE_PINCH_SCALE);
  // Two touches at the same point give a pinchScale of 0, and the next one is infinite or NaN.
  if (!Number.isFinite(zoomChange)) return zoom;
  return Math.min(1, Math.max(0, zoom + zoomChange));
}
