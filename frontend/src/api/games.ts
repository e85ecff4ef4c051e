import { request } from './client';
import type { Game, GameStanding, Leaderboard, RunResult, StartedRun } from './generated/schema';

export function startRun(game: Game): Promise<StartedRun> {
  return request('post', '/games/{game}/runs', { path: { game } });
}

export function finishRun(runId: string, score: number): Promise<RunResult> {
  return request('put', '/game-runs/{id}/score', { path: { id: runId }, body: { score } });
}

export function fetchStanding(game: Game): Promise<GameStanding> {
  return request('get', '/games/{game}/standing', { path: { game } });
}

export function fetchLeaderboard(game: Game): Promise<Leaderboard> {
  return request('get', '/games/{game}/leaderboard', { path: { game } });
}
