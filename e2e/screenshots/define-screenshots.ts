import path from 'node:path';

import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { Language } from '@/core/language';
import { createI18n } from '@/i18n/create-i18n';

import { openApp, test } from '../fixtures';
import { scaleText } from './scale-text';

/** Covers the transitions, and the decoding of images and fonts. */
const SETTLING_TIME_MS = 800;

const REGULAR_PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { viewport: { width: 360, height: 640 }, insets: { top: 24, bottom: 0 } };

const LANGUAGE_PARAMETERS: Record<Language, string> = {
  en: 'language=en-US',
  ja: 'language=ja-JP&timeZone=Asia/Tokyo&position=tokyo',
  'zh-Hans': 'language=zh-Hans-CN&timeZone=Asia/Shanghai&position=shenzhen',
  ko: 'language=ko-KR&timeZone=Asia/Seoul&position=seongnam',
};

interface Variant {
  device: typeof REGULAR_PHONE;
  colorScheme: 'light' | 'dark';
  language: Language;
  fontScale?: number;
}

const DEFAULT_VARIANT: Variant = { device: REGULAR_PHONE, colorScheme: 'light', language: 'en' };
const FURTHER_VARIANTS: Record<string, Partial<Variant>> = {
  small: { device: SMALL_PHONE },
  'large-text': { fontScale: 2 },
  dark: { colorScheme: 'dark' },
  ja: { language: 'ja' },
  'zh-Hans': { language: 'zh-Hans' },
  ko: { language: 'ko' },
};

interface ScreenState {
  /** The file name, without the extension. */
  name: string;
  /** A route with URL parameters, which override those of the variant. */
  url: string;
  /** Also captures the state on a small phone, with large text, in dark mode and in each language. */
  hasVariants?: boolean;
  /** Performs the user's steps. `t` translates into the variant's language. */
  prepare?: (page: Page, t: TFunction) => Promise<void>;
}

function defineScreenshot(name: string, state: ScreenState, variant: Variant) {
  test(name, async ({ page }, testInfo) => {
    await page.setViewportSize(variant.device.viewport);
    await page.emulateMedia({ colorScheme: variant.colorScheme });
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: variant.device.insets });

    const [route = '/', parameters = ''] = state.url.split('?');
    await openApp(page, `${route}?${LANGUAGE_PARAMETERS[variant.language]}&${parameters}`);
    await page.evaluate(() => globalThis.preview.services.loadStampGraphics().then(() => true));
    await state.prepare?.(page, createI18n(variant.language).t);
    await page.mouse.move(0, 0);
    await page.waitForTimeout(SETTLING_TIME_MS);
    if (variant.fontScale !== undefined) {
      await scaleText(page, variant.fontScale);
      await page.waitForTimeout(SETTLING_TIME_MS);
    }

    const outputDirectory = process.env.SCREENSHOT_DIRECTORY ?? testInfo.outputDir;
    await page.screenshot({ path: path.join(outputDirectory, `${name}.png`) });
  });
}

export function defineScreenshots(states: ScreenState[]) {
  for (const state of states) {
    defineScreenshot(state.name, state, DEFAULT_VARIANT);
    if (!state.hasVariants) continue;
    for (const [suffix, variant] of Object.entries(FURTHER_VARIANTS)) {
      defineScreenshot(`${state.name}.${suffix}`, state, { ...DEFAULT_VARIANT, ...variant });
    }
  }
}
