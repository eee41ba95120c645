import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { FAKE_DISPLAY_PRICE } from '@dev/purchase-fake';

import { pressButton, updatePhone } from '../fixtures';
import { defineScreenshots } from './define-screenshots';

function pressBuy(page: Page, t: TFunction) {
  return pressButton(page, t('plus.buy', { price: FAKE_DISPLAY_PRICE }));
}

defineScreenshots([
  { name: 'plus-ready', url: '/plus', hasVariants: true },
  { name: 'plus-loading-price', url: '/plus?store=timeout' },
  {
    name: 'plus-purchasing',
    url: '/plus',
    prepare: async (page, t) => {
      await updatePhone(page, { store: 'timeout' });
      await pressBuy(page, t);
    },
  },
  { name: 'plus-pending', url: '/plus?store=pending', prepare: pressBuy },
  { name: 'plus-store-unreachable', url: '/plus?store=unreachable' },
  { name: 'plus-declined', url: '/plus?store=declined', prepare: pressBuy },
  {
    name: 'plus-nothing-to-restore',
    url: '/plus',
    prepare: (page, t) => pressButton(page, t('plus.restore')),
  },
  { name: 'plus-confirmation', url: '/plus', hasVariants: true, prepare: pressBuy },
  { name: 'plus-already-owned', url: '/plus?store=owned' },
]);
