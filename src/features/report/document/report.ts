import type { Language } from '@/core/language';
import type { PhotoTime } from '@/core/photo-time';
import type { PhotoInfo } from '@/photo/inspect-photo';
import type { PaperSize, PhotosPerPage } from '@/store/report-settings';

/** Maximum lengths, in code points. Every page layout has room for them. */
export const REPORT_TEXT_LIMITS = { title: 80, author: 40, caption: 120 } as const;

export interface ReportEntry {
  /** An upright JPEG without EXIF or XMP, as `createThumbnail` writes it. Unique to the entry. */
  imageUri: string;
  info: Pick<PhotoInfo, 'takenAt' | 'stampRecord'>;
  caption: string | null;
}

export interface Report {
  title: string;
  author: string | null;
  createdAt: PhotoTime;
  language: Language;
  /** Applies to photos without a stamp. A stamp's date is printed as the stamp shows it. */
  use24h: boolean;
  photosPerPage: PhotosPerPage;
  paperSize: PaperSize;
  entries: ReportEntry[];
}

/** Returns the wall-clock date as `yyyy/MM/dd`. */
export function formatDate({ local }: PhotoTime): string {
  return local.slice(0, local.indexOf('T')).replaceAll('-', '/');
}
