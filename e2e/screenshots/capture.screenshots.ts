import type { Page } from '@playwright/test';

import { pressButton, updatePhone } from '../fixtures';
import { defineScreenshots } from './define-screenshots';

const FREE_URL = '/?siteCount=1&isStreetAddressEnabled=true';
const PLUS_URL = `${FREE_URL}&store=owned&format=dateAddressGps`;
const CONTINUOUS_URL = `${PLUS_URL}&isContinuousCaptureEnabled=true&quality=light`;
const SMALL_VIEWPORT = { width: 360, height: 640 };
const LONGEST_LINE = '四階床版配筋検査完了'.repeat(4);
const LONGEST_STAMP_URL = `/?store=owned&format=dateAddressGps&size=l&customLine=${LONGEST_LINE}`;

async function pressRepeatedly(page: Page, name: string | RegExp, pressCount: number) {
  for (let index = 0; index < pressCount; index++) await pressButton(page, name);
}

async function showLongestStampWithNotice(page: Page) {
  await pressButton(page, /^Site:/);
  await pressButton(page, 'Add site');
  await page.getByLabel('Site name').fill('丸の内再開発第二工区'.repeat(4));
  await page.getByLabel('Address (optional)').fill('東京都千代田区丸の内'.repeat(12));
  await pressButton(page, 'Save site');
  await pressButton(page, /^GPS/);
}

async function driveToOtherSite(page: Page) {
  await updatePhone(page, { position: { lat: 35.68123, lon: 139.76712 } });
  await page.getByText('Still at Riverside Tower B?').waitFor();
}

defineScreenshots([
  { name: 'capture', url: FREE_URL, hasVariants: true },
  {
    name: 'capture-starting',
    url: '/?camera=starting',
    prepare: (page) => page.getByText('Starting the camera…').waitFor(),
  },
  { name: 'capture-camera-error', url: '/?camera=startFails' },
  {
    name: 'capture-photo-not-taken',
    url: '/?camera=captureFails',
    prepare: (page) => pressButton(page, 'Shutter'),
  },
  { name: 'capture-fix-explained', url: FREE_URL, prepare: (page) => pressButton(page, /^GPS/) },
  { name: 'capture-searching', url: '/?position=none' },
  {
    name: 'capture-no-fix',
    url: '/?position=none',
    prepare: (page) => pressButton(page, 'No GPS'),
  },
  { name: 'capture-location-denied', url: '/?locationAccess=denied', hasVariants: true },
  { name: 'capture-location-approximate', url: '/?locationAccess=approximate' },
  { name: 'capture-location-services-off', url: '/?locationAccess=servicesOff&orientation=270' },
  ...[90, 180, 270].map((orientation) => ({
    name: `capture-orientation-${orientation}`,
    url: `${FREE_URL}&scene=street&orientation=${orientation}`,
  })),
  { name: 'capture-corner-tl', url: `${PLUS_URL}&corner=tl&size=l&color=yellow&scene=skyline` },
  { name: 'capture-corner-tr', url: `${PLUS_URL}&corner=tr&color=black` },
  { name: 'capture-corner-bl', url: `${PLUS_URL}&corner=bl&size=s&customLine=Level 4 slab` },
  ...['auto', 'on', 'torch'].map((flashMode, index) => ({
    name: `capture-flash-${flashMode}`,
    url: FREE_URL,
    prepare: (page: Page) => pressRepeatedly(page, /^Flash/, index + 1),
  })),
  {
    name: 'capture-front-camera',
    url: FREE_URL,
    prepare: (page) => pressButton(page, 'Switch to front camera'),
  },
  { name: 'capture-zoomed', url: FREE_URL, prepare: (page) => pressRepeatedly(page, 'Zoom in', 2) },
  { name: 'capture-longest-text', url: LONGEST_STAMP_URL, prepare: showLongestStampWithNotice },
  {
    name: 'capture-longest-text-sideways.small',
    url: `${LONGEST_STAMP_URL}&orientation=90`,
    prepare: async (page) => {
      await showLongestStampWithNotice(page);
      await page.setViewportSize(SMALL_VIEWPORT);
    },
  },
  {
    name: 'capture-continuous-saving',
    url: CONTINUOUS_URL,
    prepare: async (page) => {
      await page.evaluate(() => {
        globalThis.preview.services.photoRenderer.executeRender = () =>
          new Promise(() => undefined);
      });
      for (const savingCount of [1, 2]) {
        await pressButton(page, 'Shutter');
        await page.getByLabel(`Last photo, ${savingCount} still saving`).waitFor();
      }
    },
  },
  {
    name: 'capture-continuous-degraded',
    url: `${CONTINUOUS_URL}&position=none`,
    prepare: async (page, t) => {
      await pressButton(page, 'Shutter');
      await page.getByText(t('preview.degraded.noFix')).waitFor();
    },
  },
  {
    name: 'capture-unsaved-photos',
    url: `${CONTINUOUS_URL}&storage=libraryFull`,
    prepare: async (page) => {
      await pressButton(page, 'Shutter');
      await page.getByText('1 photo not saved').waitFor();
    },
  },
  { name: 'capture-wrong-site', url: '/?store=owned&siteCount=4', prepare: driveToOtherSite },
  {
    name: 'capture-two-notices',
    url: '/?store=owned&siteCount=4',
    prepare: async (page) => {
      await driveToOtherSite(page);
      await pressButton(page, /^GPS/);
    },
  },
]);
