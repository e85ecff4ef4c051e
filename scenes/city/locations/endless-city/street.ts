import { IcosahedronGeometry } from 'three';

import { getRandomItem, type Random } from '../../../engine/random';
import { addTile, getAngles, getRange, IRON, SIDES } from '../../scenery/props';
import { LAMP_COLOR, type SceneryBuilder } from '../../scenery/SceneryBuilder';
import { BLOCK_HALF_WIDTH, BLOCK_PITCH } from './grid';

export const STREET_LAMP_HEIGHT = 4.6;
const FOLIAGE_COLORS = ['#4f8a5b', '#d98a3d', '#c9643f', '#6c9a55'];
const ROAD_LEVEL = -0.1;

export function addStreetLamp(builder: SceneryBuilder): void {
  const top = STREET_LAMP_HEIGHT;
  builder.walls.addCylinder(0.2, 0.7, { position: [0, 0.35, 0], topRadius: 0.1, color: IRON, segments: 6 });
  builder.walls.addCylinder(0.06, top, { position: [0, top / 2, 0], color: IRON, segments: 6 });
  builder.emissive.addCylinder(0.14, 0.45, {
    position: [0, top + 0.22, 0],
    topRadius: 0.25,
    color: LAMP_COLOR,
    segments: 6,
  });
  builder.walls.addCylinder(0.34, 0.26, { position: [0, top + 0.57, 0], topRadius: 0, color: IRON, segments: 6 });
  builder.addHalo([0, top + 0.15, 0]);
  builder.addLightPool(6);
  builder.addObstacle({ radius: 0.15 });
}

export function addStreetTree(builder: SceneryBuilder, random: Random): void {
  const color = getRandomItem(random, FOLIAGE_COLORS);
  builder.solid.addCylinder(0.6, 0.45, { position: [0, 0.22, 0], topRadius: 0.7, color: '#9c8490', segments: 8 });
  builder.solid.addCylinder(0.16, 2.6, { position: [0, 1.3, 0], topRadius: 0.1, color: '#5d4036', segments: 6 });
  for (const [x, y, z, radius] of [
    [0, 3.5, 0, 1.25],
    [0.75, 2.95, 0.2, 0.8],
    [-0.7, 3, -0.25, 0.85],
  ] as const) {
    builder.solid.addGeometry(new IcosahedronGeometry(radius, 1), {
      position: [x, y, z],
      rotation: [random(), random(), 0],
      color,
    });
  }
  builder.addObstacle({ radius: 0.7, height: 4.6 });
}

/** Adds a block's pavement and its half of the four streets around it. */
export function addStreets(builder: SceneryBuilder, random: Random): void {
  const width = BLOCK_HALF_WIDTH * 2;
  addTile(builder.solid, BLOCK_PITCH, BLOCK_PITCH, [0, ROAD_LEVEL, 0], '#5f5b7c');
  builder.solid.addBox([width, 0.2, width], { position: [0, -0.1, 0], color: '#94829a' });

  for (const yaw of getAngles(4)) {
    const side = builder.withOrigin(0, 0, yaw);
    const markingLevel = ROAD_LEVEL + 0.03;
    side.solid.addBox([width, 0.14, 0.3], { position: [0, -0.04, BLOCK_HALF_WIDTH], color: '#c2b0b5' });
    for (const x of getRange(-12, 12, 4)) {
      addTile(side.solid, 2, 0.1, [x, markingLevel, BLOCK_PITCH / 2 - 0.05], '#f0cf7c');
    }
    for (const direction of SIDES) {
      for (const z of getRange(BLOCK_HALF_WIDTH + 0.9, BLOCK_PITCH / 2, 1.15)) {
        addTile(side.solid, 2.6, 0.6, [direction * 16.2, markingLevel, z], '#e4d8d6');
      }
      addStreetLamp(side.withOrigin(direction * 14, BLOCK_HALF_WIDTH - 0.7));
      addStreetTree(side.withOrigin(direction * 7.5, BLOCK_HALF_WIDTH - 0.9), random);
    }
  }
}
