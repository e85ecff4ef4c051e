import { subscribeToCommands } from '../bridge/pageBridge';
import { getStepBudget, MAX_FRAME_SECONDS, STEP_SECONDS } from './timestep';

export interface LoopCallbacks {
  /** Advances the simulation by `stepSeconds`, which is constant. */
  update(stepSeconds: number): void;
  /** Draws a frame. `stepFraction` is the part of the next step that has already elapsed, from 0 to 1. */
  render(frameSeconds: number, stepFraction: number): void;
}

/** Runs a fixed-timestep loop for the life of the page. It stops while the app reports the page as not visible. */
export function startLoop({ update, render }: LoopCallbacks): void {
  let previousTimeMs: number | null = null;
  let remainderSeconds = 0;
  let frameRequestId = requestAnimationFrame(handleFrame);

  function handleFrame(timeMs: number): void {
    frameRequestId = requestAnimationFrame(handleFrame);
    const frameSeconds = Math.min((timeMs - (previousTimeMs ?? timeMs)) / 1000, MAX_FRAME_SECONDS);
    previousTimeMs = timeMs;

    const budget = getStepBudget(remainderSeconds, frameSeconds);
    remainderSeconds = budget.remainderSeconds;
    for (let index = 0; index < budget.stepCount; index += 1) {
      update(STEP_SECONDS);
    }
    render(frameSeconds, remainderSeconds / STEP_SECONDS);
  }

  subscribeToCommands((command) => {
    if (command.type !== 'scene.visibility') {
      return;
    }
    cancelAnimationFrame(frameRequestId);
    previousTimeMs = null;
    if (command.isVisible) {
      frameRequestId = requestAnimationFrame(handleFrame);
    }
  });
}
