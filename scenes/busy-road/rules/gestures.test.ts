import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getSwipeDirection, SWIPE_THRESHOLD_PIXELS } from './gestures';

test('a drag below the threshold is not a swipe', () => {
  assert.equal(getSwipeDirection(SWIPE_THRESHOLD_PIXELS - 1, 0), null);
});

test('a swipe follows its dominant axis', () => {
  const directions = [
    getSwipeDirection(40, 10),
    getSwipeDirection(-40, 10),
    getSwipeDirection(10, 40),
    getSwipeDirection(10, -40),
  ];

  assert.deepEqual(directions, ['right', 'left', 'backward', 'forward']);
});
