import { IcosahedronGeometry, type Mesh } from 'three';

import { getCyclicItem } from '../../engine/cyclic';
import { GeometryBuilder } from '../../engine/GeometryBuilder';
import { createRandom, getRandomBetween, getRandomItem, type Random } from '../../engine/random';
import { createLitMesh } from '../../games/lighting';
import { addBarn } from './barn';

const WOOD_COLOR = '#a9763f';
const WHITE_COLOR = '#fefaf0';
const FOLIAGE_COLORS = ['#dd8a3c', '#5c8a4e', '#c9603a', '#6f9a50'];
const FENCE_Z = -13.5;
const PIT = { centerZ: -7.5, width: 3.7, length: 5.4 };

/** Everything around the game that does not move. */
export function createFarm(): Mesh {
  const builder = new GeometryBuilder();
  const random = createRandom(4);
  addFields(builder);
  addPit(builder);
  addPitchingDeck(builder);
  addFence(builder);
  addBunting(builder);
  addBarn(builder.withTransform({ position: [2.6, 0, -34], rotation: [0, -0.4, 0] }));
  addTrees(builder, random);
  addFlowers(builder, random);
  addHarvest(builder.withTransform({ position: [-2.6, 0, -11.6], rotation: [0, 0.3, 0] }));
  return createLitMesh(builder.build());
}

function addFields(builder: GeometryBuilder): void {
  builder.addBox([300, 0.1, 200], { position: [0, -0.07, -90], color: '#9aae5c' });
  for (let index = 0; index < 14; index += 1) {
    const color = index % 2 === 0 ? '#8fae5b' : '#83a354';
    builder.addBox([40, 0.1, 1.3], { position: [0, -0.05, FENCE_Z + 0.65 + index * 1.3], color });
  }
  const hills = [
    { x: -34, z: -95, radius: 34, color: '#7b9463' },
    { x: 28, z: -105, radius: 44, color: '#6f8a68' },
    { x: -4, z: -135, radius: 48, color: '#77809a' },
    { x: -16, z: -62, radius: 15, color: '#b9ae5a' },
  ];
  for (const { x, z, radius, color } of hills) {
    builder.addSphere(radius, { position: [x, -1, z], scale: [1, 0.24, 0.5], segments: 14, color });
  }
}

function addPit(builder: GeometryBuilder): void {
  const pit = builder.withTransform({ position: [0, 0, PIT.centerZ] });
  pit.addBox([PIT.width, 0.06, PIT.length], { color: '#e5c890' });
  for (const side of [-1, 1]) {
    pit.addBox([0.14, 0.16, PIT.length], { position: [(side * PIT.width) / 2, 0.08, 0], color: WOOD_COLOR });
  }
  pit.addBox([PIT.width + 0.14, 0.12, 0.14], { position: [0, 0.06, PIT.length / 2], color: WOOD_COLOR });
  for (let index = 0; index < 3; index += 1) {
    const color = index === 1 ? '#8b2e3c' : WOOD_COLOR;
    pit.addBox([PIT.width + 0.14, 0.19, 0.1], { position: [0, 0.1 + index * 0.21, -PIT.length / 2], color });
  }
}

function addPitchingDeck(builder: GeometryBuilder): void {
  for (let index = -5; index <= 5; index += 1) {
    const color = index % 2 === 0 ? '#c39560' : '#b88853';
    builder.addBox([0.33, 0.1, 3.6], { position: [index * 0.35, 0.05, 0], color });
  }
  builder.addBox([3.8, 0.08, 3.6], { position: [0, 0.04, 0], color: '#6e4a30' });
  builder.addBox([3.86, 0.11, 0.12], { position: [0, 0.055, -1.8], color: WHITE_COLOR });
}

function addFence(builder: GeometryBuilder): void {
  for (let x = -12; x <= 12; x += 1.5) {
    builder.addBox([0.14, 1.15, 0.14], { position: [x, 0.57, FENCE_Z], color: WHITE_COLOR });
  }
  for (const y of [0.35, 0.65, 0.95]) {
    builder.addBox([24, 0.11, 0.05], { position: [0, y, FENCE_Z + 0.08], color: WHITE_COLOR });
  }
}

