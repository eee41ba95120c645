import { expect } from '@playwright/test';

import { openApp, pressButton, test, updatePhone } from './fixtures';

test('a purchase from a locked setting unlocks it, also after a reload', async ({ page }) => {
  const yellowSwatch = page.getByRole('radio', { name: 'Yellow' });
  await openApp(page, '/settings?store=notOwned');

  await pressButton(page, /^Color/);
  await pressButton(page, /^Buy Plus/);
  await pressButton(page, 'Continue');
  await yellowSwatch.click();
  await expect(yellowSwatch).toBeChecked();
  await openApp(page, '/settings');

  await expect(yellowSwatch).toBeChecked();
});

test('the sample stays in view at the end of Settings on a small phone', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await openApp(page, '/settings?store=notOwned');

  await page.getByText(/Version \d/).scrollIntoViewIfNeeded();

  await expect(page.getByRole('img', { name: /Portland, Oregon/ })).toBeInViewport({ ratio: 0.99 });
});

test('the Plus screen stays open when the system language changes', async ({ page }) => {
  await openApp(page, '/settings?store=notOwned');
  await pressButton(page, /^Color/);

  await updatePhone(page, { language: 'ja-JP' });

  await expect(page.getByRole('heading', { name: /Plus\s?にアップグレード/ })).toBeVisible();
});
