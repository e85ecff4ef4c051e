import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getFlightPoint, getTossConditions, getTossResult, MAX_WIND_SPEED } from './toss';

test('the same seed gives the same conditions', () => {
  assert.deepEqual(getTossConditions(3, 4), getTossConditions(3, 4));
});

test('the first toss has no wind', () => {
  assert.equal(getTossConditions(3, 0).windSpeed, 0);
});

test('wind never exceeds MAX_WIND_SPEED', () => {
  for (let seed = 0; seed < 200; seed += 1) {
    assert.ok(Math.abs(getTossConditions(seed, 7).windSpeed) <= MAX_WIND_SPEED, `seed=${seed}`);
  }
});

test('wind moves the landing point downwind', () => {
  assert.ok(getFlightPoint({ direction: 0, power: 0.5 }, 8, 1).lateral > 0.5);
});

test('a flight ends on the ground', () => {
  assert.equal(getFlightPoint({ direction: 1, power: 1 }, 8, 1).height, 0);
});

test('the result depends on the distance from the stake', () => {
  const stake = { lateral: 0, distance: 7 };

  const results = [0.1, 0.4, 0.8, 1].map((lateral) => getTossResult({ lateral, distance: 7 }, stake));

  assert.deepEqual(results, ['ringer', 'leaner', 'close', 'miss']);
});
