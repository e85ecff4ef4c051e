import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getDistance } from './coordinates';
import { clampToDeck, HALF_BEAM } from './locations/superyacht/deckOutline';
import { getNextPosition, WALK_SPEED, type Terrain } from './movement';

const OPEN_TERRAIN: Terrain = { period: Infinity, obstacles: [], clampPosition: (position) => position };
const FORWARD = { x: 0, z: -1 };

test('forward on the joystick moves away from the camera', () => {
  const position = getNextPosition({ x: 0, z: 0 }, FORWARD, Math.PI / 2, 1, OPEN_TERRAIN);

  assert.ok(getDistance(position, { x: -WALK_SPEED, z: 0 }) < 1e-9);
});

test('the rail keeps a member on the deck', () => {
  const deck = { ...OPEN_TERRAIN, clampPosition: clampToDeck };

  const position = getNextPosition({ x: 5, z: 8 }, { x: 1, z: 0 }, 0, 1, deck);

  assert.ok(position.x > 5 && position.x < HALF_BEAM);
});
