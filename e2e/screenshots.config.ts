import { defineConfig } from '@playwright/test';

import baseConfig from './playwright.config';

const [width = 390, height = 844] = process.env.SCREENSHOT_SIZE?.split('x').map(Number) ?? [];

export default defineConfig({
  ...baseConfig,
  testDir: 'screenshots',
  timeout: 180_000,
  use: {
    ...baseConfig.use,
    timezoneId: 'America/Chicago',
    viewport: { width, height },
    deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 1),
  },
});
