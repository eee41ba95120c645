export interface Size {
  width: number;
  height: number;
}

export const DEVICE_ORIENTATIONS = [0, 90, 180, 270] as const;

/**
 * The phone's counterclockwise rotation from portrait, in degrees. At 90 (landscape-left) its top
 * edge points left. Content rotated clockwise by this angle appears upright.
 */
export type DeviceOrientation = (typeof DEVICE_ORIENTATIONS)[number];
