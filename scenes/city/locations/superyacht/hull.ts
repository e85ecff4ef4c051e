import { Color, ExtrudeGeometry, Shape, Vector2 } from 'three';

import type { GeometryBuilder } from '../../../engine/GeometryBuilder';
import { getRandomBetween, type Random } from '../../../engine/random';
import { addRod, addTile, FLAT_ROTATION, getRange, SIDES } from '../../scenery/props';
import { LAMP_COLOR, type SceneryBuilder } from '../../scenery/SceneryBuilder';
import { BOW_Z, getHalfWidth, HALF_BEAM, STERN_Z } from './deckOutline';

export const HULL_WHITE = '#f2f0ea';
export const NAVY = '#24355c';
export const STEEL = '#dfe4ea';
const PLANK_WIDTH = 0.3;
const PLANK_LENGTH = 3.2;

/** Adds a slice of the hull from `top` down by `height`, scaled in plan by `scale`. */
function addHullSlice(builder: GeometryBuilder, top: number, height: number, scale: number, color: string): void {
  const starboard = getRange(BOW_Z, STERN_Z, 1).map((z) => new Vector2(getHalfWidth(z), -z));
  const port = starboard.slice(1).map(({ x, y }) => new Vector2(-x, y));
  const geometry = new ExtrudeGeometry(new Shape([...starboard, ...port.reverse()]), {
    depth: height,
    bevelEnabled: false,
  });
  builder.addGeometry(geometry, {
    position: [0, top - height, 0],
    rotation: FLAT_ROTATION,
    scale: [scale, scale, 1],
    color,
  });
}

function addPlanks(builder: GeometryBuilder, random: Random): void {
  for (const x of getRange(-HALF_BEAM + PLANK_WIDTH, HALF_BEAM - PLANK_WIDTH, PLANK_WIDTH)) {
    let start = getRange(BOW_Z, STERN_Z, 0.1).find((z) => getHalfWidth(z) > Math.abs(x) + 0.1) ?? STERN_Z;
    while (start < STERN_Z) {
      const end = Math.min(start + PLANK_LENGTH * getRandomBetween(random, 0.6, 1.4), STERN_Z);
      const color = new Color('#b3835a').offsetHSL(0, 0, getRandomBetween(random, -0.025, 0.025));
      addTile(builder, PLANK_WIDTH - 0.025, end - start - 0.025, [x, 0.01, (start + end) / 2], color.getStyle());
      start = end;
    }
  }
}

function addRailSection(builder: SceneryBuilder, start: Vector2, end: Vector2): void {
  const center = start.clone().lerp(end, 0.5);
  const section = builder.withOrigin(center.x, center.y, Math.atan2(end.x - start.x, end.y - start.y));
  const length = start.distanceTo(end) + 0.08;
  section.solid.addBox([0.36, 0.42, length], { position: [0, 0.19, 0], color: HULL_WHITE });
  section.solid.addBox([0.14, 0.07, length], { position: [0, 1.2, 0], color: '#8a5632' });
  section.emissive.addBox([0.39, 0.07, 0.24], { position: [0, 0.22, 0], color: LAMP_COLOR });
  section.addLightPool(1.5, '#b9824d');
  addRod(section.solid, [0, 0.8, -length / 2], [0, 0.8, length / 2], 0.02, STEEL);
  addRod(builder.solid, [start.x, 0.4, start.y], [start.x, 1.2, start.y], 0.035, STEEL);
}

export function addHull(builder: SceneryBuilder, random: Random): void {
  addHullSlice(builder.solid, -0.02, 0.05, 1, '#4a3325');
  addHullSlice(builder.walls, -0.07, 2.2, 1.015, HULL_WHITE);
  addHullSlice(builder.walls, -2.27, 5, 0.96, NAVY);
  addPlanks(builder.solid, random);

  const sectionLength = (STERN_Z - BOW_Z) / 40;
  for (const side of SIDES) {
    const getRailPoint = (z: number): Vector2 => new Vector2(side * getHalfWidth(z), z);
    for (const z of getRange(BOW_Z, STERN_Z - sectionLength, sectionLength)) {
      addRailSection(builder, getRailPoint(z), getRailPoint(z + sectionLength));
    }
    for (const x of getRange(0, 4, 1).map((index) => (side * index * HALF_BEAM) / 5)) {
      addRailSection(builder, new Vector2(x, STERN_Z), new Vector2(x + (side * HALF_BEAM) / 5, STERN_Z));
    }
    for (const z of getRange(0, STERN_Z - 3, 3)) {
      builder.emissive.addBox([0.1, 0.4, 1.2], {
        position: [side * (getHalfWidth(z) + 0.1), -1.2, z],
        color: LAMP_COLOR,
      });
    }
  }
}
