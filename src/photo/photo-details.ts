import { z } from 'zod';

import { DEVICE_ORIENTATIONS } from '@/core/geometry';
import { locationResultSchema } from '@/core/location';
import { PHOTO_QUALITIES } from '@/core/photo-quality';
import { photoTimeSchema } from '@/core/photo-time';
import { stampOptionsSchema } from '@/stamp/stamp-options';

export const photoDetailsSchema = z.object({
  origin: z.enum(['camera', 'import']),
  takenAt: photoTimeSchema,
  /** True if the user entered or changed `takenAt`. */
  isDateEdited: z.boolean(),
  location: locationResultSchema,
  stampOptions: stampOptionsSchema,
  quality: z.enum(PHOTO_QUALITIES),
  /** For the capture record only, and 0 for an import. The file's EXIF Orientation rotates the pixels. */
  deviceOrientation: z.literal(DEVICE_ORIENTATIONS),
  /**
   * Set if the camera may have lost the phone's landscape orientation. If the upright source is
   * then portrait, it is rotated clockwise by this angle.
   */
  landscapeRotationDegrees: z.literal([90, 270]).optional(),
});

/** Everything besides the source file that determines a stamped photo. A save job persists it. */
export type PhotoDetails = z.infer<typeof photoDetailsSchema>;
