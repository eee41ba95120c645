import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { FakePhoneState } from '@dev/fake-phone';

import { pressButton, updatePhone } from '../fixtures';
import { defineScreenshots } from './define-screenshots';

const PLUS_PARAMETERS = 'store=owned&format=dateAddressGps&corner=tl&size=l&color=yellow';
const PLUS_URL = `/settings?${PLUS_PARAMETERS}&siteCount=1&isStreetAddressEnabled=true&customLine=Level 4 slab`;

async function scrollToSection(page: Page, name: string) {
  const heading = page.getByRole('main').getByRole('heading', { name, exact: true });
  await heading.evaluate((element) => element.scrollIntoView());
}

function createRestoreSteps(store: FakePhoneState['store']) {
  return async (page: Page, t: TFunction) => {
    await updatePhone(page, { store });
    await pressButton(page, t('plus.restore'));
    await scrollToSection(page, 'Plus');
  };
}

async function addLongestSite(page: Page) {
  await page.getByLabel('Site name').fill('丸の内再開発工事'.repeat(5));
  await page.getByLabel('Address (optional)').fill('東京都千代田区丸の内'.repeat(12));
  await pressButton(page, 'Save site');
}

defineScreenshots([
  { name: 'settings-free', url: '/settings?siteCount=1', hasVariants: true },
  {
    name: 'settings-plus',
    url: PLUS_URL,
    hasVariants: true,
    prepare: (page, t) => scrollToSection(page, t('settings.style')),
  },
  {
    name: 'settings-camera',
    url: PLUS_URL,
    prepare: (page, t) => scrollToSection(page, t('settings.quality')),
  },
  {
    name: 'settings-longest-text',
    url: `/sites?${PLUS_PARAMETERS}&customLine=${'四階スラブ打設前'.repeat(5)}`,
    prepare: async (page, t) => {
      await pressButton(page, 'Add site');
      await addLongestSite(page);
      await pressButton(page, t('settings.title'));
    },
  },
  { name: 'settings-restoring', url: '/settings', prepare: createRestoreSteps('timeout') },
  { name: 'settings-restored', url: '/settings', prepare: createRestoreSteps('owned') },
  {
    name: 'settings-nothing-to-restore',
    url: '/settings',
    prepare: createRestoreSteps('notOwned'),
  },
  {
    name: 'settings-store-unreachable',
    url: '/settings',
    prepare: createRestoreSteps('unreachable'),
  },
]);
