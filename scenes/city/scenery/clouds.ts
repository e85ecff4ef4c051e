import type { GeometryBuilder } from '../../engine/GeometryBuilder';
import { getRandomBetween, type Random } from '../../engine/random';

/** Adds a cloud about 6 units wide at the origin of `builder`. */
export function addCloud(builder: GeometryBuilder, random: Random, color: string): void {
  for (const x of [-2, -1, 0, 1, 2]) {
    const radius = getRandomBetween(random, 0.85, 1.15) * (1.25 - Math.abs(x) * 0.3);
    builder.addSphere(radius, { position: [x, radius * 0.45, 0], scale: [1.15, 0.75, 0.6], color, segments: 12 });
  }
  builder.addSphere(1, { scale: [3.5, 0.28, 0.8], color, segments: 12 });
}
