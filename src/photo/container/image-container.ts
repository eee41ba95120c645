import type { Size } from '@/core/geometry';

interface ContainerFields {
  /** The size before any rotation. */
  storedSize: Size;
  /** A file from which exifreader can read the EXIF and XMP. */
  metadataBytes: Uint8Array;
}

/** An image that Skia decodes. */
export interface SkiaContainer extends ContainerFields {
  decoder: 'skia';
  format: 'jpeg' | 'png' | 'webp';
  /**
   * A copy of the file without its EXIF and RGB profile. Skia's builds differ in whether they apply
   * those; without them, each one delivers the stored pixels unchanged.
   */
  pixelBytes: Uint8Array;
  hasAlpha: boolean;
  rgbProfile: Uint8Array | null;
}

/** An image that only the OS decodes. */
export interface HeifContainer extends ContainerFields {
  decoder: 'system';
  format: 'heic' | 'avif';
  /** Null if the container states neither a rotation nor a mirroring. */
  quarterTurnCount: number | null;
}

export type ImageContainer = SkiaContainer | HeifContainer;
