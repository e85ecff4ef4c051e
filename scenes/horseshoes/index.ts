import { postEvent } from '../bridge/pageBridge';
import { subscribeToDrags } from '../games/drag';
import type { TossStatus } from '../games/protocol';
import { startGameRunner, type RunStatus } from '../games/runner';
import { createGame, startToss, stepGame, TOSS_COUNT, type HorseshoesState } from './rules/game';
import { getAim } from './rules/gestures';
import { getTossConditions, type Aim } from './rules/toss';
import { createView } from './view/view';

export function startHorseshoes(): void {
  const view = createView();
  let pendingAim: Aim | null = null;
  let reportedTossKey = '';

  function render(state: HorseshoesState, status: RunStatus, frameSeconds: number): void {
    const tossKey = `${state.seed} ${state.tossIndex} ${state.phase.name}`;
    if (status === 'playing' && tossKey !== reportedTossKey) {
      reportedTossKey = tossKey;
      postEvent<'horseshoes'>({ type: 'toss_changed', toss: getTossStatus(state) });
    }
    view.render(state, status === 'playing' ? pendingAim : null, frameSeconds);
  }

  const runner = startGameRunner({ createGame, stepGame, render });

  subscribeToDrags(view.canvas, {
    onMove(deltaX, deltaY) {
      pendingAim = getAim(deltaX, deltaY);
    },
    onRelease(deltaX, deltaY) {
      const aim = getAim(deltaX, deltaY);
      pendingAim = null;
      if (aim !== null) {
        runner.applyInput((state) => startToss(state, aim));
      }
    },
    onCancel() {
      pendingAim = null;
    },
  });
}

function getTossStatus({ seed, tossIndex, phase }: HorseshoesState): TossStatus {
  return {
    tossNumber: tossIndex + 1,
    tossCount: TOSS_COUNT,
    windSpeed: getTossConditions(seed, tossIndex).windSpeed,
    result: phase.name === 'landed' ? phase.result : null,
  };
}
