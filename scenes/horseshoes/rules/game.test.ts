import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  createGame,
  FLIGHT_STEP_COUNT,
  LANDED_STEP_COUNT,
  startToss,
  stepGame,
  TOSS_COUNT,
  type HorseshoesState,
} from './game';
import { getFlightPoint, getTossConditions, MAX_TOSS_DISTANCE, MIN_TOSS_DISTANCE, type Aim } from './toss';

const SHORT_AIM = { direction: 0, power: 0 };

function getPerfectAim(state: HorseshoesState): Aim {
  const { stake, windSpeed } = getTossConditions(state.seed, state.tossIndex);
  const drift = getFlightPoint(SHORT_AIM, windSpeed, 1).lateral;
  const fullOffset = getFlightPoint({ direction: 1, power: 0 }, 0, 1).lateral;
  return {
    direction: (stake.lateral - drift) / fullOffset,
    power: (stake.distance - MIN_TOSS_DISTANCE) / (MAX_TOSS_DISTANCE - MIN_TOSS_DISTANCE),
  };
}

function runTosses(seed: number, tossCount: number, chooseAim: (state: HorseshoesState) => Aim): HorseshoesState {
  let state = createGame(seed);
  for (let tossIndex = 0; tossIndex < tossCount; tossIndex += 1) {
    state = startToss(state, chooseAim(state));
    for (let stepIndex = 0; stepIndex < FLIGHT_STEP_COUNT + LANDED_STEP_COUNT; stepIndex += 1) {
      state = stepGame(state);
    }
  }
  return state;
}

test('a ringer scores 3 points', () => {
  assert.equal(runTosses(1, 1, getPerfectAim).score, 3);
});

test('a miss scores nothing', () => {
  assert.equal(runTosses(1, 1, () => SHORT_AIM).score, 0);
});

test('a second toss cannot start during a flight', () => {
  const flyingState = startToss(createGame(1), SHORT_AIM);

  assert.equal(startToss(flyingState, { direction: 1, power: 1 }), flyingState);
});

test('the game ends after TOSS_COUNT tosses and not before', () => {
  const isOverValues = [TOSS_COUNT - 1, TOSS_COUNT].map((tossCount) => runTosses(1, tossCount, () => SHORT_AIM).isOver);

  assert.deepEqual(isOverValues, [false, true]);
});

test('a finished game ignores further tosses', () => {
  assert.equal(runTosses(1, TOSS_COUNT + 1, getPerfectAim).score, 3 * TOSS_COUNT);
});

test('every stake can be reached within the range of the aim', () => {
  for (let seed = 0; seed < 100; seed += 1) {
    const { direction, power } = getPerfectAim({ ...createGame(seed), tossIndex: TOSS_COUNT - 1 });
    assert.ok(Math.abs(direction) <= 1 && power >= 0 && power <= 1, `seed=${seed}`);
  }
});
