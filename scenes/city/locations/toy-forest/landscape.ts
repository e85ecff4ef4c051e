import { Mesh, MeshBasicMaterial } from 'three';

import { GeometryBuilder } from '../../../engine/GeometryBuilder';
import { getRandomBetween, getRandomItem, type Random } from '../../../engine/random';
import { getSeparation } from '../../collision';
import { rotatePoint } from '../../coordinates';
import type { GroundPoint } from '../../protocol';
import { addCloud } from '../../scenery/clouds';
import { addDisc, getAngles } from '../../scenery/props';
import type { SceneryBuilder } from '../../scenery/SceneryBuilder';
import { addFlower, addGrassTuft, addMushroom, addToyTree, PALE_WOOD } from './toys';
import { TRACK_CENTER_Z, TRACK_RADIUS } from './Train';

export const MEADOW_RADIUS = 27;
const CLEARING_RADIUS = 3.4;

function getRandomPoint(random: Random, minRadius: number, maxRadius: number): GroundPoint {
  return rotatePoint({ x: 0, z: getRandomBetween(random, minRadius, maxRadius) }, random() * Math.PI * 2);
}

function isUnoccupied(builder: SceneryBuilder, point: GroundPoint, radius: number): boolean {
  const trackDistance = Math.abs(Math.hypot(point.x, point.z - TRACK_CENTER_Z) - TRACK_RADIUS);
  return (
    trackDistance > radius + 1 &&
    builder.content.obstacles.every((obstacle) => getSeparation(point, radius, obstacle, Infinity) === null)
  );
}

export function addGround(builder: SceneryBuilder, random: Random): void {
  const { solid } = builder;
  addDisc(solid, 200, [0, -0.02, 0], '#7fa653');
  for (let index = 0; index < 46; index += 1) {
    const { x, z } = getRandomPoint(random, 4, 32);
    addDisc(solid, getRandomBetween(random, 1.4, 3.6), [x, 0.005, z], '#8ab05a');
  }
  addDisc(solid, CLEARING_RADIUS + 0.18, [0, 0.025, 0], '#9c6a3c');
  [3.4, 2.85, 2.7, 2.05, 1.92, 1.25, 1.14, 0.45].forEach((radius, index) => {
    addDisc(solid, radius, [0, 0.032 + index * 0.004, 0], index % 2 === 0 ? PALE_WOOD : '#d4a86e');
  });
  for (const yaw of [0, 1.5, -1.5, Math.PI + 0.55, Math.PI - 0.55]) {
    for (const distance of [4.3, 5.4, 6.5]) {
      const { x, z } = rotatePoint({ x: (random() - 0.5) * 0.4, z: distance }, yaw);
      solid.addCylinder(0.44, 0.06, { position: [x, 0.025, z], color: PALE_WOOD });
    }
  }
  for (const angle of getAngles(16, 0.2)) {
    const { x, z } = rotatePoint({ x: 0, z: getRandomBetween(random, 72, 90) }, angle);
    const color = getRandomItem(random, ['#5f9160', '#6f9c5c']);
    builder.walls.addSphere(26, {
      position: [x, -2, z],
      scale: [1, getRandomBetween(random, 0.3, 0.46), 1],
      color,
      segments: 18,
    });
  }
}

/** Fills the ground that the landmarks left free, so it is called after them. */
export function addVegetation(builder: SceneryBuilder, random: Random): void {
  for (let index = 0; index < 640; index += 1) {
    const point = getRandomPoint(random, 15, 56);
    const size = getRandomBetween(random, 1, 1.9);
    // The avenues along the z axis keep the sunrise visible and the default camera clear.
    const isInAvenue = Math.abs(point.x) < 3.5 && Math.abs(point.z) < 40;
    if (!isInAvenue && isUnoccupied(builder, point, size * 1.4 + 0.8)) {
      addToyTree(builder.withOrigin(point.x, point.z), random, size);
    }
  }
  for (let index = 0; index < 44; index += 1) {
    const point = getRandomPoint(random, 8, MEADOW_RADIUS);
    if (isUnoccupied(builder, point, 1)) {
      addMushroom(builder.withOrigin(point.x, point.z, random()), getRandomBetween(random, 0.4, 1));
    }
  }
  for (let index = 0; index < 440; index += 1) {
    const point = getRandomPoint(random, CLEARING_RADIUS + 0.5, index % 3 === 0 ? 9 : MEADOW_RADIUS);
    if (isUnoccupied(builder, point, 0.2)) {
      const addPlant = index % 2 === 0 ? addFlower : addGrassTuft;
      addPlant(builder.withOrigin(point.x, point.z, random() - 0.5).solid, random);
    }
  }
}

export function createClouds(random: Random): Mesh {
  const builder = new GeometryBuilder();
  for (const yaw of getAngles(13, 0.24)) {
    const size = getRandomBetween(random, 4, 6.5);
    const cloud = builder
      .withTransform({ rotation: [0, yaw, 0] })
      .withTransform({ position: [0, getRandomBetween(random, 32, 50), -170], scale: [size, size, size] });
    addCloud(cloud, random, '#fff3dc');
  }
  return new Mesh(builder.build(), new MeshBasicMaterial({ vertexColors: true, fog: false }));
}
