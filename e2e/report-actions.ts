import { expect, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import sharp from 'sharp';

import type { StampOptions } from '@/stamp/stamp-options';
import { stampFixture } from '@test/stamp-fixtures';

import { pressButton } from './fixtures';
import type { SamplePhoto } from './sample-photos';

export const REPORT_URL = '/report?store=owned';

const SCENES = [
  { name: 'street', width: 1200, height: 900 },
  { name: 'roof', width: 900, height: 1200 },
  { name: 'skyline', width: 1200, height: 900 },
];

/** Returns landscape and portrait photos, stamped by the app's pipeline one hour apart. */
export function createStampedPhotos(
  photoCount: number,
  stampOptions: Partial<StampOptions>,
  origin: 'camera' | 'import' = 'camera',
): Promise<SamplePhoto[]> {
  const scenes = Array.from({ length: photoCount }, () => SCENES)
    .flat()
    .slice(0, photoCount);
  return Promise.all(
    scenes.map(async ({ name, width, height }, index) => {
      const source = await sharp(`assets/images/${name}.jpg`).resize(width, height).toBuffer();
      const local = `2027-01-08T${10 + index}:12:44`;
      const bytes = await stampFixture(source, {
        origin,
        isDateEdited: origin === 'import',
        takenAt: { local, millisecond: 0, utcOffsetMinutes: -480 },
        stampOptions,
      });
      return { name: `${index}.jpg`, mimeType: 'image/jpeg', buffer: Buffer.from(bytes) };
    }),
  );
}

/** Captions every photo, so `captions` must have one item for each. */
export async function enterCaptions(page: Page, t: TFunction, captions: string[]) {
  await pressButton(page, `${t('report.photoName', { number: 1 })},`);
  for (const [index, caption] of captions.entries()) {
    const totalCount = captions.length;
    await page.getByText(t('report.captionTitle', { number: index + 1, totalCount })).waitFor();
    await page.getByRole('textbox', { name: t('report.captionField') }).fill(caption);
    await pressButton(page, t(index < totalCount - 1 ? 'report.nextPhoto' : 'common.done'));
  }
}

export async function selectPhotosPerPage(page: Page, t: TFunction, photoCount: number) {
  await page.getByRole('radio', { name: t('report.photosPerPageOption', { photoCount }) }).click();
}

/** Presses Share PDF, and returns the HTML that the app handed to the printer. */
export async function shareReport(page: Page, t: TFunction) {
  const countSharedFiles = () =>
    page.evaluate(() => globalThis.preview.services.sharing.sharedFiles.getState().length);
  const previousCount = await countSharedFiles();
  await pressButton(page, t('report.sharePdf'));
  await expect.poll(countSharedFiles).toBe(previousCount + 1);
  return page.evaluate(() => {
    const file = globalThis.preview.services.sharing.sharedFiles.getState().at(-1);
    return new TextDecoder().decode(file?.bytes);
  });
}