function addBunting(builder: GeometryBuilder): void {
  const colors = ['#b3303f', WHITE_COLOR, '#3f5f94'];
  const halfSpan = 4.2;
  const flagCount = 21;
  for (const side of [-1, 1]) {
    builder.addCylinder(0.06, 3, { position: [side * halfSpan, 1.5, FENCE_Z + 0.3], color: WOOD_COLOR });
  }
  for (let index = 0; index < flagCount; index += 1) {
    const offset = ((index + 0.5) / flagCount) * 2 - 1;
    const flag = builder.withTransform({
      position: [offset * halfSpan, 2.25 + 0.7 * offset ** 2, FENCE_Z + 0.3],
      rotation: [0, 0, Math.atan((1.4 * offset) / halfSpan)],
    });
    flag.addBox([0.43, 0.02, 0.02], { color: WHITE_COLOR });
    flag.addCylinder(0, 0.38, {
      topRadius: 0.17,
      segments: 4,
      position: [0, -0.2, 0],
      scale: [1, 1, 0.1],
      color: getCyclicItem(colors, index),
    });
  }
}

function addTrees(builder: GeometryBuilder, random: Random): void {
  const positions = [
    [-5.6, -19],
    [-8.5, -27],
    [-4.6, -38],
    [-11, -42],
    [7.4, -20],
    [12, -36],
    [-9, -17],
    [10.5, -24],
    [-7.5, -52],
    [15, -50],
  ] as const;
  positions.forEach(([x, z], index) => {
    const size = getRandomBetween(random, 0.85, 1.1);
    const tree = builder.withTransform({ position: [x, 0, z], scale: [size, size, size] });
    const color = getCyclicItem(FOLIAGE_COLORS, index);
    tree.addCylinder(0.24, 2, { topRadius: 0.15, segments: 6, position: [0, 1, 0], color: '#6e4a30' });
    tree.addGeometry(new IcosahedronGeometry(1.4, 1), { position: [0, 3, 0], color });
    tree.addGeometry(new IcosahedronGeometry(0.95, 1), { position: [0.95, 2.3, 0.3], color });
    tree.addGeometry(new IcosahedronGeometry(0.85, 1), { position: [-0.95, 2.4, 0.2], color });
  });
}

function addFlowers(builder: GeometryBuilder, random: Random): void {
  for (let index = 0; index < 260; index += 1) {
    const x = getRandomBetween(random, -5, 5);
    const z = getRandomBetween(random, FENCE_Z, -2.1);
    if (Math.abs(x) < PIT.width / 2 + 0.2 && Math.abs(z - PIT.centerZ) < PIT.length / 2 + 0.2) {
      continue;
    }
    builder.addCylinder(0.035, 0.16, { topRadius: 0, segments: 4, position: [x, 0.08, z], color: '#6b9147' });
    if (index % 2 === 0) {
      const color = getRandomItem(random, [WHITE_COLOR, '#f0d98c', '#e79a94']);
      builder.addGeometry(new IcosahedronGeometry(0.04), { position: [x, 0.17, z], color });
    }
  }
}

/** Hay bales with pumpkins. */
function addHarvest(builder: GeometryBuilder): void {
  for (const [x, y] of [
    [-0.55, 0.25],
    [0.55, 0.25],
    [0, 0.75],
  ] as const) {
    builder.addBox([1.05, 0.5, 0.6], { position: [x, y, 0], color: '#e6c067' });
    for (const offset of [-0.25, 0.25]) {
      builder.addBox([0.04, 0.51, 0.61], { position: [x + offset, y, 0], color: '#a5723a' });
    }
  }
  for (const [x, y, z] of [
    [0, 1.17, 0],
    [-0.3, 0.17, 0.75],
    [0.15, 0.17, 1.1],
  ] as const) {
    builder.addSphere(0.23, { position: [x, y, z], scale: [1, 0.78, 1], segments: 10, color: '#e57f2c' });
    builder.addCylinder(0.03, 0.1, { position: [x, y + 0.2, z], segments: 5, color: '#55703c' });
  }
}
