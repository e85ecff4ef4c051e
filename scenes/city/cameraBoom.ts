import { getSeparation, type Obstacle } from './collision';
import { rotatePoint } from './coordinates';
import type { GroundPoint } from './protocol';

const CAMERA_RADIUS = 0.35;
const SAMPLE_COUNT = 16;
const MIN_OBSTRUCTION_HEIGHT = 3.4;
const MIN_WALL_WIDTH = 5;
/** A wall that leaves less of the boom than this turns the camera. */
const MIN_WALL_CLEARANCE = 0.4;
const YAW_OFFSETS = [0, ...Array.from({ length: 16 }, (_, index) => [(index + 1) * 0.15, -(index + 1) * 0.15]).flat()];

/** The line from the viewer's feet at `target` to the camera. */
export interface Boom {
  target: GroundPoint;
  yaw: number;
  length: number;
  height: number;
}

/** Returns the obstacles that are tall enough, and near enough, to obstruct `boom` at some yaw. */
export function listObstructions(boom: Boom, obstacles: readonly Obstacle[], period: number): Obstacle[] {
  return obstacles.filter(
    (obstacle) =>
      obstacle.height > MIN_OBSTRUCTION_HEIGHT &&
      getSeparation(boom.target, boom.length + CAMERA_RADIUS, obstacle, period) !== null,
  );
}

/** Returns the fraction of `boom`, measured from its target, that no obstacle intersects. */
export function getClearFraction(boom: Boom, obstacles: readonly Obstacle[], period: number): number {
  for (let index = 1; index <= SAMPLE_COUNT; index += 1) {
    const fraction = index / SAMPLE_COUNT;
    const offset = rotatePoint({ x: 0, z: boom.length * fraction }, boom.yaw);
    const point = { x: boom.target.x + offset.x, z: boom.target.z + offset.z };
    const isObstructed = obstacles.some(
      (obstacle) =>
        obstacle.height > boom.height * fraction && getSeparation(point, CAMERA_RADIUS, obstacle, period) !== null,
    );
    if (isObstructed) {
      return (index - 1) / SAMPLE_COUNT;
    }
  }
  return 1;
}

/** Returns the yaw nearest to `boom.yaw` at which no wall is directly behind the viewer. */
export function getClearYaw(boom: Boom, obstacles: readonly Obstacle[], period: number): number {
  const walls = obstacles.filter((obstacle) => obstacle.width >= MIN_WALL_WIDTH);
  const offset = YAW_OFFSETS.find(
    (candidate) => getClearFraction({ ...boom, yaw: boom.yaw + candidate }, walls, period) >= MIN_WALL_CLEARANCE,
  );
  return boom.yaw + (offset ?? 0);
}
