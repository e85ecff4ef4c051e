import assert from 'node:assert/strict';
import { test } from 'node:test';

import { INTERPOLATION_DELAY_MS, PositionTrack } from './PositionTrack';

test('a position between two samples is interpolated', () => {
  const track = new PositionTrack({ x: 0, z: 0 }, 0, Infinity);
  track.addSample({ x: 4, z: -2 }, 100);

  assert.deepEqual(track.getPosition(INTERPOLATION_DELAY_MS + 25), { x: 1, z: -0.5 });
});

test('a member stops at the newest sample', () => {
  const track = new PositionTrack({ x: 0, z: 0 }, 0, Infinity);
  track.addSample({ x: 4, z: 0 }, 100);

  assert.deepEqual(track.getPosition(60_000), { x: 4, z: 0 });
});

test('a member who starts walking after a pause does not jump', () => {
  const track = new PositionTrack({ x: 0, z: 0 }, 0, Infinity);
  track.addSample({ x: 4, z: 0 }, 60_000);

  assert.deepEqual(track.getPosition(60_000), { x: 0, z: 0 });
});

test('a member crosses the edge of a repeating world by the short way', () => {
  const track = new PositionTrack({ x: 71, z: 0 }, 0, 144);
  track.addSample({ x: -71, z: 0 }, 100);

  assert.deepEqual(track.getPosition(INTERPOLATION_DELAY_MS + 50), { x: 72, z: 0 });
});
