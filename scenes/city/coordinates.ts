import type { GroundPoint } from './protocol';

/** Maps `value` into the range from -period/2 to period/2. A `period` of Infinity leaves it unchanged. */
export function wrapValue(value: number, period: number): number {
  return Number.isFinite(period) ? value - period * Math.round(value / period) : value;
}

export function wrapPoint(point: GroundPoint, period: number): GroundPoint {
  return { x: wrapValue(point.x, period), z: wrapValue(point.z, period) };
}

/** In a world that repeats every `period` metres, returns the copy of `point` that is nearest to `origin`. */
export function getNearestCopy(point: GroundPoint, origin: GroundPoint, period: number): GroundPoint {
  return { x: origin.x + wrapValue(point.x - origin.x, period), z: origin.z + wrapValue(point.z - origin.z, period) };
}

export function getDistance(first: GroundPoint, second: GroundPoint): number {
  return Math.hypot(first.x - second.x, first.z - second.z);
}

/** Rotates `point` about the vertical axis by `yaw` radians, in the direction that three.js uses. */
export function rotatePoint({ x, z }: GroundPoint, yaw: number): GroundPoint {
  return { x: x * Math.cos(yaw) + z * Math.sin(yaw), z: z * Math.cos(yaw) - x * Math.sin(yaw) };
}
