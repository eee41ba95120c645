import { LINE_HEIGHT_EM } from './fit-text';
import {
  AUTHOR_WIDTH_PT,
  GAP_PT,
  HEADER_HEIGHT_PT,
  MARGIN_PT,
  type PageLayout,
} from './page-layout';

export const CAPTION_SIZE_EM = 1.15;
export const FIELD_NAME_WIDTH_EM = 4.8;
export const ROW_PADDING_EM = 0.35;

/** Without its border, the number would read as part of a caption that starts with a digit. */
const ENTRY_NUMBER_RULE = `
  h2 span {
    display: inline-block;
    margin-right: 0.2em;
    padding: 0 0.3em;
    border: 0.75pt solid;
    border-radius: 0.25em;
    line-height: 1.05;
  }`;

const TEXT_BELOW_PHOTO_RULES = `
  article { flex-direction: column; }
  .photo { margin: 0 0 3pt; }
  h2, dl div, .labels { padding: 0.5pt 0; border: 0; }`;

/**
 * Chromium prints a CSS point as one point. WebKit prints it 1/15 larger, but shrinks a document
 * that is wider than the paper until it fits. A body as wide as the paper thus gives both one scale.
 *
 * The margins are padding, because iOS does not apply `@page` margins. A section ends above the
 * paper's bottom edge and no break follows the last one, so rounding cannot add a blank page.
 */
export function createStyleSheet(layout: PageLayout): string {
  const { pageSizePt, titleWidthPt, contentHeightPt, entrySizePt, textSizePt } = layout;
  return `
  @page { margin: 0; }
  * { box-sizing: border-box; margin: 0; }
  html { -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact; }
  body {
    width: ${pageSizePt.width}pt;
    color: #15171a;
    font: 8pt/${LINE_HEIGHT_EM} -apple-system, sans-serif;
    overflow-wrap: anywhere;
  }
  :lang(ko) { word-break: keep-all; }
  section { padding: 0 ${MARGIN_PT}pt; break-inside: avoid; }
  section + section { break-before: page; }
  header {
    display: flex;
    align-items: flex-end;
    justify-content: space-between;
    height: ${HEADER_HEIGHT_PT}pt;
    padding-bottom: 6pt;
    border-bottom: 2.25pt solid #ffc61a;
  }
  h1 { width: ${titleWidthPt}pt; }
  header div { width: ${AUTHOR_WIDTH_PT}pt; padding-bottom: 1pt; }
  header div, footer { text-align: right; }
  header div, footer, dt { color: #5e636b; }
  footer { padding-top: 8pt; }
  .entries {
    display: flex;
    flex-wrap: wrap;
    align-content: flex-start;
    justify-content: space-between;
    height: ${contentHeightPt}pt;
  }
  article {
    display: flex;
    width: ${entrySizePt.width}pt;
    height: ${entrySizePt.height}pt;
    margin-top: ${GAP_PT}pt;
  }
  .photo { position: relative; flex: 1; margin-right: ${GAP_PT}pt; background: #f4f4f2; }
  img { position: absolute; width: 100%; height: 100%; object-fit: contain; }
  .text { flex: none; width: ${textSizePt.width}pt; }
  h2 { font-size: ${CAPTION_SIZE_EM}em; padding-bottom: ${ROW_PADDING_EM}em; }
  ${ENTRY_NUMBER_RULE}
  dl div, .labels { padding: ${ROW_PADDING_EM}em 0; }
  dl div { display: flex; border-bottom: 0.75pt solid #e3e3df; }
  dt { flex: none; width: ${FIELD_NAME_WIDTH_EM}em; }
  .labels { color: #7a5a00; font-weight: bold; }
  ${layout.isTextBelowPhoto ? TEXT_BELOW_PHOTO_RULES : ''}`;
}
