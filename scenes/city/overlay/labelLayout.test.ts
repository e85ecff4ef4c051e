import assert from 'node:assert/strict';
import { test } from 'node:test';

import { layOutLabels } from './labelLayout';

/** Returns the y coordinate of each tag, or null for a hidden one. */
function layOutTags(tags: { x: number; distance: number; isPinned?: boolean }[]): (number | null)[] {
  const yCoordinates: (number | null)[] = [];
  layOutLabels(
    tags.map(({ x, distance, isPinned = false }, index) => ({
      isPinned,
      point: { x, y: 100, distance },
      label: { tagWidth: 50, moveTo: (point) => void (yCoordinates[index] = point?.y ?? null) },
    })),
  );
  return yCoordinates;
}

test('tags that do not overlap keep their positions', () => {
  assert.deepEqual(
    layOutTags([
      { x: 0, distance: 10 },
      { x: 50, distance: 11 },
    ]),
    [100, 100],
  );
});

test('of three overlapping tags, the second nearest is raised and the farthest is hidden', () => {
  assert.deepEqual(
    layOutTags([
      { x: 0, distance: 12 },
      { x: 5, distance: 10 },
      { x: 9, distance: 11 },
    ]),
    [null, 100, 76],
  );
});

test('a pinned tag takes precedence over nearer ones', () => {
  assert.deepEqual(
    layOutTags([
      { x: 0, distance: 12, isPinned: true },
      { x: 5, distance: 10 },
    ]),
    [100, 76],
  );
});
