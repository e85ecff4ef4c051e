import { Vector3, type Camera } from 'three';

import type { GroundPoint } from '../protocol';

/** A position in CSS pixels, and its distance from the camera in metres. */
export interface ScreenPoint {
  x: number;
  y: number;
  distance: number;
}

const vector = new Vector3();

/** Projects the point `height` metres above `position`. Returns null if it is outside the view. */
export function projectPoint(position: GroundPoint, height: number, camera: Camera): ScreenPoint | null {
  const distance = vector.set(position.x, height, position.z).distanceTo(camera.position);
  vector.project(camera);
  if (Math.abs(vector.x) > 1.05 || Math.abs(vector.y) > 1 || Math.abs(vector.z) > 1) {
    return null;
  }
  return { x: ((1 + vector.x) / 2) * window.innerWidth, y: ((1 - vector.y) / 2) * window.innerHeight, distance };
}

export interface TapTarget {
  position: GroundPoint;
  height: number;
  onPress(): void;
}

const MIN_TARGET_RADIUS_PIXELS = 22;
const MAX_TARGET_DISTANCE = 45;

/** Returns the target whose centre is nearest to the tap, among those that the tap is on. */
export function findTapTarget(x: number, y: number, targets: TapTarget[], camera: Camera): TapTarget | null {
  let nearestTarget: TapTarget | null = null;
  let nearestOffset = Infinity;
  for (const target of targets) {
    const center = projectPoint(target.position, target.height / 2, camera);
    const top = projectPoint(target.position, target.height, camera);
    if (center === null || top === null || center.distance > MAX_TARGET_DISTANCE) {
      continue;
    }
    const offset = Math.hypot(center.x - x, center.y - y);
    if (offset < nearestOffset && offset <= Math.max(center.y - top.y, MIN_TARGET_RADIUS_PIXELS)) {
      nearestTarget = target;
      nearestOffset = offset;
    }
  }
  return nearestTarget;
}
