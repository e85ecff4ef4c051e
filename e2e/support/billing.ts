import type { Page } from '@playwright/test';

import { clickButton } from './buttons';
import type { Member } from './member';

export const DAY_SECONDS = 86_400;
export const PURCHASE_LABEL = 'Get 3 months for $59.99';

export async function openUpgrade(page: Page): Promise<void> {
  await clickButton(page, 'My profile');
  await page.getByRole('button', { name: /^Porchlight Gold, / }).click();
}

type StoreOption = 'Is refused' | 'Succeeds' | 'Are unavailable' | 'Fail to load' | 'Never load';

/** Chooses how the fake store responds, in the dev menu. */
export async function setStoreOption(page: Page, label: StoreOption): Promise<void> {
  await clickButton(page, 'Dev menu');
  await page.getByRole('radio', { name: label }).click();
  await clickButton(page, 'Close dev menu');
}

export async function applyStoreAction(member: Member, action: 'cancel' | 'fail_renewal' | 'expire'): Promise<void> {
  await member.api.post('/dev/store/actions', { data: { action } });
}
