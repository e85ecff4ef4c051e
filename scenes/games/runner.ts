import { postEvent, subscribeToCommands } from '../bridge/pageBridge';
import { startLoop } from '../engine/loop';
import type { GameSceneName } from './protocol';

/** The seed of the playing field that is shown behind the start menu. */
const PREVIEW_SEED = 12;
/** The app's menu waits this long, so that a player who is still tapping does not press one of its buttons. */
const GAME_OVER_DELAY_STEP_COUNT = 45;

export type RunStatus = 'preview' | 'playing' | 'paused';

interface GameDefinition<State> {
  createGame(seed: number): State;
  stepGame(state: State): State;
  render(state: State, status: RunStatus, frameSeconds: number): void;
}

export interface GameRunner<State> {
  /** Replaces the state with the result of `reduce`, unless the run is paused or has not started. */
  applyInput(reduce: (state: State) => State): void;
}

/** Runs a game's rules on the fixed-timestep loop, applies the app's commands and reports the score to it. */
export function startGameRunner<State extends { score: number; isOver: boolean }>(
  game: GameDefinition<State>,
): GameRunner<State> {
  let state = game.createGame(PREVIEW_SEED);
  let status: RunStatus = 'preview';
  let stepCountSinceEnd = 0;

  subscribeToCommands<GameSceneName>((command) => {
    if (command.type === 'start') {
      state = game.createGame(command.seed);
      status = 'playing';
    } else if (command.type === 'pause' && status === 'playing') {
      status = 'paused';
    } else if (command.type === 'resume' && status === 'paused') {
      status = 'playing';
    }
  });

  function update(): void {
    if (status === 'paused') {
      return;
    }
    const previousState = state;
    state = game.stepGame(state);
    if (state.score !== previousState.score) {
      postEvent<GameSceneName>({ type: 'score_changed', score: state.score });
    }
    stepCountSinceEnd = state.isOver ? stepCountSinceEnd + 1 : 0;
    if (stepCountSinceEnd === GAME_OVER_DELAY_STEP_COUNT) {
      postEvent<GameSceneName>({ type: 'game_over', score: state.score });
    }
  }

  startLoop({ update, render: (frameSeconds) => game.render(state, status, frameSeconds) });

  return {
    applyInput(reduce) {
      if (status === 'playing') {
        state = reduce(state);
      }
    },
  };
}
