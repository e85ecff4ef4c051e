import { rotatePoint, wrapPoint } from './coordinates';
import type { GroundPoint } from './protocol';

/** A rectangle, rotated by `yaw` and expanded by `radius`. With a `width` and `depth` of 0 it is a circle. */
export interface Obstacle extends GroundPoint {
  width: number;
  depth: number;
  radius: number;
  yaw: number;
  height: number;
}

/** Returns the shortest displacement that moves a circle out of `obstacle`, or null if they do not overlap. */
export function getSeparation(
  center: GroundPoint,
  radius: number,
  obstacle: Obstacle,
  period: number,
): GroundPoint | null {
  const offset = wrapPoint({ x: center.x - obstacle.x, z: center.z - obstacle.z }, period);
  const local = rotatePoint(offset, -obstacle.yaw);
  const gapX = Math.abs(local.x) - obstacle.width / 2;
  const gapZ = Math.abs(local.z) - obstacle.depth / 2;
  const isBeyondCorner = gapX > 0 && gapZ > 0;
  const distance = isBeyondCorner ? Math.hypot(gapX, gapZ) : Math.max(gapX, gapZ);
  const overlap = radius + obstacle.radius - distance;
  if (overlap <= 0) {
    return null;
  }

  const sideNormal = gapX > gapZ ? { x: 1, z: 0 } : { x: 0, z: 1 };
  const normal = isBeyondCorner ? { x: gapX / distance, z: gapZ / distance } : sideNormal;
  return rotatePoint(
    { x: (local.x < 0 ? -normal.x : normal.x) * overlap, z: (local.z < 0 ? -normal.z : normal.z) * overlap },
    obstacle.yaw,
  );
}

/** Moves a circle out of every obstacle. Only the overlap is removed, so the circle slides along a wall. */
export function resolveCollisions(
  center: GroundPoint,
  radius: number,
  obstacles: readonly Obstacle[],
  period: number,
): GroundPoint {
  let position = center;
  for (const obstacle of obstacles) {
    const separation = getSeparation(position, radius, obstacle, period);
    if (separation !== null) {
      position = { x: position.x + separation.x, z: position.z + separation.z };
    }
  }
  return position;
}
