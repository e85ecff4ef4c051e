import assert from 'node:assert/strict';
import { test } from 'node:test';

import { subscribeToGestures } from './gestures';

type PointerStep = [type: 'pointerdown' | 'pointermove' | 'pointerup', pointerId: number, clientX: number];

/** Dispatches `steps` as a browser does, and returns the x values that the callbacks received. */
function recordGestures(steps: PointerStep[]): { drags: number[]; taps: number[] } {
  const element = Object.assign(new EventTarget(), { setPointerCapture: () => undefined });
  const drags: number[] = [];
  const taps: number[] = [];
  subscribeToGestures(element, { onDrag: (deltaX) => drags.push(deltaX), onTap: (x) => taps.push(x) });

  for (const [type, pointerId, clientX] of steps) {
    const fields = { pointerId, clientX, clientY: 0 };
    element.dispatchEvent(Object.assign(new Event(type), fields));
    if (type === 'pointerup') element.dispatchEvent(Object.assign(new Event('lostpointercapture'), fields));
  }
  return { drags, taps };
}

test('each release without a move is a tap', () => {
  const { taps } = recordGestures([
    ['pointerdown', 1, 20],
    ['pointerup', 1, 20],
    ['pointerdown', 2, 70],
    ['pointerup', 2, 70],
  ]);

  assert.deepEqual(taps, [20, 70]);
});

test('a drag that returns to its start is not a tap', () => {
  const gestures = recordGestures([
    ['pointerdown', 1, 20],
    ['pointermove', 1, 50],
    ['pointermove', 1, 20],
    ['pointerup', 1, 20],
  ]);

  assert.deepEqual(gestures, { drags: [30, -30], taps: [] });
});

test('a second pointer neither interrupts a drag nor taps', () => {
  const gestures = recordGestures([
    ['pointerdown', 1, 20],
    ['pointerdown', 2, 200],
    ['pointermove', 1, 50],
    ['pointerup', 2, 200],
    ['pointerup', 1, 50],
  ]);

  assert.deepEqual(gestures, { drags: [30], taps: [] });
});
