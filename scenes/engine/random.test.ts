import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createRandom } from './random';

function createSequence(seed: number): number[] {
  return Array.from({ length: 200 }, createRandom(seed));
}

test('equal seeds give equal sequences', () => {
  assert.deepEqual(createSequence(7), createSequence(7));
});

test('different seeds give different sequences', () => {
  assert.notDeepEqual(createSequence(7), createSequence(8));
});

test('every value is at least 0 and below 1', () => {
  assert.ok(createSequence(-3).every((value) => value >= 0 && value < 1));
});
