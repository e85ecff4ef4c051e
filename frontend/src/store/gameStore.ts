import { ApiError } from '../api/ApiError';
import { fetchLeaderboard, fetchStanding, finishRun } from '../api/games';
import type { Game, GameStanding, LeaderboardEntry } from '../api/generated/schema';
import { createCachedListGroup } from './cachedList';
import { onMemberRemoved } from './memberRemoval';
import { createMemberStore } from './memberStore';
import { defineOutboxKind } from './outbox';

interface GameState {
  standings: Partial<Record<Game, GameStanding>>;
  /** The server's answer to the most recent score. */
  lastOutcome: { runId: string; isPersonalBest: boolean; refusalText: string | null } | null;
}

export const useGameStore = createMemberStore<GameState>(
  { standings: {}, lastOutcome: null },
  { name: 'games', partialize: ({ standings }) => ({ standings }) },
);

function setStanding(game: Game, standing: GameStanding): void {
  useGameStore.setState(({ standings }) => ({ standings: { ...standings, [game]: standing } }));
}

export const leaderboards = createCachedListGroup<LeaderboardEntry, Game>({
  name: 'leaderboards',
  getItemId: (entry) => entry.profile.userId,
  async fetchPage(_cursor, game) {
    const leaderboard = await fetchLeaderboard(game);
    setStanding(game, leaderboard.standing);
    return leaderboard;
  },
});

export const scoreOutbox = defineOutboxKind<{ game: Game; runId: string; score: number }>({
  kind: 'gameScore',
  getQueueKey: ({ game }) => `game:${game}`,
  async send({ game, runId, score }) {
    const { standing, isPersonalBest } = await finishRun(runId, score);
    setStanding(game, standing);
    useGameStore.setState({ lastOutcome: { runId, isPersonalBest, refusalText: null } });
    if (isPersonalBest) void leaderboards.getList(game).refresh();
  },
  // A refused score can never succeed, so there is nothing to keep for a retry.
  onRefused({ id, payload, refusal }) {
    scoreOutbox.discard(id);
    const refusalText = refusal?.text ?? null;
    useGameStore.setState({ lastOutcome: { runId: payload.runId, isPersonalBest: false, refusalText } });
  },
});

/** Updates the member's best score and rank. The cached ones stay when the request fails. */
export async function refreshStanding(game: Game): Promise<void> {
  try {
    setStanding(game, await fetchStanding(game));
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
  }
}

export function subscribeToGameEvents(): void {
  onMemberRemoved((userId) => {
    for (const game of leaderboards.getKeys()) {
      leaderboards.getList(game).updateItems((entries) => entries.filter(({ profile }) => profile.userId !== userId));
    }
  });
}
