import { expect, type Page } from '@playwright/test';

import { openApp, pressButton, test, updatePhone } from './fixtures';
import { scaleText } from './screenshots/scale-text';

async function takePhoto(page: Page, expectedHeading = 'Saved to Photos') {
  await pressButton(page, 'Shutter');
  await expect(page.getByRole('heading', { name: expectedHeading })).toBeVisible();
}

test('a double tap zooms into the full-size photo', async ({ page }) => {
  await openApp(page, '/?quality=high');
  await takePhoto(page);
  const photoArea = page.getByRole('img', { name: /^Photo stamped with/ });
  const image = photoArea.locator('img').last();
  await expect(image).toHaveJSProperty('naturalWidth', 3024);
  const getShownWidth = () => image.evaluate((element) => element.getBoundingClientRect().width);
  const fittedWidth = await getShownWidth();

  await photoArea.dblclick({ delay: 30 });

  await expect.poll(getShownWidth).toBeCloseTo(fittedWidth * 3, 0);
});

test('the fifth photo leads through a house ad to the camera', async ({ page }) => {
  await openApp(page, '/?savedCount=4&quality=light');
  await takePhoto(page);
  const shutter = page.getByRole('button', { name: 'Shutter' });

  await pressButton(page, 'Back to camera');
  await expect(page.getByRole('heading', { name: 'Forgot to stamp it?' })).toBeVisible();
  await expect(shutter).toBeHidden();
  await pressButton(page, 'Close');

  await expect(shutter).toBeEnabled();
});

test('a photo that did not fit is saved from the unsaved list', async ({ page }) => {
  await openApp(page, '/?storage=libraryFull&quality=light');
  await takePhoto(page, 'Not saved yet');
  await pressButton(page, /^Back$/);
  await pressButton(page, '1 photo not saved');
  await updatePhone(page, { storage: 'available' });

  await pressButton(page, 'Retry');

  await expect(page.getByRole('heading', { name: 'No unsaved photos' })).toBeVisible();
  const libraryPhotoCount = await page.evaluate(
    () => globalThis.preview.services.photoLibrary.photos.getState().length,
  );
  expect(libraryPhotoCount).toBe(1);
});

test('Back to camera stays on a small screen at 200% text size', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await openApp(page, '/?quality=light');
  await takePhoto(page);

  await scaleText(page, 2);

  await expect(page.getByRole('button', { name: 'Back to camera' })).toBeInViewport({ ratio: 1 });
});
