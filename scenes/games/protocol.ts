/** The messages of the mini-games. The app draws the score and the menus; the page draws the playing field. */
export type GameSceneName = 'busy_road' | 'horseshoes';

export type GameCommand =
  /** Starts a new run, replacing the current one. */
  { type: 'start'; seed: number } | { type: 'pause' } | { type: 'resume' };

export interface TossStatus {
  /** Counts from 1. */
  tossNumber: number;
  tossCount: number;
  /** Miles per hour; positive values blow to the right. */
  windSpeed: number;
  /** Null until the horseshoe has landed. */
  result: 'ringer' | 'leaner' | 'close' | 'miss' | null;
}

export type GameEvent =
  | { type: 'score_changed'; score: number }
  | { type: 'toss_changed'; toss: TossStatus }
  | { type: 'game_over'; score: number };
