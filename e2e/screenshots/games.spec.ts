import { enterCity, SCENE_TIMEOUT_MS } from '../support/city';
import { hopIntoTraffic, hopToScore, openBusyRoad } from '../support/community';
import { captureScreenshot } from '../support/screenshot';
import { expect, test } from './fixtures';

test('Busy Road and its leaderboard', async ({ loadSeed, openApp }) => {
  test.slow();
  const page = await openApp((await loadSeed()).freeMember);
  await openBusyRoad(page);
  await captureScreenshot(page, 'busy-road-start', { isAnimated: true });

  await page.getByRole('button', { name: 'Start' }).click();
  await expect(page.getByLabel('Score 0', { exact: true })).toBeVisible();
  await hopToScore(page, 2);
  await captureScreenshot(page, 'busy-road-playing', { isAnimated: true });

  await page.getByRole('button', { name: 'Pause' }).click();
  await captureScreenshot(page, 'busy-road-paused', { isAnimated: true });

  await page.getByRole('button', { name: 'Resume' }).click();
  await hopIntoTraffic(page);
  await captureScreenshot(page, 'busy-road-game-over', { isAnimated: true });

  await page.getByRole('button', { name: 'Leaderboard' }).click();
  await captureScreenshot(page, 'leaderboard');
});

test('Horseshoes', async ({ loadSeed, openApp }) => {
  test.slow();
  const page = await openApp((await loadSeed()).upgradedMember);
  await enterCity(page, 'Toy Forest');
  await page.getByRole('button', { name: /^Nearby/ }).click();
  await page.getByRole('button', { name: 'Play Horseshoes' }).click();
  await expect(page.getByRole('button', { name: 'Start' })).toBeVisible({ timeout: SCENE_TIMEOUT_MS });
  await captureScreenshot(page, 'horseshoes-start', { isAnimated: true });

  await page.getByRole('button', { name: 'Start' }).click();
  for (let tossNumber = 1; tossNumber <= 8; tossNumber += 1) {
    await expect(page.getByText(`Toss ${tossNumber} of 8`)).toBeVisible({ timeout: SCENE_TIMEOUT_MS });
    await page.mouse.move(160, 300);
    await page.mouse.down();
    await page.mouse.move(165, 405);
    if (tossNumber === 3) await captureScreenshot(page, 'horseshoes-aiming', { isAnimated: true });
    await page.mouse.up();
  }
  await expect(page.getByText(/^Your best.*Rank/)).toBeVisible({ timeout: SCENE_TIMEOUT_MS });
  await captureScreenshot(page, 'horseshoes-game-over', { isAnimated: true });
});

test('a leaderboard without scores', async ({ createMember, openApp }) => {
  const page = await openApp(await createMember());
  await openBusyRoad(page);
  await page.getByRole('button', { name: 'Leaderboard' }).click();
  await expect(page.getByText('No scores yet')).toBeVisible();
  await captureScreenshot(page, 'leaderboard-empty');
});
