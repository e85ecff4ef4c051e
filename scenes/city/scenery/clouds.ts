import { CircleGeometry } from 'three';

import type { GeometryBuilder } from '../../engine/GeometryBuilder';
import { getRandomBetween, type Random } from '../../engine/random';

/** Adds the silhouette of a cloud, about 6 units wide and facing +z, at the origin of `builder`. */
export function addCloud(builder: GeometryBuilder, random: Random, color: string): void {
  const disc = new CircleGeometry(1, 20);
  for (const x of [-2, -1, 0, 1, 2]) {
    const radius = getRandomBetween(random, 0.85, 1.15) * (1.25 - Math.abs(x) * 0.3);
    builder.addGeometry(disc, { position: [x, radius * 0.45, 0], scale: [radius * 1.15, radius * 0.75, 1], color });
  }
  builder.addGeometry(disc, { scale: [3.5, 0.28, 1], color });
}
