import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getAppearance, type Appearance } from './appearance';

function getMemberAppearance(index: number): Appearance {
  const userId = `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;
  return getAppearance({ userId, displayName: 'Grace', gender: 'woman' });
}

test('a member always has the same appearance', () => {
  assert.deepEqual(getMemberAppearance(1), getMemberAppearance(1));
});

test('fifty members differ in colours or accessories', () => {
  const appearances = Array.from({ length: 50 }, (_, index) => getMemberAppearance(index));

  assert.equal(new Set(appearances.map(({ colors, accessories }) => JSON.stringify([colors, accessories]))).size, 50);
});
