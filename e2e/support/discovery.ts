import { expect, type Locator, type Page } from '@playwright/test';

import { getButton } from './buttons';
import type { Member } from './member';

export async function likeMember(sender: Member, recipient: Member): Promise<void> {
  await sender.api.put(`/likes/${recipient.userId}`, { data: { verdict: 'hot' } });
}

/** Returns the grid cell, visitor row or top Swipe card of the member named `displayName`. */
export function getMemberCard(page: Page, displayName: string): Locator {
  return page.getByRole('button', { name: new RegExp(`^${displayName}, \\d+,`) });
}

export async function openLikesSegment(page: Page, name: 'Matches' | 'Likes you' | 'Visitors'): Promise<void> {
  await page.getByRole('tab', { name: new RegExp(`^${name}(, \\d+)?$`) }).click();
}

export async function openFilters(page: Page): Promise<void> {
  await page.getByRole('button', { name: /^Filters/ }).click();
  // Playwright would scroll the sheet's container to reach a control that is still sliding in.
  const resetButton = getButton(page, 'Reset');
  await expect(resetButton).toBeInViewport();
  await (await resetButton.elementHandle())?.waitForElementState('stable');
}

/** Presses the middle of `element` and moves the pointer by `distanceX`, without releasing it. */
export async function startDrag(element: Locator, distanceX: number): Promise<void> {
  await element.hover();
  const box = await element.boundingBox();
  if (box === null) throw new Error('element is not visible');
  const { mouse } = element.page();
  await mouse.down();
  await mouse.move(box.x + box.width / 2 + distanceX, box.y + box.height / 2, { steps: 8 });
}

export async function dragElement(element: Locator, distanceX: number): Promise<void> {
  await startDrag(element, distanceX);
  await element.page().mouse.up();
}
