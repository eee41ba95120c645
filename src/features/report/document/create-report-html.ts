import escapeHtml from 'escape-html';
import type { TFunction } from 'i18next';

import { createI18n } from '@/i18n/create-i18n';

import {
  CAPTION_SIZE_EM,
  createStyleSheet,
  FIELD_NAME_WIDTH_EM,
  ROW_PADDING_EM,
} from './create-style-sheet';
import { getEntryFields, getOriginLabel, type EntryField } from './entry-text';
import { estimateLineCount, findFontSizePt, getSum, LINE_HEIGHT_EM } from './fit-text';
import { getPageLayout, type PageLayout } from './page-layout';
import { formatDate, type Report, type ReportEntry } from './report';

const MAX_TITLE_FONT_SIZE_PT = 17;
const MAX_TITLE_HEIGHT_PT = 45;
/** A row's padding and its border. */
const ROW_SPACING_EM = 2 * ROW_PADDING_EM + 0.15;

export interface EmbeddedEntry extends ReportEntry {
  jpegBase64: string;
}

interface DocumentContext {
  report: Report;
  layout: PageLayout;
  t: TFunction;
}

interface EntryText {
  heading: string;
  fields: EntryField[];
  label: string | null;
}

function estimateTextHeightEm({ heading, fields, label }: EntryText, widthEm: number): number {
  const lineCounts = [
    estimateLineCount(heading, widthEm / CAPTION_SIZE_EM) * CAPTION_SIZE_EM,
    ...fields.map(({ value }) => estimateLineCount(value, widthEm - FIELD_NAME_WIDTH_EM)),
    ...(label === null ? [] : [estimateLineCount(label, widthEm)]),
  ];
  return getSum(lineCounts) * LINE_HEIGHT_EM + lineCounts.length * ROW_SPACING_EM;
}

function createFieldHtml({ name, value }: EntryField): string {
  return `<div><dt>${escapeHtml(name)}</dt><dd>${escapeHtml(value)}</dd></div>`;
}

function createEntryHtml(
  { report, layout, t }: DocumentContext,
  { info, caption, jpegBase64 }: EmbeddedEntry,
  entryNumber: number,
): string {
  const fields = getEntryFields(info, report, t);
  const label = getOriginLabel(info, t);
  // In the estimate, the parentheses take the width of the number's padding and border.
  const text = { heading: `(${entryNumber}) ${caption ?? ''}`, fields, label };
  const fontSizePt = findFontSizePt(layout.textSizePt, layout.maxFontSizePt, (widthEm) =>
    estimateTextHeightEm(text, widthEm),
  );
  return `<article>
    <div class="photo"><img alt="" src="data:image/jpeg;base64,${jpegBase64}"></div>
    <div class="text" style="font-size: ${fontSizePt}pt">
      <h2><span>${entryNumber}</span> ${escapeHtml(caption ?? '')}</h2>
      <dl>${fields.map(createFieldHtml).join('')}</dl>
      ${label === null ? '' : `<p class="labels">${escapeHtml(label)}</p>`}
    </div>
  </article>`;
}

function createHeaderHtml({ report, layout, t }: DocumentContext): string {
  const { title, author, createdAt } = report;
  const fontSizePt = findFontSizePt(
    { width: layout.titleWidthPt, height: MAX_TITLE_HEIGHT_PT },
    MAX_TITLE_FONT_SIZE_PT,
    (widthEm) => estimateLineCount(title, widthEm) * LINE_HEIGHT_EM,
  );
  return `<header>
    <h1 style="font-size: ${fontSizePt}pt">${escapeHtml(title)}</h1>
    <div>
      ${author === null ? '' : `<p>${escapeHtml(author)}</p>`}
      <p>${escapeHtml(t('report.createdOn', { date: formatDate(createdAt) }))}</p>
    </div>
  </header>`;
}

export function getPageCount(entryCount: number, photosPerPage: number): number {
  return Math.ceil(entryCount / photosPerPage);
}

/** Returns a self-contained document with one `section` for each page. */
export function createReportHtml(report: Report, entries: EmbeddedEntry[]): string {
  const { title, language, paperSize, photosPerPage } = report;
  const layout = getPageLayout(paperSize, photosPerPage);
  const context = { report, layout, t: createI18n(language).t };
  const headerHtml = createHeaderHtml(context);
  const articles = entries.map((entry, index) => createEntryHtml(context, entry, index + 1));
  const pageCount = getPageCount(entries.length, photosPerPage);
  const sections = Array.from({ length: pageCount }, (_, pageIndex) => {
    const startIndex = pageIndex * photosPerPage;
    return `<section>
      ${headerHtml}
      <div class="entries">${articles.slice(startIndex, startIndex + photosPerPage).join('')}</div>
      <footer>${pageIndex + 1} / ${pageCount}</footer>
    </section>`;
  });
  return `<!DOCTYPE html>
  <html lang="${language}">
    <head>
      <meta charset="utf-8">
      <title>${escapeHtml(title)}</title>
      <style>${createStyleSheet(layout)}</style>
    </head>
    <body>${sections.join('')}</body>
  </html>`;
}
