import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { pressButton } from '../fixtures';
import {
  createSamplePhoto,
  createTruncatedPhoto,
  pickPhotos,
  type SamplePhoto,
} from '../sample-photos';
import { defineScreenshots } from './define-screenshots';

const SCREEN_URL = '/retro-stamp?store=owned&siteCount=3';

/** Returns three dated photos from the phone's position, which follows the language. */
async function createDatedPhotos(page: Page) {
  const { position } = await page.evaluate(() => globalThis.preview.phone.getState());
  return Promise.all(
    (['street', 'roof', 'skyline'] as const).map((scene, index) =>
      createSamplePhoto({
        scene,
        name: `IMG_204${index}.jpg`,
        dateTimeOriginal: `2026:09:14 1${index}:05:31`,
        position: position ?? undefined,
      }),
    ),
  );
}

async function loadPhotos(page: Page, t: TFunction, photos: SamplePhoto[]) {
  await pickPhotos(page, t('retroStamp.choosePhotos'), photos);
  await page.getByLabel(t('retroStamp.addPhotos')).waitFor();
}

async function loadDatedPhotos(page: Page, t: TFunction) {
  await loadPhotos(page, t, await createDatedPhotos(page));
}

async function loadWithDamagedFile(page: Page, t: TFunction) {
  const damagedPhoto = await createTruncatedPhoto('IMG_2043.jpg');
  await loadPhotos(page, t, [...(await createDatedPhotos(page)), damagedPhoto]);
}

/** Makes the second render from now fail or never end. */
async function interruptSecondRender(page: Page, outcome: 'fails' | 'neverEnds') {
  await page.evaluate((isFailing) => {
    const { photoRenderer } = globalThis.preview.services;
    const { executeRender } = photoRenderer;
    let renderCount = 0;
    photoRenderer.executeRender = (request) => {
      renderCount += 1;
      if (renderCount !== 2) return executeRender(request);
      return isFailing ? Promise.reject(new Error('Out of memory')) : new Promise(() => undefined);
    };
  }, outcome === 'fails');
}

async function savePhotos(page: Page, t: TFunction, expectedText: string) {
  await pressButton(page, t('retroStamp.save', { count: 3 }));
  await page.getByText(expectedText).waitFor();
}

defineScreenshots([
  { name: 'retro-stamp-empty', url: SCREEN_URL },
  {
    name: 'retro-stamp-loading',
    url: SCREEN_URL,
    prepare: async (page, t) => {
      await interruptSecondRender(page, 'neverEnds');
      await pickPhotos(page, t('retroStamp.choosePhotos'), await createDatedPhotos(page));
      await page.getByText('2 of 3').waitFor();
    },
  },
  {
    name: 'retro-stamp-one',
    url: SCREEN_URL,
    prepare: async (page, t) => loadPhotos(page, t, (await createDatedPhotos(page)).slice(1, 2)),
  },
  { name: 'retro-stamp-several', url: SCREEN_URL, hasVariants: true, prepare: loadDatedPhotos },
  {
    name: 'retro-stamp-no-date',
    url: SCREEN_URL,
    prepare: async (page, t) => {
      const undatedPhoto = await createSamplePhoto({ scene: 'skyline' });
      await loadPhotos(page, t, [undatedPhoto, ...(await createDatedPhotos(page)).slice(0, 2)]);
    },
  },
  {
    name: 'retro-stamp-no-gps',
    url: `${SCREEN_URL}&vendor=google`,
    prepare: async (page, t) => {
      const dateTimeOriginal = '2026:09:14 18:05:31';
      await loadPhotos(page, t, [await createSamplePhoto({ scene: 'skyline', dateTimeOriginal })]);
    },
  },
  {
    name: 'retro-stamp-date-editor',
    url: SCREEN_URL,
    prepare: async (page, t) => {
      await loadDatedPhotos(page, t);
      await pressButton(page, t('retroStamp.dateSources.exifOriginal'));
      await page.getByRole('textbox', { name: t('retroStamp.dateFields.day') }).fill('31');
      await pressButton(page, t('common.done'));
    },
  },
  {
    name: 'retro-stamp-address-editor',
    url: SCREEN_URL,
    prepare: async (page, t) => {
      await loadDatedPhotos(page, t);
      await pressButton(page, /^Portland/);
    },
  },
  {
    name: 'retro-stamp-site-editor',
    url: SCREEN_URL,
    prepare: async (page, t) => {
      await loadDatedPhotos(page, t);
      await pressButton(page, /Site$/);
    },
  },
  { name: 'retro-stamp-unreadable-file', url: SCREEN_URL, prepare: loadWithDamagedFile },
  {
    name: 'retro-stamp-saving',
    url: SCREEN_URL,
    prepare: async (page, t) => {
      await loadDatedPhotos(page, t);
      await interruptSecondRender(page, 'neverEnds');
      await savePhotos(page, t, '2 of 3');
    },
  },
  {
    name: 'retro-stamp-saved',
    url: SCREEN_URL,
    prepare: async (page, t) => {
      await loadDatedPhotos(page, t);
      await savePhotos(page, t, t('retroStamp.saved', { count: 3 }));
    },
  },
  {
    name: 'retro-stamp-result-with-failures',
    url: SCREEN_URL,
    prepare: async (page, t) => {
      await loadWithDamagedFile(page, t);
      await pressButton(page, t('common.continue'));
      await interruptSecondRender(page, 'fails');
      await savePhotos(page, t, t('retroStamp.saved', { count: 2 }));
    },
  },
  {
    name: 'retro-stamp-library-denied',
    url: `${SCREEN_URL}&libraryAccess=denied`,
    prepare: async (page, t) => {
      await loadDatedPhotos(page, t);
      await savePhotos(page, t, t('retroStamp.nothingSaved'));
    },
  },
]);
