import { SPACING, TOUCH_TARGET_SIZE } from '@/ui/theme';

export const SHUTTER_SIZE = 84;
export const SITE_BAR_HEIGHT = SPACING.md + TOUCH_TARGET_SIZE;
export const MIN_SHUTTER_BAR_HEIGHT = SHUTTER_SIZE + 2 * SPACING.sm;

/** The bars keep their height at any text size, so that the viewfinder keeps its own. */
export const MAX_CONTROL_FONT_SCALE = 1.3;
