import { readFile } from 'node:fs/promises';

import appConfig from '../../app.config';
import { updatePhone } from '../fixtures';
import { defineScreenshots } from './define-screenshots';

function getSplashOptions() {
  const plugin = appConfig.plugins?.find((entry) => entry[0] === 'expo-splash-screen');
  return plugin?.[1] as { image: string; imageWidth: number; backgroundColor: string };
}

defineScreenshots([
  { name: 'app-data-unreadable', url: '/?database=unreadable', hasVariants: true },
  { name: 'app-unknown-route', url: '/unknown' },
  {
    name: 'app-data-not-saved',
    url: '/settings',
    prepare: async (page) => {
      await updatePhone(page, { database: 'readOnly' });
      await page.getByRole('radio').first().click();
    },
  },
  {
    name: 'app-unexpected-error',
    url: '/',
    prepare: async (page, t) => {
      // React logs the error that this state provokes.
      page.removeAllListeners('console');
      await page.addStyleTag({ content: '#error-toast, #error-overlay { display: none }' });
      await page.evaluate(() => Object.assign(globalThis.preview.services, { system: null }));
      await page.getByRole('button', { name: t('capture.settings') }).click();
      await page.getByText(t('errors.unexpected.title')).waitFor();
    },
  },
  {
    // The OS draws the splash screen, so this page reproduces it from the app config.
    name: 'app-splash',
    url: '/unknown',
    prepare: async (page) => {
      const { image, imageWidth, backgroundColor } = getSplashOptions();
      const imageUri = `data:image/png;base64,${await readFile(image, 'base64')}`;
      await page.addStyleTag({
        content: `#root { display: none }
          body { background: ${backgroundColor} url(${imageUri}) center / ${imageWidth}px no-repeat }`,
      });
    },
  },
]);
