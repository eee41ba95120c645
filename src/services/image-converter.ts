import type { Size } from '@/core/geometry';
import type { EncodingOptions } from '@/core/photo-quality';

export interface ConvertedImage {
  /** An upright JPEG without EXIF in the `temporary` directory, which the caller owns. */
  uri: string;
  size: Size;
}

export interface ImageConverter {
  /** Uses the OS codecs, which also decode HEIC and AVIF. Rejects with an `AppError`. */
  convertToJpeg: (uri: string, options: EncodingOptions) => Promise<ConvertedImage>;
}
