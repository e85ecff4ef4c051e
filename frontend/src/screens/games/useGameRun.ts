import type { GameCommand, GameEvent, TossStatus } from '@porchlight/scenes/games/protocol';
import { useState } from 'react';

import { getErrorText } from '../../api/errorText';
import { startRun } from '../../api/games';
import type { Game } from '../../api/generated/schema';
import { scoreOutbox } from '../../store/gameStore';

export interface Run {
  id: string;
  status: 'playing' | 'paused' | 'over';
  score: number;
  toss: TossStatus | null;
}

export interface GameRunControls {
  /** Null before the first start. */
  run: Run | null;
  isStarting: boolean;
  startErrorText: string | null;
  start(): Promise<void>;
  pause(): void;
  resume(): void;
  /** Ends an unfinished run and saves its score so far. */
  finish(): void;
  handleSceneEvent(event: GameEvent): void;
}

/** The life of a run: the server issues it, the scene plays it, and the outbox saves its score. */
export function useGameRun(game: Game, postCommand: (command: GameCommand) => void): GameRunControls {
  const [run, setRun] = useState<Run | null>(null);
  const [isStarting, setIsStarting] = useState(false);
  const [startErrorText, setStartErrorText] = useState<string | null>(null);

  function updateRun(changes: Partial<Run>): void {
    setRun((current) => (current === null || current.status === 'over' ? current : { ...current, ...changes }));
  }

  async function start(): Promise<void> {
    setIsStarting(true);
    setStartErrorText(null);
    try {
      const { id, seed } = await startRun(game);
      setRun({ id, status: 'playing', score: 0, toss: null });
      postCommand({ type: 'start', seed });
    } catch (error) {
      setStartErrorText(getErrorText(error));
    } finally {
      setIsStarting(false);
    }
  }

  function saveScore(score = run?.score ?? 0): void {
    if (run === null || run.status === 'over') return;
    scoreOutbox.enqueue({ game, runId: run.id, score });
    updateRun({ status: 'over', score });
  }

  function handleSceneEvent(event: GameEvent): void {
    if (event.type === 'score_changed') {
      updateRun({ score: event.score });
    } else if (event.type === 'toss_changed') {
      updateRun({ toss: event.toss });
    } else {
      saveScore(event.score);
    }
  }

  function pause(): void {
    postCommand({ type: 'pause' });
    updateRun({ status: 'paused' });
  }

  function resume(): void {
    postCommand({ type: 'resume' });
    updateRun({ status: 'playing' });
  }

  return { run, isStarting, startErrorText, start, pause, resume, finish: () => saveScore(), handleSceneEvent };
}
