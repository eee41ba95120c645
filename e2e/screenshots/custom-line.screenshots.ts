import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { pressButton } from '../fixtures';
import { defineScreenshots } from './define-screenshots';

const SHEET_URL = '/custom-line?store=owned&siteCount=1';

async function enterRecentLines(page: Page, t: TFunction) {
  for (const line of ['WO-20417', 'B2 / C-14', t('customLine.placeholder')]) {
    await page.getByRole('textbox', { name: t('customLine.field') }).fill(line);
    await pressButton(page, t('common.done'));
    await pressButton(page, t('capture.customLine'));
  }
}

defineScreenshots([
  { name: 'custom-line-empty', url: SHEET_URL },
  { name: 'custom-line-recent', url: SHEET_URL, hasVariants: true, prepare: enterRecentLines },
  {
    name: 'custom-line-error',
    url: SHEET_URL,
    prepare: (page, t) =>
      page
        .getByRole('textbox', { name: t('customLine.field') })
        .fill('Level 3 east stairwell, rebar before the pour'),
  },
]);
