import { ExtrudeGeometry, Shape, SphereGeometry } from 'three';

import type { GeometryBuilder, Triple } from '../../../engine/GeometryBuilder';
import { getRandomBetween, getRandomItem, type Random } from '../../../engine/random';
import { BURGUNDY, CREAM, getAngles, getRange, SIDES, WOOD } from '../../scenery/props';
import type { SceneryBuilder } from '../../scenery/SceneryBuilder';
import { addSign } from '../../scenery/sign';

export const PALE_WOOD = '#e6c08a';
export const TOY_RED = '#d1433f';
export const TOY_BLUE = '#41649e';
export const TOY_YELLOW = '#f0b54f';
const TREE_COLORS = ['#3c7a4c', '#4f8f52', '#2f6a4b', '#3c7a4c', '#e58d38', '#d9a441'];
const PETAL_COLORS = ['#fff6e0', '#ffd45e', '#f08a9b'];

/** Adds a turned wooden tree on its round stand. */
export function addToyTree(builder: SceneryBuilder, random: Random, size: number): void {
  const tree = builder.solid.withTransform({ scale: [size, size, size] });
  const color = getRandomItem(random, TREE_COLORS);
  tree.addCylinder(0.85, 0.14, { position: [0, 0.07, 0], color: PALE_WOOD, segments: 12 });
  tree.addCylinder(0.2, 1.6, { position: [0, 0.8, 0], color: '#8d5a33', segments: 7 });
  if (random() < 0.2) {
    tree.addSphere(1.25, { position: [0, 2.6, 0], color, segments: 10 });
    for (const angle of getAngles(6, random())) {
      const position: Triple = [Math.cos(angle) * 1.16, 2.6 + Math.sin(angle * 2) * 0.4, Math.sin(angle) * 1.16];
      tree.addSphere(0.15, { position, color: TOY_RED, segments: 6 });
    }
  } else {
    for (const tier of [0, 1, 2]) {
      tree.addCylinder(1.4 - tier * 0.33, 1.9 - tier * 0.15, {
        position: [0, 2 + tier * 0.95, 0],
        topRadius: 0,
        color,
        segments: 12,
      });
    }
  }
  builder.addObstacle({ radius: 1.15 * size, height: 4.5 * size });
}

export function addMushroom(builder: SceneryBuilder, size: number): void {
  const mushroom = builder.solid.withTransform({ scale: [size, size, size] });
  mushroom.addCylinder(0.3, 0.8, { position: [0, 0.4, 0], topRadius: 0.2, color: CREAM });
  mushroom.addCylinder(0.2, 0.1, { position: [0, 0.7, 0], topRadius: 0.7, color: '#e8d2ae', segments: 12 });
  const cap = mushroom.withTransform({ position: [0, 0.75, 0], scale: [1, 0.8, 1] });
  cap.addGeometry(new SphereGeometry(0.7, 12, 5, 0, Math.PI * 2, 0, Math.PI / 2), { color: TOY_RED });
  getAngles(9).forEach((yaw, index) => {
    const spot = cap.withTransform({ rotation: [0, yaw, index % 2 === 0 ? 1.15 : 0.55] });
    spot.addSphere(0.11, { position: [0, 0.67, 0], scale: [1, 0.4, 1], color: '#fffaf0', segments: 6 });
  });
  builder.addObstacle({ radius: 0.5 * size, height: 1.3 * size });
}

/** Adds an alphabet block whose lower face is at `y`. */
export function addLetterBlock(builder: SceneryBuilder, letter: string, color: string, y = 0): void {
  const center = y + 0.55;
  builder.solid.addBox([1.1, 1.1, 1.1], { position: [0, center, 0], color: PALE_WOOD });
  builder.solid.addBox([1.12, 0.88, 0.88], { position: [0, center, 0], color });
  builder.solid.addBox([0.88, 1.12, 0.88], { position: [0, center, 0], color });
  builder.solid.addBox([0.88, 0.88, 1.12], { position: [0, center, 0], color });
  addSign(builder, letter, { position: [0, center, 0.575], width: 0.88, height: 0.88, backgroundColor: color });
  builder.addObstacle({ width: 1.1, depth: 1.1 });
}

export function addBlockCastle(builder: SceneryBuilder): void {
  for (const side of SIDES) {
    const x = side * 1.7;
    builder.solid.addBox([1.4, 1.4, 1.4], { position: [x, 0.7, 0], color: side < 0 ? TOY_BLUE : TOY_YELLOW });
    builder.solid.addCylinder(0.6, 1.5, { position: [x, 2.15, 0], color: PALE_WOOD, segments: 12 });
    builder.solid.addCylinder(0.85, 1.3, { position: [x, 4.15, 0], topRadius: 0, color: TOY_RED, segments: 12 });
    builder.withOrigin(x, 0).addObstacle({ width: 1.4, depth: 1.4, height: 4.5 });
  }
  builder.solid.addBox([4.9, 0.6, 1.4], { position: [0, 3.2, 0], color: '#5f9c6a' });
  addHeart(builder.solid, [0, 4.05, 0], 1);
}

export function addHeart(builder: GeometryBuilder, position: Triple, size: number): void {
  const outline = new Shape()
    .moveTo(0, -0.55)
    .bezierCurveTo(-1, 0.15, -0.4, 0.85, 0, 0.3)
    .bezierCurveTo(0.4, 0.85, 1, 0.15, 0, -0.55);
  const geometry = new ExtrudeGeometry(outline, { depth: 0.26, bevelEnabled: false, curveSegments: 7 });
  builder.addGeometry(geometry.translate(0, 0, -0.13), { position, scale: [size, size, size], color: '#c2344a' });
}

export function addFlower(builder: GeometryBuilder, random: Random): void {
  const height = getRandomBetween(random, 0.2, 0.38);
  builder.addCylinder(0.018, height, { position: [0, height / 2, 0], color: '#3c7a4c', segments: 3 });
  const head = builder.withTransform({ position: [0, height, 0], rotation: [0.5, 0, random() - 0.5] });
  head.addCylinder(0.11, 0.03, { color: getRandomItem(random, PETAL_COLORS), segments: 6 });
  head.addCylinder(0.04, 0.06, { color: '#e58d38', segments: 4 });
}

export function addGrassTuft(builder: GeometryBuilder): void {
  for (const lean of [-0.4, 0, 0.4]) {
    builder.addCylinder(0.05, 0.3, {
      position: [-lean * 0.25, 0.13, 0],
      rotation: [0, 0, lean],
      topRadius: 0,
      color: '#6aa24f',
      segments: 3,
    });
  }
}

export function addPicnic(builder: SceneryBuilder): void {
  getRange(-1, 1, 0.4).forEach((x, column) => {
    getRange(-1, 1, 0.4).forEach((z, row) => {
      builder.solid.addBox([0.4, 0.04, 0.4], {
        position: [x, 0.03, z],
        color: (column + row) % 2 === 0 ? BURGUNDY : CREAM,
      });
    });
  });
  builder.solid.addBox([0.7, 0.4, 0.45], { position: [0.3, 0.25, -0.4], color: WOOD });
  builder.solid.addCylinder(0.24, 0.1, { position: [-0.45, 0.1, 0.3], color: TOY_YELLOW });
  builder.withOrigin(0.3, -0.4).addObstacle({ radius: 0.35 });
}
