import type { Page } from '@playwright/test';

type TabName = 'Discover' | 'Swipe' | 'Likes' | 'Inbox' | 'Community';

/** The name of a tab with a badge continues with its count. */
export async function openTab(page: Page, name: TabName): Promise<void> {
  await page.getByRole('tab', { name: new RegExp(`^${name}(, \\d+ new)?$`) }).click();
}
