import type { Page } from '@playwright/test';

import { test as baseTest } from './chat';
import type { Member } from './member';

const DESKTOP_VIEWPORT = { width: 1440, height: 900 };

interface BackofficeFixtures {
  /** Opens the back office in a desktop browser, signed in as `moderator` if one is given. */
  openBackoffice(moderator?: Member): Promise<Page>;
}

export const test = baseTest.extend<BackofficeFixtures>({
  openBackoffice: async ({ browser, server }, use) => {
    const context = await browser.newContext({
      baseURL: server.url,
      viewport: DESKTOP_VIEWPORT,
      isMobile: false,
      hasTouch: false,
    });
    await use(async (moderator) => {
      const page = await context.newPage();
      await page.goto(moderator ? `/dev/backoffice?user_id=${moderator.userId}` : '/backoffice');
      return page;
    });
    await context.close();
  },
});

/** Suspends the member of the open report page. */
export async function suspendReportedMember(page: Page, category: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Reason' }).fill('Confirmed by the snapshot.');
  await page.getByText('Suspend the account').click();
  await page.getByRole('combobox', { name: 'Shown to the member' }).selectOption({ label: category });
  await page.getByRole('button', { name: 'Suspend account' }).click();
}
