import { execFileSync } from 'node:child_process';

import { expect, type Page } from '@playwright/test';

import { openApp, pressButton, test } from './fixtures';

/** Returns the path of the file that the control panel offers for download. */
async function takeAndDownloadPhoto(page: Page) {
  await pressButton(page, 'Shutter');
  const link = page.getByRole('region', { name: 'Saved photos' }).getByRole('link');
  await link.waitFor();
  const [download] = await Promise.all([page.waitForEvent('download'), link.click()]);
  const photoPath = test.info().outputPath(download.suggestedFilename());
  await download.saveAs(photoPath);
  return photoPath;
}

/** Returns the values of the tags that `options` select, one a line. */
function runExiftool(photoPath: string, ...options: string[]) {
  return execFileSync('exiftool', ['-s3', ...options, photoPath], { encoding: 'utf8' }).trim();
}

test('the first launch leads to a valid 12 MP photo', async ({ page }) => {
  await openApp(page, '/?cameraPermission=undetermined&locationAccess=undetermined');
  await pressButton(page, 'Continue');
  await page.getByRole('radio', { name: 'Full street address' }).click();
  await pressButton(page, 'Continue');
  await expect(page.getByTestId('stamp-overlay')).toHaveAccessibleName(/1100 NW 10th Ave/);

  const photoPath = await takeAndDownloadPhoto(page);

  expect(runExiftool(photoPath, '-ImageSize')).toBe('3024x4032');
  expect(runExiftool(photoPath, '-validate', '-warning', '-a')).toBe('OK');
});

test('a phone held sideways saves a landscape photo', async ({ page }) => {
  await openApp(page, '/?quality=light');
  await page.getByLabel('orientation').selectOption('90');

  const photoPath = await takeAndDownloadPhoto(page);

  expect(runExiftool(photoPath, '-ImageSize')).toBe('2048x1536');
  expect(runExiftool(photoPath, '-Orientation#')).toBe('1');
});

test('a sideways phone that points at the floor saves a landscape photo', async ({ page }) => {
  await openApp(page, '/?quality=light&orientation=90');
  await page.getByLabel('tilt').selectOption('flat');

  const photoPath = await takeAndDownloadPhoto(page);

  expect(runExiftool(photoPath, '-ImageSize')).toBe('2048x1536');
});

test('an offline phone stamps the address from the bundled gazetteer', async ({ page }) => {
  await openApp(page, '/?quality=light&network=offline&position=30.2672,-97.7431');
  await expect(page.getByTestId('stamp-overlay')).toHaveAccessibleName(/Austin, Texas$/);

  const photoPath = await takeAndDownloadPhoto(page);

  expect(runExiftool(photoPath, '-StampAddress')).toBe('Austin, Texas');
});

test('the viewfinder shrinks on a short screen and stays 3:4', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 616 });

  await openApp(page);

  await expect
    .poll(() => page.getByTestId('viewfinder').boundingBox())
    .toMatchObject({ width: 300, height: 400 });
  await expect(page.getByRole('button', { name: 'Shutter' })).toBeInViewport({ ratio: 1 });
});
