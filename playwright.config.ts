import { defineConfig } from '@playwright/test';
import which from 'which';

const PORT = 8081;
const BASE_URL = `http://localhost:${PORT}`;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: '50%',
  timeout: 600_000,
  expect: { timeout: 60_000 },
  reporter: 'list',
  use: {
    baseURL: BASE_URL,
    actionTimeout: 60_000,
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') },
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts', use: { viewport: { width: 1000, height: 900 } } },
    { name: 'screenshots', testMatch: '*.screenshots.ts', use: { deviceScaleFactor: 2 } },
  ],
  webServer: {
    command: `npm run dev -- --port ${PORT}`,
    url: `${BASE_URL}/status`,
    reuseExistingServer: !process.env.CI,
    timeout: 180_000,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
  },
});
