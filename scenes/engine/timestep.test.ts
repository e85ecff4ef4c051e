import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getStepBudget, MAX_FRAME_SECONDS } from './timestep';

function countSteps(frameCount: number, frameSeconds: number): number {
  let stepCount = 0;
  let remainderSeconds = 0;
  for (let index = 0; index < frameCount; index += 1) {
    const budget = getStepBudget(remainderSeconds, frameSeconds);
    stepCount += budget.stepCount;
    remainderSeconds = budget.remainderSeconds;
  }
  return stepCount;
}

test('the step count does not depend on the frame rate', () => {
  assert.deepEqual([countSteps(10, 0.101), countSteps(125, 0.00808)], [60, 60]);
});

test('a stalled frame is truncated to MAX_FRAME_SECONDS', () => {
  assert.deepEqual(getStepBudget(0, 30), getStepBudget(0, MAX_FRAME_SECONDS));
});
