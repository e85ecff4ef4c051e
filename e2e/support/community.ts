import type { Page } from '@playwright/test';

import { getScene, SCENE_TIMEOUT_MS } from './city';
import { expect } from './fixtures';
import { openTab } from './navigation';

export async function openRoom(page: Page, roomName: string): Promise<void> {
  await openTab(page, 'Community');
  await page.getByRole('button', { name: new RegExp(`^${roomName},`) }).click();
  await expect(page.getByRole('button', { name: /^Members, \d+ here$/ })).toBeVisible();
}

export async function openBusyRoad(page: Page): Promise<void> {
  await openTab(page, 'Community');
  await page.getByRole('button', { name: 'Play Busy Road' }).click();
  await expect(page.getByRole('button', { name: 'Start' })).toBeVisible({ timeout: SCENE_TIMEOUT_MS });
}

/** Taps the playing field until the score is `score`. The first two rows are always free of traffic and trees. */
export async function hopToScore(page: Page, score: number): Promise<void> {
  for (let nextScore = 1; nextScore <= score; nextScore += 1) {
    await tapPlayingField(page);
    await expect(page.getByLabel(`Score ${nextScore}`, { exact: true })).toBeVisible({ timeout: SCENE_TIMEOUT_MS });
  }
}

/** From row 2, hops onto the first road and stays there until a vehicle comes. Returns the final score. */
export async function hopIntoTraffic(page: Page): Promise<number> {
  await tapPlayingField(page);
  const finalScore = page.getByLabel(/^Final score/);
  await expect(finalScore).toBeVisible({ timeout: SCENE_TIMEOUT_MS });
  return Number(await finalScore.textContent());
}

function tapPlayingField(page: Page): Promise<void> {
  return getScene(page).locator('canvas').click();
}
