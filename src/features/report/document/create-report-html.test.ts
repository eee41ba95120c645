import { createReport, createStampRecord, createTime } from '@test/report-fixtures';

import { createReportHtml, type EmbeddedEntry } from './create-report-html';
import type { Report } from './report';

const MARKUP = '<b>A&B</b> "1"';
const ESCAPED_MARKUP = '&lt;b&gt;A&amp;B&lt;/b&gt; &quot;1&quot;';

function createEntry(info: Partial<EmbeddedEntry['info']> = {}): EmbeddedEntry {
  const defaultInfo = { takenAt: null, stampRecord: createStampRecord() };
  return { imageUri: '', jpegBase64: '', caption: null, info: { ...defaultInfo, ...info } };
}

function createHtml(entry: EmbeddedEntry, report: Partial<Report> = {}) {
  return createReportHtml(createReport(report), [entry]);
}

it.each([
  [2, [2, 2, 2, 1]],
  [3, [3, 3, 1]],
  [6, [6, 1]],
] as const)('distributes 7 photos at %d a page', (photosPerPage, expectedCounts) => {
  const entries = Array.from({ length: 7 }, () => createEntry());

  const [, ...pages] = createReportHtml(createReport({ photosPerPage }), entries).split(
    '<section>',
  );

  expect(pages.map((page) => page.match(/<article>/g)?.length)).toEqual(expectedCounts);
});

it('numbers the pages', () => {
  const entries = Array.from({ length: 4 }, () => createEntry());

  const html = createReportHtml(createReport(), entries);

  expect(html.match(/(?<=<footer>)[^<]+/g)).toEqual(['1 / 2', '2 / 2']);
});

describe('markup', () => {
  it.each(['siteName', 'dateTime', 'address', 'coordinates', 'customLine'])(
    'stays text in the stamp’s %s',
    (field) => {
      const html = createHtml(createEntry({ stampRecord: createStampRecord({ [field]: MARKUP }) }));

      expect(html).toContain(`<dd>${ESCAPED_MARKUP}</dd>`);
    },
  );

  it('stays text in the document title, the heading, the author and the caption', () => {
    const html = createHtml(
      { ...createEntry(), caption: MARKUP },
      { title: MARKUP, author: MARKUP },
    );

    expect(html.match(new RegExp(ESCAPED_MARKUP, 'g'))).toHaveLength(4);
    expect(html).not.toContain('<b>');
  });
});

describe('labels', () => {
  it.each([
    [createStampRecord(), undefined],
    [createStampRecord({ origin: 'import' }), 'Imported, stamped later'],
    [
      createStampRecord({ origin: 'import', isDateEdited: true }),
      'Imported, stamped later · Date set by hand',
    ],
    [null, 'No stamp record from this app'],
  ])('qualify the origin (case %#)', (stampRecord, expectedLabel) => {
    const html = createHtml(createEntry({ stampRecord }));

    expect(/class="labels">([^<]+)/.exec(html)?.[1]).toBe(expectedLabel);
  });

  it.each([
    ['en', 'Taken'],
    ['ja', '撮影日時'],
    ['zh-Hans', '拍摄时间'],
    ['ko', '촬영일시'],
  ] as const)('follow the language %s', (language, expectedName) => {
    const html = createHtml(createEntry(), { language });

    expect(html).toContain(`<html lang="${language}">`);
    expect(html).toContain(`<dt>${expectedName}</dt>`);
  });
});

describe('date', () => {
  const takenAt = createTime('2026-09-14T18:05:31', 540);

  it('is the stamp’s text, even if the EXIF date or the time format has changed since', () => {
    const html = createHtml(createEntry({ takenAt }), { use24h: false });

    expect(html).toContain('<dd>2027/01/08 16:42:07</dd>');
  });

  it('is the EXIF wall-clock time for a photo without a stamp', () => {
    const html = createHtml(createEntry({ takenAt, stampRecord: null }), { use24h: false });

    expect(html).toContain('<dd>Sep 14, 2026 6:05:31 PM</dd>');
  });

  it('is stated as missing if the photo has none', () => {
    expect(createHtml(createEntry({ stampRecord: null }))).toContain('<dd>No date recorded</dd>');
  });
});
