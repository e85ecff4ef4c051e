import type { Triple } from '../../../engine/GeometryBuilder';
import {
  addCafeTable,
  addDisc,
  addRing,
  addRod,
  addStringLights,
  BURGUNDY,
  CREAM,
  getRange,
  SIDES,
  WOOD,
} from '../../scenery/props';
import { LAMP_COLOR, type SceneryBuilder } from '../../scenery/SceneryBuilder';
import { BOW_Z, getHalfWidth } from './deckOutline';
import { HULL_WHITE, NAVY, STEEL } from './hull';

const POLE_HEIGHT = 3.9;

function addHotTub(builder: SceneryBuilder): void {
  builder.solid.addCylinder(2.05, 0.25, { position: [0, 0.12, 0], color: WOOD, segments: 20 });
  builder.solid.addCylinder(1.75, 0.7, { position: [0, 0.35, 0], color: HULL_WHITE, segments: 20 });
  addDisc(builder.emissive, 1.45, [0, 0.71, 0], '#3fb9c9');
  addDisc(builder.emissive, 1, [0, 0.725, 0], '#6ad6dc');
  addRing(builder.emissive, 1.2, 0.05, 0.74, '#c9f6f2');
  addRing(builder.emissive, 0.55, 0.05, 0.74, '#c9f6f2');
  builder.addLightPool(3.6, '#3f9fb0');
  builder.addObstacle({ radius: 2.05 });
}

function addLounger(builder: SceneryBuilder): void {
  builder.solid.addBox([0.8, 0.26, 2], { position: [0, 0.15, 0], color: WOOD });
  builder.solid.addBox([0.72, 0.14, 1.3], { position: [0, 0.35, 0.32], color: CREAM });
  builder.solid.addBox([0.72, 0.14, 0.85], { position: [0, 0.58, -0.62], rotation: [0.65, 0, 0], color: CREAM });
  builder.solid.addBox([0.74, 0.15, 0.3], { position: [0, 0.355, 0.6], color: NAVY });
  builder.addObstacle({ width: 0.8, depth: 2 });
}

function addSofa(builder: SceneryBuilder): void {
  builder.solid.addBox([3.2, 0.32, 0.9], { position: [0, 0.16, 0], color: HULL_WHITE });
  builder.solid.addBox([3.2, 0.9, 0.2], { position: [0, 0.45, -0.4], color: HULL_WHITE });
  for (const x of [-1.04, 0, 1.04]) {
    builder.solid.addBox([0.98, 0.18, 0.72], { position: [x, 0.41, 0.08], color: '#3d5588' });
    builder.solid.addBox([0.46, 0.42, 0.15], {
      position: [x, 0.7, -0.2],
      rotation: [-0.25, 0, 0],
      color: x === 0 ? BURGUNDY : '#f0d98c',
    });
  }
  builder.addObstacle({ width: 3.2, depth: 0.9 });
}

function addLantern(builder: SceneryBuilder): void {
  builder.solid.addBox([0.34, 0.08, 0.34], { position: [0, 0.06, 0], color: NAVY });
  builder.emissive.addBox([0.24, 0.4, 0.24], { position: [0, 0.3, 0], color: LAMP_COLOR });
  builder.solid.addCylinder(0.27, 0.18, {
    position: [0, 0.59, 0],
    rotation: [0, Math.PI / 4, 0],
    topRadius: 0.04,
    color: NAVY,
    segments: 4,
  });
  builder.addHalo([0, 0.5, 0]);
  builder.addLightPool(2.8);
  builder.addObstacle({ radius: 0.18 });
}

function addBar(builder: SceneryBuilder): void {
  builder.solid.addBox([3.6, 1.1, 0.8], { position: [0, 0.55, 0], color: NAVY });
  builder.solid.addBox([3.9, 0.08, 1.05], { position: [0, 1.14, 0], color: WOOD });
  builder.emissive.addBox([3.62, 0.05, 0.82], { position: [0, 1.02, 0], color: LAMP_COLOR });
  for (const x of getRange(-1.2, 1.2, 1.2)) {
    builder.solid.addCylinder(0.05, 0.7, { position: [x, 0.35, 0.9], color: STEEL, segments: 5 });
    builder.solid.addCylinder(0.25, 0.1, { position: [x, 0.75, 0.9], color: BURGUNDY });
    builder.solid.addCylinder(0.07, 0.32, {
      position: [x + 0.3, 1.34, 0],
      topRadius: 0.03,
      color: '#4f9a78',
      segments: 6,
    });
  }
  builder.withOrigin(0, 0.35).addObstacle({ width: 3.8, depth: 1.6 });
}

/** Adds the bow mast, and strings of lights that run from it along both rails. */
function addRigging(builder: SceneryBuilder): void {
  const mastZ = BOW_Z + 1;
  const mastTop: Triple = [0, 6.2, mastZ];
  addRod(builder.walls, [0, 0, mastZ], mastTop, 0.07, HULL_WHITE);
  builder.walls.addCylinder(0.3, 1.3, {
    position: [0.65, 5.75, mastZ],
    rotation: [0, 0, -Math.PI / 2],
    scale: [1, 1, 0.1],
    topRadius: 0,
    color: '#d8475a',
  });
  for (const side of SIDES) {
    let previousTop = mastTop;
    for (const z of [-7, 3, 13]) {
      const x = side * getHalfWidth(z);
      addRod(builder.walls, [x, 0, z], [x, POLE_HEIGHT, z], 0.05, HULL_WHITE);
      addStringLights(builder, previousTop, [x, POLE_HEIGHT, z]);
      previousTop = [x, POLE_HEIGHT, z];
    }
  }
}

export function addFurniture(builder: SceneryBuilder): void {
  addRigging(builder);
  addHotTub(builder.withOrigin(0, -11.8));
  addBar(builder.withOrigin(0, 15, Math.PI));
  builder.addLightPool(8, '#e0a468');
  for (const side of SIDES) {
    addSofa(builder.withOrigin(side * 5.75, -1.5, (-side * Math.PI) / 2));
    addLantern(builder.withOrigin(side * 2.3, -9.4));
    addLantern(builder.withOrigin(side * 5.7, 1));
    addLantern(builder.withOrigin(side * 1.2, -15.4));
    addCafeTable(builder.withOrigin(side * 3.6, 10.5), NAVY);
    for (const z of [4.8, 6.4]) {
      addLounger(builder.withOrigin(side * 5.1, z, (-side * Math.PI) / 2));
    }
    addLounger(builder.withOrigin(side * 1.6, 35.5));
    addLounger(builder.withOrigin(side * 3.4, 35.5));
  }
}
