import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { pressButton, updatePhone } from '../fixtures';
import {
  createStampedPhotos,
  enterCaptions,
  REPORT_URL,
  selectPhotosPerPage,
  shareReport,
} from '../report-actions';
import { createSamplePhoto, createTruncatedPhoto, pickPhotos } from '../sample-photos';
import { defineScreenshots } from './define-screenshots';

const LETTER_VIEWPORT = { width: 816, height: 1056 };
const CAPTIONS = [
  'Street frontage, north side',
  'Roof edge flashing',
  'View from level 14',
  'Site entrance after cleanup',
  'Soffit panels, east corner',
  'Crane clearance',
];

async function pickStampedPhotos(page: Page, t: TFunction, photoCount = 3) {
  const photos = await createStampedPhotos(photoCount, { siteName: 'Riverside Tower B' });
  await pickPhotos(page, t('report.choosePhotos'), photos);
}

async function enterReport(page: Page, t: TFunction, photoCount = 3) {
  await pickStampedPhotos(page, t, photoCount);
  await page.getByLabel(t('report.authorField')).fill('Site office');
  await enterCaptions(page, t, CAPTIONS.slice(0, photoCount));
}

async function openPhotoMenu(page: Page, t: TFunction) {
  await enterReport(page, t);
  await pressButton(page, t('report.photoOptions', { number: 2 }));
}

defineScreenshots([
  { name: 'report-empty', url: REPORT_URL },
  {
    name: 'report-loading',
    url: REPORT_URL,
    prepare: async (page, t) => {
      await page.evaluate(() => {
        globalThis.preview.services.photoRenderer.executeRender = () =>
          new Promise(() => undefined);
      });
      await pickStampedPhotos(page, t);
    },
  },
  { name: 'report-editing', url: REPORT_URL, hasVariants: true, prepare: enterReport },
  {
    name: 'report-unreadable',
    url: REPORT_URL,
    prepare: async (page, t) => {
      const photos = [
        await createSamplePhoto({ scene: 'roof' }),
        await createTruncatedPhoto('IMG_2041.jpg'),
      ];
      await pickPhotos(page, t('report.choosePhotos'), photos);
      await page.getByText(t('report.unreadable', { count: 1 })).waitFor();
    },
  },
  {
    name: 'report-other-photos',
    url: REPORT_URL,
    prepare: async (page, t) => {
      await pickPhotos(page, t('report.choosePhotos'), [
        ...(await createStampedPhotos(1, {}, 'import')),
        await createSamplePhoto({ scene: 'skyline', dateTimeOriginal: '2026:09:14 18:05:31' }),
        await createSamplePhoto({ scene: 'roof' }),
      ]);
      await page.getByText(t('report.noDate')).waitFor();
    },
  },
  {
    name: 'report-caption',
    url: REPORT_URL,
    prepare: async (page, t) => {
      await enterReport(page, t);
      await pressButton(page, /Street frontage/);
    },
  },
  { name: 'report-menu', url: REPORT_URL, prepare: openPhotoMenu },
  {
    name: 'report-moving',
    url: REPORT_URL,
    prepare: async (page, t) => {
      await openPhotoMenu(page, t);
      await pressButton(page, t('report.moveTo'));
    },
  },
  {
    name: 'report-progress',
    url: REPORT_URL,
    prepare: async (page, t) => {
      await enterReport(page, t);
      await page.evaluate(() => {
        globalThis.preview.services.pdfPrinter.printToPdf = () => new Promise(() => undefined);
      });
      await pressButton(page, t('report.sharePdf'));
    },
  },
  {
    name: 'report-failed',
    url: REPORT_URL,
    prepare: async (page, t) => {
      await enterReport(page, t);
      await updatePhone(page, { storage: 'full' });
      await pressButton(page, t('report.sharePdf'));
    },
  },
  ...[2, 3, 6].map((photosPerPage) => ({
    name: `report-pdf-${photosPerPage}`,
    url: REPORT_URL,
    prepare: async (page: Page, t: TFunction) => {
      await enterReport(page, t, photosPerPage);
      await selectPhotosPerPage(page, t, photosPerPage);
      const html = await shareReport(page, t);
      await page.goto('about:blank');
      await page.setViewportSize(LETTER_VIEWPORT);
      await page.setContent(html);
    },
  })),
]);
