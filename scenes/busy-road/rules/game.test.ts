import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  createGame,
  HOP_STEP_COUNT,
  isTrainApproaching,
  MAX_RETREAT_ROW_COUNT,
  queueHop,
  stepGame,
  type BusyRoadState,
  type Direction,
} from './game';
import { getLane, MAX_COLUMN, type TrafficLane } from './lanes';

const SEED = 11;
const FIRST_ROAD_ROW = 3;
const MINUTE_STEP_COUNT = 3600;

function runSteps(initialState: BusyRoadState, stepCount: number): BusyRoadState {
  let state = initialState;
  for (let index = 0; index < stepCount; index += 1) {
    state = stepGame(state);
  }
  return state;
}

function runHops(initialState: BusyRoadState, directions: Direction[]): BusyRoadState {
  return directions.reduce((state, direction) => runSteps(queueHop(state, direction), HOP_STEP_COUNT), initialState);
}

function createGameAt(row: number, column: number): BusyRoadState {
  return { ...createGame(SEED), position: { row, column }, score: row };
}

test('a forward hop scores one point', () => {
  assert.equal(runHops(createGame(SEED), ['forward']).score, 1);
});

test('a hop scores only once it lands', () => {
  assert.equal(runSteps(queueHop(createGame(SEED), 'forward'), HOP_STEP_COUNT - 1).score, 0);
});

test('a row scores only once', () => {
  assert.equal(runHops(createGame(SEED), ['forward', 'backward', 'forward']).score, 1);
});

test('a tap during a hop starts the next hop on landing', () => {
  const hoppingState = runSteps(queueHop(createGame(SEED), 'forward'), 1);

  const state = runSteps(queueHop(hoppingState, 'forward'), 2 * HOP_STEP_COUNT - 1);

  assert.equal(state.score, 2);
});

test('the player stops at the last column', () => {
  assert.equal(runHops(createGameAt(0, MAX_COLUMN), ['right']).position.column, MAX_COLUMN);
});

test('the player cannot retreat behind the start', () => {
  assert.equal(runHops(createGame(SEED), ['backward']).position.row, 0);
});

test('the player cannot retreat more than MAX_RETREAT_ROW_COUNT rows', () => {
  const state = { ...createGameAt(1, 0), score: 1 + MAX_RETREAT_ROW_COUNT };

  assert.equal(runHops(state, ['backward']).position.row, 1);
});

test('a tree blocks a hop', () => {
  const lane = getLane(SEED, 1);
  assert.ok(lane.kind === 'grass' && lane.treeColumns[0] !== undefined);

  assert.equal(runHops(createGameAt(0, lane.treeColumns[0]), ['forward']).position.row, 0);
});

test('standing on grass never ends the game', () => {
  assert.equal(runSteps(createGame(SEED), MINUTE_STEP_COUNT).isOver, false);
});

test('standing on a road ends the game', () => {
  assert.equal(runSteps(createGameAt(FIRST_ROAD_ROW, 0), MINUTE_STEP_COUNT).isOver, true);
});

test('a finished game ignores input and time', () => {
  const finishedState = runSteps(createGameAt(FIRST_ROAD_ROW, 0), MINUTE_STEP_COUNT);

  assert.deepEqual(runHops(finishedState, ['forward']), finishedState);
});

test('the same seed and input give the same result', () => {
  const directions = Array<Direction>(20).fill('forward');

  assert.deepEqual(runHops(createGame(SEED), directions), runHops(createGame(SEED), directions));
});

test('the railway signal is on from before the train arrives until it has passed', () => {
  const lane: TrafficLane = {
    kind: 'railway',
    velocity: -10,
    loopLength: 200,
    vehicles: [{ kind: 'train', offset: 40 }],
  };

  const signals = [0, 2, 4, 6].map((timeSeconds) => isTrainApproaching(lane, timeSeconds));

  assert.deepEqual(signals, [false, true, true, false]);
});
