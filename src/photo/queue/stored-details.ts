import { DEFAULT_STAMP_STYLE, stampOptionsSchema } from '@/stamp/stamp-options';

import { photoDetailsSchema } from '../photo-details';

const options = stampOptionsSchema.shape;
const details = photoDetailsSchema.shape;

const storedOptionsSchema = stampOptionsSchema.extend({
  format: options.format.catch('date'),
  position: options.position.catch(DEFAULT_STAMP_STYLE.position),
  size: options.size.catch(DEFAULT_STAMP_STYLE.size),
  color: options.color.catch(DEFAULT_STAMP_STYLE.color),
  use24h: options.use24h.catch(true),
  language: options.language.catch('en'),
  siteName: options.siteName.catch(null),
  addressOverride: options.addressOverride.catch(null),
  customLine: options.customLine.catch(null),
  hasWatermark: options.hasWatermark.catch(false),
});

/**
 * An invalid value falls back only where the stamp stays true: to the default style, or to fewer
 * lines. The time and its provenance have no such fallback, so without them the result is null.
 */
export const storedDetailsSchema = photoDetailsSchema
  .extend({
    location: details.location.catch({ status: 'noFix' }),
    stampOptions: storedOptionsSchema.catch(() => storedOptionsSchema.parse({})),
    quality: details.quality.catch('high'),
    deviceOrientation: details.deviceOrientation.catch(0),
    landscapeRotationDegrees: details.landscapeRotationDegrees.catch(undefined),
  })
  .nullable()
  .catch(null);
