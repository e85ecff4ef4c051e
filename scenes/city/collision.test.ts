import assert from 'node:assert/strict';
import { test } from 'node:test';

import { resolveCollisions, type Obstacle } from './collision';
import { getDistance } from './coordinates';
import type { GroundPoint } from './protocol';

const RADIUS = 0.5;

function resolveAgainst(shape: Partial<Obstacle>, center: GroundPoint, period = Infinity): GroundPoint {
  const obstacle = { x: 0, z: 0, width: 0, depth: 0, radius: 0, yaw: 0, height: 1, ...shape };
  return resolveCollisions(center, RADIUS, [obstacle], period);
}

function assertPoint(actual: GroundPoint, expected: GroundPoint): void {
  assert.ok(getDistance(actual, expected) < 1e-9, `${JSON.stringify(actual)} is not ${JSON.stringify(expected)}`);
}

test('a circle that overlaps nothing stays where it is', () => {
  assertPoint(resolveAgainst({ radius: 1 }, { x: 2, z: 0 }), { x: 2, z: 0 });
});

test('a round obstacle pushes outward from its centre', () => {
  assertPoint(resolveAgainst({ radius: 4.5 }, { x: -0.3, z: 0.4 }), { x: -3, z: 4 });
});

test('a wall keeps the movement along it', () => {
  assertPoint(resolveAgainst({ width: 10, depth: 2 }, { x: 3, z: 1.2 }), { x: 3, z: 1.5 });
});

test('a circle inside a rectangle leaves through the nearest side', () => {
  assertPoint(resolveAgainst({ width: 10, depth: 4 }, { x: -4.5, z: 0.2 }), { x: -5.5, z: 0.2 });
});

test('a rectangle is rotated by its yaw', () => {
  assertPoint(resolveAgainst({ width: 10, depth: 2, yaw: Math.PI / 2 }, { x: 1.2, z: 3 }), { x: 1.5, z: 3 });
});

test('an obstacle blocks in every copy of a repeating world', () => {
  assertPoint(resolveAgainst({ radius: 1 }, { x: 289, z: -144 }, 144), { x: 289.5, z: -144 });
});
