import { resolveCollisions, type Obstacle } from './collision';
import { rotatePoint } from './coordinates';
import type { GroundPoint } from './protocol';

/** In metres per second; below the server's MAX_SPEED_METERS_PER_SECOND. */
export const WALK_SPEED = 3.8;
export const AVATAR_RADIUS = 0.4;

export interface Terrain {
  /** The distance after which the world repeats, or Infinity. */
  period: number;
  obstacles: readonly Obstacle[];
  /** Returns the walkable point that is nearest to `position`. */
  clampPosition(position: GroundPoint): GroundPoint;
}

/** Advances `position` by one step. `input` is the joystick's vector: x to the right, z toward the camera. */
export function getNextPosition(
  position: GroundPoint,
  input: GroundPoint,
  cameraYaw: number,
  stepSeconds: number,
  terrain: Terrain,
): GroundPoint {
  const direction = rotatePoint(input, cameraYaw);
  const stepLength = WALK_SPEED * stepSeconds;
  const target = { x: position.x + direction.x * stepLength, z: position.z + direction.z * stepLength };
  return terrain.clampPosition(resolveCollisions(target, AVATAR_RADIUS, terrain.obstacles, terrain.period));
}
