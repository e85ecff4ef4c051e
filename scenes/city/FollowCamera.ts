import { MathUtils, PerspectiveCamera } from 'three';

import { isReducedMotionEnabled } from '../engine/motion';
import { getClearFraction, getClearYaw, listObstructions } from './cameraBoom';
import { rotatePoint } from './coordinates';
import type { Terrain } from './movement';
import type { GroundPoint } from './protocol';

/** The vertical field of view follows from the horizontal one, within limits, so avatars keep their size. */
const HORIZONTAL_FIELD_OF_VIEW = MathUtils.degToRad(38);
const MIN_FIELD_OF_VIEW_DEGREES = 46;
const MAX_FIELD_OF_VIEW_DEGREES = 70;
const DISTANCE = 12.5;
const HEIGHT = 6.8;
const TARGET_HEIGHT = 3.4;
const MIN_BOOM_FRACTION = 0.1;
const MIN_ZOOM = 0.6;
const MAX_ZOOM = 1.9;
const RADIANS_PER_PIXEL = 0.008;
const ZOOM_PER_PIXEL = 0.004;

/** A third-person camera that orbits the viewer's avatar and avoids tall obstacles by moving closer or turning. */
export class FollowCamera {
  readonly camera = new PerspectiveCamera(MAX_FIELD_OF_VIEW_DEGREES, 1, 0.5, 420);
  yaw = 0;
  private targetZoom = 1;
  /** Starts zoomed out, which shows the location before the camera settles behind the avatar. */
  private zoom = isReducedMotionEnabled() ? 1 : MAX_ZOOM;
  private boomFraction = 1;

  resize(width: number, height: number): void {
    this.camera.aspect = width / height;
    const fieldOfView = 2 * Math.atan(Math.tan(HORIZONTAL_FIELD_OF_VIEW / 2) / this.camera.aspect);
    this.camera.fov = MathUtils.clamp(
      MathUtils.radToDeg(fieldOfView),
      MIN_FIELD_OF_VIEW_DEGREES,
      MAX_FIELD_OF_VIEW_DEGREES,
    );
    this.camera.updateProjectionMatrix();
  }

  applyDrag(deltaX: number, deltaY: number): void {
    this.yaw -= deltaX * RADIANS_PER_PIXEL;
    this.targetZoom = MathUtils.clamp(this.targetZoom + deltaY * ZOOM_PER_PIXEL, MIN_ZOOM, MAX_ZOOM);
  }

  update(target: GroundPoint, terrain: Terrain, roll: number, frameSeconds: number): void {
    this.zoom = MathUtils.damp(this.zoom, this.targetZoom, 2.5, frameSeconds);
    const boom = { target, yaw: this.yaw, length: DISTANCE * this.zoom, height: HEIGHT * this.zoom ** 1.2 };
    const obstructions = listObstructions(boom, terrain.obstacles, terrain.period);
    this.yaw = MathUtils.damp(this.yaw, getClearYaw(boom, obstructions, terrain.period), 8, frameSeconds);

    const clearFraction = Math.max(
      getClearFraction({ ...boom, yaw: this.yaw }, obstructions, terrain.period),
      MIN_BOOM_FRACTION,
    );
    const dampingRate = clearFraction < this.boomFraction ? 14 : 2.5;
    this.boomFraction = MathUtils.damp(this.boomFraction, clearFraction, dampingRate, frameSeconds);

    const offset = rotatePoint({ x: 0, z: boom.length * this.boomFraction }, this.yaw);
    this.camera.position.set(target.x + offset.x, boom.height, target.z + offset.z);
    this.camera.lookAt(target.x, TARGET_HEIGHT * this.boomFraction * Math.min(this.zoom, 1), target.z);
    this.camera.rotateZ(roll * Math.cos(this.yaw));
    this.camera.updateMatrixWorld();
  }
}
