import { MathUtils, PerspectiveCamera } from 'three';

import { isReducedMotionEnabled } from '../engine/motion';
import { getSeparation } from './collision';
import { rotatePoint } from './coordinates';
import type { Terrain } from './movement';
import type { GroundPoint } from './protocol';

const FIELD_OF_VIEW_DEGREES = 68;
const DISTANCE = 12.5;
const HEIGHT = 6.8;
const TARGET_HEIGHT = 3.4;
const COLLISION_RADIUS = 0.6;
const COLLISION_SAMPLE_COUNT = 16;
const MIN_BOOM_FRACTION = 0.2;
const MIN_ZOOM = 0.6;
const MAX_ZOOM = 1.9;
const RADIANS_PER_PIXEL = 0.008;
const ZOOM_PER_PIXEL = 0.004;

/** A third-person camera that orbits the viewer's avatar and moves closer when a tall obstacle is in between. */
export class FollowCamera {
  readonly camera = new PerspectiveCamera(FIELD_OF_VIEW_DEGREES, 1, 0.5, 420);
  yaw = 0;
  private targetZoom = 1;
  /** Starts zoomed out, which shows the location before the camera settles behind the avatar. */
  private zoom = isReducedMotionEnabled() ? 1 : MAX_ZOOM;
  private boomFraction = 1;

  resize(width: number, height: number): void {
    this.camera.aspect = width / height;
    this.camera.updateProjectionMatrix();
  }

  applyDrag(deltaX: number, deltaY: number): void {
    this.yaw -= deltaX * RADIANS_PER_PIXEL;
    this.targetZoom = MathUtils.clamp(this.targetZoom + deltaY * ZOOM_PER_PIXEL, MIN_ZOOM, MAX_ZOOM);
  }

  update(target: GroundPoint, terrain: Terrain, roll: number, frameSeconds: number): void {
    this.zoom = MathUtils.damp(this.zoom, this.targetZoom, 2.5, frameSeconds);
    const boom = rotatePoint({ x: 0, z: DISTANCE * this.zoom }, this.yaw);
    const height = HEIGHT * this.zoom ** 1.2;

    const clearFraction = this.getClearFraction(target, boom, height, terrain);
    const dampingRate = clearFraction < this.boomFraction ? 14 : 2.5;
    this.boomFraction = MathUtils.damp(this.boomFraction, clearFraction, dampingRate, frameSeconds);

    this.camera.position.set(target.x + boom.x * this.boomFraction, height, target.z + boom.z * this.boomFraction);
    this.camera.lookAt(target.x, TARGET_HEIGHT * this.boomFraction * Math.min(this.zoom, 1), target.z);
    this.camera.rotateZ(roll * Math.cos(this.yaw));
    this.camera.updateMatrixWorld();
  }

  /** Returns the fraction of `boom`, measured from `target`, that no obstacle intersects. */
  private getClearFraction(target: GroundPoint, boom: GroundPoint, height: number, terrain: Terrain): number {
    const tallObstacles = terrain.obstacles.filter((obstacle) => obstacle.height > TARGET_HEIGHT);
    for (let index = 2; index <= COLLISION_SAMPLE_COUNT; index += 1) {
      const fraction = index / COLLISION_SAMPLE_COUNT;
      const point = { x: target.x + boom.x * fraction, z: target.z + boom.z * fraction };
      const isObstructed = tallObstacles.some(
        (obstacle) =>
          obstacle.height > height * fraction &&
          getSeparation(point, COLLISION_RADIUS, obstacle, terrain.period) !== null,
      );
      if (isObstructed) {
        return Math.max((index - 1) / COLLISION_SAMPLE_COUNT, MIN_BOOM_FRACTION);
      }
    }
    return 1;
  }
}
