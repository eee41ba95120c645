import { expect } from '@playwright/test';
import sharp from 'sharp';

import { openApp, pressButton, test } from './fixtures';
import { createSamplePhoto, createTruncatedPhoto, pickPhotos } from './sample-photos';

test('stamps a dated and an undated photo, and reports a damaged file', async ({ page }) => {
  await openApp(page, '/?store=owned');
  await pressButton(page, 'Stamp photos');
  await pickPhotos(page, 'Choose photos', [
    await createSamplePhoto({
      scene: 'street',
      dateTimeOriginal: '2026:09:14 18:05:31',
      position: { lat: -33.4489, lon: -70.6693 },
    }),
    await createTruncatedPhoto('damaged.jpg'),
    await createSamplePhoto({ scene: 'roof' }),
  ]);
  await expect(page.getByText('Photo 2 · damaged.jpg')).toBeVisible();
  await pressButton(page, 'Continue');

  await pressButton(page, '1 photo needs a date');
  await page.getByRole('textbox', { name: 'Year' }).click();
  // The focus advances as each field is completed.
  await page.keyboard.type('20250304050607', { delay: 50 });
  await pressButton(page, 'Done');
  await pressButton(page, 'Save 2 new photos');
  await expect(page.getByRole('heading', { name: '2 photos saved' })).toBeVisible();

  const savedPhotos = await page.evaluate(() =>
    globalThis.preview.services.photoLibrary.photos.getState().map(({ bytes }) => bytes),
  );
  const [street, roof] = await Promise.all(savedPhotos.map((bytes) => sharp(bytes).metadata()));
  expect(street?.xmpAsString).toMatch(/2026\/09\/14 18:05:31.*Santiago/);
  expect(roof?.xmpAsString).toContain('2025/03/04 05:06:07');
});
