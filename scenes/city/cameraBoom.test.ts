import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getClearFraction, getClearYaw, type Boom } from './cameraBoom';
import type { Obstacle } from './collision';

const BOOM: Boom = { target: { x: 0, z: 0 }, yaw: 0, length: 16, height: 8 };

function createWall(distance: number, height = 20): Obstacle {
  return { x: 0, z: distance + 5, width: 60, depth: 10, radius: 0, yaw: 0, height };
}

test('the boom ends in front of a wall', () => {
  assert.equal(getClearFraction(BOOM, [createWall(8.5)], Infinity), 0.5);
});

test('the boom passes over a low obstacle', () => {
  assert.equal(getClearFraction(BOOM, [createWall(8.5, 3)], Infinity), 1);
});

test('a distant wall does not turn the camera', () => {
  assert.equal(getClearYaw(BOOM, [createWall(8.5)], Infinity), 0);
});

test('a wall directly behind the viewer turns the camera along it', () => {
  const yaw = getClearYaw(BOOM, [createWall(0.4)], Infinity);

  assert.equal(getClearFraction({ ...BOOM, yaw }, [createWall(0.4)], Infinity), 1);
});
