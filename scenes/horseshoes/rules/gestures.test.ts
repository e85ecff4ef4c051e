import assert from 'node:assert/strict';
import { test } from 'node:test';

import { FULL_PULL_PIXELS, getAim, MIN_PULL_PIXELS } from './gestures';

test('a pull below MIN_PULL_PIXELS has no aim', () => {
  assert.equal(getAim(0, MIN_PULL_PIXELS - 1), null);
});

test('a pull to the left aims to the right', () => {
  assert.equal(getAim(-70, 100)?.direction, 0.5);
});

test('a pull beyond the full range is clamped', () => {
  assert.deepEqual(getAim(1000, 2 * FULL_PULL_PIXELS), { direction: -1, power: 1 });
});
