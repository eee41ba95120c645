import { expect, type Page } from '@playwright/test';

import { doubleTapButton, openApp, pressButton, test } from './fixtures';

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

  await doubleTapButton(
    page,
    'Site: Riverside Tower B',
    page.getByRole('heading', { name: 'Sites' }),
  );

  await expect(page.getByTestId('stamp-overlay')).toHaveAttribute('aria-label', /^Riverside/);
});

test('a double tap on Save site does not press Add site', async ({ page }) => {
  await page.clock.install();
  await openApp(page, '/sites?siteCount=1');
  await pressButton(page, /^Edit or delete/);
  await pressButton(page, /^Edit$/);

  await doubleTapButton(page, 'Save site', page.getByRole('heading', { name: 'Sites' }));

  await expect(page).toHaveURL('/sites');
});
