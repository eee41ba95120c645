import { test as base, expect, type Locator, type Page } from '@playwright/test';

import type { FakePhoneState } from '@dev/fake-phone';

/** The first page load waits for Metro to bundle the app. */
const BUNDLING_TIMEOUT_MS = 400_000;

const DOUBLE_TAP_INTERVAL_MS = 250;
const CLOCK_MARGIN_MS = 10_000;

/** Chromium logs this about its own compositing when it runs WebGL without a GPU. */
const SOFTWARE_WEBGL_MESSAGE = /GL Driver Message .*GPU stall due to ReadPixels/;

/** Fails a test if its page throws, or logs an error or a warning. */
export const test = base.extend({
  page: async ({ page }, runTest) => {
    const problems: string[] = [];
    page.on('pageerror', (error) => problems.push(error.stack ?? error.message));
    page.on('console', (message) => {
      if (SOFTWARE_WEBGL_MESSAGE.test(message.text())) return;
      if (['error', 'warning'].includes(message.type())) problems.push(message.text());
    });
    // Without Metro's sockets, an edit during the run does not reload the page.
    await page.routeWebSocket(/\/(hot|message)/, () => undefined);
    await runTest(page);
    expect(problems).toEqual([]);
  },
});

/** Opens the browser preview and waits for the app's first screen. */
export async function openApp(page: Page, url = '/') {
  const launchFailure = new Promise((_resolve, reject) => {
    page.on('pageerror', reject);
    page.on('response', (response) => {
      if (response.status() === 500) reject(new Error(`Bundling failed: url=${response.url()}`));
    });
  });
  const firstButton = page.getByRole('main').getByRole('button').first();
  const launch = page.goto(url).then(() => firstButton.waitFor({ timeout: BUNDLING_TIMEOUT_MS }));
  await Promise.race([launch, launchFailure]);
}

export async function pressButton(page: Page, name: string | RegExp) {
  await page.getByRole('main').getByRole('button', { name }).click();
}

/**
 * Taps again once the first tap has shown `nextView`. Needs `page.clock.install()`: the clock is
 * paused, so that the interval does not depend on the machine's speed.
 */
export async function doubleTapButton(page: Page, name: string, nextView: Locator) {
  await page.getByRole('button', { name }).hover();
  await page.clock.pauseAt(Date.now() + CLOCK_MARGIN_MS);
  await page.mouse.down();
  await page.mouse.up();
  await page.clock.runFor(DOUBLE_TAP_INTERVAL_MS);
  await nextView.waitFor();
  await page.evaluate(() => document.getAnimations().forEach((animation) => animation.finish()));
  await page.mouse.down();
  await page.mouse.up();
  await page.clock.runFor(CLOCK_MARGIN_MS);
}

export async function updatePhone(page: Page, changes: Partial<FakePhoneState>) {
  await page.evaluate((state) => globalThis.preview.phone.setState(state), changes);
}
