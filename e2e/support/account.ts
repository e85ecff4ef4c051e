import type { Page } from '@playwright/test';

import { clickButton } from './buttons';

export async function openSettings(page: Page): Promise<void> {
  await clickButton(page, 'My profile');
  await clickButton(page, 'Settings');
}

export async function openDeleteAccount(page: Page): Promise<void> {
  await openSettings(page);
  await clickButton(page, 'Delete account');
}
