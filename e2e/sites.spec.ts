import { expect, type Page } from '@playwright/test';

import { openApp, pressButton, test } from './fixtures';

const DOUBLE_TAP_INTERVAL_MS = 250;
const CLOCK_MARGIN_MS = 10_000;

async function openSiteForm(page: Page) {
  await openApp(page, '/sites?siteCount=0');
  await pressButton(page, 'Add site');
  return page.getByRole('textbox', { name: 'Site name' });
}

/** Types `reading` one character at a time in an input method, and leaves it uncommitted. */
async function composeText(page: Page, reading: string) {
  const devTools = await page.context().newCDPSession(page);
  for (let length = 1; length <= reading.length; length++) {
    await devTools.send('Input.imeSetComposition', {
      text: reading.slice(0, length),
      selectionStart: length,
      selectionEnd: length,
    });
  }
}

async function swipeSheetDown(page: Page, title: string) {
  const heading = page.getByRole('heading', { name: title, exact: true });
  await heading.hover();
  const { x, y } = await heading.evaluate((element) => element.getBoundingClientRect());
  await page.mouse.down();
  await page.mouse.move(x + 100, y + 200, { steps: 10 });
  await page.mouse.up();
}

/** The page's clock is paused, so that the interval does not depend on the machine's speed. */
async function doubleTapButton(page: Page, name: string) {
  await page.getByRole('button', { name }).hover();
  await page.clock.pauseAt(Date.now() + CLOCK_MARGIN_MS);
  await page.mouse.down();
  await page.mouse.up();
  await page.clock.runFor(DOUBLE_TAP_INTERVAL_MS);
  await page.getByRole('heading', { name: 'Sites' }).waitFor();
  await page.evaluate(() => document.getAnimations().forEach((animation) => animation.finish()));
  await page.mouse.down();
  await page.mouse.up();
  await page.clock.runFor(CLOCK_MARGIN_MS);
}

test('accepts a composition whose reading exceeds the limit until it is converted', async ({
  page,
}) => {
  const prefix = '現'.repeat(36);
  const nameField = await openSiteForm(page);
  await nameField.fill(prefix);

  await composeText(page, 'しんちくこうじ');
  await page.getByText('43/40').waitFor();
  await page.keyboard.insertText('新築工事');
  await pressButton(page, 'Save site');

  await expect(
    page.getByRole('button', { name: `Site: ${prefix}新築工事`, exact: true }),
  ).toBeVisible();
});

test('finds one of 500 sites while the query is still being composed', async ({ page }) => {
  await openApp(page, '/sites?store=owned&siteCount=500');
  await page.getByRole('searchbox').click();

  await composeText(page, 'たわー');

  await expect(page.getByRole('dialog').getByRole('radio')).toHaveText([/丸の内タワー/]);
});

test('closes the sheet by a swipe', async ({ page }) => {
  await openApp(page, '/sites?siteCount=1');

  await swipeSheetDown(page, 'Sites');

  await expect(page).toHaveURL('/');
});

test('asks before a swipe discards typed text', async ({ page }) => {
  const nameField = await openSiteForm(page);
  await nameField.fill('North Depot');

  await swipeSheetDown(page, 'New site');
  await pressButton(page, 'Keep editing');

  await expect(nameField).toHaveValue('North Depot');
});

test('a double tap on the site button does not select the row beneath it', async ({ page }) => {
  await page.clock.install();
  await openApp(page, '/?store=owned&siteCount=6');

  await doubleTapButton(page, 'Site: Riverside Tower B');

  await expect(page.getByTestId('stamp-overlay')).toHaveAttribute('aria-label', /^Riverside/);
});

test('a double tap on Save site does not press Add site', async ({ page }) => {
  await page.clock.install();
  await openApp(page, '/sites?siteCount=1');
  await pressButton(page, /^Edit or delete/);
  await pressButton(page, /^Edit$/);

  await doubleTapButton(page, 'Save site');

  await expect(page).toHaveURL('/sites');
});
