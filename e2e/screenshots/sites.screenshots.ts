import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { pressButton } from '../fixtures';
import { defineScreenshots } from './define-screenshots';

const THREE_SITES_URL = '/sites?store=owned&siteCount=3';
const MANY_SITES_URL = '/sites?store=owned&siteCount=40';

async function fillForm(page: Page, t: TFunction, name: string, address: string) {
  await pressButton(page, t('presets.add'));
  await page.getByRole('textbox', { name: t('presets.address') }).fill(address);
  await page.getByRole('textbox', { name: t('presets.name') }).fill(name);
}

async function openMenu(page: Page, t: TFunction) {
  await pressButton(page, t('presets.openMenu', { name: 'North Depot' }));
}

defineScreenshots([
  { name: 'sites-empty', url: '/sites?siteCount=0', hasVariants: true },
  { name: 'sites-free', url: '/sites?siteCount=1' },
  { name: 'sites-list', url: THREE_SITES_URL, hasVariants: true },
  { name: 'sites-many', url: MANY_SITES_URL },
  {
    name: 'sites-search',
    url: MANY_SITES_URL,
    prepare: (page) => page.getByRole('searchbox').fill('gate'),
  },
  {
    name: 'sites-search-no-matches',
    url: MANY_SITES_URL,
    prepare: (page) => page.getByRole('searchbox').fill('airport'),
  },
  { name: 'sites-locked', url: '/sites?siteCount=3' },
  {
    name: 'sites-form',
    url: THREE_SITES_URL,
    hasVariants: true,
    prepare: (page, t) => fillForm(page, t, 'South Depot', '88 S Columbia Blvd'),
  },
  {
    name: 'sites-form-error',
    url: THREE_SITES_URL,
    prepare: async (page, t) => {
      await fillForm(page, t, '', '88 S Columbia Blvd, '.repeat(7));
      await pressButton(page, t('presets.save'));
    },
  },
  { name: 'sites-menu', url: THREE_SITES_URL, prepare: openMenu },
  {
    name: 'sites-delete',
    url: THREE_SITES_URL,
    prepare: async (page, t) => {
      await openMenu(page, t);
      await pressButton(page, /^Delete$/);
    },
  },
]);
