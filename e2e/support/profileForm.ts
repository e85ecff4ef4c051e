import { expect, type Page } from '@playwright/test';
import path from 'node:path';

import { clickButton } from './buttons';
import { ROOT_DIRECTORY } from './environment';

type FileSelection = string[] | { name: string; mimeType: string; buffer: Buffer };

export interface Basics {
  displayName: string;
  birthDate: string;
  gender: 'Man' | 'Woman';
  seeking: 'Men' | 'Women';
}

export const DANIEL: Basics = { displayName: 'Daniel', birthDate: '1994-03-14', gender: 'Man', seeking: 'Women' };

/** Returns the path of a seed image, such as `man-01` or `scene-01`. */
export function getSeedPhotoPath(name: string): string {
  return path.join(ROOT_DIRECTORY, 'backend/dev/images', `${name}.jpg`);
}

export async function fillBasics(page: Page, { displayName, birthDate, gender, seeking }: Basics): Promise<void> {
  await page.getByLabel('Display name').fill(displayName);
  await page.getByRole('button', { name: 'Birth date' }).click();
  await page.getByLabel('Date picker').fill(birthDate);
  await page.getByRole('button', { name: 'Birth date' }).click();
  await page.getByRole('radio', { name: gender, exact: true }).click();
  await page.getByRole('checkbox', { name: seeking, exact: true }).click();
}

export async function fillBackground(page: Page): Promise<void> {
  await page.getByRole('radio', { name: 'Conservative' }).click();
  await page.getByLabel('Religion').selectOption('Catholic');
  await page.getByLabel('Education').selectOption('Trade school');
}

export async function fillInterests(page: Page): Promise<void> {
  await page.getByLabel('Bio').fill('Carpenter by trade, fly fisherman by Saturday.');
  await page.getByRole('checkbox', { name: 'Camping' }).click();
}

export async function advanceToPhotoStep(page: Page, basics: Basics): Promise<void> {
  await fillBasics(page, basics);
  await clickButton(page, 'Continue');
  await clickButton(page, 'That’s right');
  await fillBackground(page);
  await clickButton(page, 'Continue');
  await fillInterests(page);
  await clickButton(page, 'Continue');
}

export async function choosePhotos(page: Page, files: FileSelection): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Add photo' }).first().click();
  await (await fileChooser).setFiles(files);
}

export async function waitForUpload(page: Page, photoNumber: number): Promise<void> {
  await expect(page.getByRole('button', { name: `Photo ${photoNumber}`, exact: true })).toBeEnabled();
}

export async function openEditProfile(page: Page): Promise<void> {
  await clickButton(page, 'My profile');
  await clickButton(page, 'Edit profile');
}
