import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { pressButton, updatePhone } from '../fixtures';
import { defineScreenshots } from './define-screenshots';

const FREE_URL = '/?siteCount=1';
/** Renders faster. */
const LIGHT_QUALITY_URL = `${FREE_URL}&quality=light`;
/** The fake disk reaches IndexedDB asynchronously, and a reload aborts a pending write. */
const DISK_WRITE_TIME_MS = 3000;

async function takeSavedPhoto(page: Page, t: TFunction) {
  await pressButton(page, t('capture.shutter'));
  await page.getByRole('heading', { name: t('preview.status.saved') }).waitFor();
}

async function takeUnsavedPhoto(page: Page, t: TFunction) {
  await pressButton(page, t('capture.shutter'));
  await page.getByRole('heading', { name: t('preview.status.unsaved') }).waitFor();
}

async function takeUnstampablePhoto(page: Page, t: TFunction) {
  await page.evaluate(() => {
    globalThis.preview.services.photoRenderer.executeRender = () =>
      Promise.reject(new Error('executeRender failed: out of memory'));
  });
  await takeUnsavedPhoto(page, t);
}

async function openInterstitial(page: Page, t: TFunction) {
  await takeSavedPhoto(page, t);
  await pressButton(page, t('common.backToCamera'));
}

function pressBack(page: Page, t: TFunction) {
  return pressButton(page, new RegExp(`^${t('common.back')}$`));
}

async function openUnsavedList(page: Page, t: TFunction) {
  await takeUnsavedPhoto(page, t);
  await pressBack(page, t);
  await updatePhone(page, { scene: 'street' });
  await takeUnstampablePhoto(page, t);
  await pressBack(page, t);
  await pressButton(page, t('capture.unsaved', { count: 2 }));
}

async function openUnsavedMenu(page: Page, t: TFunction) {
  await openUnsavedList(page, t);
  await page.getByRole('button', { name: 'Options for' }).last().click();
}

/** Leaves a camera file without a job, as a termination right after the exposure does. */
async function openRecoveredList(page: Page, t: TFunction) {
  await takeSavedPhoto(page, t);
  await pressButton(page, t('common.backToCamera'));
  await page.evaluate(async () => {
    const { files, photoLibrary } = globalThis.preview.services;
    const [photo] = photoLibrary.photos.getState();
    if (photo) await files.writeBytes(files.getUri('camera', 'orphan.jpg'), photo.bytes);
  });
  await page.waitForTimeout(DISK_WRITE_TIME_MS);
  await page.reload();
  await pressButton(page, t('capture.unsaved', { count: 1 }));
}

defineScreenshots([
  { name: 'preview-free', url: FREE_URL, hasVariants: true, prepare: takeSavedPhoto },
  {
    name: 'preview-plus',
    url: `${FREE_URL}&store=owned&format=dateAddressGps`,
    prepare: takeSavedPhoto,
  },
  {
    name: 'preview-saving',
    url: FREE_URL,
    prepare: async (page, t) => {
      await page.evaluate(() => {
        globalThis.preview.services.photoRenderer.executeRender = () =>
          new Promise(() => undefined);
      });
      await pressButton(page, t('capture.shutter'));
      await page.getByRole('heading', { name: t('preview.status.saving') }).waitFor();
    },
  },
  {
    name: 'preview-zoomed',
    url: FREE_URL,
    prepare: async (page, t) => {
      await takeSavedPhoto(page, t);
      await page.mouse.dblclick(385, 620, { delay: 30 });
    },
  },
  { name: 'preview-degraded', url: '/?position=none', prepare: takeSavedPhoto },
  {
    name: 'preview-degraded-top-stamp',
    url: '/?locationAccess=denied&store=owned&corner=tl',
    prepare: takeSavedPhoto,
  },
  {
    name: 'preview-landscape',
    url: `${FREE_URL}&orientation=90&scene=street&savedCount=1`,
    prepare: takeSavedPhoto,
  },
  {
    name: 'preview-library-denied',
    url: `${LIGHT_QUALITY_URL}&libraryAccess=denied`,
    hasVariants: true,
    prepare: takeUnsavedPhoto,
  },
  {
    name: 'preview-storage-full',
    url: `${FREE_URL}&storage=libraryFull&orientation=90&scene=skyline`,
    prepare: takeUnsavedPhoto,
  },
  { name: 'preview-stamp-failed', url: FREE_URL, prepare: takeUnstampablePhoto },
  {
    name: 'preview-saved-without-stamp',
    url: FREE_URL,
    prepare: async (page, t) => {
      await takeUnstampablePhoto(page, t);
      await pressButton(page, t('unsaved.saveWithoutStamp'));
    },
  },
  { name: 'preview-unavailable', url: '/preview?jobId=unknown' },
  {
    name: 'ad-interstitial',
    url: `${LIGHT_QUALITY_URL}&savedCount=4`,
    hasVariants: true,
    prepare: openInterstitial,
  },
  ...[9, 14, 19].map((savedCount) => ({
    name: `ad-interstitial-photo-${savedCount + 1}`,
    url: `${LIGHT_QUALITY_URL}&savedCount=${savedCount}`,
    prepare: openInterstitial,
  })),
  {
    name: 'unsaved-list',
    url: `${LIGHT_QUALITY_URL}&libraryAccess=denied`,
    hasVariants: true,
    prepare: openUnsavedList,
  },
  {
    name: 'unsaved-menu',
    url: `${LIGHT_QUALITY_URL}&storage=libraryFull`,
    prepare: openUnsavedMenu,
  },
  {
    name: 'unsaved-discard',
    url: `${LIGHT_QUALITY_URL}&storage=libraryFull`,
    prepare: async (page, t) => {
      await openUnsavedMenu(page, t);
      await pressButton(page, t('unsaved.discardPhoto'));
    },
  },
  { name: 'unsaved-recovered', url: LIGHT_QUALITY_URL, prepare: openRecoveredList },
  { name: 'unsaved-empty', url: '/unsaved' },
]);
