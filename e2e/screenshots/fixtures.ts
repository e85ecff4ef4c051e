import { mergeTests } from '@playwright/test';

import { test as backofficeTest } from '../support/backoffice';
import { test as callTest } from '../support/calls';
import { emulateFontScale, FONT_SCALE } from './fontScale';

/** Has every fixture of the end-to-end tests, and opens the app at SCREENSHOT_FONT_SCALE. */
export const test = mergeTests(backofficeTest, callTest).extend({
  openApp: async ({ openApp }, use) => {
    await use((member, preparePage) =>
      openApp(member, async (page) => {
        if (FONT_SCALE !== 1) await emulateFontScale(page);
        await preparePage?.(page);
      }),
    );
  },
});

export { expect } from '@playwright/test';
