import type { Size } from '@/core/geometry';
import type { PaperSize, PhotosPerPage } from '@/store/report-settings';

export const PAGE_SIZES_PT: Record<PaperSize, Size> = {
  a4: { width: 595, height: 842 },
  letter: { width: 612, height: 792 },
};

export const MARGIN_PT = 36;
export const HEADER_HEIGHT_PT = 74;
export const AUTHOR_WIDTH_PT = 150;
export const GAP_PT = 14;
/** Holds the page number and the bottom margin. */
const FOOTER_HEIGHT_PT = 44;

/** The regions for which Unicode CLDR lists US Letter. */
const LETTER_REGION_CODES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

/** Text below a photo gets a smaller font before it takes more than this fraction of its entry. */
const TEXT_BELOW_HEIGHT_RATIO = 0.4;

/** A photo is centered in a frame. Without an aspect ratio, the frame fills the space above the text. */
const GRIDS = {
  2: { columnCount: 1, frameAspectRatio: 1, maxFontSizePt: 9 },
  3: { columnCount: 1, frameAspectRatio: 4 / 3, maxFontSizePt: 9 },
  6: { columnCount: 2, frameAspectRatio: null, maxFontSizePt: 7.5 },
} satisfies Record<PhotosPerPage, unknown>;

export interface PageLayout {
  pageSizePt: Size;
  titleWidthPt: number;
  /** The height between the header and the footer. */
  contentHeightPt: number;
  entrySizePt: Size;
  /** The space available to an entry's text. */
  textSizePt: Size;
  isTextBelowPhoto: boolean;
  maxFontSizePt: number;
}

export function getDefaultPaperSize(regionCode: string | null): PaperSize {
  return LETTER_REGION_CODES.includes(regionCode ?? '') ? 'letter' : 'a4';
}

export function getPageLayout(paperSize: PaperSize, photosPerPage: PhotosPerPage): PageLayout {
  const { columnCount, frameAspectRatio, maxFontSizePt } = GRIDS[photosPerPage];
  const rowCount = photosPerPage / columnCount;
  const pageSizePt = PAGE_SIZES_PT[paperSize];
  const contentWidthPt = pageSizePt.width - 2 * MARGIN_PT;
  const contentHeightPt = pageSizePt.height - HEADER_HEIGHT_PT - FOOTER_HEIGHT_PT;
  const width = Math.floor((contentWidthPt + GAP_PT) / columnCount) - GAP_PT;
  const height = Math.floor(contentHeightPt / rowCount) - GAP_PT;
  return {
    pageSizePt,
    titleWidthPt: contentWidthPt - GAP_PT - AUTHOR_WIDTH_PT,
    contentHeightPt,
    entrySizePt: { width, height },
    textSizePt:
      frameAspectRatio === null
        ? { width, height: height * TEXT_BELOW_HEIGHT_RATIO }
        : { width: Math.ceil(width - height * frameAspectRatio) - GAP_PT, height },
    isTextBelowPhoto: frameAspectRatio === null,
    maxFontSizePt,
  };
}
