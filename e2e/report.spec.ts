import { expect, type Page } from '@playwright/test';

import { TEXT_LIMITS } from '@/core/user-text';
import { PAGE_SIZES_PT } from '@/features/report/document/page-layout';
import { REPORT_TEXT_LIMITS } from '@/features/report/document/report';
import { createI18n } from '@/i18n/create-i18n';
import { createNoiseJpeg, createPrintFixture, getEmbeddedJpegs } from '@test/report-fixtures';

import { doubleTapButton, openApp, test } from './fixtures';
import {
  createStampedPhotos,
  enterCaptions,
  REPORT_URL,
  selectPhotosPerPage,
  shareReport,
} from './report-actions';
import { pickPhotos } from './sample-photos';

const POINTS_PER_INCH = 72;
const PX_PER_INCH = 96;
const PHOTO_COUNT = 7;
const LAYOUTS = [
  { photosPerPage: 2, expectedPageCount: 4 },
  { photosPerPage: 3, expectedPageCount: 3 },
  { photosPerPage: 6, expectedPageCount: 2 },
] as const;
const TEXT_SAMPLES = [
  {
    name: 'English',
    language: 'en',
    phrase: 'Waterproofing membrane at the northwest stairwell, ',
  },
  { name: 'Japanese', language: 'ja', phrase: '東京都千代田区丸の内一丁目、基礎配筋の検査状況。' },
  { name: 'Chinese', language: 'zh-Hans', phrase: '深圳市南山区科技园，地下室防水层验收。' },
  { name: 'Korean', language: 'ko', phrase: '경기도 성남시 분당구 판교테크노밸리 철근배근 검사 ' },
  { name: 'wide, unbroken', language: 'en', phrase: 'WM🚧' },
] as const;

/** Prints with Chromium, as Android's WebView does, and keeps the PDF in the test's output. */
async function printHtml(page: Page, html: string, paperSize: 'a4' | 'letter', name: string) {
  const { width, height } = PAGE_SIZES_PT[paperSize];
  await page.setContent(html);
  return page.pdf({
    path: test.info().outputPath(`${name}.pdf`),
    width: `${width / POINTS_PER_INCH}in`,
    height: `${height / POINTS_PER_INCH}in`,
  });
}

function countPages(pdf: Buffer) {
  return pdf.toString('latin1').match(/\/Type \/Page\b/g)?.length;
}

/** Returns the text of each element that extends beyond its entry or header. */
function findOverflowingTexts(page: Page) {
  return page.locator('article *, header *').evaluateAll((elements) =>
    elements
      .filter((element) => {
        const rect = element.getBoundingClientRect();
        const bounds = element.closest('article, header')?.getBoundingClientRect() ?? rect;
        const overflowsPx = [
          bounds.top - rect.top,
          rect.bottom - bounds.bottom,
          rect.right - bounds.right,
          element.scrollWidth - element.clientWidth,
        ];
        return Math.max(...overflowsPx) > 1;
      })
      .map((element) => element.textContent),
  );
}

function getSmallestPhotoHeightPx(page: Page) {
  return page
    .locator('img')
    .evaluateAll((images) => Math.min(...images.map((image) => image.clientHeight)));
}

/** Fills every text of a report to its limit with repetitions of `phrase`. */
async function createLongestReport(phrase: string) {
  const createText = (length: number) =>
    Array.from(phrase.repeat(length)).slice(0, length).join('');
  const { loadEntry, createHtml } = await createPrintFixture();
  const stampOptions = {
    format: 'dateAddressGps',
    use24h: false,
    siteName: createText(TEXT_LIMITS.siteName),
    addressOverride: createText(TEXT_LIMITS.address),
    customLine: createText(TEXT_LIMITS.customLine),
  } as const;
  const entries = [];
  for (const { buffer } of await createStampedPhotos(PHOTO_COUNT, stampOptions, 'import')) {
    entries.push({ ...(await loadEntry(buffer)), caption: createText(REPORT_TEXT_LIMITS.caption) });
  }
  const title = createText(REPORT_TEXT_LIMITS.title);
  const author = createText(REPORT_TEXT_LIMITS.author);
  return { report: { title, author, entries }, createHtml };
}

test('prints the report that the screen shares', async ({ page, context }) => {
  const { t } = createI18n('en');
  const printPage = await context.newPage();
  await openApp(page, REPORT_URL);
  await pickPhotos(page, 'Choose photos', await createStampedPhotos(3, {}));
  await enterCaptions(page, t, ['Street', '<b>A&B</b> "1"', 'Skyline']);
  await page.getByLabel('Prepared by').click();
  await page.keyboard.type('Site office');
  await selectPhotosPerPage(page, t, 2);

  const pdf = await printHtml(printPage, await shareReport(page, t), 'letter', 'shared');

  expect(countPages(pdf)).toBe(2);
  await expect(printPage.locator('h2')).toHaveText(['1 Street', '2 <b>A&B</b> "1"', '3 Skyline']);
  await expect(printPage.getByText('Site office')).toHaveCount(2);
});

test('a double tap on Share PDF does not press Cancel', async ({ page }) => {
  await page.clock.install();
  await openApp(page, REPORT_URL);
  await pickPhotos(page, 'Choose photos', await createStampedPhotos(1, {}));
  await page.evaluate(() => {
    globalThis.preview.services.pdfPrinter.printToPdf = () => new Promise(() => undefined);
  });
  const progressBar = page.getByRole('progressbar', { name: 'Creating the PDF…' });

  await doubleTapButton(page, 'Share PDF', progressBar);

  expect(await progressBar.isVisible()).toBe(true);
});

for (const { name, language, phrase } of TEXT_SAMPLES) {
  test(`fits the longest ${name} text in every layout`, async ({ page }) => {
    const { report, createHtml } = await createLongestReport(phrase);

    for (const paperSize of ['a4', 'letter'] as const) {
      for (const { photosPerPage, expectedPageCount } of LAYOUTS) {
        const layoutName = `${paperSize}-${photosPerPage}`;
        const html = await createHtml({ ...report, language, paperSize, photosPerPage });

        const pdf = await printHtml(page, html, paperSize, layoutName);

        expect.soft(countPages(pdf), layoutName).toBe(expectedPageCount);
        expect.soft(await findOverflowingTexts(page), layoutName).toEqual([]);
        expect.soft(await getSmallestPhotoHeightPx(page), layoutName).toBeGreaterThan(PX_PER_INCH);
      }
    }
  });
}

test('adds little to the size of the embedded images', async ({ page }) => {
  const { loadEntry, createHtml } = await createPrintFixture();
  const html = await createHtml({ entries: [await loadEntry(await createNoiseJpeg())] });

  const pdf = await printHtml(page, html, 'a4', 'noise');

  const imageByteCount = Buffer.concat(getEmbeddedJpegs(html)).length;
  expect(pdf.length - imageByteCount).toBeLessThan(100_000);
});
