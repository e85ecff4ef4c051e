import { hopIntoTraffic, hopToScore, openBusyRoad } from '../support/community';
import { expect, test } from '../support/fixtures';

// A small canvas keeps software rendering fast.
test.use({ viewport: { width: 320, height: 568 } });

test('a finished Busy Road run appears on the leaderboard', async ({ createMember, openApp }) => {
  const page = await openApp(await createMember());
  await openBusyRoad(page);

  await page.getByRole('button', { name: 'Start' }).click();
  await expect(page.getByLabel('Score 0', { exact: true })).toBeVisible();
  await hopToScore(page, 2);
  const score = await hopIntoTraffic(page);
  await expect(page.getByText('New best!')).toBeVisible();
  await page.getByRole('button', { name: 'Leaderboard' }).click();

  await expect(page.getByRole('button', { name: `You, rank 1, ${score} points` })).toBeVisible();
});
