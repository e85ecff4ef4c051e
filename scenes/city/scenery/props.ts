import { CircleGeometry, Euler, PlaneGeometry, Quaternion, RingGeometry, Vector3 } from 'three';

import type { GeometryBuilder, Triple } from '../../engine/GeometryBuilder';
import { LAMP_COLOR, type SceneryBuilder } from './SceneryBuilder';

export const SIDES = [-1, 1] as const;
export const CREAM = '#f7ecd6';
export const BURGUNDY = '#a3303f';
export const WOOD = '#a9713f';
export const IRON = '#2b2740';
export const FLAT_ROTATION: Triple = [-Math.PI / 2, 0, 0];

/** Returns `count` angles that divide the circle evenly. */
export function getAngles(count: number, offset = 0): number[] {
  return Array.from({ length: count }, (_, index) => offset + (index / count) * Math.PI * 2);
}

/** Returns the numbers from `start` to `end` inclusive, `step` apart. */
export function getRange(start: number, end: number, step: number): number[] {
  return Array.from({ length: Math.floor((end - start) / step + 1e-6) + 1 }, (_, index) => start + index * step);
}

export function addTile(builder: GeometryBuilder, width: number, depth: number, position: Triple, color: string): void {
  builder.addGeometry(new PlaneGeometry(width, depth), { position, rotation: FLAT_ROTATION, color });
}

export function addDisc(builder: GeometryBuilder, radius: number, position: Triple, color: string): void {
  builder.addGeometry(new CircleGeometry(radius, 28), { position, rotation: FLAT_ROTATION, color });
}

export function addRing(builder: GeometryBuilder, radius: number, width: number, y: number, color: string): void {
  const geometry = new RingGeometry(radius - width / 2, radius + width / 2, 64);
  builder.addGeometry(geometry, { position: [0, y, 0], rotation: FLAT_ROTATION, color });
}

export function addRod(builder: GeometryBuilder, start: Triple, end: Triple, radius: number, color: string): void {
  const direction = new Vector3(...end).sub(new Vector3(...start));
  const center = new Vector3(...start).addScaledVector(direction, 0.5);
  const orientation = new Quaternion().setFromUnitVectors(new Vector3(0, 1, 0), direction.clone().normalize());
  const { x, y, z } = new Euler().setFromQuaternion(orientation);
  builder.addCylinder(radius, direction.length(), {
    position: center.toArray(),
    rotation: [x, y, z],
    color,
    segments: 4,
  });
}

/** Adds a sagging wire with bulbs. */
export function addStringLights(builder: SceneryBuilder, start: Triple, end: Triple): void {
  const [startPoint, endPoint] = [new Vector3(...start), new Vector3(...end)];
  const length = startPoint.distanceTo(endPoint);
  const segmentCount = Math.round(length / 0.95);
  let previous = start;
  for (let index = 1; index <= segmentCount; index += 1) {
    const fraction = index / segmentCount;
    const { x, y, z } = startPoint.clone().lerp(endPoint, fraction);
    const point: Triple = [x, y - Math.sin(fraction * Math.PI) * length * 0.06, z];
    addRod(builder.walls, previous, point, 0.014, IRON);
    if (index < segmentCount) {
      const position: Triple = [x, point[1] - 0.08, z];
      builder.emissive.addSphere(0.075, { position, color: LAMP_COLOR, segments: 5 });
      builder.addHalo(position);
    }
    previous = point;
  }
}

/** Adds a striped awning that slopes down toward +z from its top edge at `y`. */
export function addAwning(builder: GeometryBuilder, width: number, y: number, z: number, color: string): void {
  const stripeCount = 2 * Math.round(width / 0.9) + 1;
  const stripeWidth = width / stripeCount;
  for (let index = 0; index < stripeCount; index += 1) {
    const x = (index + 0.5) * stripeWidth - width / 2;
    const stripeColor = index % 2 === 0 ? color : CREAM;
    builder.addBox([stripeWidth, 0.05, 1.15], {
      position: [x, y - 0.25, z + 0.5],
      rotation: [0.45, 0, 0],
      color: stripeColor,
    });
    builder.addBox([stripeWidth, 0.2, 0.04], { position: [x, y - 0.58, z + 1.01], color: stripeColor });
  }
}

export function addBench(builder: SceneryBuilder): void {
  for (const offset of [-0.18, 0, 0.18]) {
    builder.solid.addBox([1.9, 0.06, 0.15], { position: [0, 0.5, offset], color: WOOD });
    builder.solid.addBox([1.9, 0.13, 0.05], { position: [0, 0.85 + offset, -0.3], color: WOOD });
  }
  for (const side of SIDES) {
    builder.solid.addBox([0.08, 0.48, 0.5], { position: [side * 0.8, 0.24, 0], color: IRON });
    builder.solid.addBox([0.08, 1.05, 0.06], { position: [side * 0.8, 0.53, -0.35], color: IRON });
  }
  builder.addObstacle({ width: 1.9, depth: 0.6 });
}

/** Adds a round table for two with a candle. */
export function addCafeTable(builder: SceneryBuilder, chairColor: string): void {
  builder.solid.addCylinder(0.55, 0.06, { position: [0, 0.82, 0], color: CREAM, segments: 12 });
  builder.solid.addCylinder(0.05, 0.8, { position: [0, 0.4, 0], color: IRON, segments: 5 });
  builder.emissive.addCylinder(0.06, 0.16, { position: [0.15, 0.93, 0.1], color: LAMP_COLOR, segments: 5 });
  builder.addHalo([0.15, 1.05, 0.1]);
  for (const side of SIDES) {
    builder.solid.addBox([0.46, 0.07, 0.46], { position: [side * 0.92, 0.5, 0], color: chairColor });
    builder.solid.addBox([0.06, 0.5, 0.46], { position: [side * 1.14, 0.78, 0], color: chairColor });
    builder.solid.addCylinder(0.2, 0.48, {
      position: [side * 0.92, 0.24, 0],
      topRadius: 0.05,
      color: IRON,
      segments: 4,
    });
  }
  builder.addObstacle({ width: 1.4, radius: 0.5 });
  builder.addLightPool(2.6);
}
