import { screen } from '@testing-library/react-native';

import type { GameStanding, LeaderboardEntry } from '../../api/generated/schema';
import { createProfileCard } from '../../test-utils/factories';
import { mockRoute } from '../../test-utils/mockServer';
import { press } from '../../test-utils/press';
import { renderScreen } from '../../test-utils/renderScreen';
import { setUpTestApp, signIn } from '../../test-utils/testApp';
import { LeaderboardScreen } from './LeaderboardScreen';

setUpTestApp();

async function renderLeaderboard(items: LeaderboardEntry[], standing: GameStanding): ReturnType<typeof renderScreen> {
  await signIn();
  mockRoute('get', '/games/{game}/leaderboard', () => ({ items, nextCursor: null, standing }));
  return renderScreen(LeaderboardScreen, { game: 'busy_road' });
}

test('opens the profile of a ranked member', async () => {
  const profile = createProfileCard();
  const { onNavigate } = await renderLeaderboard([{ rank: 1, score: 96, profile }], { bestScore: null, rank: null });

  await press('Grace, 30, rank 1, 96 points');

  expect(onNavigate).toHaveBeenCalledWith('ProfileDetail', { userId: profile.userId });
});

test('shows the own rank of a member beyond the listed scores', async () => {
  await renderLeaderboard([{ rank: 1, score: 96, profile: createProfileCard() }], { bestScore: 4, rank: 212 });

  expect(screen.getByText('Your best: 4 · Rank 212')).toBeOnTheScreen();
});

test('tells a hidden member why they have no rank', async () => {
  await renderLeaderboard([], { bestScore: 4, rank: null });

  expect(screen.getByText(/while your profile is hidden/)).toBeOnTheScreen();
});

test('invites the first score', async () => {
  await renderLeaderboard([], { bestScore: null, rank: null });

  expect(screen.getByText('No scores yet')).toBeOnTheScreen();
});
