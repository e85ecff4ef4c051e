import { subscribeToDrags } from '../games/drag';
import { startGameRunner } from '../games/runner';
import { createGame, queueHop, stepGame, type Direction } from './rules/game';
import { getSwipeDirection } from './rules/gestures';
import { createView } from './view/view';

export function startBusyRoad(): void {
  const view = createView();
  const runner = startGameRunner({ createGame, stepGame, render: view.render });
  let hasSwiped = false;

  function requestHop(direction: Direction): void {
    runner.applyInput((state) => queueHop(state, direction));
  }

  subscribeToDrags(view.canvas, {
    // A swipe hops as soon as it is recognised; waiting for the release would feel late.
    onMove(deltaX, deltaY) {
      const direction = getSwipeDirection(deltaX, deltaY);
      if (direction !== null && !hasSwiped) {
        hasSwiped = true;
        requestHop(direction);
      }
    },
    onRelease(deltaX, deltaY) {
      if (!hasSwiped) {
        requestHop(getSwipeDirection(deltaX, deltaY) ?? 'forward');
      }
      hasSwiped = false;
    },
    onCancel() {
      hasSwiped = false;
    },
  });
}
